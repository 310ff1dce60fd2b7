import { createFakeServices } from '../../dev/stand-ins/createFakeServices';
import type { FakeSqlDatabase } from '../../dev/stand-ins/FakeSqlDatabase';
import { createTestStorage } from './createTestStorage';

/** Returns the test storage with a stand-in for every other service. Pass `existingDatabase` to simulate a restart. */
export async function createTestServices(existingDatabase?: FakeSqlDatabase) {
  const storage = await createTestStorage(existingDatabase);
  return { ...createFakeServices(storage), database: storage.database };
}

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;
