import type { ReactElement } from 'react';

import type { IconName } from '../../components/Icon';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { formatDuration, formatShortDate, subtractRoundedDurations } from '../../domain/format';
import type { ForecastChange } from '../../domain/progressChanges';
import type { Tone } from '../../theme';

const CHANGE_ICONS: Record<ForecastChange['kind'], IconName> = {
  baseline: 'stopwatch',
  weeklyDistance: 'footsteps',
  goal: 'flag',
};

const TIME_LABELS = { today: 'Predicted time', week12: '12-week time' };

function describeEffect({ localDate, effect }: ForecastChange): string {
  const dateText = formatShortDate(localDate);
  if (!effect) return dateText;
  const { time, fromS, toS } = effect;
  const timesText =
    subtractRoundedDurations(fromS, toS) === 0
      ? `holds at ${formatDuration(toS)}`
      : `${formatDuration(fromS)}\u00a0→\u00a0${formatDuration(toS)}`;
  return `${dateText} · ${TIME_LABELS[time]} ${timesText}`;
}

function getTone({ effect }: ForecastChange): Tone {
  return effect && subtractRoundedDurations(effect.fromS, effect.toS) > 0 ? 'gain' : 'neutral';
}

export function ChangeList({ changes }: { changes: ForecastChange[] }): ReactElement {
  return (
    <SettingsGroup label="What changed">
      {changes.length === 0 && (
        <SettingsRow
          title="No changes yet"
          icon="time"
          tone="neutral"
          description="A faster run or a new weekly distance will show here."
        />
      )}
      {changes.map((change) => (
        <SettingsRow
          key={change.id}
          title={change.reason}
          icon={CHANGE_ICONS[change.kind]}
          tone={getTone(change)}
          description={describeEffect(change)}
        />
      ))}
    </SettingsGroup>
  );
}
