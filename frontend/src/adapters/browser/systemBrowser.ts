import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';

import type { Browser } from './types';

export const systemBrowser: Browser = {
  async openUrl(url) {
    await openBrowserAsync(url);
  },
  async openAuthSession(authorizeUrl, returnUrl) {
    const result = await openAuthSessionAsync(authorizeUrl, returnUrl);
    return result.type === 'success' ? result.url : null;
  },
};
