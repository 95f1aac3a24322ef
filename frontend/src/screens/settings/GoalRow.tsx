import { type ReactElement, useState } from 'react';

import { BottomSheet } from '../../components/BottomSheet';
import { GoalOptions } from '../../components/GoalOptions';
import { SettingsRow } from '../../components/SettingsRow';
import { RACE_DISTANCES } from '../../domain/distances';
import type { DistanceKey, User } from '../../domain/records';
import { useAppDispatch } from '../../hooks/storeHooks';
import { setGoalDistance } from '../../store/settings/thunks';

export function GoalRow({ user }: { user: User }): ReactElement {
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);

  function changeGoal(distance: DistanceKey): void {
    setIsOpen(false);
    if (distance !== user.goalDistance) void dispatch(setGoalDistance(distance));
  }

  return (
    <>
      <SettingsRow
        title="Goal distance"
        icon="flag"
        value={RACE_DISTANCES[user.goalDistance].shortTitle}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isVisible={isOpen} title="Goal distance" onClose={() => setIsOpen(false)}>
        <GoalOptions
          value={user.goalDistance}
          units={user.units}
          isOnSurface
          onChange={changeGoal}
        />
      </BottomSheet>
    </>
  );
}
