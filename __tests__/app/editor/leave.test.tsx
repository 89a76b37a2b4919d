import { act, screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';

import { buildCommitment, buildOccurrence } from '@/dev/fixtures/builders';

import {
  confirmPrompt,
  fillField,
  findOccurrence,
  getStoredCommitment,
  listStoredNames,
  pressSave,
  renderEditor,
} from '../../support/editor';
import { advanceTime, pressControl } from '../../support/renderApp';

const BACK_PRESS = { type: 'hardwareBackPress', timeStamp: 0 };

describe('leaving with unsaved edits', () => {
  it('keeps them on "Keep editing"', async () => {
    await renderEditor('Rent');
    await fillField('Name', 'Flat');

    await pressControl('button', 'Close');
    await confirmPrompt('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Flat');
  });

  it('closes on "Discard"', async () => {
    await renderEditor('Rent');
    await fillField('Name', 'Flat');

    await pressControl('button', 'Close');
    await confirmPrompt('Discard');

    expect(screen).toHavePathname('/');
  });

  it('asks on the hardware back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderEditor('Rent');
    await fillField('Name', 'Flat');

    // Android calls the newest listener first, until one returns true.
    act(
      () => void [...addListener.mock.calls].reverse().some(([, listener]) => listener(BACK_PRESS)),
    );
    await advanceTime();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it.each([
    ['Car financing', /^Removes 3 remaining installments/],
    ['School supplies', /^Removes it from January/],
    ['Rent', /^Removes it from every month/],
  ])('states the consequence for %s', async (name, expectedMessage) => {
    await renderEditor(name);

    await pressControl('button', 'Delete commitment');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('keeps the commitment on "Cancel"', async () => {
    const { store } = await renderEditor('Rent');

    await pressControl('button', 'Delete commitment');
    await confirmPrompt('Cancel');

    expect(listStoredNames(store)).toContain('Rent');
  });

  it('removes a read-only commitment', async () => {
    const { store } = await renderEditor('Gym 17', { fixture: 'overFreeLimit' });

    await pressControl('button', 'Delete commitment');
    await confirmPrompt('Delete');

    expect(listStoredNames(store)).not.toContain('Gym 17');
  });

  it('closes without asking about unsaved edits', async () => {
    await renderEditor('Rent');
    await fillField('Name', 'Flat');

    await pressControl('button', 'Delete commitment');
    await confirmPrompt('Delete');

    expect(screen).toHavePathname('/');
  });

  it('offers "End now" instead', async () => {
    await renderEditor('Streaming');

    await pressControl('button', 'Delete commitment');
    await confirmPrompt('End now, keep history');

    expect(screen.getByText('End Streaming?')).toBeOnTheScreen();
  });
});

describe('End now', () => {
  it.each([
    ['Yes, keep January', 'pending'],
    ['No, remove January', 'skipped'],
  ])('on "%s" leaves the first month %s', async (answer, expectedStatus) => {
    const { store } = await renderEditor('Streaming');

    await pressControl('button', /^End now/);
    await confirmPrompt(answer);

    expect(findOccurrence(store, 'Streaming', '2027-01')?.status).toBe(expectedStatus);
  });

  it('does not ask about a month that is paid', async () => {
    await renderEditor('Rent');

    await pressControl('button', /^End now/);

    expect(screen.getByText('Later months go and the history stays.')).toBeOnTheScreen();
  });

  it('keeps unsaved edits for a later save', async () => {
    const { store } = await renderEditor('Streaming');
    await fillField('Name', 'Films');

    await pressControl('button', /^End now/);
    await confirmPrompt('Yes, keep January');
    await pressSave();

    expect(getStoredCommitment(store, 'Films').endMonth).toBe('2027-01');
  });

  it('proposes the sum of the remaining installments as the payoff', async () => {
    const { store } = await renderEditor('Car financing');

    await pressControl('button', /^End now/);
    await confirmPrompt('Pay off and end');

    expect(findOccurrence(store, 'Car financing', '2027-01')?.amountCents).toBe(267_000);
  });

  it('can bring back the installments of a payoff', async () => {
    const loan = buildCommitment({ type: 'installment', endMonth: '2027-01' });
    const occurrences = [buildOccurrence(loan, '2027-01', { overrideAmountCents: 110_000 })];
    const { store } = await renderEditor('Bill', { fixture: { commitments: [loan], occurrences } });

    await pressControl('button', /Bring the installments back/);
    await pressSave();

    const amounts = ['2027-01', '2027-12'].map(
      (month) => findOccurrence(store, 'Bill', month)?.amountCents,
    );
    expect(amounts).toEqual([10_000, 10_000]);
  });
});
