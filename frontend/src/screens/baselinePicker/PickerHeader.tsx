import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenHeader } from '../../components/ScreenHeader';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { Toggle } from '../../components/Toggle';
import type { BaselineSelection } from '../../domain/baseline';
import { useAppDispatch } from '../../hooks/storeHooks';
import { setBaseline } from '../../store/forecast/thunks';
import { spacing } from '../../theme';

export function PickerHeader({ baseline }: { baseline?: BaselineSelection }): ReactElement {
  const dispatch = useAppDispatch();
  const isAutomatic = baseline?.chosenBy === 'auto';
  return (
    <View style={styles.header}>
      <ScreenHeader
        title="Choose your run"
        description="A race or a hard effort gives the most honest forecast."
      />
      {baseline && (
        <SettingsGroup>
          <SettingsRow
            title="Choose automatically"
            description={isAutomatic ? 'Follows your best run' : 'Off: your choice stays'}
          >
            <Toggle
              label="Choose automatically"
              value={isAutomatic}
              onChange={(isOn) => void dispatch(setBaseline(isOn ? null : baseline.run.id))}
            />
          </SettingsRow>
        </SettingsGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
