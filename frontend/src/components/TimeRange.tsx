import type { ReactElement } from 'react';

import { formatDuration, formatSpokenDuration } from '../domain/format';
import { AppText, type AppTextProps } from './AppText';

interface TimeRangeProps extends Omit<AppTextProps, 'children'> {
  fromS: number;
  toS: number;
}

export function TimeRange({ fromS, toS, ...textProps }: TimeRangeProps): ReactElement {
  return (
    <AppText
      variant="numberSmall"
      aria-label={`${formatSpokenDuration(fromS)} to ${formatSpokenDuration(toS)}`}
      {...textProps}
    >
      {`${formatDuration(fromS)} – ${formatDuration(toS)}`}
    </AppText>
  );
}
