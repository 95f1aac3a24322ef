import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';
import { http, HttpResponse } from 'msw';

import { DEFAULT_TEST_TIME } from '../adapters';
import { TEST_API_URL } from '../network';
import {
  applyChange,
  createAccount,
  listRecords,
  type MockAccount,
  readPage,
  saveChange,
  type Schemas,
} from './accountStore';

export const EXPORT_URL = 'https://files.test/twelve-out-export.zip';

export function createServerState() {
  return {
    accounts: new Map<string, MockAccount>(),
    accountIdsByToken: new Map<string, string>(),
    issuedCursorsBySession: new Map<string, number>(),
    deletedAccountIds: new Set<string>(),
    accountIdsByTransaction: new Map<string, string>(),
    now: DEFAULT_TEST_TIME,
    pageSize: 1000,
    exportStatus: 'ready' as Schemas['ExportResponse']['status'],
    isChangeInvalid: (_change: Schemas['Change']) => false,
  };
}

type ServerState = ReturnType<typeof createServerState>;

export function createErrorResponse(status: number, code: Schemas['ErrorResponse']['code']) {
  return HttpResponse.json<Schemas['ErrorResponse']>({ code, message: code }, { status });
}

function getToken(request: Request) {
  return request.headers.get('Authorization')?.replace('Bearer ', '') ?? '';
}

/** A token is `<session id>.<random>`, and a renewal keeps the session id. */
function getSessionId(request: Request) {
  return getToken(request).split('.')[0]!;
}

export function createHandlers(state: ServerState) {
  function issueToken(
    account: MockAccount,
    sessionId: string = randomUUID(),
  ): Schemas['SessionResponse'] {
    const sessionToken = `${sessionId}.${randomUUID()}`;
    state.accountIdsByToken.set(sessionToken, account.summary.id);
    return { sessionToken, expiresAt: addDays(state.now, 90).toISOString() };
  }

  function requireAccount(
    resolve: (account: MockAccount, request: Request) => Response | Promise<Response>,
  ) {
    return ({ request }: { request: Request }) => {
      const accountId = state.accountIdsByToken.get(getToken(request)) ?? '';
      const account = state.accounts.get(accountId);
      if (account) return resolve(account, request);
      const isDeleted = state.deletedAccountIds.has(accountId);
      return createErrorResponse(401, isDeleted ? 'account_deleted' : 'unauthorized');
    };
  }

  function isKnownAccount(accountId: string) {
    return state.accounts.has(accountId) || state.deletedAccountIds.has(accountId);
  }

  function createSignInHandler(provider: 'apple' | 'google') {
    return http.post(`${TEST_API_URL}/auth/${provider}`, async ({ request }) => {
      const { identityToken, previousAccountId = null } =
        (await request.json()) as Schemas['GoogleSignInRequest'];
      const account =
        [...state.accounts.values()].find(
          ({ subject, summary }) => subject === identityToken && summary.provider === provider,
        ) ?? createAccount(provider, identityToken);
      state.accounts.set(account.summary.id, account);
      return HttpResponse.json<Schemas['SignInResponse']>({
        ...issueToken(account),
        account: account.summary,
        user: listRecords(account, 'user')[0] ?? null,
        baseline: listRecords(account, 'baseline')[0] ?? null,
        lostAccountId:
          previousAccountId && !isKnownAccount(previousAccountId) ? previousAccountId : null,
      });
    });
  }

  const describeExport = requireAccount(() =>
    HttpResponse.json<Schemas['ExportResponse']>({
      id: 'export-1',
      status: state.exportStatus,
      downloadUrl: state.exportStatus === 'ready' ? EXPORT_URL : null,
    }),
  );

  const renewSession = requireAccount((account, request) =>
    HttpResponse.json(issueToken(account, getSessionId(request))),
  );

  const deleteSession = requireAccount((_account, request) => {
    state.accountIdsByToken.delete(getToken(request));
    return new HttpResponse(null, { status: 204 });
  });

  const pullChanges = requireAccount((account, request) => {
    const since = Number(new URL(request.url).searchParams.get('since'));
    const issuedCursor = state.issuedCursorsBySession.get(getSessionId(request)) ?? 0;
    if (since > issuedCursor) return createErrorResponse(409, 'cursor_invalid');
    const page = readPage(account, since, state.pageSize);
    state.issuedCursorsBySession.set(getSessionId(request), Math.max(issuedCursor, page.cursor));
    return HttpResponse.json(page);
  });

  const pushChanges = requireAccount(async (account, request) => {
    const { changes } = (await request.json()) as Schemas['PushRequest'];
    return HttpResponse.json<Schemas['PushResponse']>({
      results: changes.map((change) =>
        state.isChangeInvalid(change)
          ? { status: 'rejected', reason: 'The record is invalid.' }
          : applyChange(account, change),
      ),
    });
  });

  const submitReceipt = requireAccount(async (account, request) => {
    const { receipt, shouldTransfer } = (await request.json()) as Schemas['ReceiptRequest'];
    const { originalTransactionId, plan, expiresAt } = JSON.parse(
      receipt.replace('dev-receipt:', ''),
    );
    const holder = state.accounts.get(
      state.accountIdsByTransaction.get(originalTransactionId) ?? '',
    );
    if (holder && holder !== account) {
      if (!shouldTransfer) return createErrorResponse(409, 'receipt_in_use');
      const record = { pro: false, plan: null, expiresAt: null, updatedAt: state.now };
      saveChange(holder, { type: 'entitlement', record });
    }
    state.accountIdsByTransaction.set(originalTransactionId, account.summary.id);
    const record = { pro: expiresAt > state.now, plan, expiresAt, updatedAt: state.now };
    saveChange(account, { type: 'entitlement', record });
    return HttpResponse.json<Schemas['Entitlement']>(record);
  });

  const deleteAccount = requireAccount(({ summary }) => {
    state.accounts.delete(summary.id);
    state.deletedAccountIds.add(summary.id);
    return new HttpResponse(null, { status: 204 });
  });

  return [
    createSignInHandler('apple'),
    createSignInHandler('google'),
    http.post(`${TEST_API_URL}/auth/renew`, renewSession),
    http.delete(`${TEST_API_URL}/auth/session`, deleteSession),
    http.get(`${TEST_API_URL}/sync`, pullChanges),
    http.post(`${TEST_API_URL}/sync`, pushChanges),
    http.post(`${TEST_API_URL}/billing/receipts`, submitReceipt),
    http.post(`${TEST_API_URL}/account/exports`, describeExport),
    http.get(`${TEST_API_URL}/account/exports/:id`, describeExport),
    http.delete(`${TEST_API_URL}/account`, deleteAccount),
    http.get(`${TEST_API_URL}/activity/service`, () => HttpResponse.json({ displayName: null })),
  ];
}
