import { buildCommitment } from '@/dev/fixtures/builders';
import { getMonthSummary } from '@/lib/planning/monthSummary';
import { deleteCommitment, saveCommitment } from '@/lib/store/records/commitmentThunks';
import { selectPlan } from '@/lib/store/selectors';

import { createTestStore, launchStore } from '../../../support/testApp';

const commitment = buildCommitment();

describe('saveCommitment', () => {
  it('keeps every field across a restart', async () => {
    const { store, services } = await createTestStore({ fixture: 'empty' });
    const rent = buildCommitment({
      name: `Condomínio'); DROP TABLE commitments; --`,
      note: 'Line 1\nLine 2',
      isAutoPay: true,
      amountChanges: [{ month: '2027-06', amountCents: 195_000 }],
    });
    store.dispatch(saveCommitment({ commitment: rent }));

    const restartedStore = await launchStore(services);

    expect(selectPlan(restartedStore.getState()).commitments).toEqual([
      { ...rent, updatedAt: Date.now() },
    ]);
  });

  it('stores one commitment when the same draft is saved twice', async () => {
    const { store } = await createTestStore({ fixture: 'empty' });

    store.dispatch(saveCommitment({ commitment }));
    store.dispatch(saveCommitment({ commitment }));

    expect(selectPlan(store.getState()).commitments).toHaveLength(1);
  });

  it('refuses a free user’s 16th active commitment', async () => {
    const { store } = await createTestStore({ fixture: 'atFreeLimit' });

    expect(store.dispatch(saveCommitment({ commitment }))).toBe('freeLimit');
  });

  it('refuses to revive a finished commitment at the free limit', async () => {
    const { store } = await createTestStore({ fixture: 'atFreeLimit' });
    const finished = buildCommitment({ startMonth: '2026-01', endMonth: '2026-06' });
    store.dispatch(saveCommitment({ commitment: finished }));

    expect(store.dispatch(saveCommitment({ commitment: { ...finished, endMonth: null } }))).toBe(
      'freeLimit',
    );
  });

  it('refuses to edit a commitment that a lapse made read-only', async () => {
    const { store } = await createTestStore({ fixture: 'overFreeLimit' });
    const sixteenth = selectPlan(store.getState()).commitments[15];

    expect(store.dispatch(saveCommitment({ commitment: sixteenth }))).toBe('readOnly');
  });

  it('leaves the store unchanged when the write fails', async () => {
    const { store, scenario } = await createTestStore({ fixture: 'empty' });
    scenario.database = 'readOnly';

    store.dispatch(saveCommitment({ commitment }));

    expect(selectPlan(store.getState()).commitments).toEqual([]);
  });

  it('shows an error toast when the write fails', async () => {
    const { store, scenario } = await createTestStore({ fixture: 'empty' });
    scenario.database = 'readOnly';

    store.dispatch(saveCommitment({ commitment }));

    expect(store.getState().toast).toMatchObject({
      tone: 'error',
      message: expect.stringContaining('Couldn’t save'),
    });
  });

  it('rolls the commitment back when its month amounts cannot be written', async () => {
    const { store, connection } = await createTestStore({ fixture: 'empty' });
    connection.run(
      `CREATE TRIGGER fail_insert BEFORE INSERT ON occurrences BEGIN SELECT RAISE(ABORT, 'disk full'); END`,
    );

    store.dispatch(saveCommitment({ commitment, monthOverrides: { '2027-03': 25_000 } }));

    expect(connection.exec('SELECT id FROM commitments')).toEqual([]);
  });
});

describe('deleteCommitment', () => {
  it('removes paid occurrences from the total', async () => {
    const { store } = await createTestStore({ fixture: 'household' });
    const [rent] = selectPlan(store.getState()).commitments;

    store.dispatch(deleteCommitment(rent));

    expect(getMonthSummary(selectPlan(store.getState()), '2027-01').committedCents).toBe(321_238);
  });

  it('deletes a read-only commitment', async () => {
    const { store } = await createTestStore({ fixture: 'overFreeLimit' });

    store.dispatch(deleteCommitment(selectPlan(store.getState()).commitments[17]));

    expect(selectPlan(store.getState()).commitments).toHaveLength(17);
  });
});
