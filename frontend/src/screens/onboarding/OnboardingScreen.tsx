import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { DiscardSheet } from '../../components/DiscardSheet';
import { GoalOptions } from '../../components/GoalOptions';
import type { DistanceKey, RunKind, Units } from '../../domain/records';
import type { RunEntry } from '../../domain/runForm';
import { convertRunFormValues, convertWeeklyDistanceText } from '../../domain/unitChange';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { selectToday } from '../../store/data/selectors';
import { completeOnboarding } from '../../store/settings/thunks';
import { RunFields } from '../runForm/RunFields';
import { useRunForm } from '../runForm/useRunForm';
import { MileageStep } from './MileageStep';
import { SourceStep } from './SourceStep';
import { StepScreen } from './StepScreen';
import { UnitsStep } from './UnitsStep';

type Step = 'units' | 'goal' | 'source' | 'run' | 'mileage';

const STARTING_RUN_KINDS: RunKind[] = ['race', 'hard'];

/** Holds every answer, so that going back a step loses none. */
export function OnboardingScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const [visitedSteps, setVisitedSteps] = useState<Step[]>([]);
  const [units, setUnits] = useState<Units>('km');
  const [goalDistance, setGoalDistance] = useState<DistanceKey>('10k');
  const [run, setRun] = useState<RunEntry | null>(null);
  const [mileageText, setMileageText] = useState<string | null>(null);
  const runForm = useRunForm({ units, today });
  const step = visitedSteps.at(-1) ?? 'units';

  usePreventRemove(step !== 'units', () => setVisitedSteps(visitedSteps.slice(0, -1)));
  const guard = useDiscardGuard(step === 'units' && (runForm.hasChanges || Boolean(mileageText)));

  function openStep(nextStep: Step): void {
    setVisitedSteps([...visitedSteps, nextStep]);
  }

  function changeUnits(newUnits: Units): void {
    runForm.updateValues(convertRunFormValues(runForm.values, units, newUnits));
    setMileageText(mileageText && convertWeeklyDistanceText(mileageText, units, newUnits));
    setUnits(newUnits);
  }

  /** `entry` is null when the forecast starts from the imported runs. */
  function continueWithRun(entry: RunEntry | null): void {
    setRun(entry);
    openStep('mileage');
  }

  function submitRun(): void {
    const entry = runForm.submit();
    if (entry) continueWithRun(entry);
  }

  switch (step) {
    case 'units':
      return (
        <>
          <UnitsStep units={units} onChange={changeUnits} onContinue={() => openStep('goal')} />
          <DiscardSheet {...guard.sheetProps} />
        </>
      );
    case 'goal':
      return (
        <StepScreen
          stepNumber={2}
          title="What are you training for?"
          description="You can change this later."
          footer={<Button label="Continue" onPress={() => openStep('source')} />}
        >
          <GoalOptions value={goalDistance} units={units} onChange={setGoalDistance} />
        </StepScreen>
      );
    case 'source':
      return (
        <SourceStep
          units={units}
          onEnterRun={() => openStep('run')}
          onContinue={() => continueWithRun(null)}
        />
      );
    case 'run':
      return (
        <StepScreen
          stepNumber={3}
          title="Enter your run"
          description="The more recent, the better."
          footer={<Button label="Continue" onPress={submitRun} />}
        >
          <RunFields form={runForm} kinds={STARTING_RUN_KINDS} />
        </StepScreen>
      );
    case 'mileage':
      return (
        <MileageStep
          units={units}
          typedText={mileageText}
          onChange={setMileageText}
          onCalculate={(mileage) =>
            dispatch(completeOnboarding({ units, goalDistance, run, ...mileage }))
          }
        />
      );
  }
}
