import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { NumberField } from '../../components/NumberField';
import { DISTANCE_KEYS, RACE_DISTANCES } from '../../domain/distances';
import { formatPace } from '../../domain/format';
import type { RunKind } from '../../domain/records';
import { createDistanceInput } from '../../domain/runForm';
import { spacing } from '../../theme';
import { DateField } from './DateField';
import { DurationFields } from './DurationFields';
import { RunKindField } from './RunKindField';
import type { RunForm } from './useRunForm';

interface RunFieldsProps {
  form: RunForm;
  kinds?: readonly RunKind[];
}

const PRESETS = DISTANCE_KEYS.map((key) => RACE_DISTANCES[key]);

export function RunFields({ form, kinds }: RunFieldsProps): ReactElement {
  const { context, values, errors, performance, updateValues } = form;
  const { units, today } = context;
  return (
    <View style={styles.form}>
      <View style={styles.field}>
        <NumberField
          label="Distance"
          suffix={units}
          placeholder="0"
          value={values.distance.text}
          error={errors.distance}
          onChangeText={(text) => updateValues({ distance: { text, exactM: null } })}
        />
        <View role="radiogroup" aria-label="Race presets" style={styles.presets}>
          {PRESETS.map(({ shortTitle, distanceM }) => (
            <Chip
              key={shortTitle}
              label={shortTitle}
              isSelected={values.distance.exactM === distanceM}
              onPress={() => updateValues({ distance: createDistanceInput(distanceM, units) })}
            />
          ))}
        </View>
      </View>

      <View style={styles.field}>
        <View style={styles.labelRow}>
          <AppText variant="label">Time</AppText>
          {performance && (
            <AppText variant="badge" color={errors.duration ? 'error' : 'text'}>
              Pace {formatPace(performance, units)}
            </AppText>
          )}
        </View>
        <DurationFields
          value={values.duration}
          error={errors.duration}
          onChange={(duration) => updateValues({ duration })}
        />
      </View>

      <View style={styles.field}>
        <AppText variant="label">Date</AppText>
        <DateField
          value={values.localDate}
          today={today}
          error={errors.localDate}
          onChange={(localDate) => updateValues({ localDate })}
        />
      </View>

      <RunKindField value={values.kind} kinds={kinds} onChange={(kind) => updateValues({ kind })} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
  field: { gap: spacing.sm },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  labelRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
