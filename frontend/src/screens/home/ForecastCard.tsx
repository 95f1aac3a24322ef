import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { HeroTime } from '../../components/HeroTime';
import { IconButton } from '../../components/IconButton';
import { Stat, StatRow } from '../../components/Stat';
import { TimeText } from '../../components/TimeText';
import type { CurrentForecast } from '../../domain/currentForecast';
import { formatPercent, subtractRoundedDurations } from '../../domain/format';
import { sizes, spacing } from '../../theme';
import { LikelyRange } from '../likelyRange/LikelyRange';

export function ForecastCard({ forecast }: { forecast: CurrentForecast }): ReactElement {
  const navigation = useNavigation();
  const improvementS = subtractRoundedDurations(forecast.todayS, forecast.week12S);
  return (
    <Card>
      <View>
        <AppText variant="label" style={styles.label}>
          12-week forecast
        </AppText>
        <HeroTime seconds={forecast.week12S} testID="week-12-time" />
      </View>
      <Divider />
      <StatRow>
        <Stat label="Today">
          <TimeText seconds={forecast.todayS} testID="today-time" />
        </Stat>
        <Stat label="Faster by">
          <TimeText seconds={improvementS} color="gain" />
          {improvementS >= 60 && (
            <AppText variant="caption" aria-hidden>{`${improvementS} s`}</AppText>
          )}
        </Stat>
        <Stat label="Gain">
          <AppText variant="number" color="gain">
            {formatPercent(forecast.gainFraction)}
          </AppText>
        </Stat>
      </StatRow>
      <LikelyRange forecast={forecast} />
      <View style={styles.explanationButton}>
        <IconButton
          icon="information-circle-outline"
          label="How this is calculated"
          color="link"
          size={sizes.icon}
          onPress={() => navigation.navigate('Explanation', { distance: forecast.distance })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { marginRight: spacing.xxl },
  explanationButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
