import { useEffect, useState } from 'react';
import {
  cancelAnimation,
  Easing,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playSuccessHaptic } from '../../components/haptics';

interface Countdown {
  /** Runs from 0 to 1 on the UI thread. React renders only when the countdown finishes. */
  progress: SharedValue<number>;
  isFinished: boolean;
  skipCountdown: () => void;
}

const TIMING = { duration: 3000, easing: Easing.out(Easing.quad) };

export function useCountdown(): Countdown {
  const isMotionReduced = useReducedMotion();
  const [isFinished, setIsFinished] = useState(isMotionReduced);
  const progress = useSharedValue(isMotionReduced ? 1 : 0);

  useEffect(() => {
    if (isFinished) {
      progress.set(1);
      playSuccessHaptic();
      return undefined;
    }
    progress.set(
      withTiming(1, TIMING, (isComplete) => {
        if (isComplete) scheduleOnRN(setIsFinished, true);
      }),
    );
    return () => cancelAnimation(progress);
  }, [isFinished, progress]);

  return { progress, isFinished, skipCountdown: () => setIsFinished(true) };
}
