import { act, screen } from '@testing-library/react-native';

import { flushUpdates, openSettings } from '../../test/flowHelpers';
import { createSignedInDevice } from '../../test/server/device';
import { syncNow } from '../store/sync/thunks';

beforeEach(() => jest.useFakeTimers());

it('opens Sign-in when the session expires while the app is open', async () => {
  const { adapters, server } = await createSignedInDevice();
  const { store } = await openSettings(adapters);
  expect(screen.queryByRole('button', { name: 'Continue with Google' })).toBeNull();
  server.revokeSessions();

  await act(() => store.dispatch(syncNow()));
  await flushUpdates();

  expect(screen.getByText('Session expired')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeVisible();
});
