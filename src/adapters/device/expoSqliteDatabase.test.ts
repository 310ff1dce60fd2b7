import { openDatabaseAsync } from 'expo-sqlite';

import { openExpoSqliteDatabase } from './expoSqliteDatabase';

const mockConnection = { execAsync: jest.fn(), runAsync: jest.fn(), getAllAsync: jest.fn() };

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(async () => mockConnection) }));

test('the database is manam.db in the default directory, which is the one excluded from backups', async () => {
  await openExpoSqliteDatabase();
  expect(openDatabaseAsync).toHaveBeenLastCalledWith('manam.db');
});

test('execute passes its statements to execAsync', async () => {
  const database = await openExpoSqliteDatabase();
  await database.execute('BEGIN; COMMIT');
  expect(mockConnection.execAsync).toHaveBeenCalledWith('BEGIN; COMMIT');
});

test('run binds its parameters', async () => {
  const database = await openExpoSqliteDatabase();
  await database.run('INSERT INTO notes VALUES (?, ?, ?)', ["it's", 1, null]);
  expect(mockConnection.runAsync).toHaveBeenCalledWith('INSERT INTO notes VALUES (?, ?, ?)', ["it's", 1, null]);
});

test('query binds its parameters and returns every row', async () => {
  mockConnection.getAllAsync.mockResolvedValueOnce([{ id: 'a' }, { id: 'b' }]);
  const database = await openExpoSqliteDatabase();
  expect(await database.query('SELECT id FROM entries LIMIT ?', [2])).toEqual([{ id: 'a' }, { id: 'b' }]);
  expect(mockConnection.getAllAsync).toHaveBeenCalledWith('SELECT id FROM entries LIMIT ?', [2]);
});

test.each([
  ['execute', 'execAsync'],
  ['run', 'runAsync'],
  ['query', 'getAllAsync'],
] as const)('%s rejects with the error of %s', async (method, nativeMethod) => {
  mockConnection[nativeMethod].mockRejectedValueOnce(new Error('database or disk is full'));
  const database = await openExpoSqliteDatabase();
  await expect(database[method]('VACUUM', [])).rejects.toThrow('database or disk is full');
});
