import type { ComponentType } from 'react';

import type { LocalDate } from '../../domain/records';

export interface DatePickerProps {
  value: LocalDate;
  minimumDate: LocalDate;
  maximumDate: LocalDate;
  onSelect: (localDate: LocalDate) => void;
  onDismiss: () => void;
}

/** A modal picker that is open while it is mounted. */
export type DatePicker = ComponentType<DatePickerProps>;
