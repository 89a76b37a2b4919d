import type { AppDriver } from './AppDriver';
import { expect } from './test';

type EntryKind = 'change' | 'override';

export async function openIncomeMonthPicker(app: AppDriver, kind: EntryKind) {
  await app.pressButton(new RegExp(`^${app.t(`income.add.${kind}.label`)}`));
}

/** Opens the amount sheet of a new entry. `monthNumber` is 1 for January of the current year. */
export async function startIncomeEntry(app: AppDriver, kind: EntryKind, monthNumber: number) {
  await openIncomeMonthPicker(app, kind);
  await app.page
    .getByRole('radio')
    .nth(monthNumber - 1)
    .click();
}

export async function addIncomeEntry(
  app: AppDriver,
  kind: EntryKind,
  monthNumber: number,
  amountText: string,
) {
  await startIncomeEntry(app, kind, monthNumber);
  await app.fillField(app.t('common.amount'), amountText);
  await app.pressButton(app.t('income.saveEntry'));
  await expect(app.page.getByRole('dialog')).toBeHidden();
}
