import { isMonthVisible } from '@/lib/planning/plan';
import { createAppStore } from '@/lib/store';
import { resumeApp, startApp } from '@/lib/store/lifecycleThunks';
import { selectPlan, selectToday } from '@/lib/store/selectors';

import { createTestDevice, createTestStore, launchStore } from '../../support/testApp';

describe('resumeApp', () => {
  it('moves the free months on when the month has turned', async () => {
    jest.setSystemTime(new Date(2027, 2, 31, 22, 30));
    const { store } = await createTestStore({ fixture: 'household' });

    jest.setSystemTime(new Date(2027, 3, 1, 8));
    store.dispatch(resumeApp());

    const plan = selectPlan(store.getState());
    expect(['2027-06', '2027-07'].filter((month) => isMonthVisible(plan, month))).toEqual([
      '2027-06',
    ]);
  });
});

describe('startApp', () => {
  it('reads today again when the store was created on an earlier day', async () => {
    const { services } = await createTestDevice({ fixture: 'household' });
    const store = createAppStore(services);
    jest.setSystemTime(new Date(2027, 0, 10, 8));

    await store.dispatch(startApp());

    expect(selectToday(store.getState())).toBe('2027-01-10');
  });
});

describe('startApp when a migration fails', () => {
  async function launchWithFailingMigration() {
    const { services, connection } = await createTestDevice({ fixture: 'household' });
    // Without its journal the first migration runs again and meets its own tables.
    connection.run('DELETE FROM __drizzle_migrations');
    return { store: await launchStore(services), connection };
  }

  it('reports the failure', async () => {
    const { store } = await launchWithFailingMigration();

    expect(store.getState().lifecycle.startupStatus).toBe('failed');
  });

  it('keeps the stored records', async () => {
    const { connection } = await launchWithFailingMigration();

    expect(connection.exec('SELECT count(*) FROM commitments')[0].values).toEqual([[9]]);
  });
});
