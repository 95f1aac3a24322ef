import { getResponse, type RequestHandler } from 'msw';

import { listRecords, saveChange, type Schemas } from './accountStore';
import { createErrorResponse, createHandlers, createServerState } from './handlers';

/** Replaces the handling of one request. `respond` runs the server's own handler. */
type Interceptor = (respond: () => Promise<Response>) => Promise<Response>;

/** The backend over an in-memory store. Connect with `network.connectBackend(server.fetch)`. */
export function createMockServer() {
  const state = createServerState();
  const handlers: RequestHandler[] = createHandlers(state);
  const interceptors = new Map<string, Interceptor>();
  /** The route of each request so far, such as "GET /sync". */
  const requestedRoutes: string[] = [];

  function getAccount(accountId: string) {
    const account = state.accounts.get(accountId);
    if (!account) throw new Error(`The mock server has no account ${accountId}`);
    return account;
  }

  function interceptOnce(route: string, interceptor: Interceptor) {
    interceptors.set(route, interceptor);
  }

  return {
    state,
    requestedRoutes,
    getAccount,
    interceptOnce,

    async fetch(request: Request) {
      const route = `${request.method} ${new URL(request.url).pathname}`;
      requestedRoutes.push(route);
      const respond = async () =>
        (await getResponse(handlers, request)) ?? createErrorResponse(404, 'not_found');
      const interceptor = interceptors.get(route);
      interceptors.delete(route);
      return interceptor ? interceptor(respond) : respond();
    },

    /** Adds handlers that take precedence over the existing ones. */
    use(...overrides: RequestHandler[]) {
      handlers.unshift(...overrides);
    },

    failOnce(route: string, status: number, code: Schemas['ErrorResponse']['code']) {
      interceptOnce(route, async () => createErrorResponse(status, code));
    },

    /** Handles the next request on `route`, but its response never arrives. */
    dropResponseOnce(route: string) {
      interceptOnce(route, async (respond) => {
        await respond();
        throw new TypeError('Network request failed');
      });
    },

    /** Handles the next request on `route`, and delays its response until `task` is done. */
    runBeforeResponse(route: string, task: () => Promise<unknown>) {
      interceptOnce(route, async (respond) => {
        const response = await respond();
        await task();
        return response;
      });
    },

    listRecords: <Type extends Schemas['Change']['type']>(accountId: string, type: Type) =>
      listRecords(getAccount(accountId), type),

    writeRecords(accountId: string, changes: Schemas['Change'][]) {
      for (const change of changes) saveChange(getAccount(accountId), change);
    },

    /** Returns the function that restores the accounts and their cursors to what they are now. */
    createBackup() {
      const { accounts, issuedCursorsBySession } = state;
      const backup = structuredClone({ accounts, issuedCursorsBySession });
      return () => void Object.assign(state, backup);
    },

    revokeSessions: () => state.accountIdsByToken.clear(),
  };
}

export type MockServer = ReturnType<typeof createMockServer>;
