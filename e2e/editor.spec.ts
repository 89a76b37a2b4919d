import { addCommitment, type CommitmentInput } from './support/editor';
import { expect, test } from './support/test';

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

test('a household entered through the editor survives a restart', async ({ app }) => {
  test.slow();
  await app.openApp({ fixture: 'empty' });

  for (const commitment of HOUSEHOLD) await addCommitment(app, commitment);
  await app.restartApp();

  await expect(app.page.getByLabel('Committed: R$5,062.38')).toBeVisible();
});
