import { createFakeStorage } from '../../dev/stand-ins/createFakeStorage';
import { FakeSqlDatabase } from '../../dev/stand-ins/FakeSqlDatabase';

/** Returns the repositories over real SQLite in memory, at 09:00 local time on Monday 11 January 2027. */
export async function createTestStorage(existingDatabase?: FakeSqlDatabase) {
  const database = existingDatabase ?? (await FakeSqlDatabase.create());
  const storage = createFakeStorage(async () => database);
  storage.clock.setNow('2027-01-11T09:00');
  return { ...storage, database };
}
