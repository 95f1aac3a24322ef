import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Segment<Value extends string> {
  value: Value;
  label: string;
  /** Shows a lock. `onChange` still fires, so that the caller can offer the upgrade. */
  isLocked?: boolean;
}

interface SegmentedControlProps<Value extends string> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Darkens the track, for use on a card or a sheet. */
  isOnSurface?: boolean;
}

const LOCK_ICON_SIZE = 11;

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
  isOnSurface = false,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isOnSurface && styles.darkTrack]}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={segment.isLocked ? `${segment.label}, locked` : segment.label}
            hasHaptic
            onPress={() => onChange(segment.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <AppText variant="control" color={isSelected ? 'text' : 'textSecondary'}>
                {segment.label}
              </AppText>
              {segment.isLocked && (
                <Icon name="lock-closed" color="textSecondary" size={LOCK_ICON_SIZE} />
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  darkTrack: { backgroundColor: colors.background },
  segment: { flexGrow: 1, paddingVertical: spacing.xs },
  thumb: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.badge,
  },
  selectedThumb: { backgroundColor: colors.primary },
});
