import { type ReactElement, useState } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DiscardSheet } from '../../components/DiscardSheet';
import { Divider } from '../../components/Divider';
import { HeroTime } from '../../components/HeroTime';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { Stat, StatRow } from '../../components/Stat';
import { Toggle } from '../../components/Toggle';
import { TopBar } from '../../components/TopBar';
import { describeRunSource, describeUnusableRun } from '../../domain/baselineCandidates';
import { formatDate, formatDistance, formatPace } from '../../domain/format';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useActivityServiceName } from '../../hooks/useActivityServiceName';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { usePendingTask } from '../../hooks/usePendingTask';
import { selectToday, selectUnits } from '../../store/data/selectors';
import { overrideImportedRun } from '../../store/runs/thunks';
import type { ScreenProps } from '../routes';
import { RunKindField } from '../runForm/RunKindField';

const ELAPSED_TIME_FONT_SIZE = 64;

export function ImportedRunScreen({ navigation, route }: ScreenProps<'ImportedRun'>): ReactElement {
  const { run } = route.params;
  const dispatch = useAppDispatch();
  const units = useAppSelector(selectUnits);
  const today = useAppSelector(selectToday);
  const serviceName = useActivityServiceName();
  const [kind, setKind] = useState(run.kind);
  const [isExcluded, setIsExcluded] = useState(run.isExcluded);
  const guard = useDiscardGuard(kind !== run.kind || isExcluded !== run.isExcluded);
  const { isPending, startTask } = usePendingTask();
  const unusableReason = isExcluded ? null : describeUnusableRun({ ...run, isExcluded });

  async function saveChanges(): Promise<void> {
    // An unchanged type is left out, so that it keeps following the source.
    const values = { kind: kind === run.kind ? undefined : kind, excluded: isExcluded };
    if (await dispatch(overrideImportedRun(run, values))) guard.closeScreen();
  }

  return (
    <Screen
      topBar={<TopBar title="Imported run" onClose={navigation.goBack} />}
      footer={
        <Button
          label="Save changes"
          isLoading={isPending || guard.isClosing}
          onPress={() => startTask(saveChanges)}
        />
      }
    >
      <Card label={`Elapsed time · ${describeRunSource(run.source, serviceName)}`}>
        <HeroTime seconds={run.durationS} maxFontSize={ELAPSED_TIME_FONT_SIZE} />
        <Divider />
        <StatRow>
          <Stat label="Distance">
            <AppText variant="numberSmall">{formatDistance(run.distanceM, units)}</AppText>
          </Stat>
          <Stat label="Pace">
            <AppText variant="numberSmall">{formatPace(run, units)}</AppText>
          </Stat>
          <Stat label="Date">
            <AppText variant="numberSmall">{formatDate(run.localDate, today)}</AppText>
          </Stat>
        </StatRow>
      </Card>
      {unusableReason && <Notice tone="warning" text={unusableReason} />}
      <RunKindField value={kind} onChange={setKind} />
      <SettingsGroup footnote="Elapsed time includes pauses. To correct the distance or time, edit the run where you recorded it.">
        <SettingsRow title="Exclude this run" description="From your forecast and your mileage">
          <Toggle label="Exclude this run" value={isExcluded} onChange={setIsExcluded} />
        </SettingsRow>
      </SettingsGroup>
      <DiscardSheet {...guard.sheetProps} />
    </Screen>
  );
}
