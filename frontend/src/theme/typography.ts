import { StyleSheet } from 'react-native';

/** scripts/subsetFonts.ts writes these files during `npm install`. */
export const fontAssets = {
  BarlowCondensed_700Bold: require('../../assets/fonts/BarlowCondensed_700Bold.ttf'),
  Inter_400Regular: require('../../assets/fonts/Inter_400Regular.ttf'),
  Inter_700Bold: require('../../assets/fonts/Inter_700Bold.ttf'),
  Inter_800ExtraBold: require('../../assets/fonts/Inter_800ExtraBold.ttf'),
};

export const fonts = {
  number: 'BarlowCondensed_700Bold',
  regular: 'Inter_400Regular',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const satisfies Record<string, keyof typeof fontAssets>;

export const typography = StyleSheet.create({
  display: { fontFamily: fonts.extraBold, fontSize: 34, lineHeight: 39, letterSpacing: -0.8 },
  title: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.extraBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  row: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  control: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  bodySmall: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fonts.extraBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
  number: { fontFamily: fonts.number, fontSize: 28, lineHeight: 34, fontVariant: ['tabular-nums'] },
  numberSmall: {
    fontFamily: fonts.number,
    fontSize: 24,
    lineHeight: 29,
    fontVariant: ['tabular-nums'],
  },
});

export type TextVariant = keyof typeof typography;

export const HERO_FONT_SIZE = 88;

const DIGIT_WIDTH_EM = 0.51;
const COLON_WIDTH_EM = 0.29;

/** The largest font size, up to `maxFontSize`, at which `timeText` fits in `availableWidth`. */
export function fitTimeFontSize(
  timeText: string,
  availableWidth: number,
  maxFontSize: number,
): number {
  const colonCount = timeText.split(':').length - 1;
  const widthEm = (timeText.length - colonCount) * DIGIT_WIDTH_EM + colonCount * COLON_WIDTH_EM;
  return Math.min(maxFontSize, Math.floor(availableWidth / widthEm));
}
