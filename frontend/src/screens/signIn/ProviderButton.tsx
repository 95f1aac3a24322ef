import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { IdentityProvider } from '../../adapters/identity/types';
import { Touchable } from '../../components/Touchable';
import { radii, sizes, spacing } from '../../theme';
import { PROVIDER_NAMES } from '../account/accountText';

interface ProviderButtonProps {
  provider: IdentityProvider;
  isDisabled: boolean;
  onPress: () => void;
}

/** Both brands prescribe their colours, and the system typeface, in place of the app's theme. */
const BRAND_COLORS = { fill: '#ffffff', apple: '#000000', google: '#1f1f1f', stroke: '#747775' };

const GOOGLE_LOGO_PATHS = {
  '#ea4335':
    'M24 9.5c3.54 0 6.71 1.22 9.21 3.6l6.85-6.85C35.9 2.38 30.47 0 24 0 14.62 0 6.51 5.38 2.56 13.22l7.98 6.19C12.43 13.72 17.74 9.5 24 9.5z',
  '#4285f4':
    'M46.98 24.55c0-1.57-.15-3.09-.38-4.55H24v9.02h12.94c-.58 2.96-2.26 5.48-4.78 7.18l7.73 6c4.51-4.18 7.09-10.36 7.09-17.65z',
  '#fbbc05':
    'M10.53 28.59c-.48-1.45-.76-2.99-.76-4.59s.27-3.14.76-4.59l-7.98-6.19C.92 16.46 0 20.12 0 24c0 3.88.92 7.54 2.56 10.78l7.97-6.19z',
  '#34a853':
    'M24 48c6.48 0 11.93-2.13 15.89-5.81l-7.73-6c-2.15 1.45-4.92 2.3-8.16 2.3-6.26 0-11.57-4.22-13.47-9.91l-7.98 6.19C6.51 42.62 14.62 48 24 48z',
};

function ProviderLogo({ provider }: { provider: IdentityProvider }): ReactElement {
  if (provider === 'apple') {
    return <Ionicons name="logo-apple" color={BRAND_COLORS.apple} size={sizes.iconLarge} />;
  }
  return (
    <Svg width={sizes.icon} height={sizes.icon} viewBox="0 0 48 48">
      {Object.entries(GOOGLE_LOGO_PATHS).map(([color, path]) => (
        <Path key={color} d={path} fill={color} />
      ))}
    </Svg>
  );
}

export function ProviderButton({
  provider,
  isDisabled,
  onPress,
}: ProviderButtonProps): ReactElement {
  const label = `Continue with ${PROVIDER_NAMES[provider]}`;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, provider === 'google' && styles.stroke, isDisabled && styles.disabled]}
    >
      <View aria-hidden>
        <ProviderLogo provider={provider} />
      </View>
      <Text maxFontSizeMultiplier={1.3} style={[styles.label, styles[provider]]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: BRAND_COLORS.fill,
  },
  stroke: { borderWidth: 1, borderColor: BRAND_COLORS.stroke },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, fontSize: 19, fontWeight: '500' },
  apple: { color: BRAND_COLORS.apple },
  google: { color: BRAND_COLORS.google },
});
