import type { CSSProperties, ReactElement } from 'react';

import { DateSheet } from '../../src/adapters/datePicker/DateSheet';
import type { DatePickerProps } from '../../src/adapters/datePicker/types';
import { colors, fonts, radii, spacing } from '../../src/theme';

const inputStyle: CSSProperties = {
  padding: spacing.lg,
  border: 'none',
  borderRadius: radii.control,
  background: colors.background,
  color: colors.text,
  colorScheme: 'dark',
  font: `16px ${fonts.regular}`,
};

/** An incomplete date has an empty value, which leaves the draft as it was. */
function renderDateInput(props: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label="Date picker"
      defaultValue={props.value}
      min={props.minimumDate}
      max={props.maximumDate}
      onChange={(event) => props.onSelect(event.target.value || props.value)}
      style={inputStyle}
    />
  );
}

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  return <DateSheet {...props} renderCalendar={renderDateInput} />;
}
