import { subHours } from 'date-fns/subHours';

import { postToDevBackend } from '../../dev/fakes/devBackend';
import { connectActivityService } from '../../src/store/activity/thunks';
import { purchasePlan } from '../../src/store/billing/thunks';
import type { Device } from '../server/device';

/** Buys Pro, and connects the device's account to the fake activity service. */
export async function connectAthlete({ adapters, store }: Device) {
  adapters.browser.openAuthSession = async (authorizeUrl) => {
    const { redirectUrl } = await postToDevBackend<{ redirectUrl: string }>(
      adapters.network,
      '/dev/activity/authorizations',
      { authorizeUrl },
    );
    return redirectUrl;
  };
  await store.dispatch(purchasePlan('yearly'));
  const outcome = await store.dispatch(connectActivityService());
  if (outcome !== 'connected') throw new Error(`connectActivityService: ${outcome}`);
}

/**
 * Logs a 10K race at the fake service, `ageHours` ago. Resolves to the run's id once the API has
 * acknowledged the webhook.
 */
export async function logActivityRace({ adapters }: Device, durationS: number, ageHours: number) {
  const { id } = await postToDevBackend<{ id: string }>(adapters.network, '/dev/activity/runs', {
    subject: adapters.identity.getAccount().subject,
    distanceM: 10_000,
    durationS,
    kind: 'race',
    startedAt: subHours(adapters.getCurrentTime(), ageHours).toISOString(),
  });
  return `activity:${id}`;
}
