import { addIncomeEntry, openIncomeMonthPicker } from './support/income';
import { buyPremium } from './support/paywall';
import { expect, test } from './support/test';
import { getMonthHeader } from './support/timeline';

test('"Add income" leads straight to typing it', async ({ app, page }) => {
  await app.openApp({ fixture: 'noIncome' });

  await app.pressButton('Add income');
  await expect(app.getControl('textbox', 'Monthly income')).toBeFocused();
  await page.keyboard.type('6500');
  await app.pressButton('Save');

  await expect(page.getByLabel('77% of income committed: Tight')).toBeVisible();
});

// From July on, the household commits R$2,785.80 a month.
test('planning: income by month doubles December only', async ({ app }) => {
  await app.openApp({ fixture: 'household', isPremium: true, path: '/income' });

  await addIncomeEntry(app, 'override', 12, '13000');
  await app.restartApp('/timeline?month=2027-11');

  await expect(getMonthHeader(app, 'November 2027')).toContainText('42%');
  await expect(getMonthHeader(app, 'December 2027')).toContainText('21%');
});

test('planning: income by month carries a raise into later months', async ({ app }) => {
  await app.openApp({ fixture: 'household', isPremium: true, path: '/income' });

  await addIncomeEntry(app, 'change', 8, '10000');
  await app.restartApp('/timeline?month=2027-11');

  await expect(getMonthHeader(app, 'November 2027')).toContainText('27%');
});

test('planning: income by month is undone by removing the entry', async ({ app, page }) => {
  await app.openApp({ fixture: 'household', path: '/income' });
  await addIncomeEntry(app, 'override', 1, '13000');
  await expect(app.getText('38%')).toBeVisible();

  await app.pressButton('Remove: In January 2027');
  await app.pressButton('Remove');
  await app.pressButton('Back');

  await expect(page.getByLabel('77% of income committed: Tight')).toBeVisible();
});

test('planning: income by month reaches December after a purchase', async ({ app }) => {
  await app.openApp({ fixture: 'household', path: '/income' });

  await openIncomeMonthPicker(app, 'override');
  await app.pressButton('Unlock later months');
  await buyPremium(app);
  await addIncomeEntry(app, 'override', 12, '13000');

  await expect(app.getControl('button', 'In December 2027 R$13,000.00')).toBeVisible();
});
