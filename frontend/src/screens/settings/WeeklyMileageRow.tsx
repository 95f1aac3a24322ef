import { type ReactElement, useState } from 'react';

import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { NumberField } from '../../components/NumberField';
import { SettingsRow } from '../../components/SettingsRow';
import { formatWeeklyDistance } from '../../domain/format';
import type { User } from '../../domain/records';
import { formatWeeklyDistanceText, parseWeeklyDistance } from '../../domain/weeklyDistanceForm';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { usePendingTask } from '../../hooks/usePendingTask';
import { SAVE_FAILURE_MESSAGE } from '../../store/data/transactions';
import { selectWeeklyKm } from '../../store/forecast/selectors';
import { setWeeklyKm } from '../../store/settings/thunks';
import { toastDismissed } from '../../store/toast/slice';

export function WeeklyMileageRow({ user }: { user: User }): ReactElement {
  const { units, weeklyKmSource } = user;
  const dispatch = useAppDispatch();
  const weeklyKm = useAppSelector(selectWeeklyKm);
  const { isPending, startTask } = usePendingTask();
  const [isOpen, setIsOpen] = useState(false);
  // The draft outlasts the sheet, so that a stray tap on the backdrop loses nothing.
  const [draft, setDraft] = useState<{ text: string; error?: string } | null>(null);
  const text = draft?.text ?? formatWeeklyDistanceText(weeklyKm, units);

  async function saveMileage(): Promise<void> {
    const { value, error } = parseWeeklyDistance(text, units, weeklyKm);
    if (value === undefined) {
      setDraft({ text, error });
    } else if (value === weeklyKm || (await dispatch(setWeeklyKm(value)))) {
      setDraft(null);
      setIsOpen(false);
    } else {
      // The sheet covers the toast.
      dispatch(toastDismissed());
      setDraft({ text, error: SAVE_FAILURE_MESSAGE });
    }
  }

  return (
    <>
      <SettingsRow
        title="Weekly mileage"
        icon="footsteps"
        value={formatWeeklyDistance(weeklyKm, units)}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isVisible={isOpen}
        title="Weekly mileage"
        onClose={() => setIsOpen(false)}
        footer={
          <Button label="Save" isLoading={isPending} onPress={() => startTask(saveMileage)} />
        }
      >
        <NumberField
          label="Typical week"
          suffix={`${units} a week`}
          isOnSurface
          value={text}
          error={draft?.error}
          onChangeText={(newText) => setDraft({ text: newText })}
        />
        <AppText variant="secondary">
          {weeklyKmSource === 'auto'
            ? 'This is the 4-week average of your runs. A number that you type replaces it.'
            : 'Your weekly mileage sets how much you can gain in 12 weeks.'}
        </AppText>
      </BottomSheet>
    </>
  );
}
