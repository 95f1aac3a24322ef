import { openAuthSessionAsync } from 'expo-web-browser';

import { systemBrowser } from './systemBrowser';

jest.mock('expo-web-browser');

test.each([
  [{ type: 'success', url: 'twelveout://done?code=1' }, 'twelveout://done?code=1'],
  [{ type: 'cancel' }, null],
  [{ type: 'dismiss' }, null],
])('an auth session that ends with %j resolves to %s', async (result, expectedUrl) => {
  openAuthSessionAsync.mockResolvedValue(result);

  const url = await systemBrowser.openAuthSession('https://example.com', 'twelveout://done');

  expect(url).toBe(expectedUrl);
});
