import { getSampleId } from '@/dev/fixtures/builders';

import {
  addCommitment,
  deleteCommitment,
  fillCommitment,
  openCommitment,
  saveCommitment,
  type CommitmentInput,
} from './support/editor';
import { completeOnboarding } from './support/onboarding';
import { buyPremium } from './support/paywall';
import { expect, test } from './support/test';
import { getMonthHeader } from './support/timeline';

const CORAL_TEXT_COLOR = 'rgb(180, 61, 23)';
const RED_TEXT_COLOR = 'rgb(185, 28, 28)';

// prettier-ignore
const HOUSEHOLD = [
  { name: 'Rent', amount: '1,850.00', category: 'housing', dueDay: 5 },
  { name: 'Internet', amount: '119.90', dueDay: 7 },
  { name: 'Streaming', amount: '55,90', dueDay: 8, isCurrentMonthPaid: false },
  { name: 'Health plan', amount: '520', dueDay: 10, shiftOnHoliday: true },
  { name: 'Car financing', amount: '890', dueDay: 12, type: 'installment', installmentCount: 24, firstInstallmentNo: 22 },
  { name: 'Electricity', amount: '240', dueDay: 15, type: 'variable' },
  { name: 'Phone', amount: '316.58', dueDay: 20, type: 'installment', installmentCount: 12, firstInstallmentNo: 11 },
  { name: 'School supplies', amount: '680', dueDay: 25, type: 'oneoff' },
  { name: 'English course', amount: '390', dueDay: 28, shiftOnHoliday: true, endMonth: '2027-06' },
] satisfies CommitmentInput[];

test('acceptance 1: a fresh offline install saves its first bill within 7 taps', async ({
  app,
  page,
  context,
}) => {
  let tapCount = 0;
  await page.exposeFunction('countTap', () => (tapCount += 1));
  await page.addInitScript("addEventListener('pointerdown', () => countTap(), true)");
  // Without an icon Chromium requests /favicon.ico on each navigation, a console error when offline.
  await page.addInitScript(() =>
    addEventListener('DOMContentLoaded', () =>
      document.head.insertAdjacentHTML('beforeend', '<link rel="icon" href="data:,">'),
    ),
  );
  await app.openApp();
  await context.setOffline(true);

  await completeOnboarding(app);
  await app.pressButton('Add your first commitment');
  await expect(app.getControl('textbox', 'Amount')).toBeFocused();
  await page.keyboard.type('100');
  await app.getControl('textbox', 'Name').click();
  await page.keyboard.type('Internet');
  await fillCommitment(app, { dueDay: 10 });
  await saveCommitment(app);

  await expect(page.getByLabel('Committed: R$100.00')).toBeVisible();
  await expect(page.getByText(/sign in|Google/i)).toHaveCount(0);
  expect(tapCount).toBe(7);
});

test('acceptance 2: the gauge goes from 80% in coral to 110% in red', async ({ app, page }) => {
  await app.openApp();
  await completeOnboarding(app, { income: '1,000' });

  await addCommitment(app, { name: 'Rent', amount: 500 });
  await addCommitment(app, { name: 'School', amount: 300 });
  const coralGauge = page.getByLabel('80% of income committed: Tight');
  await expect(coralGauge.getByText('80%')).toHaveCSS('color', CORAL_TEXT_COLOR);

  await addCommitment(app, { name: 'Car', amount: 300 });
  const redGauge = page.getByLabel('110% of income committed: Over income');
  await expect(redGauge.getByText('110%')).toHaveCSS('color', RED_TEXT_COLOR);
});

test('acceptance 8: a variable amount for March changes only March', async ({ app }) => {
  await app.openApp({ fixture: 'empty', isPremium: true });
  await addCommitment(app, { name: 'Electricity', type: 'variable', amount: 200 });

  await openCommitment(app, 'Electricity');
  await app.pressButton('Amounts by month');
  await app.fillField('Mar 2027', '250');
  await saveCommitment(app);

  await app.openTab('timeline');
  await expect(getMonthHeader(app, 'March 2027')).toContainText('R$250.00');
  for (const month of ['January 2027', 'February 2027', 'April 2027']) {
    await expect(getMonthHeader(app, month)).toContainText('R$200.00');
  }
});

test('a household entered through the editor survives a restart', async ({ app, page }) => {
  test.slow();
  await app.openApp();
  await completeOnboarding(app, { income: '6,500' });

  for (const commitment of HOUSEHOLD) await addCommitment(app, commitment);
  await app.restartApp();

  await expect(page.getByLabel('Committed: R$5,062.38')).toBeVisible();
  const gauge = page.getByLabel('77% of income committed: Tight');
  await expect(gauge.getByText('77%')).toHaveCSS('color', CORAL_TEXT_COLOR);
});

test('an error inside the collapsed section is scrolled into view', async ({ app }) => {
  await app.openApp({ fixture: 'empty', path: '/commitment/new' });
  await fillCommitment(app, { name: 'Gym', amount: 99, note: 'a'.repeat(201) });
  await app.pressButton('Reminder, holidays and note');

  await app.pressButton('Save commitment');

  await expect(app.getText('Use at most 200 characters.')).toBeInViewport({ ratio: 1 });
});

test('a template link at the free limit continues after a purchase', async ({ app }) => {
  await app.openApp({ fixture: 'atFreeLimit', path: '/commitment/new?templateId=rent' });

  await buyPremium(app);

  await expect(app.getControl('textbox', 'Name')).toHaveValue('Rent');
});

test('a purchase makes a read-only commitment editable', async ({ app }) => {
  await app.openApp({ fixture: 'overFreeLimit', path: `/commitment/${getSampleId('Gym 17')}` });

  await app.pressButton(/Unlock with Premium/);
  await buyPremium(app);

  await expect(app.getControl('textbox', 'Name')).toBeEditable();
});

test('deleting the only commitment brings back the empty state', async ({ app }) => {
  await app.openApp({ fixture: 'empty' });
  await addCommitment(app, { name: 'Gym', amount: 99 });

  await deleteCommitment(app, 'Gym');

  await expect(app.getControl('heading', 'No commitments yet')).toBeVisible();
});
