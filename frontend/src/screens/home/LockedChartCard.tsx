import { BlurTargetView, BlurView } from 'expo-blur';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EndMarker } from '../../components/chart/EndMarker';
import { GradientCurve } from '../../components/chart/GradientCurve';
import { colors, spacing } from '../../theme';

/** A fixed shape in a 300 × 160 box: the blur never covers the runner's real targets. */
const PLACEHOLDER_END = { x: 276, y: 134 };
const PLACEHOLDER_POINTS = [
  { x: 18, y: 48 },
  { x: 45, y: 80 },
  { x: 85, y: 103 },
  { x: 140, y: 119 },
  { x: 200, y: 128 },
  PLACEHOLDER_END,
];
const BODY_HEIGHT = 156;

export function LockedChartCard({ onUnlock }: { onUnlock: () => void }): ReactElement {
  const blurTargetRef = useRef<View>(null);
  return (
    <Card style={styles.card}>
      <BlurTargetView ref={blurTargetRef} aria-hidden style={styles.placeholder}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 300 160"
          preserveAspectRatio="none"
          opacity={0.6}
        >
          <GradientCurve points={PLACEHOLDER_POINTS} bottom={160} />
          <EndMarker {...PLACEHOLDER_END} />
        </Svg>
      </BlurTargetView>
      <BlurView
        blurTarget={blurTargetRef}
        blurMethod="dimezisBlurView"
        intensity={24}
        tint="dark"
        style={StyleSheet.absoluteFill}
      />
      <AppText variant="label">Weekly targets</AppText>
      <View style={styles.offer}>
        <AppText variant="row" isCentered>
          See your target for every week
        </AppText>
        <Button label="Unlock" icon="lock-open" onPress={onUnlock} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, overflow: 'hidden' },
  placeholder: { position: 'absolute', inset: 0, backgroundColor: colors.surface },
  offer: {
    minHeight: BODY_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
});
