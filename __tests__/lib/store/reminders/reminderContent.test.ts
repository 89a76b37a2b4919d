import { buildCommitment } from '@/dev/fixtures/builders';
import type { Commitment } from '@/lib/planning/records';
import { setPin } from '@/lib/store/lock/lockThunks';
import { updateSettings } from '@/lib/store/records/commitChanges';

import { createUpdatedStore, runDeferredUpdates } from '../../../support/deferredUpdates';

function createRentStore(overrides: Partial<Commitment> = {}) {
  const rent = buildCommitment({ name: 'Rent', amountCents: 185_000, dueDay: 20, ...overrides });
  return createUpdatedStore({ fixture: { commitments: [rent] } });
}

describe('reminder content', () => {
  it.each<[Partial<Commitment>, string]>([
    [{ reminderLeadDays: 0 }, 'Rent is due today · R$1,850.00'],
    [{ reminderLeadDays: 1 }, 'Rent is due tomorrow · R$1,850.00'],
    [{ reminderLeadDays: 3 }, 'Rent is due in 3 days · R$1,850.00'],
    [{ type: 'variable' }, 'Rent is due tomorrow · ≈\u00a0R$1,850.00'],
    [{ isAutoPay: true }, 'Rent will be debited tomorrow · R$1,850.00'],
    [{ name: 'P&G <3' }, 'P&G <3 is due tomorrow · R$1,850.00'],
  ])('gives %j the title "%s"', async (overrides, expectedTitle) => {
    const { scheduler } = await createRentStore(overrides);

    expect(scheduler.listScheduledReminders()[0].title).toBe(expectedTitle);
  });

  it('says "today" in a reminder that its commitment’s creation has postponed', async () => {
    const { scheduler } = await createRentStore({ dueDay: 10, createdAt: Date.now() });

    expect(scheduler.listScheduledReminders()[0].title).toBe('Rent is due today · R$1,850.00');
  });

  it('numbers an installment', async () => {
    const { scheduler } = await createRentStore({ type: 'installment' });

    expect(scheduler.listScheduledReminders()[1].body).toBe(
      'Saturday, February 20 · Installment 2 of 12',
    );
  });

  it('follows a change of language', async () => {
    const { store, scheduler } = await createRentStore();

    store.dispatch(updateSettings({ language: 'pt-BR' }));
    await runDeferredUpdates();

    expect(scheduler.listScheduledReminders()[0].title).toBe(
      'Rent vence amanhã · R$\u00a01.850,00',
    );
  });

  it('describes another profile’s occurrence in that profile’s terms', async () => {
    const { scheduler } = await createUpdatedStore({ fixture: 'twoProfiles' });

    expect(scheduler.listScheduledReminders()).toContainEqual(
      expect.objectContaining({
        title: 'Daycare is due tomorrow · €450.00',
        body: 'Family · Monday, January 18',
      }),
    );
  });

  it('omits the amount once the lock is on', async () => {
    const { store, scheduler } = await createRentStore();

    await store.dispatch(setPin('1234'));
    await runDeferredUpdates();

    expect(scheduler.listScheduledReminders()[0].title).toBe('Rent is due tomorrow');
  });

  it('shows the amount under the lock when the user allows it', async () => {
    const { store, scheduler } = await createRentStore();
    await store.dispatch(setPin('1234'));

    store.dispatch(updateSettings({ showsAmountsOutsideLock: true }));
    await runDeferredUpdates();

    expect(scheduler.listScheduledReminders()[0].title).toBe('Rent is due tomorrow · R$1,850.00');
  });

  it.each([
    [false, true],
    [true, false],
  ])('with isAutoPay %s sets hasMarkPaidAction to %s', async (isAutoPay, expected) => {
    const { scheduler } = await createRentStore({ isAutoPay });

    expect(scheduler.listScheduledReminders()[0].hasMarkPaidAction).toBe(expected);
  });

  it('reminds of a read-only commitment without the action', async () => {
    const { scheduler } = await createUpdatedStore({ fixture: 'overFreeLimit' });

    const reminder = scheduler
      .listScheduledReminders()
      .find(({ title }) => title.startsWith('Insurance 18'));

    expect(reminder?.hasMarkPaidAction).toBe(false);
  });
});
