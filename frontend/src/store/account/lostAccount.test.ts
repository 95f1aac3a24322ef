import { createRunEntry } from '../../../test/factories';
import {
  createSecondDevice,
  createSignedInDevice,
  getRunDurations,
  getSnapshot,
  readStoredChanges,
  requestSession,
  signIn,
  syncInOrder,
} from '../../../test/server/device';
import { createMockServer } from '../../../test/server/mockServer';
import { addRun } from '../runs/thunks';

/** A signed-in device, whose server was then restored from a backup older than the account. */
async function createDeviceWithLostAccount() {
  const server = createMockServer();
  const restoreBackup = server.createBackup();
  const device = await createSignedInDevice(server);
  const second = await createSecondDevice(server);
  restoreBackup();
  return { device, second, server };
}

test('a sync keeps the data of a lost account', async () => {
  const { device } = await createDeviceWithLostAccount();
  const storedChanges = await readStoredChanges(device);

  await syncInOrder(device);

  expect(await readStoredChanges(device)).toEqual(storedChanges);
});

test('a sign-in offers to keep the data of a lost account', async () => {
  const { device } = await createDeviceWithLostAccount();
  expect((await requestSession(device.store)).ownerChange).toBe('keepsData');
});

test('every record of a lost account joins the new one', async () => {
  const { device, server } = await createDeviceWithLostAccount();
  const storedChanges = await readStoredChanges(device);

  await signIn(device.store);

  expect(await readStoredChanges(await createSecondDevice(server))).toEqual(storedChanges);
});

test('a second phone of the lost account adds its own runs', async () => {
  const { device, second } = await createDeviceWithLostAccount();
  await second.store.dispatch(addRun(createRunEntry({ durationS: 2900 })));

  await signIn(device.store);
  await signIn(second.store);
  await syncInOrder(device);

  expect(getRunDurations(device)).toEqual([2900, 3000]);
  expect(getSnapshot(second)).toMatchObject({ user: getSnapshot(device).user, unsyncedCount: 0 });
});

test('the data of a deleted account joins no other', async () => {
  const { device, server } = await createDeviceWithLostAccount();
  server.state.deletedAccountIds.add(device.accountId);

  await signIn(device.store);

  expect(await readStoredChanges(device)).toEqual([]);
});
