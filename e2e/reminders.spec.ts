import type { ReminderResponse } from '@/lib/services/reminderScheduler';

import type { AppDriver } from './support/AppDriver';
import { addCommitment } from './support/editor';
import { enableLock, enterPin, getPinField } from './support/lock';
import { expect, test } from './support/test';

function listScheduledReminders({ page }: AppDriver) {
  return page.evaluate(() => window.folga.services.reminderScheduler.listScheduledReminders());
}

function listDeliveredReminders({ page }: AppDriver) {
  return page.evaluate(() => window.folga.services.reminderScheduler.listDeliveredReminders());
}

async function waitUntilScheduled(app: AppDriver) {
  await expect.poll(() => listScheduledReminders(app)).toHaveLength(60);
}

/** Moves the clock to the next reminder of the commitment called `name`, and returns that reminder. */
async function deliverReminder(app: AppDriver, name: string) {
  await waitUntilScheduled(app);
  const reminders = await listScheduledReminders(app);
  const reminder = reminders.find(({ title }) => title.startsWith(name))!;
  await app.page.clock.setSystemTime(reminder.triggerAt);
  return reminder;
}

async function tapReminder(app: AppDriver, name: string, action: ReminderResponse['action']) {
  const reminder = await deliverReminder(app, name);
  await app.page.evaluate(
    (tap) => window.folga.services.reminderScheduler.tapReminder(tap.reminder, tap.action),
    { reminder, action },
  );
}

async function launchFromReminder(
  app: AppDriver,
  name: string,
  action: ReminderResponse['action'],
) {
  const reminder = await deliverReminder(app, name);
  await app.page.evaluate(
    (tap) =>
      window.folga.services.reminderScheduler.tapReminderBeforeLaunch(tap.reminder, tap.action),
    { reminder, action },
  );
  await app.restartApp();
}

test('acceptance 11: a reminder with one lead day fires at 09:00 the day before', async ({
  app,
  page,
}) => {
  await app.openApp({ fixture: 'empty' });
  await addCommitment(app, { name: 'Rent', amount: '1,850.00', dueDay: 20, reminderLeadDays: 1 });
  await waitUntilScheduled(app);

  await page.clock.setFixedTime('2027-01-19T08:59:59-03:00');
  expect(await listDeliveredReminders(app)).toEqual([]);

  await page.clock.setFixedTime('2027-01-19T09:00:00-03:00');
  expect(await listDeliveredReminders(app)).toMatchObject([
    { title: 'Rent is due tomorrow · R$1,850.00' },
  ]);
});

test.describe('permission', () => {
  test('granting it after the first commitment schedules reminders', async ({ app }) => {
    await app.openApp({ fixture: 'empty', notifications: 'allow' });
    await addCommitment(app, { name: 'Rent', amount: 100 });

    await app.pressButton('Turn on reminders');

    await expect.poll(() => listScheduledReminders(app)).toHaveLength(60);
  });

  test('refusing it shows a banner that links to system settings', async ({ app, page }) => {
    await app.openApp({ fixture: 'empty', notifications: 'refuse' });
    await addCommitment(app, { name: 'Rent', amount: 100 });
    await app.pressButton('Turn on reminders');

    await app.pressButton(/^Reminders are off.*Open system settings/);

    const calls = await page.evaluate(() => window.folga.services.reminderScheduler.calls);
    expect(calls).toContain('openNotificationSettings');
  });

  test('granting it in system settings resumes reminders', async ({ app }) => {
    await app.openApp({ fixture: 'household', notifications: 'denied' });
    await app.getText('Reminders are off').waitFor();

    await app.setScenario({ notifications: 'granted' });
    await app.resumeAfter(10_000);

    await expect.poll(() => listScheduledReminders(app)).toHaveLength(60);
  });
});

test.describe('a tap on a reminder', () => {
  test('opens its occurrence', async ({ app }) => {
    await app.openApp({ fixture: 'household' });

    await tapReminder(app, 'Car financing', 'open');

    await expect(app.getText('Installment 22 of 24 · Loan')).toBeVisible();
  });

  test('opens its occurrence from a cold start', async ({ app }) => {
    await app.openApp({ fixture: 'household' });

    await launchFromReminder(app, 'Car financing', 'open');

    await expect(app.getText('Installment 22 of 24 · Loan')).toBeVisible();
  });

  test('opens the occurrence of another profile', async ({ app }) => {
    await app.openApp({ fixture: 'twoProfiles', isPremium: true });

    await tapReminder(app, 'Daycare', 'open');

    await expect(app.getControl('heading', 'Daycare')).toBeVisible();
  });

  test('keeps a half-filled form', async ({ app }) => {
    await app.openApp({ fixture: 'household' });
    await app.pressButton('Add commitment');
    await app.fillField('Name', 'Gym');

    await tapReminder(app, 'Car financing', 'open');
    await app.pressButton('Mark as paid');

    await expect(app.getControl('textbox', 'Name')).toHaveValue('Gym');
  });
});

test.describe('"Mark as paid"', () => {
  test('pays the occurrence', async ({ app }) => {
    await app.openApp({ fixture: 'household' });

    await tapReminder(app, 'Health plan', 'markPaid');

    await expect(app.getText('Health plan marked as paid')).toBeVisible();
  });

  test('asks for the amount of a variable commitment', async ({ app }) => {
    await app.openApp({ fixture: 'household' });

    await tapReminder(app, 'Electricity', 'markPaid');

    await expect(app.getControl('textbox', 'Amount')).toHaveValue('240.00');
  });

  test('waits until the app is unlocked', async ({ app, page }) => {
    await app.openApp({ fixture: 'household', path: '/app-lock' });
    await enableLock(app);
    await launchFromReminder(app, 'Health plan', 'markPaid');
    await getPinField(app).waitFor();

    // A payment would remove the delivered reminder within this time.
    await page.clock.runFor(1_000);
    expect(await listDeliveredReminders(app)).toHaveLength(1);

    await enterPin(app);
    await expect(app.getText('Health plan marked as paid')).toBeVisible();
  });
});
