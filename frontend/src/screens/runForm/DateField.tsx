import { createElement, type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { FieldError } from '../../components/FieldError';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { formatRelativeDate } from '../../domain/format';
import type { LocalDate } from '../../domain/records';
import { getRunDateRange } from '../../domain/runForm';
import { useDatePicker } from '../../hooks/useDatePicker';
import { colors, radii, sizes, spacing } from '../../theme';

interface DateFieldProps {
  value: LocalDate;
  today: LocalDate;
  onChange: (localDate: LocalDate) => void;
  error?: string;
}

export function DateField({ value, today, onChange, error }: DateFieldProps): ReactElement {
  const datePicker = useDatePicker();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateText = formatRelativeDate(value, today);
  const { from, to } = getRunDateRange(today);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function handleSelect(localDate: LocalDate): void {
    setIsPickerOpen(false);
    onChange(localDate);
  }

  return (
    <>
      <Touchable
        aria-label={`Date, ${dateText}`}
        onPress={openPicker}
        style={[styles.field, error !== undefined && styles.invalid]}
      >
        <AppText variant="row" style={styles.text}>
          {dateText}
        </AppText>
        <Icon name="calendar-outline" color="link" />
      </Touchable>
      <FieldError message={error} />
      {isPickerOpen &&
        createElement(datePicker, {
          value,
          minimumDate: from,
          maximumDate: to,
          onSelect: handleSelect,
          onDismiss: () => setIsPickerOpen(false),
        })}
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  invalid: { borderWidth: 1.5, borderColor: colors.error },
  text: { flex: 1 },
});
