import { expect } from '@playwright/test';

import type { PriceMode } from '@/lib/planning/commitmentForm';
import { getMonthNumber, getYear, type Month } from '@/lib/planning/month';
import type { Category, CommitmentType, IntervalMonths } from '@/lib/planning/records';

import type { AppDriver } from './AppDriver';

/** A field that is left out keeps the value that the editor shows. */
export interface CommitmentInput {
  name?: string;
  /** As typed, such as `1,850.00`. */
  amount?: string | number;
  type?: CommitmentType;
  priceMode?: PriceMode;
  category?: Category;
  dueDay?: number;
  startMonth?: Month;
  endMonth?: Month;
  installmentCount?: number;
  firstInstallmentNo?: number;
  intervalMonths?: IntervalMonths;
  /** The editor offers this only when this month's due date has passed. */
  isCurrentMonthPaid?: boolean;
  reminderLeadDays?: number;
  shiftOnHoliday?: boolean;
  isAutoPay?: boolean;
  note?: string;
}

/** From any tab: presses "+", fills the form and saves. */
export async function addCommitment(
  app: AppDriver,
  input: CommitmentInput & Required<Pick<CommitmentInput, 'name' | 'amount'>>,
) {
  await app.pressButton(app.t('common.addCommitment'));
  await fillCommitment(app, input);
  await saveCommitment(app);
}

/** From any tab: opens the editor through the Commitments tab. */
export async function openCommitment(app: AppDriver, name: string) {
  await app.openTab('commitments');
  await app.page
    .getByRole('button')
    .filter({ has: app.page.getByText(name, { exact: true }) })
    .click();
}

/** From any tab. Ends on the Commitments tab. */
export async function deleteCommitment(app: AppDriver, name: string) {
  await openCommitment(app, name);
  await app.pressButton(app.t('editor.deletion.action'));
  await app.pressButton(app.t('common.delete'));
  await waitUntilEditorClosed(app);
}

/** From the editor of an installment: pays off what remains, without a discount. */
export async function payOffCommitment(app: AppDriver) {
  await app.getText(app.t('editor.ending.action')).click();
  await app.pressButton(app.t('editor.ending.payOff'));
  await waitUntilEditorClosed(app);
}

export async function saveCommitment(app: AppDriver) {
  await app.pressButton(app.t('editor.save'));
  await waitUntilEditorClosed(app);
}

export async function waitUntilEditorClosed(app: AppDriver) {
  await expect(app.page.getByLabel(`${app.t('editor.fields.dueDay')}: `)).toHaveCount(0);
}

export async function fillCommitment(app: AppDriver, input: CommitmentInput) {
  const { t } = app;
  const { type, priceMode, amount, name, category } = input;
  if (type) await chooseOption(app, t('editor.fields.type'), t(`commitmentType.${type}`));
  if (priceMode) await app.getControl('radio', t(`editor.priceMode.${priceMode}`)).click();
  if (amount !== undefined) await app.fillField(t('common.amount'), String(amount));
  if (name !== undefined) await app.fillField(t('editor.fields.name'), name);
  if (category) await chooseOption(app, t('editor.fields.category'), t(`category.${category}`));
  await fillSchedule(app, input);
  await fillOptions(app, input);
}

/** Opens a dropdown or a sheet. `label` is a pattern for the label of its field. */
export async function openPicker(app: AppDriver, label: string) {
  await app.pressButton(new RegExp(`^(${label}): `));
}

async function fillSchedule(app: AppDriver, input: CommitmentInput) {
  const { t } = app;
  const { dueDay, startMonth, endMonth, intervalMonths, isCurrentMonthPaid } = input;
  for (const name of ['installmentCount', 'firstInstallmentNo'] as const) {
    if (input[name] !== undefined)
      await app.fillField(t(`editor.fields.${name}`), String(input[name]));
  }
  if (dueDay) await chooseOption(app, t('editor.fields.dueDay'), String(dueDay));
  if (startMonth) {
    await chooseMonth(
      app,
      `${t('editor.fields.startMonth')}|${t('editor.fields.dueMonth')}`,
      startMonth,
    );
  }
  if (endMonth) await chooseMonth(app, t('editor.fields.endMonth'), endMonth);
  if (intervalMonths) {
    await chooseOption(
      app,
      t('editor.fields.intervalMonths'),
      t(`editor.interval.every${intervalMonths}`),
    );
  }
  if (isCurrentMonthPaid !== undefined) {
    await app
      .getControl('checkbox', t('editor.fields.isCurrentMonthPaid'))
      .setChecked(isCurrentMonthPaid);
  }
}

async function fillOptions(app: AppDriver, input: CommitmentInput) {
  const { t } = app;
  const { reminderLeadDays: count, shiftOnHoliday, isAutoPay, note } = input;
  if ([count, shiftOnHoliday, isAutoPay, note].every((value) => value === undefined)) return;

  await app.pressButton(t('editor.options.title'));
  if (count !== undefined) {
    const option =
      count === 0 ? t('editor.options.onDueDay') : t('editor.options.daysBefore', { count });
    await chooseOption(app, t('editor.fields.reminderLeadDays'), option);
  }
  for (const name of ['shiftOnHoliday', 'isAutoPay'] as const) {
    const isOn = input[name];
    if (isOn !== undefined)
      await app.page.getByRole('switch', { name: t(`editor.fields.${name}`) }).setChecked(isOn);
  }
  if (note !== undefined) await app.fillField(t('editor.fields.note'), note);
}

async function chooseOption(app: AppDriver, label: string, option: string) {
  await openPicker(app, label);
  await pressOption(app, option);
}

async function chooseMonth(app: AppDriver, label: string, month: Month) {
  const { t } = app;
  const year = getYear(month);
  await openPicker(app, label);

  const shownYear = Number(
    await app.page
      .getByRole('dialog')
      .getByText(/^\d{4}$/)
      .innerText(),
  );
  for (let step = 0; step < Math.abs(year - shownYear); step += 1) {
    await app.pressButton(t(year > shownYear ? 'common.nextYear' : 'common.previousYear'));
  }
  const monthName = t('calendar.monthNames', { returnObjects: true })[getMonthNumber(month) - 1];
  await pressOption(app, t('calendar.month', { month: monthName, year }));
}

async function pressOption(app: AppDriver, name: string) {
  const option = app.page.getByRole('dialog').getByRole('radio', { name, exact: true });
  await option.click();
  await expect(option).toBeHidden();
}
