import type { ReactElement } from 'react';

import { formatDuration, formatSpokenDuration } from '../domain/format';
import { AppText, type AppTextProps } from './AppText';

interface TimeTextProps extends Omit<AppTextProps, 'children'> {
  seconds: number;
}

export function TimeText({ seconds, ...textProps }: TimeTextProps): ReactElement {
  return (
    <AppText variant="number" aria-label={formatSpokenDuration(seconds)} {...textProps}>
      {formatDuration(seconds)}
    </AppText>
  );
}
