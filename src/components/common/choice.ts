import type { Maybe } from '../../types/common';
import type { IconName } from '../../types/icon';

export interface Option<T> {
  value: T;
  label: string;
  icon?: IconName;
}

/** The props of every control that picks one of a few options. */
export interface Choice<T> {
  /** Names what is being chosen. */
  label: string;
  options: readonly Option<T>[];
  value: Maybe<T>;
  onChange(value: T): void;
  disabled?: boolean;
}
