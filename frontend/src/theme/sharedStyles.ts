import { StyleSheet } from 'react-native';

import { colors } from './colors';
import { radii, spacing } from './layout';

/** A hexadecimal alpha suffix: 12%. */
const TINT_ALPHA = '1f';

export const toneBackgrounds = StyleSheet.create({
  info: { backgroundColor: colors.link + TINT_ALPHA },
  gain: { backgroundColor: colors.gain + TINT_ALPHA },
  warning: { backgroundColor: colors.warning + TINT_ALPHA },
  error: { backgroundColor: colors.error + TINT_ALPHA },
  neutral: { backgroundColor: colors.textSecondary + TINT_ALPHA },
});

export const textColors = StyleSheet.create({
  text: { color: colors.text },
  textSecondary: { color: colors.textSecondary },
  link: { color: colors.link },
  gain: { color: colors.gain },
  error: { color: colors.error },
  warning: { color: colors.warning },
});

/** A tappable card with an icon, a column of text and a trailing mark in one row. */
export const rowCardStyles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  textColumn: { flex: 1 },
});

/** Overrides for a row of text and controls, when large text leaves no room for them in a line. */
export const stackedStyles = StyleSheet.create({
  row: { flexDirection: 'column', alignItems: 'flex-start', gap: spacing.xs },
  textColumn: { alignSelf: 'stretch' },
});
