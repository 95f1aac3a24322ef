import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { DiscardSheet } from '../../components/DiscardSheet';
import { LinkButton } from '../../components/LinkButton';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { formatPerformance } from '../../domain/format';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { usePendingTask } from '../../hooks/usePendingTask';
import { selectToday, selectUnits } from '../../store/data/selectors';
import { addRun, deleteManualRun, editManualRun } from '../../store/runs/thunks';
import { toastShown } from '../../store/toast/slice';
import type { AppThunk } from '../../store/types';
import type { ScreenProps } from '../routes';
import { RunFields } from './RunFields';
import { useRunForm } from './useRunForm';

export function RunFormScreen({ navigation, route }: ScreenProps<'RunForm'>): ReactElement {
  const run = route.params?.run;
  const dispatch = useAppDispatch();
  const units = useAppSelector(selectUnits);
  const today = useAppSelector(selectToday);
  const form = useRunForm({ units, today }, run);
  const guard = useDiscardGuard(form.hasChanges);
  const { isPending, startTask } = usePendingTask();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function commitAndClose(edit: AppThunk<Promise<boolean>>, successText: string): void {
    startTask(async () => {
      const isSaved = await dispatch(edit);
      if (!isSaved) return;
      dispatch(toastShown({ tone: 'success', text: successText }));
      guard.closeScreen();
    });
  }

  function saveRun(): void {
    const entry = form.submit();
    if (entry) commitAndClose(run ? editManualRun(run.id, entry) : addRun(entry), 'Run saved.');
  }

  function deleteRun(runId: string): void {
    setIsConfirmingDeletion(false);
    commitAndClose(deleteManualRun(runId), 'Run deleted.');
  }

  return (
    <Screen
      topBar={<TopBar title={run ? 'Edit run' : 'Add run'} onClose={navigation.goBack} />}
      footer={
        <Button label="Save run" isLoading={isPending || guard.isClosing} onPress={saveRun} />
      }
    >
      <RunFields form={form} />
      {run && (
        <>
          <LinkButton
            label="Delete run"
            icon="trash-outline"
            color="error"
            onPress={() => setIsConfirmingDeletion(true)}
          />
          <ConfirmSheet
            isVisible={isConfirmingDeletion}
            title="Delete this run?"
            message={`${formatPerformance(run, units)} will be removed, and your forecast recalculated. This can't be undone.`}
            confirmLabel="Delete"
            isDestructive
            onConfirm={() => deleteRun(run.id)}
            onCancel={() => setIsConfirmingDeletion(false)}
          />
        </>
      )}
      <DiscardSheet {...guard.sheetProps} />
    </Screen>
  );
}
