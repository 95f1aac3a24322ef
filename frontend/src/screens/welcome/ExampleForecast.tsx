import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { HeroCurve } from '../../components/chart/HeroCurve';
import { useHeroCurveHeight } from '../../components/chart/useHeroCurveHeight';
import { TimeText } from '../../components/TimeText';
import { computeForecast } from '../../domain/forecast';
import { formatSpokenDuration } from '../../domain/format';
import { spacing } from '../../theme';

const EXAMPLE_RUN = { distanceM: 10000, durationS: 3000 };
const EXAMPLE_WEEKLY_KM = 30;
const { todayS, week12S } = computeForecast(EXAMPLE_RUN, EXAMPLE_RUN.distanceM, EXAMPLE_WEEKLY_KM);
const SUMMARY = `Example: a 10K of ${formatSpokenDuration(todayS)} today, and ${formatSpokenDuration(week12S)} in week 12`;

const RESERVED_HEIGHT = 500;
const TALL_CURVE_HEIGHT = 220;

export function ExampleForecast(): ReactElement {
  const curveHeight = useHeroCurveHeight(RESERVED_HEIGHT);
  const isTall = curveHeight >= TALL_CURVE_HEIGHT;
  return (
    <View accessible role="img" aria-label={SUMMARY} style={styles.container}>
      <View style={styles.curve}>
        <HeroCurve height={curveHeight} />
        <View style={styles.today}>
          <AppText variant="label" allowFontScaling={false}>
            Today
          </AppText>
          <TimeText seconds={todayS} color="textSecondary" allowFontScaling={false} />
        </View>
        <View style={[styles.week12, isTall && styles.lowerWeek12]}>
          <AppText variant="label" allowFontScaling={false}>
            Week 12
          </AppText>
          <TimeText
            seconds={week12S}
            color="gain"
            allowFontScaling={false}
            style={isTall ? styles.largeTime : styles.time}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
  curve: { paddingTop: spacing.xl },
  today: { position: 'absolute', top: 0, left: '12%' },
  week12: { position: 'absolute', top: '15%', right: spacing.sm, alignItems: 'flex-end' },
  lowerWeek12: { top: '36%' },
  time: { fontSize: 44, lineHeight: 50 },
  largeTime: { fontSize: 72, lineHeight: 80 },
});
