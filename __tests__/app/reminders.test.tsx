import { act, screen } from 'expo-router/testing-library';

import { buildCommitment } from '@/dev/fixtures/builders';
import type { AppStore } from '@/lib/store';
import { resumeApp } from '@/lib/store/lifecycleThunks';
import { commitChanges } from '@/lib/store/records/commitChanges';

import { advanceTime, pressControl, renderApp } from '../support/renderApp';

async function storeCommitment(store: AppStore, name: string) {
  act(
    () =>
      void store.dispatch(commitChanges({ records: { commitments: [buildCommitment({ name })] } })),
  );
  await advanceTime();
}

describe('Reminders', () => {
  it('lists the next reminder', async () => {
    await renderApp('/reminders', { fixture: 'household' });

    expect(await screen.findByRole('button', { name: /Tomorrow/ })).toHaveTextContent(
      /Health planTomorrowDue Jan 11/,
    );
  });

  it('shows ten more reminders on request', async () => {
    await renderApp('/reminders', { fixture: 'household' });

    await pressControl('button', 'Show more');

    expect(screen.getAllByText(/^Due /)).toHaveLength(20);
  });

  it('says when there is nothing to remind of', async () => {
    await renderApp('/reminders', { fixture: 'empty' });

    expect(await screen.findByText('Nothing to remind you of')).toBeOnTheScreen();
  });

  it('saves the picked time', async () => {
    const { store } = await renderApp('/reminders', { fixture: 'empty' });

    await pressControl('button', 'Reminder time');
    await pressControl('radio', 'Hour 18');
    await pressControl('radio', 'Minute 30');
    await pressControl('button', 'Remind me at 18:30');

    expect(store.getState().settings.reminderTime).toBe('18:30');
  });

  it('sends a test reminder', async () => {
    const { services } = await renderApp('/reminders', { fixture: 'empty' });

    await pressControl('button', 'Send a test reminder');

    expect(services.reminderScheduler.testReminders).toMatchObject([{ title: 'Hi from Capi' }]);
  });

  it('says when the test reminder fails', async () => {
    const { services } = await renderApp('/reminders', { fixture: 'empty' });
    jest
      .spyOn(services.reminderScheduler, 'sendTestReminder')
      .mockRejectedValue(new Error('Failed to schedule'));

    await pressControl('button', 'Send a test reminder');

    expect(screen.getByText('Your phone didn’t respond. Try again.')).toBeOnTheScreen();
  });

  it('opens the system page for exact alarms', async () => {
    const { services } = await renderApp('/reminders', { fixture: 'empty' });

    await pressControl('button', 'Deliver on time');

    expect(services.reminderScheduler.calls).toContain('openExactAlarmSettings');
  });

  it('clears a scheduling failure on retry', async () => {
    const { services, store } = await renderApp('/reminders', { fixture: 'household' });
    await screen.findByText('Upcoming reminders');
    jest
      .spyOn(services.reminderScheduler, 'schedule')
      .mockRejectedValueOnce(new Error('Failed to schedule'));
    act(() => store.dispatch(resumeApp()));

    await pressControl('button', 'Try again');

    expect(screen.queryByText('Reminders weren’t updated')).toBeNull();
  });
});

describe('the permission explanation', () => {
  const scenario = { notifications: 'allow' } as const;

  it('does not appear at launch', async () => {
    await renderApp('/', { fixture: 'household', scenario });
    await screen.findByText('Reminders are off');

    expect(screen.queryByText('Want a heads-up?')).toBeNull();
  });

  it('leads to no system prompt after "Not now"', async () => {
    const { services, store } = await renderApp('/', { fixture: 'empty', scenario });
    await storeCommitment(store, 'Rent');

    await pressControl('button', 'Not now');

    expect(services.reminderScheduler.calls).not.toContain('requestPermission');
  });

  it('appears only once', async () => {
    const { store } = await renderApp('/', { fixture: 'empty', scenario });
    await storeCommitment(store, 'Rent');
    await pressControl('button', 'Not now');

    await storeCommitment(store, 'Water');

    expect(screen.queryByText('Want a heads-up?')).toBeNull();
  });
});
