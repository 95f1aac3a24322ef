import { type ReactElement, useEffect } from 'react';

import { Notice } from '../../components/Notice';
import { formatWeeklyDistance } from '../../domain/format';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { selectUser } from '../../store/data/selectors';
import { selectImportedWeeklyKm } from '../../store/forecast/selectors';
import { setWeeklyKmSource } from '../../store/settings/thunks';
import { RowNotice } from './RowNotice';

interface ImportedMileageOfferProps {
  isVisible: boolean;
  onClose: () => void;
  /** Adds the spacing of a notice under a settings row. */
  isInRow?: boolean;
}

/**
 * Appears once an import has returned a run, and closes once the mileage follows the imports.
 * It is not a sheet, because an import can end while iOS is presenting another modal.
 */
export function ImportedMileageOffer({
  isVisible,
  onClose,
  isInRow = false,
}: ImportedMileageOfferProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const importedKm = useAppSelector(selectImportedWeeklyKm);
  const isAlreadyImported = user?.weeklyKmSource === 'auto';

  useEffect(() => {
    if (isVisible && isAlreadyImported) onClose();
  }, [isAlreadyImported, isVisible, onClose]);

  if (!isVisible || isAlreadyImported || !user || importedKm === null) return null;
  const typedText = formatWeeklyDistance(user.weeklyKm, user.units);
  const importedText = formatWeeklyDistance(importedKm, user.units);
  const notice = (
    <Notice
      title="Use your real mileage?"
      text={`Your runs average ${importedText} a week over the last 4 weeks. Your forecast can follow that average as it changes, or keep the ${typedText} you entered.`}
      actions={[
        { label: 'Use my imported runs', onPress: () => void dispatch(setWeeklyKmSource('auto')) },
        { label: `Keep ${typedText}`, onPress: onClose },
      ]}
    />
  );
  return isInRow ? <RowNotice>{notice}</RowNotice> : notice;
}
