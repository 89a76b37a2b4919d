import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildCommitment } from '@/dev/fixtures/builders';
import { generateRecords } from '@/dev/fixtures/generated';
import { saveCommitment } from '@/lib/store/records/commitmentThunks';

import {
  chooseOption,
  fillField,
  findOccurrence,
  getStoredCommitment,
  listStoredNames,
  pressSave,
  renderNewEditor,
} from '../../support/editor';
import { advanceTime, pressControl, renderApp } from '../../support/renderApp';

async function fillGymBill() {
  await fillField('Amount', '99,90');
  await fillField('Name', 'Gym');
}

describe('creating a commitment', () => {
  it('focuses the amount on opening', async () => {
    await renderNewEditor();

    expect(screen.getByLabelText('Amount')).toHaveProp('autoFocus', true);
  });

  it('saves every field', async () => {
    const { store } = await renderNewEditor();

    await fillGymBill();
    await chooseOption('Category', 'Health');
    await chooseOption('Due day', '31');
    await chooseOption('Starts in', 'March 2027');
    await chooseOption('Repeats', 'Every 3 months');
    await chooseOption('Ends in', 'December 2027');
    await pressControl('button', 'Reminder, holidays and note');
    await chooseOption('Reminder', 'On the day');
    await pressControl('switch', /^Move to the next business day/);
    await pressControl('switch', /^Paid automatically/);
    await fillField('Note', 'Locker 12');
    await pressSave();

    expect(getStoredCommitment(store, 'Gym')).toMatchObject({
      type: 'recurring',
      amountCents: 9_990,
      category: 'health',
      dueDay: 31,
      startMonth: '2027-03',
      intervalMonths: 3,
      endMonth: '2027-12',
      reminderLeadDays: 0,
      shiftOnHoliday: true,
      isAutoPay: true,
      note: 'Locker 12',
    });
  });

  it('closes after saving', async () => {
    await renderNewEditor();

    await fillGymBill();
    await pressSave();

    expect(screen.getByLabelText('Committed: R$99.90')).toBeOnTheScreen();
  });

  it('needs only an amount when it starts from a template', async () => {
    const { store } = await renderApp('/commitment/new?templateId=electricity', {
      fixture: 'empty',
    });

    await fillField('Amount', '240');
    await pressSave();

    expect(getStoredCommitment(store, 'Electricity')).toMatchObject({
      type: 'variable',
      category: 'utilities',
      shiftOnHoliday: true,
    });
  });

  it('ignores an unknown templateId', async () => {
    await renderApp('/commitment/new?templateId=constructor', { fixture: 'empty' });

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });

  it('stores one commitment when Save is tapped twice', async () => {
    const { store } = await renderNewEditor();
    await fillGymBill();

    const saveButton = screen.getByRole('button', { name: 'Save commitment' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();

    expect(listStoredNames(store)).toEqual(['Gym']);
  });

  it('saves the same form on a retry after a failed write', async () => {
    const { store, scenario } = await renderNewEditor();
    await fillGymBill();
    scenario.database = 'readOnly';
    await pressSave();
    await screen.findByText(/^Couldn’t save/);

    scenario.database = 'working';
    await pressSave();

    expect(listStoredNames(store)).toEqual(['Gym']);
  });

  it('checks "Already paid this month" when the due day has passed', async () => {
    await renderNewEditor();

    await chooseOption('Due day', '5');

    expect(screen.getByRole('checkbox', { name: 'Already paid this month' })).toBeChecked();
  });

  it('makes this month overdue when "Already paid this month" is unchecked', async () => {
    const { store } = await renderNewEditor();
    await fillGymBill();
    await chooseOption('Due day', '5');

    await pressControl('checkbox', 'Already paid this month');
    await pressSave();

    expect(findOccurrence(store, 'Gym', '2027-01')?.isOverdue).toBe(true);
  });
});

describe('validation', () => {
  it('shows no error before the first save', async () => {
    await renderNewEditor();

    await fillField('Amount', '0');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('removes an error as its field is corrected', async () => {
    await renderNewEditor();
    await pressSave();

    await fillField('Amount', '50');

    expect(screen.getByRole('alert')).toHaveTextContent('Give it a name.');
  });

  it('expands the collapsed section that holds an error', async () => {
    await renderNewEditor();
    await fillGymBill();
    await pressControl('button', 'Reminder, holidays and note');
    await fillField('Note', 'a'.repeat(201));
    await pressControl('button', 'Reminder, holidays and note');

    await pressSave();

    expect(screen.getByRole('alert')).toHaveTextContent('Use at most 200 characters.');
  });

  it('rejects a start that was moved past the end', async () => {
    await renderNewEditor();
    await fillGymBill();
    await chooseOption('Ends in', 'March 2027');
    await chooseOption('Starts in', 'April 2027');

    await pressSave();

    expect(screen.getByRole('alert')).toHaveTextContent('It can’t end before it starts.');
  });
});

describe('the free limit', () => {
  it('replaces a deep link with the Paywall', async () => {
    await renderNewEditor({ fixture: 'atFreeLimit' });

    expect(screen).toHavePathname('/paywall');
  });

  describe('reached while the form is open', () => {
    beforeEach(async () => {
      const { store } = await renderNewEditor({ fixture: generateRecords('2027-01', 14, 0) });
      await fillGymBill();
      act(() => void store.dispatch(saveCommitment({ commitment: buildCommitment() })));
      await pressSave();
    });

    it('opens the Paywall on save', () => {
      expect(screen).toHavePathname('/paywall');
    });

    it('keeps the form behind the Paywall', async () => {
      await pressControl('button', 'Close');

      expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gym');
    });
  });
});
