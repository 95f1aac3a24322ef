import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';

import { colors, sizes, type TextColor } from '../theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  color?: TextColor;
  size?: number;
}

/** Decorative: the enclosing control or the adjacent text carries the meaning. */
export function Icon({ name, color = 'text', size = sizes.icon }: IconProps): ReactElement {
  return <Ionicons name={name} color={colors[color]} size={size} aria-hidden />;
}
