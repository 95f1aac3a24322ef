import { http, HttpResponse } from 'msw';

import type { Connection, Run } from '../../src/domain/records';
import { TEST_API_URL } from '../network';
import type { Schemas } from './accountStore';
import { createErrorResponse } from './handlers';
import type { MockServer } from './mockServer';

export const AUTHORIZE_URL = 'https://tracker.test/oauth/authorize?state=state-1';
export const APPROVED_URL =
  'twelveout://activity?code=code-1&state=state-1&scope=read%2Cactivity%3Aread_all';

/** Gives `server` an activity service, for its only account. */
export function addActivityService(server: MockServer, displayName = 'Test Tracker') {
  const grants: unknown[] = [];
  const summary: Schemas['ImportSummaryResponse'] = { runCount: 0, skippedCount: 0 };
  const getAccountId = () => [...server.state.accounts.keys()][0]!;

  function writeConnection(values: Partial<Connection>) {
    const [stored] = server.listRecords(getAccountId(), 'connection');
    const updatedAt = new Date(Date.parse(stored?.updatedAt ?? server.state.now) + 1).toISOString();
    const defaults = { kind: 'activity', status: 'connected', lastSyncAt: null } as const;
    const record = { ...defaults, ...stored, ...values, updatedAt };
    server.writeRecords(getAccountId(), [{ type: 'connection', record }]);
  }

  server.use(
    http.get(`${TEST_API_URL}/activity/service`, () => HttpResponse.json({ displayName })),
    http.get(`${TEST_API_URL}/activity/summary`, () => HttpResponse.json(summary)),
    http.post(`${TEST_API_URL}/activity/authorizations`, () =>
      server.listRecords(getAccountId(), 'entitlement')[0]?.pro
        ? HttpResponse.json({ authorizeUrl: AUTHORIZE_URL, returnUrl: 'twelveout://activity' })
        : createErrorResponse(403, 'pro_required'),
    ),
    http.post(`${TEST_API_URL}/activity/connection`, async ({ request }) => {
      grants.push(await request.json());
      writeConnection({ status: 'connected' });
      return new HttpResponse(null, { status: 204 });
    }),
    http.delete(`${TEST_API_URL}/activity/connection`, () => {
      writeConnection({ status: 'revoked' });
      return new HttpResponse(null, { status: 204 });
    }),
  );

  return {
    /** The bodies posted to /activity/connection. */
    grants,
    summary,
    writeConnection,
    importRun(run: Run) {
      server.writeRecords(getAccountId(), [{ type: 'run', record: run }]);
      writeConnection({ lastSyncAt: server.state.now });
    },
  };
}
