import { type ReactElement, useEffect } from 'react';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { formatWeeklyDistance } from '../../domain/format';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { usePendingTask } from '../../hooks/usePendingTask';
import { selectUser } from '../../store/data/selectors';
import { selectImportedWeeklyKm } from '../../store/forecast/selectors';
import { setWeeklyKmSource } from '../../store/settings/thunks';

interface ImportedMileageOfferProps {
  visible: boolean;
  onClose: () => void;
}

/** Appears once an import has returned a run. Closes at once if the mileage is already imported. */
export function ImportedMileageOffer({
  visible,
  onClose,
}: ImportedMileageOfferProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const importedKm = useAppSelector(selectImportedWeeklyKm);
  const { isPending, startTask } = usePendingTask();
  const isAlreadyImported = user?.weeklyKmSource === 'auto';

  useEffect(() => {
    if (visible && isAlreadyImported) onClose();
  }, [isAlreadyImported, onClose, visible]);

  if (!user || importedKm === null) return null;
  const typedText = formatWeeklyDistance(user.weeklyKm, user.units);
  const importedText = formatWeeklyDistance(importedKm, user.units);
  return (
    <ConfirmSheet
      isVisible={visible && !isAlreadyImported}
      title="Use your real mileage?"
      message={`Your runs average ${importedText} a week over the last 4 weeks. Your forecast can follow that average as it changes, or keep the ${typedText} you entered.`}
      confirmLabel="Use my imported runs"
      cancelLabel={`Keep ${typedText}`}
      isLoading={isPending}
      onConfirm={() => startTask(() => dispatch(setWeeklyKmSource('auto')).then(onClose))}
      onCancel={onClose}
    />
  );
}
