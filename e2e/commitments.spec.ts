import { addCommitment } from './support/editor';
import { buyPremium } from './support/paywall';
import { expect, test } from './support/test';

const path = '/commitments';

test('a loosely typed search finds one commitment among 500', async ({ app }) => {
  await app.openApp({ fixture: 'large', path, isPremium: true });

  await app.fillField('Search', '  CONDOMINIO   499 ');

  await expect(app.getControl('button', / · day /)).toHaveText([/Condomínio 499/]);
});

test('the type filter keeps only installments', async ({ app }) => {
  await app.openApp({ fixture: 'household', path });

  await app.getControl('radio', 'Installment').click();

  await expect(app.getControl('button', / · day /)).toHaveText([/Car financing/, /Phone/]);
});

test('a yearly commitment shows its next due date', async ({ app }) => {
  await app.openApp({ fixture: 'household', path });

  await addCommitment(app, {
    name: 'Vehicle tax',
    amount: 1200,
    dueDay: 15,
    startMonth: '2027-03',
    intervalMonths: 12,
  });

  await expect(app.getText('Other · yearly · next Mar 15')).toBeVisible();
});

test('a payment on the Timeline advances the installment progress', async ({ app }) => {
  await app.openApp({ fixture: 'household', path });
  await app.openTab('timeline');
  await app.getControl('checkbox', 'Car financing, Jan 12: paid').click();

  await app.openTab('commitments');

  await expect(app.getControl('button', /^Car financing/)).toContainText('22 of 24 paid');
});

test('a purchase unlocks the commitments that a lapse made read-only', async ({ app }) => {
  await app.openApp({ fixture: 'overFreeLimit', path });
  await app.fillField('Search', 'Gym 17');
  const card = app.getControl('button', /^Gym 17/);
  await expect(card).toContainText('Read-only');

  await app.pressButton(/^3 commitments are read-only/);
  await buyPremium(app);

  await expect(card).not.toContainText('Read-only');
});
