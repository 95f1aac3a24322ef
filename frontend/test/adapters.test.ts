import { createTestAdapters } from './adapters';

test('setTimezone changes the local time', () => {
  setTimezone('Asia/Kolkata');

  expect(createTestAdapters().getCurrentTime().getHours()).toBe(13);
});

test('each test starts in UTC', () => {
  expect(createTestAdapters().getCurrentTime().getHours()).toBe(8);
});

test('a failed transaction rolls back', async () => {
  const database = await createTestAdapters().openDatabase();
  await database.execAsync('CREATE TABLE items (id TEXT PRIMARY KEY)');

  const transaction = database.withTransactionAsync(async () => {
    await database.runAsync('INSERT INTO items VALUES (?)', ['a']);
    await database.runAsync('INSERT INTO items VALUES (?)', ['a']);
  });

  await expect(transaction).rejects.toThrow('UNIQUE');
  expect(await database.getAllAsync('SELECT * FROM items', [])).toEqual([]);
});
