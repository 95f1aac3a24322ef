import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '../../components/FieldError';
import { NumberField } from '../../components/NumberField';
import type { DurationText } from '../../domain/numberInput';
import { spacing } from '../../theme';

interface DurationFieldsProps {
  value: DurationText;
  onChange: (value: DurationText) => void;
  error?: string;
  isOnSurface?: boolean;
}

const PARTS = [
  { key: 'hours', label: 'Hours', suffix: 'h', placeholder: '0' },
  { key: 'minutes', label: 'Minutes', suffix: 'min', placeholder: '00' },
  { key: 'seconds', label: 'Seconds', suffix: 'sec', placeholder: '00' },
] as const;

/** Three fields, because a phone's number pad has no colon. */
export function DurationFields({
  value,
  onChange,
  error,
  isOnSurface,
}: DurationFieldsProps): ReactElement {
  return (
    <>
      <View style={styles.row}>
        {PARTS.map(({ key, ...fieldProps }) => (
          <View key={key} style={key === 'hours' ? styles.narrowPart : styles.part}>
            <NumberField
              {...fieldProps}
              isLabelHidden
              isInvalid={error !== undefined}
              isOnSurface={isOnSurface}
              keypad="numeric"
              value={value[key]}
              onChangeText={(text) => onChange({ ...value, [key]: text })}
            />
          </View>
        ))}
      </View>
      <FieldError message={error} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  narrowPart: { flex: 3 },
  part: { flex: 4 },
});
