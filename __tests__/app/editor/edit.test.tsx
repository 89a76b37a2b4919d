import { act, screen } from 'expo-router/testing-library';

import { buildCommitment, buildOccurrence, buildPayment } from '@/dev/fixtures/builders';
import type { Commitment, RecordSet } from '@/lib/planning/records';
import type { AppStore } from '@/lib/store';
import { commitChanges } from '@/lib/store/records/commitChanges';

import {
  chooseOption,
  confirmPrompt,
  fillField,
  findOccurrence,
  getStoredCommitment,
  listStoredNames,
  pressSave,
  renderEditor,
} from '../../support/editor';
import { advanceTime, pressControl } from '../../support/renderApp';

describe('opening a commitment', () => {
  it('explains an unknown id', async () => {
    await renderEditor('Unknown');

    expect(screen.getByText('This commitment is gone')).toBeOnTheScreen();
  });

  it('offers no Save after a lapse made it read-only', async () => {
    await renderEditor('Gym 17', { fixture: 'overFreeLimit' });

    await screen.findByText('Unlock with Premium');

    expect(screen.queryByRole('button', { name: 'Save commitment' })).toBeNull();
  });
});

describe('an installment with a payment', () => {
  beforeEach(() => renderEditor('Car financing', { fixture: 'allPaid' }));

  it.each(['Type: Installment', 'Due in: Jan 2027'])('disables "%s"', (name) => {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('makes the next installment read-only', () => {
    expect(screen.getByLabelText('Next installment')).toHaveProp('readOnly', true);
  });

  it('says why fields are locked', () => {
    expect(screen.getByText(/^An installment is marked paid/)).toBeOnTheScreen();
  });

  it('rejects a count below the paid number', async () => {
    await fillField('Installments', '21');
    await pressSave();

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Installment 22 is paid. Enter at least 22.',
    );
  });
});

describe('a paid-off installment', () => {
  const loan = buildCommitment({ type: 'installment', endMonth: '2027-01' });
  const undoButton = { name: /Bring the installments back/ };

  it('offers to undo a pending payoff', async () => {
    await renderEditor('Bill', { fixture: { commitments: [loan] } });

    expect(screen.getByRole('button', undoButton)).toBeOnTheScreen();
  });

  it('does not offer to undo a payoff that is marked paid', async () => {
    await renderEditor('Bill', {
      fixture: { commitments: [loan], occurrences: [buildPayment(loan, '2027-01')] },
    });

    expect(screen.queryByRole('button', undoButton)).toBeNull();
  });
});

describe('a price change', () => {
  it('applies from the chosen month', async () => {
    const { store } = await renderEditor('Rent');

    await fillField('Amount', '1950');
    await pressSave();
    await pressControl('radio', 'June 2027');
    await confirmPrompt('Apply from June');

    expect(getStoredCommitment(store, 'Rent').amountChanges).toEqual([
      { month: '2027-06', amountCents: 195_000 },
    ]);
  });

  it('can correct the price from the start', async () => {
    const { store } = await renderEditor('Rent');

    await fillField('Amount', '1950');
    await pressSave();
    await confirmPrompt('Correct it from the start');

    expect(getStoredCommitment(store, 'Rent')).toMatchObject({
      amountCents: 195_000,
      amountChanges: [],
    });
  });

  it('can be removed', async () => {
    const commitment = buildCommitment({
      startMonth: '2026-06',
      amountChanges: [{ month: '2026-12', amountCents: 12_000 }],
    });
    const { store } = await renderEditor('Bill', { fixture: { commitments: [commitment] } });

    await pressControl('button', 'Remove the change from December 2026');
    await pressSave();

    expect(findOccurrence(store, 'Bill', '2027-01')?.amountCents).toBe(10_000);
  });
});

describe('amounts by month', () => {
  it('returns a cleared month to the estimate', async () => {
    const commitment = buildCommitment({ type: 'variable' });
    const occurrences = [buildOccurrence(commitment, '2027-03', { overrideAmountCents: 25_000 })];
    const { store } = await renderEditor('Bill', {
      fixture: { commitments: [commitment], occurrences },
    });

    await pressControl('button', 'Amounts by month');
    await fillField('Mar 2027', '');
    await pressSave();

    expect(findOccurrence(store, 'Bill', '2027-03')).toMatchObject({
      amountCents: 10_000,
      isEstimate: true,
    });
  });

  it('makes a paid month read-only', async () => {
    await renderEditor('Electricity', { fixture: 'allPaid' });

    await pressControl('button', 'Amounts by month');

    expect(screen.getByLabelText('Jan 2027 · Paid')).toHaveProp('readOnly', true);
  });

  it('shows a premium user later months on request', async () => {
    await renderEditor('Electricity', { fixture: 'household', isPremium: true });

    await pressControl('button', 'Amounts by month');
    await pressControl('button', 'Show more months');

    expect(screen.getByLabelText('Dec 2027')).toBeOnTheScreen();
  });

  it('opens the Paywall when a free user asks for later months', async () => {
    await renderEditor('Electricity');

    await pressControl('button', 'Amounts by month');
    await pressControl('button', 'Show more months');

    expect(screen).toHavePathname('/paywall');
  });
});

describe('a record that changes while it is open', () => {
  async function writeRecords(store: AppStore, records: Partial<RecordSet>) {
    act(() => void store.dispatch(commitChanges({ records })));
    await advanceTime();
  }

  async function changeRent(store: AppStore, changes: Partial<Commitment>) {
    await writeRecords(store, {
      commitments: [{ ...getStoredCommitment(store, 'Rent'), ...changes }],
    });
  }

  it('is saved with the changes of both sides', async () => {
    const { store } = await renderEditor('Rent');
    await fillField('Name', 'Flat');

    await changeRent(store, { dueDay: 20, amountCents: 200_000 });
    await pressSave();

    expect(getStoredCommitment(store, 'Flat')).toMatchObject({ dueDay: 20, amountCents: 200_000 });
  });

  it('follows a second change of the same field', async () => {
    const { store } = await renderEditor('Rent');

    await changeRent(store, { dueDay: 20 });
    await changeRent(store, { dueDay: 21 });

    expect(screen.getByRole('button', { name: 'Due day: 21' })).toBeOnTheScreen();
  });

  it('closes without a question when nothing was typed', async () => {
    const { store } = await renderEditor('Rent');

    await changeRent(store, { dueDay: 20 });
    await pressControl('button', 'Close');

    expect(screen).toHavePathname('/');
  });

  it('says that it was deleted', async () => {
    const { store } = await renderEditor('Rent');

    await changeRent(store, { deletedAt: Date.now() });

    expect(screen.getByText(/^This commitment was deleted on another device/)).toBeOnTheScreen();
  });

  it('is restored with what was typed when saved after its deletion', async () => {
    const { store } = await renderEditor('Rent');
    await fillField('Name', 'Flat');

    await changeRent(store, { deletedAt: Date.now() });
    await pressSave();

    expect(listStoredNames(store)).toContain('Flat');
  });

  it('shows the stored month once a payment locks the schedule', async () => {
    const { store } = await renderEditor('Phone');
    await chooseOption('Due in', 'March 2027');

    await writeRecords(store, {
      occurrences: [buildPayment(getStoredCommitment(store, 'Phone'), '2027-01')],
    });

    expect(screen.getByRole('button', { name: 'Due in: Jan 2027' })).toBeDisabled();
  });
});
