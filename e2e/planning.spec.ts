import { DAY_MS } from '@/lib/planning/date';

import type { AppDriver } from './support/AppDriver';
import {
  addCommitment,
  fillCommitment,
  openCommitment,
  saveCommitment,
  waitUntilEditorClosed,
} from './support/editor';
import { expect, test } from './support/test';
import { getMonthHeader, goToMonth } from './support/timeline';

/** `totals` maps months such as `March 2027`, in calendar order, to their expected total. */
async function expectMonthTotals(app: AppDriver, totals: Record<string, string>) {
  await app.openTab('timeline');
  for (const [month, total] of Object.entries(totals)) {
    await goToMonth(app, month);
    await expect(getMonthHeader(app, month).getByText(total, { exact: true })).toBeVisible();
  }
}

async function confirmPrompt(app: AppDriver, buttonName: string) {
  await app.pressButton(buttonName);
  await waitUntilEditorClosed(app);
}

test('planning: the impact preview names the month that turns coral without saving', async ({
  app,
  page,
}) => {
  await app.openApp({ fixture: 'household', path: '/commitment/new' });

  await fillCommitment(app, {
    type: 'installment',
    amount: '549.90',
    installmentCount: 10,
    startMonth: '2027-02',
  });

  await expect(app.getText('February gets tight with this')).toBeVisible();
  await expect(page.getByLabel('February 2027: from 67% to 75%')).toBeVisible();
  await app.pressButton('Close');
  await confirmPrompt(app, 'Discard');
  await expect(page.getByLabel('Open February 2027: 67%')).toBeVisible();
});

test('planning: a commitment every 12 months falls in March only', async ({ app }) => {
  await app.openApp({ fixture: 'empty', isPremium: true });

  await addCommitment(app, {
    name: 'Vehicle tax',
    amount: '1,200',
    startMonth: '2027-03',
    intervalMonths: 12,
  });

  await expectMonthTotals(app, {
    'March 2027': 'R$1,200.00',
    'April 2027': 'R$0.00',
    'February 2028': 'R$0.00',
    'March 2028': 'R$1,200.00',
  });
});

test('planning: a price change applies from its month on', async ({ app }) => {
  await app.openApp({ fixture: 'empty', isPremium: true });
  await addCommitment(app, { name: 'Rent', amount: '1,850' });

  await openCommitment(app, 'Rent');
  await fillCommitment(app, { amount: '1,950' });
  await app.pressButton('Save commitment');
  await app.getControl('radio', 'June 2027').click();
  await confirmPrompt(app, 'Apply from June');

  await expectMonthTotals(app, {
    'May 2027': 'R$1,850.00',
    'June 2027': 'R$1,950.00',
    'January 2028': 'R$1,950.00',
  });
});

test('planning: End now removes the later months of a subscription', async ({ app }) => {
  await app.openApp({ fixture: 'household' });

  await openCommitment(app, 'Streaming');
  await app.pressButton(/^End now/);
  await confirmPrompt(app, 'Yes, keep January');

  await expectMonthTotals(app, { 'January 2027': 'R$5,062.38', 'February 2027': 'R$4,326.48' });
});

test('planning: End now replaces the remaining installments with the payoff', async ({
  app,
  page,
}) => {
  await app.openApp({ fixture: 'household' });

  await openCommitment(app, 'Car financing');
  await app.pressButton('Delete commitment');
  await app.pressButton('End now, keep history');
  await page.getByRole('dialog').getByRole('textbox').fill('2,500');
  await confirmPrompt(app, 'Pay off and end');

  await expectMonthTotals(app, { 'January 2027': 'R$6,672.38', 'February 2027': 'R$3,492.38' });
});

test.describe('a commitment that is paid automatically', () => {
  test.beforeEach(async ({ app }) => {
    await app.openApp({ fixture: 'empty', path: '/timeline' });
    await addCommitment(app, { name: 'Gym', amount: 99, dueDay: 10, isAutoPay: true });
    await expect(app.getControl('checkbox', 'Gym, Jan 10: paid')).not.toBeChecked();
    await app.resumeAfter(2 * DAY_MS);
  });

  test('planning: paid automatically shows as paid after the due date', async ({ app }) => {
    await expect(app.getControl('checkbox', 'Gym, Jan 10: paid')).toBeChecked();
  });

  test('planning: turning automatic payment off leaves past months paid', async ({ app }) => {
    await openCommitment(app, 'Gym');
    await fillCommitment(app, { isAutoPay: false });
    await saveCommitment(app);

    await app.openTab('timeline');
    await expect(app.getControl('checkbox', 'Gym, Jan 10: paid')).toBeChecked();
  });
});
