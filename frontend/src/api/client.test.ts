import { ZodError } from 'zod';

import { createTestNetwork } from '../../test/network';
import { createApi, REQUEST_TIMEOUT_MS } from './client';
import { isTransientError, NetworkError } from './errors';
import { fetchPage, postChanges } from './sync';

const EMPTY_PAGE = { changes: [], cursor: 0, hasMore: false };

function createTestApi(respond: (request: Request) => Promise<Response>, sessionToken?: string) {
  const network = createTestNetwork();
  network.connectBackend(respond);
  return createApi(network, sessionToken);
}

afterEach(() => jest.useRealTimers());

test.each([
  ['token', 'Bearer token'],
  [undefined, null],
])('the session token %s gives the Authorization header %s', async (sessionToken, expected) => {
  const respond = jest.fn(async (_request: Request) => Response.json(EMPTY_PAGE));
  await fetchPage(createTestApi(respond, sessionToken), 0);
  expect(respond.mock.calls[0]![0].headers.get('Authorization')).toBe(expected);
});

test('a request with no response is aborted at the timeout', async () => {
  jest.useFakeTimers();
  const api = createTestApi(
    ({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );
  const result = fetchPage(api, 0).catch((error) => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  expect(await result).toBeInstanceOf(NetworkError);
});

test("a captive portal's page is a network error", async () => {
  const api = createTestApi(async () => new Response('<html>Log in</html>'));
  await expect(fetchPage(api, 0)).rejects.toBeInstanceOf(NetworkError);
});

test('a payload of the wrong shape is refused', async () => {
  const api = createTestApi(async () => Response.json({ ...EMPTY_PAGE, cursor: 'ten' }));
  await expect(fetchPage(api, 0)).rejects.toBeInstanceOf(ZodError);
});

test('a push response with more results than changes is refused', async () => {
  const api = createTestApi(async () => Response.json({ results: [{ status: 'applied' }] }));
  await expect(postChanges(api, [])).rejects.toBeInstanceOf(ZodError);
});

test("an error carries the server's status and code", async () => {
  const api = createTestApi(async () => Response.json({ code: 'cursor_invalid' }, { status: 409 }));
  await expect(fetchPage(api, 0)).rejects.toMatchObject({ status: 409, code: 'cursor_invalid' });
});

test.each([
  [429, true],
  [500, true],
  [503, true],
  [401, false],
  [422, false],
])('status %i with a plain-text body is transient: %s', async (status, expected) => {
  const api = createTestApi(async () => new Response('Error', { status }));
  expect(await fetchPage(api, 0).catch(isTransientError)).toBe(expected);
});
