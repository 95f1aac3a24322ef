import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Logo } from '../../components/Logo';
import type { CurrentForecast } from '../../domain/currentForecast';
import { formatWeeklyReport } from '../../domain/weeklyReport';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectToday, selectUser } from '../../store/data/selectors';
import { spacing } from '../../theme';
import { NotificationsBlockedNotice } from '../settings/NotificationsBlockedNotice';
import { useMondayReport } from '../settings/useMondayReport';
import { OfferScreen } from './OfferScreen';

interface MondayReportOfferProps {
  forecast: CurrentForecast;
  onDone: () => void;
}

const EXAMPLE_TIME_FACTOR = 0.995;

export function MondayReportOffer({ forecast, onDone }: MondayReportOfferProps): ReactElement {
  const user = useAppSelector(selectUser);
  const today = useAppSelector(selectToday);
  const { enableReport, isPending, isRefused } = useMondayReport(onDone);
  const exampleReport = {
    weekStart: today,
    distance: forecast.distance,
    runCount: 1,
    km: Math.max(forecast.weeklyKm, forecast.baseline.run.distanceM / 1000),
    prevWeek12S: forecast.week12S,
    newWeek12S: forecast.week12S * EXAMPLE_TIME_FACTOR,
  };

  return (
    <OfferScreen
      icon="notifications"
      title="See your weekly gain"
      message="Every Monday at 08:00, one notification tells you what last week's training changed."
      acceptButton={
        <Button label="Turn on Monday report" isLoading={isPending} onPress={enableReport} />
      }
      onSkip={onDone}
    >
      {isRefused && <NotificationsBlockedNotice />}
      {!isRefused && user && (
        <Card style={styles.notification}>
          <Logo />
          <View style={styles.text}>
            <AppText variant="label">Example report</AppText>
            <AppText variant="bodySmall">{formatWeeklyReport(exampleReport, user)}</AppText>
          </View>
        </Card>
      )}
    </OfferScreen>
  );
}

const styles = StyleSheet.create({
  notification: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
