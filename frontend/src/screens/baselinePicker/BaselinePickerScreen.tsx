import { type ReactElement, useMemo } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconBadge } from '../../components/IconBadge';
import { LinkButton } from '../../components/LinkButton';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { findAutomaticBaseline, RECENT_RUN_DAYS } from '../../domain/baseline';
import { type CandidateGroupKey, groupBaselineCandidates } from '../../domain/baselineCandidates';
import type { DistinctRun } from '../../domain/deduplication';
import { RACE_DISTANCES } from '../../domain/distances';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useActivityServiceName } from '../../hooks/useActivityServiceName';
import { usePendingTask } from '../../hooks/usePendingTask';
import { useThunkResult } from '../../hooks/useThunkResult';
import { selectRuns, selectToday, selectUser } from '../../store/data/selectors';
import { selectForecast } from '../../store/forecast/selectors';
import { setBaseline } from '../../store/forecast/thunks';
import { loadRunHistory } from '../../store/runs/thunks';
import { spacing } from '../../theme';
import type { ScreenProps } from '../routes';
import { PickerHeader } from './PickerHeader';
import { RunRow } from './RunRow';

const GROUP_TITLES: Record<CandidateGroupKey, string> = {
  recent: `Last ${RECENT_RUN_DAYS} days`,
  olderRaces: 'Older races',
  olderRuns: 'Other older runs',
  unusable: "Can't be used",
};

export function BaselinePickerScreen({
  navigation,
}: ScreenProps<'BaselinePicker'>): ReactElement | null {
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const today = useAppSelector(selectToday);
  const baseline = useAppSelector(selectForecast)?.baseline;
  const snapshotRuns = useAppSelector(selectRuns);
  const serviceName = useActivityServiceName();
  const history = useThunkResult(loadRunHistory, snapshotRuns);
  const { startTask } = usePendingTask();
  const runs = history.value ?? snapshotRuns;
  const baselineRunId = baseline?.run.id;
  const groups = useMemo(
    () => groupBaselineCandidates(runs, today, baselineRunId),
    [runs, today, baselineRunId],
  );
  const bestRunId = findAutomaticBaseline(snapshotRuns, today)?.id;
  if (!user) return null;

  async function selectRun(run: DistinctRun): Promise<void> {
    if (await dispatch(setBaseline(run.id))) navigation.goBack();
  }

  function openEditor(run: DistinctRun): void {
    navigation.navigate(run.source === 'manual' ? 'RunForm' : 'ImportedRun', { run });
  }

  const openRunForm = (): void => navigation.navigate('RunForm');

  return (
    <Screen
      isScrollable={false}
      topBar={
        <TopBar
          onBack={navigation.goBack}
          action={<LinkButton label="Add run" onPress={openRunForm} />}
        />
      }
    >
      <SectionList
        sections={groups}
        keyExtractor={(run) => run.id}
        stickySectionHeadersEnabled={false}
        indicatorStyle="white"
        contentContainerStyle={styles.content}
        ListHeaderComponent={<PickerHeader baseline={baseline} />}
        renderSectionHeader={({ section }) => (
          <View style={styles.sectionHeader}>
            <AppText variant="label" role="heading">
              {GROUP_TITLES[section.key]}
            </AppText>
            {section.key !== 'unusable' && (
              <AppText variant="caption">{`Predicted ${RACE_DISTANCES[user.goalDistance].noun} today`}</AppText>
            )}
          </View>
        )}
        renderItem={({ item: run }) => (
          <View style={styles.row}>
            <RunRow
              run={run}
              user={user}
              today={today}
              serviceName={serviceName}
              isSelected={run.id === baselineRunId}
              isBest={run.id === bestRunId}
              onSelect={() => startTask(() => selectRun(run))}
              onEdit={() => openEditor(run)}
            />
          </View>
        )}
        ListEmptyComponent={
          <EmptyState
            illustration={<IconBadge icon="footsteps" isLarge />}
            title="No runs to choose from"
            message="Add one recent run, and your forecast starts from it."
          >
            <Button label="Enter a run" onPress={openRunForm} />
          </EmptyState>
        }
        ListFooterComponentStyle={styles.row}
        ListFooterComponent={
          <>
            {history.status === 'loading' && <LoadingState label="Loading older runs…" />}
            {history.status === 'failed' && (
              <Notice
                tone="error"
                text="Couldn't load your older runs."
                actions={[{ label: 'Try again', onPress: history.retry }]}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  sectionHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingTop: spacing.xl,
  },
  row: { paddingTop: spacing.sm },
});
