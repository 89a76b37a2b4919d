import { buildCommitment } from '@/dev/fixtures/builders';
import { generateRecords } from '@/dev/fixtures/generated';
import { readLiveRecords, upsertRecords, writeLocalChanges } from '@/lib/database/recordRepository';
import { commitments } from '@/lib/database/schema';

import { createTestDevice } from '../../support/testApp';

async function createDatabase() {
  const { services } = await createTestDevice({ fixture: 'empty' });
  return services.getDatabase();
}

describe('writeLocalChanges', () => {
  it('raises updatedAt although the clock went back', async () => {
    const database = await createDatabase();
    jest.setSystemTime(5_000);
    writeLocalChanges(database, { commitments: [buildCommitment()] });

    jest.setSystemTime(1_000);
    const stored = writeLocalChanges(database, { commitments: [buildCommitment()] });

    expect(stored.commitments[0].updatedAt).toBe(5_001);
  });

  it('queues a synced record again', async () => {
    const database = await createDatabase();
    upsertRecords(
      database,
      { profiles: [], commitments: [buildCommitment()], occurrences: [] },
      'clean',
    );

    writeLocalChanges(database, { commitments: [buildCommitment()] });

    expect(database.select().from(commitments).all()).toMatchObject([{ syncStatus: 'dirty' }]);
  });

  it('keeps a deleted record as a tombstone', async () => {
    const database = await createDatabase();

    writeLocalChanges(database, { commitments: [buildCommitment({ deletedAt: 7 })] });

    expect(database.select().from(commitments).all()).toMatchObject([
      { name: 'Bill', deletedAt: 7 },
    ]);
  });
});

describe('readLiveRecords', () => {
  it('leaves out tombstones', async () => {
    const database = await createDatabase();
    writeLocalChanges(database, { commitments: [buildCommitment({ deletedAt: 7 })] });

    expect(readLiveRecords(database).commitments).toEqual([]);
  });

  it('returns occurrences as they were written', async () => {
    const database = await createDatabase();
    const records = generateRecords('2027-01', 30, 24);
    upsertRecords(database, records, 'clean');

    expect(readLiveRecords(database).occurrences).toEqual(records.occurrences);
  });
});
