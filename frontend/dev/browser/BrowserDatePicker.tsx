import { useState, type CSSProperties, type ReactElement } from 'react';

import type { DatePickerProps } from '../../src/adapters/datePicker/types';
import { BottomSheet } from '../../src/components/BottomSheet';
import { Button } from '../../src/components/Button';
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

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  const [localDate, setLocalDate] = useState(props.value);
  return (
    <BottomSheet
      isVisible
      title="Date of the run"
      onClose={props.onDismiss}
      footer={
        <Button label="Done" isDisabled={!localDate} onPress={() => props.onSelect(localDate)} />
      }
    >
      <input
        type="date"
        aria-label="Date picker"
        value={localDate}
        min={props.minimumDate}
        max={props.maximumDate}
        onChange={(event) => setLocalDate(event.target.value)}
        style={inputStyle}
      />
    </BottomSheet>
  );
}
