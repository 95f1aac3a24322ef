import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { SettingsRow } from '../../components/SettingsRow';
import { formatDate } from '../../domain/format';
import { computePlanStartDate } from '../../domain/plan';
import type { User } from '../../domain/records';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { selectToday } from '../../store/data/selectors';
import { startNewPlan } from '../../store/settings/thunks';
import { toastShown } from '../../store/toast/slice';

export function NewPlanRow({ user }: { user: User }): ReactElement {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const [isConfirming, setIsConfirming] = useState(false);
  const startText = `Week 1 starts on Monday ${formatDate(computePlanStartDate(today), today)}.`;

  async function restartPlan(): Promise<void> {
    setIsConfirming(false);
    const isSaved = await dispatch(startNewPlan());
    if (isSaved) dispatch(toastShown({ tone: 'success', text: startText }));
  }

  return (
    <>
      <SettingsRow
        title="Start a new 12 weeks"
        icon="calendar"
        description={`This plan runs from ${formatDate(user.planStartDate, today)}`}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Start a new 12 weeks?"
        message={`${startText} Progress is then measured against your forecast as it is now. Your runs stay.`}
        confirmLabel="Start new plan"
        onConfirm={() => void restartPlan()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
