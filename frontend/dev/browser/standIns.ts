import { Linking } from 'react-native';

import type { Browser } from '../../src/adapters/browser/types';
import type { Network } from '../../src/adapters/network/types';
import type { Sharing } from '../../src/adapters/sharing/types';
import { postToDevBackend } from '../fakes/devBackend';

export const clipboardSharing: Sharing = {
  shareText: (text) => navigator.clipboard.writeText(text),
};

export function createPreviewBrowser(network: Network): Browser {
  return {
    async openUrl(url) {
      window.open(url, '_blank', 'noopener');
    },
    // A page cannot observe a redirect to the app's scheme, so the dev backend follows it.
    async openAuthSession(authorizeUrl) {
      const { redirectUrl } = await postToDevBackend<{ redirectUrl: string }>(
        network,
        '/dev/activity/authorizations',
        { authorizeUrl },
      );
      return redirectUrl;
    },
  };
}

/** react-native-web has no `Linking.openSettings`. */
export function installSettingsStandIn(): void {
  Linking.openSettings = async () =>
    window.alert('A phone opens its Settings here. Change permissions in the developer menu.');
}

/** Removes the browser's focus ring and intrinsic width, which a phone's text field lacks. */
export function installTextFieldStyles(): void {
  const style = document.createElement('style');
  style.textContent = 'input { min-width: 0; outline: none; }';
  document.head.append(style);
}
