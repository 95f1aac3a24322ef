import { z } from 'zod';

import type { Api } from './client';
import type { components } from './schema';

type Schemas = components['schemas'];

type ActivityGrant = Schemas['ConnectRequest'];

export function fetchActivityService(api: Api): Promise<Schemas['ActivityServiceResponse']> {
  return api.request(
    (client) => client.GET('/activity/service'),
    z.object({ displayName: z.string().nullable() }),
  );
}

export function createActivityAuthorization(api: Api): Promise<Schemas['AuthorizationResponse']> {
  return api.request(
    (client) => client.POST('/activity/authorizations'),
    z.object({ authorizeUrl: z.string(), returnUrl: z.string() }),
  );
}

export function postActivityConnection(api: Api, body: ActivityGrant): Promise<void> {
  return api.request((client) => client.POST('/activity/connection', { body }), z.undefined());
}

export function deleteActivityConnection(api: Api): Promise<void> {
  return api.request((client) => client.DELETE('/activity/connection'), z.undefined());
}

export function fetchActivitySummary(api: Api): Promise<Schemas['ImportSummaryResponse']> {
  return api.request(
    (client) => client.GET('/activity/summary'),
    z.object({ runCount: z.number(), skippedCount: z.number() }),
  );
}
