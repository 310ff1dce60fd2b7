import type { ComponentType } from 'react';

import type { Direction, Locale } from '../locale';

export interface Clock {
  getNow(): Date;
}

export interface RandomSource {
  createUuid(): string;
  /** Returns a uniformly distributed unsigned 32-bit integer. */
  getUint32(): number;
}

export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
}

export interface LayoutDirectionService {
  getDirection(): Direction;
  /** Stores `direction` for the next start. */
  setDirection(direction: Direction): void;
  reloadApp(): Promise<void>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  locale: Locale;
  onChange(value: Date): void;
  onDismiss(): void;
}

export interface DateTimePickerService {
  /** True when `Picker` opens a dialog of its own, whose `onChange` is final; false when it is an inline control. */
  hasOwnDialog: boolean;
  Picker: ComponentType<DateTimePickerProps>;
}
