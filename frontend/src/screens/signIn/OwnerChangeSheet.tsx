import type { ReactElement } from 'react';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useAppSelector } from '../../hooks/storeHooks';
import type { OwnerChange } from '../../store/account/signIn';
import { selectUnsyncedCount } from '../../store/sync/selectors';
import { describeLostChanges } from '../account/accountText';

interface OwnerChangeSheetProps {
  ownerChange: OwnerChange;
  onConfirm: () => void;
  onCancel: () => void;
}

function describeAccountChange(unsyncedCount: number): string {
  const warning = "This phone holds another account's data, and switching removes it from here.";
  return unsyncedCount > 0 ? `${warning} ${describeLostChanges(unsyncedCount)}` : warning;
}

export function OwnerChangeSheet({
  ownerChange,
  ...handlers
}: OwnerChangeSheetProps): ReactElement {
  const unsyncedCount = useAppSelector(selectUnsyncedCount);

  if (ownerChange === 'keepsData') {
    return (
      <ConfirmSheet
        isVisible
        title="Keep your data?"
        message="Our server no longer has a copy of the runs and forecasts on this phone. Keep them, and they join the account you just chose."
        confirmLabel="Keep my data"
        {...handlers}
      />
    );
  }
  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title="Switch accounts?"
      message={describeAccountChange(unsyncedCount)}
      confirmLabel="Remove and switch"
      {...handlers}
    />
  );
}
