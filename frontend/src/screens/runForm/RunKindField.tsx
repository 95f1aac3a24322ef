import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SegmentedControl } from '../../components/SegmentedControl';
import { RUN_KIND_LABELS } from '../../domain/format';
import { type RunKind, runKindSchema } from '../../domain/records';
import { spacing } from '../../theme';

interface RunKindFieldProps {
  value: RunKind;
  onChange: (kind: RunKind) => void;
  kinds?: readonly RunKind[];
}

const KIND_DESCRIPTIONS: Record<RunKind, string> = {
  race: 'An all-out effort, such as a race or a time trial.',
  hard: 'A steady training run close to your limit.',
  easy: 'A relaxed run. You could race faster than it suggests.',
};

export function RunKindField({
  value,
  onChange,
  kinds = runKindSchema.options,
}: RunKindFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="label">Type</AppText>
      <SegmentedControl
        label="Type"
        segments={kinds.map((kind) => ({ value: kind, label: RUN_KIND_LABELS[kind] }))}
        value={value}
        onChange={onChange}
      />
      <AppText variant="secondary">{KIND_DESCRIPTIONS[value]}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
