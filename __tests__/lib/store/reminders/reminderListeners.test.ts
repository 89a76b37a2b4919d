import { buildCommitment } from '@/dev/fixtures/builders';
import { resumeApp } from '@/lib/store/lifecycleThunks';
import { deleteAllData } from '@/lib/store/privacy/privacyThunks';
import { updateSettings } from '@/lib/store/records/commitChanges';
import { deleteCommitment } from '@/lib/store/records/commitmentThunks';

import { createUpdatedStore, runDeferredUpdates } from '../../../support/deferredUpdates';
import { launchStore } from '../../../support/testApp';

const bill = buildCommitment({ type: 'oneoff', dueDay: 20 });
const fixture = { commitments: [bill] };
const REMINDER_TIME = new Date(2027, 0, 19, 9);

describe('re-planning', () => {
  it('schedules reminders on launch', async () => {
    const { scheduler } = await createUpdatedStore({ fixture });

    expect(scheduler.listScheduledReminders()).toMatchObject([
      { commitmentId: bill.id, month: '2027-01', triggerAt: REMINDER_TIME.getTime() },
    ]);
  });

  it('leaves the system alone when the data cannot be loaded', async () => {
    const { store, scheduler } = await createUpdatedStore({
      fixture,
      scenario: { database: 'unreadable' },
    });

    store.dispatch(resumeApp());
    await runDeferredUpdates();

    expect(scheduler.calls).toEqual([]);
  });

  it('schedules reminders although the database cannot be written', async () => {
    const { store, scheduler, scenario } = await createUpdatedStore({
      fixture,
      scenario: { notifications: 'denied' },
    });
    Object.assign(scenario, { notifications: 'granted', database: 'readOnly' });

    store.dispatch(resumeApp());
    await runDeferredUpdates();

    expect(scheduler.listScheduledReminders()).toHaveLength(1);
  });

  it('plans once for a burst of changes', async () => {
    const { store, scheduler } = await createUpdatedStore({ fixture });
    const schedule = jest.spyOn(scheduler, 'schedule');

    store.dispatch(updateSettings({ reminderTime: '10:00' }));
    store.dispatch(updateSettings({ reminderTime: '11:00' }));
    await runDeferredUpdates();

    expect(schedule.mock.calls).toMatchObject([
      [[{ triggerAt: new Date(2027, 0, 19, 11).getTime() }]],
    ]);
  });

  it('cancels the reminders of a deleted commitment', async () => {
    const { store, scheduler } = await createUpdatedStore({ fixture });

    store.dispatch(deleteCommitment(bill));
    await runDeferredUpdates();

    expect(scheduler.listScheduledReminders()).toEqual([]);
  });

  it('cancels everything on resume once permission is withdrawn', async () => {
    const { store, scheduler, scenario } = await createUpdatedStore({ fixture });
    scenario.notifications = 'denied';

    store.dispatch(resumeApp());
    await runDeferredUpdates();

    expect(scheduler.listScheduledReminders()).toEqual([]);
  });

  it('keeps a delivered reminder while its occurrence is pending', async () => {
    const { store, scheduler } = await createUpdatedStore({ fixture });
    jest.setSystemTime(REMINDER_TIME);

    store.dispatch(resumeApp());
    await runDeferredUpdates();

    expect(scheduler.listDeliveredReminders()).toHaveLength(1);
  });

  it('remembers a fired reminder across a restart', async () => {
    const { services, scheduler } = await createUpdatedStore({ fixture });
    jest.setSystemTime(REMINDER_TIME);
    const restartedStore = await launchStore(services);

    restartedStore.dispatch(updateSettings({ reminderTime: '18:00' }));
    await runDeferredUpdates();

    expect(scheduler.listScheduledReminders()).toEqual([]);
  });

  it('leaves no notification after all data is deleted', async () => {
    const { store, scheduler } = await createUpdatedStore({ fixture: 'household' });
    jest.setSystemTime(REMINDER_TIME);

    await store.dispatch(deleteAllData());
    await runDeferredUpdates();

    expect([...scheduler.listScheduledReminders(), ...scheduler.listDeliveredReminders()]).toEqual(
      [],
    );
  });
});
