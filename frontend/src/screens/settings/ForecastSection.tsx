import type { ReactElement } from 'react';

import { SegmentedControl } from '../../components/SegmentedControl';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { Toggle } from '../../components/Toggle';
import { formatWeeklyDistance } from '../../domain/format';
import type { User } from '../../domain/records';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { selectImportedWeeklyKm } from '../../store/forecast/selectors';
import { setUnits, setWeeklyKmSource } from '../../store/settings/thunks';
import { GoalRow } from './GoalRow';
import { NewPlanRow } from './NewPlanRow';
import { WeeklyMileageRow } from './WeeklyMileageRow';

const UNIT_SEGMENTS = [
  { value: 'km', label: 'km' },
  { value: 'mi', label: 'mi' },
] as const;

export function ForecastSection({ user }: { user: User }): ReactElement {
  const dispatch = useAppDispatch();
  const importedKm = useAppSelector(selectImportedWeeklyKm);
  return (
    <SettingsGroup label="Forecast">
      <SettingsRow title="Units" icon="speedometer">
        <SegmentedControl
          label="Units"
          segments={UNIT_SEGMENTS}
          value={user.units}
          isOnSurface
          onChange={(units) => void dispatch(setUnits(units))}
        />
      </SettingsRow>
      <GoalRow user={user} />
      {/* The key drops a draft that was typed in the other units. */}
      <WeeklyMileageRow key={user.units} user={user} />
      <SettingsRow
        title="Use my imported runs"
        icon="download"
        description={
          importedKm === null
            ? 'No runs imported yet'
            : `${formatWeeklyDistance(importedKm, user.units)} a week on average`
        }
      >
        <Toggle
          label="Use my imported runs"
          value={user.weeklyKmSource === 'auto'}
          isDisabled={importedKm === null}
          onChange={(isOn) => void dispatch(setWeeklyKmSource(isOn ? 'auto' : 'manual'))}
        />
      </SettingsRow>
      <NewPlanRow user={user} />
    </SettingsGroup>
  );
}
