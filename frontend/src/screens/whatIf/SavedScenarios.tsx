import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { TimeText } from '../../components/TimeText';
import { formatWeeklyDistance } from '../../domain/format';
import type { Units } from '../../domain/records';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { selectScenarios } from '../../store/scenarios/selectors';
import { deleteScenario } from '../../store/scenarios/thunks';
import { sizes, spacing } from '../../theme';

export function SavedScenarios({ units }: { units: Units }): ReactElement | null {
  const dispatch = useAppDispatch();
  const scenarios = useAppSelector(selectScenarios);
  if (scenarios.length === 0) return null;

  return (
    <SettingsGroup label="Saved">
      {scenarios.map((scenario) => {
        const title = `+${formatWeeklyDistance(scenario.extraWeeklyKm, units)} a week`;
        return (
          <SettingsRow key={scenario.id} title={title}>
            <View style={styles.trailing}>
              <TimeText variant="numberSmall" seconds={scenario.week12S} />
              <IconButton
                icon="trash-outline"
                label={`Delete ${title}`}
                color="textSecondary"
                size={sizes.icon}
                onPress={() => dispatch(deleteScenario(scenario))}
              />
            </View>
          </SettingsRow>
        );
      })}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
});
