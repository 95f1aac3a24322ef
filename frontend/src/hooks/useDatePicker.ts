import { createContext, useContext } from 'react';

import type { DatePicker } from '../adapters/datePicker/types';

export const DatePickerContext = createContext<DatePicker | null>(null);

/** The date picker that the entry point handed to `App`. */
export function useDatePicker(): DatePicker {
  const datePicker = useContext(DatePickerContext);
  if (!datePicker) throw new Error('useDatePicker requires a DatePickerContext provider');
  return datePicker;
}
