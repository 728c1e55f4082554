import type { ComponentType, ReactNode } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { Position } from './common';

export interface MapLine {
  points: Position[];
  color: string;
  dashed?: boolean;
}

export interface MapPin extends Position {
  label: string;
  color: string;
}

export interface Pose extends Position {
  headingDeg: number;
}

export interface MapContent {
  lines: MapLine[];
  pins: MapPin[];
  /** A view that moves and rotates without a render. Hidden while `pose` is null. */
  marker?: { pose: SharedValue<Pose | null>; content: ReactNode };
}

/** The centre and the extent of the visible area, in degrees. */
export interface MapRegion {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

/** A view-only map that fills its parent. */
export interface MapProps extends MapContent {
  region: MapRegion;
  /** Enables pan and zoom. Otherwise a drag scrolls the page. */
  interactive: boolean;
  dark: boolean;
}

/** A modal picker, shown while mounted. Dates are in the phone's time zone. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  dark: boolean;
  onConfirm(value: Date): void;
  onCancel(): void;
}

/** Views that only a phone can draw. The entry point hands them in. */
export interface NativeViews {
  /** Null where there is no map, as on Android without a Maps key. */
  Map: ComponentType<MapProps> | null;
  DatePicker: ComponentType<DatePickerProps>;
}
