import type { Tone } from '../theme';
import type { IconName } from './Icon';

export const TONE_ICONS: Record<Tone, IconName> = {
  info: 'information-circle',
  gain: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
  neutral: 'information-circle',
};
