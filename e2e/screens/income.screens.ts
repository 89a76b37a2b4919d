import type { AppDriver } from '../support/AppDriver';
import { captureScreen } from '../support/captureScreen';
import { addIncomeEntry, openIncomeMonthPicker, startIncomeEntry } from '../support/income';

const FREE = { fixture: 'household', path: '/income' } as const;
const PREMIUM = { ...FREE, isPremium: true };

async function addSampleEntries(app: AppDriver) {
  await addIncomeEntry(app, 'change', 1, '7200');
  await addIncomeEntry(app, 'override', 12, '14400');
}

captureScreen('income', FREE);
captureScreen('income-empty', { ...FREE, fixture: 'noIncome' });
captureScreen('income-extreme', { ...FREE, fixture: 'extreme' }, (app) =>
  addIncomeEntry(app, 'override', 1, '9999999,99'),
);
captureScreen('income-free-months', FREE, (app) => openIncomeMonthPicker(app, 'override'));
captureScreen('income-amount', PREMIUM, (app) => startIncomeEntry(app, 'change', 12));
captureScreen('income-by-month', PREMIUM, addSampleEntries);
captureScreen('income-lapsed', PREMIUM, async (app) => {
  await addSampleEntries(app);
  await app.setScenario({ subscription: 'lapsed' });
  await app.resumeAfter(0);
});
captureScreen('income-remove', FREE, async (app) => {
  await addIncomeEntry(app, 'change', 3, '7200');
  await app.pressButton(new RegExp(app.t('income.remove.label', { entry: '' })));
});
