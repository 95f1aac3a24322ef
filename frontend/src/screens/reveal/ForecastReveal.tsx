import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { HeroCurve } from '../../components/chart/HeroCurve';
import { useHeroCurveHeight } from '../../components/chart/useHeroCurveHeight';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { CurrentForecast } from '../../domain/currentForecast';
import { RACE_DISTANCES } from '../../domain/distances';
import {
  formatDuration,
  formatDurationDifference,
  formatSpokenDuration,
  subtractRoundedDurations,
} from '../../domain/format';
import { spacing } from '../../theme';
import { CountdownTime } from './CountdownTime';
import { useCountdown } from './useCountdown';

interface ForecastRevealProps {
  forecast: CurrentForecast;
  onContinue: () => void;
}

const RESERVED_HEIGHT = 580;

export function ForecastReveal({ forecast, onContinue }: ForecastRevealProps): ReactElement {
  const { todayS, week12S, distance } = forecast;
  const { progress, isFinished, skipCountdown } = useCountdown();
  const curveHeight = useHeroCurveHeight(RESERVED_HEIGHT);
  const title = `Your ${RACE_DISTANCES[distance].noun} in 12 weeks`;
  const gainS = subtractRoundedDurations(todayS, week12S);
  useAnnouncement(isFinished ? `${title}: ${formatSpokenDuration(week12S)}` : null);

  return (
    <Screen
      footer={
        <>
          <AppText variant="secondary" isCentered>
            Estimate, not a guarantee
          </AppText>
          <Button label="See my forecast" onPress={onContinue} />
        </>
      }
    >
      <View style={styles.stage}>
        <AppText variant="label" role="heading" isCentered>
          {title}
        </AppText>
        <CountdownTime fromS={todayS} toS={week12S} progress={progress} isFinished={isFinished} />
        {isFinished ? (
          <Badge
            isLarge
            label={`${formatDurationDifference(gainS)} faster than today's ${formatDuration(todayS)}`}
            spokenLabel={`${formatSpokenDuration(gainS)} faster than today's ${formatSpokenDuration(todayS)}`}
          />
        ) : (
          <Badge
            isLarge
            tone="neutral"
            label={`From ${formatDuration(todayS)} today`}
            spokenLabel={`From ${formatSpokenDuration(todayS)} today`}
          />
        )}
        <View style={styles.curve}>
          <HeroCurve height={curveHeight} progress={progress} />
        </View>
      </View>
      {!isFinished && (
        <Pressable
          role="button"
          aria-label="Skip the countdown"
          onPress={skipCountdown}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingTop: spacing.xl },
  curve: { alignSelf: 'stretch', marginTop: spacing.xxl },
});
