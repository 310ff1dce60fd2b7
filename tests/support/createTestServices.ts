import { createFakeServices } from '../../dev/stand-ins/createFakeServices';
import { FakeSqlDatabase } from '../../dev/stand-ins/FakeSqlDatabase';

/** Monday 11 January 2027, in the local time zone. */
export const TEST_NOW = new Date(2027, 0, 11, 9, 0);

/** Returns the app's services over real SQLite in memory: a new database, or `database` to simulate a restart. */
export async function createTestServices(database?: FakeSqlDatabase) {
  const sqlDatabase = database ?? (await FakeSqlDatabase.create());
  const services = createFakeServices(async () => sqlDatabase);
  services.clock.setNow(TEST_NOW);
  return { ...services, database: sqlDatabase };
}

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;
