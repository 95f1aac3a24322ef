import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { Touchable } from '../../components/Touchable';
import { colors, rowCardStyles, type Tone } from '../../theme';

interface SourceCardProps {
  title: string;
  description: string;
  icon: IconName;
  onPress: () => void;
  tone?: Tone;
  isLoading?: boolean;
}

export function SourceCard({
  title,
  description,
  icon,
  onPress,
  tone,
  isLoading = false,
}: SourceCardProps): ReactElement {
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
      style={rowCardStyles.card}
    >
      <IconBadge icon={icon} tone={tone} />
      <View style={rowCardStyles.textColumn}>
        <AppText variant="numberSmall">{title}</AppText>
        <AppText variant="secondary">{description}</AppText>
      </View>
      {isLoading ? (
        <ActivityIndicator color={colors.link} aria-hidden />
      ) : (
        <Icon name="chevron-forward" color="textSecondary" />
      )}
    </Touchable>
  );
}
