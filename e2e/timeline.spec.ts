import { addCommitment } from './support/editor';
import { buyPremium } from './support/paywall';
import { expect, test } from './support/test';
import { getMonthHeader, goToMonth, scrollTimeline, scrollTimelineTo } from './support/timeline';

const path = '/timeline';
const SOFA = {
  name: 'Sofa',
  type: 'installment',
  amount: 50,
  installmentCount: 12,
  firstInstallmentNo: 1,
  dueDay: 10,
  startMonth: '2027-02',
} as const;

test('acceptance 3: an installment that starts next month shows 1/12 there', async ({ app }) => {
  await app.openApp({ fixture: 'empty', path });

  await addCommitment(app, SOFA);

  await expect(app.getControl('button', 'Sofa Feb 10 · 1/12 R$50.00')).toBeVisible();
});

test('acceptance 3: a premium user sees the last installment in month 12', async ({ app }) => {
  await app.openApp({ fixture: 'empty', path, isPremium: true });
  await addCommitment(app, SOFA);

  await scrollTimelineTo(app, getMonthHeader(app, 'January 2028'));

  await expect(app.getText('Jan 10 · 12/12 · Last one!')).toBeVisible();
});

test('acceptance 5: a purchase replaces the locked card with later months', async ({ app }) => {
  await app.openApp({ fixture: 'household', path });
  const lockedCard = app.getControl('heading', 'April and beyond');
  await scrollTimelineTo(app, lockedCard);
  await expect(getMonthHeader(app, 'April 2027')).toBeHidden();

  await app.pressButton('Unlock with Premium');
  await buyPremium(app);

  await expect(getMonthHeader(app, 'April 2027')).toContainText('R$3,175.80');
  await expect(lockedCard).toBeHidden();
});

test('acceptance 6: due day 31 falls on the last day of February', async ({ app }) => {
  await app.openApp({ fixture: 'empty', path });

  await addCommitment(app, { name: 'Gym', amount: 90, dueDay: 31 });

  await expect(app.getControl('button', 'Gym Feb 28 R$90.00')).toBeVisible();
});

test('acceptance 7: a due date on a national holiday moves to the next business day', async ({
  app,
}) => {
  await app.openApp({ fixture: 'empty', path, now: '2027-04-01T12:00:00-03:00' });

  // Tiradentes Day, 21 April, is a Wednesday in 2027.
  await addCommitment(app, { name: 'Rent', amount: 900, dueDay: 21, shiftOnHoliday: true });

  await expect(app.getControl('button', 'Rent Apr 22 R$900.00')).toBeVisible();
});

test('the year picker jumps to installment 420 of a mortgage', async ({ app }) => {
  await app.openApp({ fixture: 'empty', path, isPremium: true });
  await addCommitment(app, {
    name: 'Mortgage',
    type: 'installment',
    amount: 2100,
    installmentCount: 420,
    dueDay: 15,
  });

  await goToMonth(app, 'December 2061');

  await expect(app.getText('Dec 15 · 420/420 · Last one!')).toBeInViewport();
});

test('the strip follows a jump beyond its last month', async ({ app }) => {
  await app.openApp({ fixture: 'household', path, isPremium: true });

  await goToMonth(app, 'June 2070');

  await expect(app.getControl('radio', 'June 2070: 42%')).toBeInViewport();
});

test('a month header stays pinned while its rows scroll', async ({ app, page }) => {
  await app.openApp({ fixture: 'household', path });

  await scrollTimeline(app, 300);

  await expect(page.getByText('January 2027', { exact: true }).last()).toBeInViewport();
});

test('the list keeps its position while the editor covers it', async ({ app }) => {
  await app.openApp({ fixture: 'household', path, isPremium: true });
  await scrollTimelineTo(app, getMonthHeader(app, 'March 2027'));

  await addCommitment(app, { name: 'Gym', amount: 90, startMonth: '2027-03' });

  await expect(getMonthHeader(app, 'March 2027')).toBeInViewport();
});

test('a Dashboard bar opens its month a second time', async ({ app }) => {
  await app.openApp({ fixture: 'household' });
  await app.pressButton('Open March 2027: 62%');
  await app.pressButton('Today');
  await app.openTab('index');

  await app.pressButton('Open March 2027: 62%');

  await expect(getMonthHeader(app, 'March 2027')).toBeInViewport();
});

test('planning: the Timeline marks the month from which the Dashboard says it eases', async ({
  app,
}) => {
  await app.openApp({ fixture: 'household' });
  await expect(
    app.getText('Phone ends in February. R$316.58 a month frees up from March.'),
  ).toBeVisible();

  await app.pressButton('Open March 2027: 62%');

  await expect(app.getText('R$316.58 a month frees up')).toBeInViewport();
});

test('planning: a skipped month keeps its row outside the total', async ({ app }) => {
  await app.openApp({ fixture: 'household', path });
  await app.pressButton(/^Health plan Jan 11/);

  await app.pressButton('Skip January');

  await expect(app.getText('Jan 11 · Skipped')).toBeVisible();
  await expect(getMonthHeader(app, 'January 2027')).toContainText('R$4,542.38');
});

test('planning: Undo returns a skipped month to the total', async ({ app }) => {
  await app.openApp({ fixture: 'household', path });
  await app.pressButton(/^Health plan Jan 11/);
  await app.pressButton('Skip January');

  await app.pressButton('Undo');

  await expect(getMonthHeader(app, 'January 2027')).toContainText('R$5,062.38');
});

test('planning: a month header opens where the money goes', async ({ app }) => {
  await app.openApp({ fixture: 'household', path });

  await getMonthHeader(app, 'January 2027').click();

  await expect(app.getControl('group', 'Education: R$1,070.00, 21%')).toBeVisible();
  await expect(app.getText('R$3,303.16')).toBeVisible();
});
