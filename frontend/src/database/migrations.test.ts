import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createTestAdapters } from '../../test/adapters';
import { startStore } from '../../test/factories';
import expected from '../../test/fixtures/database-v1.json';
import { readStoredChanges } from '../../test/server/device';
import { createSqliteConnection } from '../../test/sqlite';
import { selectForecast } from '../store/forecast/selectors';
import { readDeviceState } from './deviceState';
import { migrateDatabase } from './migrations';
import { clearRejections, readQueuedChanges } from './syncQueue';

/** Never regenerate this file: phones hold databases like it. */
const FIXTURE_PATH = join(__dirname, '../../test/fixtures/database-v1.sqlite');

describe('a database file of version 1, after every migration', () => {
  const { syncedChanges, queuedChanges, rejectedChanges, deviceState } = expected;
  let directory: string;

  async function openFixture() {
    const path = join(directory, 'database.sqlite');
    copyFileSync(FIXTURE_PATH, path);
    const connection = createSqliteConnection(path);
    await migrateDatabase(connection);
    return connection;
  }

  async function startAppOnFixture() {
    const database = await openFixture();
    const adapters = { ...createTestAdapters(), database, openDatabase: async () => database };
    return { adapters, store: await startStore(adapters) };
  }

  beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), 'twelveout-'));
  });

  afterEach(() => rmSync(directory, { recursive: true }));

  test('holds every record, tombstones included', async () => {
    const changes = await readStoredChanges(await startAppOnFixture());
    expect(new Set(changes)).toEqual(
      new Set([...syncedChanges, ...queuedChanges, ...rejectedChanges]),
    );
  });

  test('offers its queued writes to the next push', async () => {
    expect(await readQueuedChanges(await openFixture(), 100)).toEqual(queuedChanges);
  });

  test('offers its rejected writes again after a retry', async () => {
    const connection = await openFixture();
    await clearRejections(connection);
    expect(await readQueuedChanges(connection, 100)).toEqual([
      ...queuedChanges,
      ...rejectedChanges,
    ]);
  });

  test('keeps its device state', async () => {
    expect(await readDeviceState(await openFixture())).toMatchObject(deviceState);
  });

  test("gives Home the runner's forecast", async () => {
    const { store } = await startAppOnFixture();
    expect(selectForecast(store.getState())).toMatchObject({ todayS: 3000, week12S: 2850 });
  });
});
