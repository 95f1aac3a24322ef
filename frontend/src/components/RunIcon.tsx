import type { ReactElement } from 'react';

import type { Run, RunKind } from '../domain/records';
import type { Tone } from '../theme';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';

const KIND_ICONS: Record<RunKind, IconName> = { race: 'trophy', hard: 'flash', easy: 'footsteps' };

export function RunIcon({ run, tone }: { run: Run; tone?: Tone }): ReactElement {
  const isEasyHealthRun = run.source === 'health' && run.kind === 'easy';
  return <IconBadge icon={isEasyHealthRun ? 'heart' : KIND_ICONS[run.kind]} tone={tone} />;
}
