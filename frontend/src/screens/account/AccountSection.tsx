import type { ReactElement } from 'react';

import { SettingsGroup } from '../../components/SettingsGroup';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { selectAccount, selectOwnerUserId } from '../../store/account/selectors';
import { deleteAccount, signOut } from '../../store/account/thunks';
import { selectIsPro } from '../../store/billing/selectors';
import { selectUnsyncedCount } from '../../store/sync/selectors';
import { AccountStatusRow } from './AccountStatusRow';
import { describeLostChanges } from './accountText';
import { DestructiveRow } from './DestructiveRow';
import { ExportRow } from './ExportRow';

const SUBSCRIPTION_NOTE =
  "This doesn't cancel a subscription: you can do that in your phone's subscription settings.";

const DELETION_ERRORS = {
  deleted: null,
  sessionEnded: null,
  unreachable: 'Deleting your account needs a connection. Reconnect and try again.',
  failed: "Couldn't delete your account. Try again.",
};

function describeSignOut(unsyncedCount: number): string {
  return unsyncedCount > 0
    ? `${describeLostChanges(unsyncedCount)} Signing out clears this phone. Everything else stays in your account.`
    : 'Signing out clears this phone. Your runs and forecasts stay in your account.';
}

export function AccountSection(): ReactElement {
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectAccount) !== null;
  const hasOwner = useAppSelector(selectOwnerUserId) !== null;
  const isPro = useAppSelector(selectIsPro);
  const unsyncedCount = useAppSelector(selectUnsyncedCount);

  async function clearPhone(): Promise<string | null> {
    return (await dispatch(signOut())) ? null : "Couldn't clear this phone. Try again.";
  }

  return (
    <SettingsGroup label="Account">
      <AccountStatusRow />
      <ExportRow />
      {hasOwner ? (
        <DestructiveRow
          icon="log-out"
          title="Sign out"
          question="Sign out?"
          message={describeSignOut(unsyncedCount)}
          confirmLabel={unsyncedCount > 0 ? 'Sign out anyway' : 'Yes, sign out'}
          pendingDescription="Signing you out"
          onConfirm={clearPhone}
        />
      ) : (
        <DestructiveRow
          isPermanent
          icon="trash"
          title="Erase my data"
          question="Erase your data?"
          message={`Your runs, forecasts and settings exist only on this phone, so they can't be brought back.${isPro ? ` ${SUBSCRIPTION_NOTE}` : ''}`}
          confirmLabel="Erase everything"
          pendingDescription="Erasing your data"
          onConfirm={clearPhone}
        />
      )}
      {isSignedIn && (
        <DestructiveRow
          isPermanent
          icon="trash"
          title="Delete account"
          question="Delete your account?"
          message={`Your runs, forecasts and settings are removed for good, from the cloud and from every device. ${SUBSCRIPTION_NOTE}`}
          confirmLabel="Delete everything"
          pendingDescription="Deleting your account"
          onConfirm={async () => DELETION_ERRORS[await dispatch(deleteAccount())]}
        />
      )}
    </SettingsGroup>
  );
}
