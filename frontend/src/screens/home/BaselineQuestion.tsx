import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { RECENT_RUN_DAYS } from '../../domain/baseline';
import { formatDate, formatPerformance, RUN_KIND_LABELS } from '../../domain/format';
import { runKindSchema } from '../../domain/records';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { selectToday, selectUnits } from '../../store/data/selectors';
import { selectBaselineNotice } from '../../store/forecast/selectors';
import { dismissNotice, setBaseline } from '../../store/forecast/thunks';
import { overrideImportedRun } from '../../store/runs/thunks';

/** The one open question about the baseline, if there is any. */
export function BaselineQuestion(): ReactElement | null {
  const dispatch = useAppDispatch();
  const notice = useAppSelector(selectBaselineNotice);
  const units = useAppSelector(selectUnits);
  const today = useAppSelector(selectToday);
  if (!notice) return null;

  const { id, type, run } = notice;
  const runText = `${formatPerformance(run, units)} on ${formatDate(run.localDate, today)}`;
  const handleDismiss = (): void => void dispatch(dismissNotice(id));
  const handleUseRun = (): void => void dispatch(setBaseline(run.id));

  switch (type) {
    case 'fasterRun':
      return (
        <Notice
          tone="gain"
          icon="flash"
          title="You have a faster run"
          text={`${runText} predicts a faster time than the run you chose.`}
          actions={[{ label: 'Use this run', onPress: handleUseRun }]}
          onDismiss={handleDismiss}
        />
      );
    case 'expiredBaseline':
      return (
        <Notice
          icon="time"
          title="Why your time changed"
          text={`${runText} is over ${RECENT_RUN_DAYS} days old, so your forecast uses a newer, slower run.`}
          actions={[{ label: 'Keep using this run', onPress: handleUseRun }]}
          onDismiss={handleDismiss}
        />
      );
    case 'suspiciousImport':
      return (
        <Notice
          tone="warning"
          title="Does this run look right?"
          text={`${runText} made your forecast much faster. A GPS error or a bike ride can do that.`}
          actions={[
            { label: 'Looks right', onPress: () => dispatch(overrideImportedRun(run, {})) },
            {
              label: 'Exclude',
              onPress: () => dispatch(overrideImportedRun(run, { excluded: true })),
            },
          ]}
        />
      );
    case 'unknownKind':
      return (
        <Notice
          icon="help-circle"
          title="Race, hard or easy?"
          text={`Your forecast is based on ${runText}. How hard was it?`}
          actions={runKindSchema.options.map((kind) => ({
            label: RUN_KIND_LABELS[kind],
            onPress: () => dispatch(overrideImportedRun(run, { kind })),
          }))}
          onDismiss={handleDismiss}
        />
      );
  }
}
