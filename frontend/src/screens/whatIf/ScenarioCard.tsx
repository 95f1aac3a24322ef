import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ForecastChart } from '../../components/chart/ForecastChart';
import { HeroTime } from '../../components/HeroTime';
import type { ForecastResult } from '../../domain/forecast';
import { formatDurationDifference, formatSpokenDuration } from '../../domain/format';
import type { WhatIfResult } from '../../domain/whatIf';
import { spacing } from '../../theme';

interface ScenarioCardProps {
  result: WhatIfResult;
  baseForecast: ForecastResult;
}

const TIME_FONT_SIZE = 72;
const CHART_HEIGHT = 132;

export function ScenarioCard({ result, baseForecast }: ScenarioCardProps): ReactElement {
  const hasGain = result.gainedS > 0;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="label" style={styles.label}>
          12-week forecast
        </AppText>
        {hasGain ? (
          <Badge
            label={`${formatDurationDifference(result.gainedS)} faster`}
            spokenLabel={`${formatSpokenDuration(result.gainedS)} faster`}
          />
        ) : (
          <Badge label="No change" tone="neutral" />
        )}
      </View>
      <HeroTime seconds={result.week12S} maxFontSize={TIME_FONT_SIZE} testID="what-if-time" />
      <ForecastChart
        forecast={result}
        comparison={hasGain ? baseForecast : undefined}
        height={CHART_HEIGHT}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  label: { flexGrow: 1 },
});
