import { type ReactElement, useEffect, useState } from 'react';

import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { selectAccount } from '../../store/account/selectors';
import { selectForecast } from '../../store/forecast/selectors';
import { revealFinished } from '../../store/onboarding/slice';
import { ForecastReveal } from './ForecastReveal';
import { MondayReportOffer } from './MondayReportOffer';
import { SignInOffer } from './SignInOffer';

export function RevealScreen(): ReactElement | null {
  const dispatch = useAppDispatch();
  const forecast = useAppSelector(selectForecast);
  const isSignedIn = useAppSelector(selectAccount) !== null;
  const [stage, setStage] = useState<'forecast' | 'mondayReport' | 'signIn'>('forecast');

  // A sync can remove the only run. Home then asks for another.
  useEffect(() => {
    if (!forecast && stage !== 'signIn') dispatch(revealFinished());
  }, [dispatch, forecast, stage]);

  function finishReveal(): void {
    dispatch(revealFinished());
  }

  if (stage === 'signIn') return <SignInOffer onDone={finishReveal} />;
  if (!forecast) return null;
  if (stage === 'mondayReport') {
    const handleDone = isSignedIn ? finishReveal : () => setStage('signIn');
    return <MondayReportOffer forecast={forecast} onDone={handleDone} />;
  }
  return <ForecastReveal forecast={forecast} onContinue={() => setStage('mondayReport')} />;
}
