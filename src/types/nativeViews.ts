import type { ComponentType } from 'react';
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

/** A view-only map that fills its parent and frames its lines and pins. */
export interface MapProps {
  lines: MapLine[];
  pins: MapPin[];
  /** An arrow that moves without a render. Hidden while the pose is null. */
  marker?: { pose: SharedValue<Pose | null>; color: string };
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
