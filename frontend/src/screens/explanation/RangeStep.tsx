import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { TimeRange } from '../../components/TimeRange';
import type { CurrentForecast } from '../../domain/currentForecast';
import {
  computeLikelyRange,
  findUnsupportedReason,
  type UnsupportedReason,
} from '../../domain/predictionInterval';
import type { Units } from '../../domain/records';
import { describeRangePosition } from '../likelyRange/describeRange';
import { RangeBar } from './RangeBar';
import { Step } from './Step';

interface RangeStepProps {
  forecast: CurrentForecast;
  units: Units;
}

const UNSUPPORTED_TEXTS: Record<UnsupportedReason, string> = {
  similarDistance:
    'Your run is close to this race distance, so it is its own best guide. A likely range appears when the two distances clearly differ.',
  easyRun:
    'A likely range needs a race or a hard run, and this run counts as easy. Change its type, or add a harder one.',
  tooShort: 'A likely range needs a race or a hard run of about a 5K or more. Add one to see it.',
  tooLong: 'The race results behind the likely range stop at the marathon.',
};

export function RangeStep({ forecast, units }: RangeStepProps): ReactElement {
  const range = computeLikelyRange(forecast);
  const unsupportedReason = findUnsupportedReason(forecast);
  const positionText = range && describeRangePosition(range, forecast, units);
  return (
    <Step
      icon="people"
      title="Likely range today"
      result={range ? <TimeRange fromS={range.lowerBoundS} toS={range.upperBoundS} /> : undefined}
    >
      {unsupportedReason && (
        <AppText variant="bodySmall">{UNSUPPORTED_TEXTS[unsupportedReason]}</AppText>
      )}
      {range && (
        <>
          <RangeBar range={range} formulaS={forecast.todayS} />
          <AppText variant="bodySmall">
            8 in 10 runners with a run and a weekly distance like yours finish in this range. It is
            for today, not for week 12.
          </AppText>
          {positionText && <AppText variant="bodySmall">{positionText}</AppText>}
          <AppText variant="caption">
            From race results that recreational runners reported to Vickers and Vertosick (2016), CC
            BY 4.0.
          </AppText>
        </>
      )}
    </Step>
  );
}
