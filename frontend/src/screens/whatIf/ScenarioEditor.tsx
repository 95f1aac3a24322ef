import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import type { CurrentForecast } from '../../domain/currentForecast';
import { MAX_GAIN_WEEKLY_KM } from '../../domain/forecast';
import { formatWeeklyDistance } from '../../domain/format';
import type { Units } from '../../domain/records';
import { convertUnitsToKm } from '../../domain/units';
import { computeWhatIf } from '../../domain/whatIf';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { selectScenarios } from '../../store/scenarios/selectors';
import { saveScenario } from '../../store/scenarios/thunks';
import { ExtraDistanceSlider } from './ExtraDistanceSlider';
import { ScenarioCard } from './ScenarioCard';
import { SteepIncreaseNotice } from './SteepIncreaseNotice';

interface ScenarioEditorProps {
  forecast: CurrentForecast;
  units: Units;
}

/** Holds the slider's value in its own state, so that a drag re-renders nothing else. */
export function ScenarioEditor({ forecast, units }: ScenarioEditorProps): ReactElement {
  const dispatch = useAppDispatch();
  const scenarios = useAppSelector(selectScenarios);
  const [extraDistance, setExtraDistance] = useState(0);
  const extraWeeklyKm = convertUnitsToKm(extraDistance, units);
  const result = computeWhatIf(forecast, extraWeeklyKm);
  const isSaved = scenarios.some((scenario) => scenario.extraWeeklyKm === extraWeeklyKm);

  return (
    <>
      <ScenarioCard result={result} baseForecast={forecast} />
      <ExtraDistanceSlider value={extraDistance} units={units} onChange={setExtraDistance} />
      {result.isPastGainCap && (
        <Notice
          text={`The forecast reaches its largest gain at ${formatWeeklyDistance(MAX_GAIN_WEEKLY_KM, units)} a week, so running more than that doesn't change it.`}
        />
      )}
      {result.isSteepIncrease && <SteepIncreaseNotice />}
      <Button
        label={isSaved ? 'Scenario saved' : 'Save scenario'}
        icon={isSaved ? 'checkmark' : undefined}
        isDisabled={extraDistance === 0 || isSaved}
        onPress={() => dispatch(saveScenario({ extraWeeklyKm, week12S: result.week12S }))}
      />
    </>
  );
}
