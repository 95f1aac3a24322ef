import type { ReactElement } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectIsSessionExpired } from '../../store/account/selectors';
import { selectUser } from '../../store/data/selectors';

export function SignInHeader({ isForExport }: { isForExport: boolean }): ReactElement {
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const hasUser = useAppSelector(selectUser) !== null;

  if (isSessionExpired) {
    return (
      <ScreenHeader
        label="Session expired"
        title="Sign in again"
        description="Your data is safe on this phone. Use the same account to keep it in sync."
      />
    );
  }
  if (isForExport) {
    return (
      <ScreenHeader
        title="Sign in to export"
        description="Your export is made from your account's backup. Sign in, then tap Export my data again."
      />
    );
  }
  return hasUser ? (
    <ScreenHeader
      title="Take it with you"
      description="Back up your runs, and see the same forecast on every device."
    />
  ) : (
    <ScreenHeader
      title="Welcome back"
      description="Sign in to find your runs, goal and forecast as you left them."
    />
  );
}
