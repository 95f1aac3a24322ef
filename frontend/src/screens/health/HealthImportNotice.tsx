import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Notice } from '../../components/Notice';
import { useAnnouncement } from '../../components/useAnnouncement';
import { findAutomaticBaseline, RECENT_RUN_DAYS } from '../../domain/baseline';
import { formatCount } from '../../domain/format';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectRuns, selectToday } from '../../store/data/selectors';
import type { HealthImportOutcome } from '../../store/health/thunks';
import type { Tone } from '../../theme';

interface HealthImportNoticeProps {
  outcome: HealthImportOutcome | null;
  /** Offered whenever the import gave nothing to forecast from. */
  onEnterRun?: () => void;
  onDismiss?: () => void;
}

interface Message {
  tone: Tone;
  title: string;
  text: string;
}

const IS_ANDROID = Platform.OS === 'android';
const ACCESS_INSTRUCTIONS = IS_ANDROID
  ? 'open Health Connect, then App permissions, Twelve Out, and allow Exercise and Distance.'
  : 'open Settings, then Privacy & Security, Health, Twelve Out, and turn on Workouts.';

const FAILURE_MESSAGES: Record<
  Exclude<HealthImportOutcome['status'], 'imported'>,
  Message | null
> = {
  denied: {
    tone: 'warning',
    title: 'Health access is denied',
    text: `To import your runs, ${ACCESS_INSTRUCTIONS}`,
  },
  unavailable: {
    tone: 'warning',
    title: "Health isn't available",
    text: IS_ANDROID
      ? 'Install or update Health Connect from Google Play, then try again.'
      : "This device doesn't share Health data, so runs need to be entered by hand.",
  },
  failed: {
    tone: 'error',
    title: "Couldn't import from Health",
    text: 'Nothing was changed. Try again in a moment.',
  },
  dropped: null,
};

function describeOutcome(outcome: HealthImportOutcome, hasUsableRun: boolean): Message | null {
  if (outcome.status !== 'imported') return FAILURE_MESSAGES[outcome.status];
  const { runCount, newRunCount, skippedCount } = outcome;
  if (runCount + skippedCount === 0) {
    return {
      tone: 'warning',
      title: 'No runs found',
      text: `Health shared no runs from the last ${RECENT_RUN_DAYS} days. If it has some, ${ACCESS_INSTRUCTIONS}`,
    };
  }
  const foundText = `Found ${formatCount(runCount, 'run')} in the last ${RECENT_RUN_DAYS} days.`;
  const skippedText =
    skippedCount > 0
      ? ` Skipped ${formatCount(skippedCount, 'workout')} with no distance or an impossible pace.`
      : '';
  if (runCount === 0 || !hasUsableRun) {
    const reasonText = runCount > 0 ? ' Each is too short, too long, too slow or excluded.' : '';
    const text = foundText + reasonText + skippedText;
    return { tone: 'warning', title: 'No run to forecast from', text };
  }
  const title = newRunCount > 0 ? `Imported ${formatCount(newRunCount, 'run')}` : 'No new runs';
  const text = `${foundText}${skippedText} Times are elapsed, pauses included.`;
  return { tone: 'gain', title, text };
}

export function HealthImportNotice({
  outcome,
  onEnterRun,
  onDismiss,
}: HealthImportNoticeProps): ReactElement | null {
  const runs = useAppSelector(selectRuns);
  const today = useAppSelector(selectToday);
  const message =
    outcome && describeOutcome(outcome, findAutomaticBaseline(runs, today) !== undefined);
  useAnnouncement(message?.title);
  if (!message) return null;
  const actions =
    onEnterRun && message.tone !== 'gain'
      ? [{ label: 'Enter a run instead', onPress: onEnterRun }]
      : [];
  return <Notice {...message} actions={actions} onDismiss={onDismiss} />;
}
