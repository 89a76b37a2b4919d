import { fireEvent, screen } from 'expo-router/testing-library';

import { buildCommitment, buildProfile } from '@/dev/fixtures/builders';

import { advanceTime, pressControl, renderApp } from '../support/renderApp';

describe('Dashboard', () => {
  it('shows the percent of income in its band', async () => {
    await renderApp('/', { fixture: 'household' });

    expect(screen.getByLabelText('77% of income committed: Tight')).toBeOnTheScreen();
  });

  it('shows "Over by" when the total exceeds income at 100%', async () => {
    const profiles = [buildProfile({ monthlyIncomeCents: 100_000 })];
    await renderApp('/', {
      fixture: { profiles, commitments: [buildCommitment({ amountCents: 100_400 })] },
    });

    expect(screen.getByLabelText('Over by: R$4.00')).toBeOnTheScreen();
  });

  it('offers "Add income" without an income', async () => {
    await renderApp('/', { fixture: 'noIncome' });

    expect(screen.getByRole('button', { name: 'Add income' })).toBeOnTheScreen();
  });

  it('names what the next ending commitment frees', async () => {
    await renderApp('/', { fixture: 'household' });

    expect(
      screen.getByText('Phone ends in February. R$316.58 a month frees up from March.'),
    ).toBeOnTheScreen();
  });

  it('warns of the next month over income', async () => {
    await renderApp('/', { fixture: 'red' });

    expect(screen.getByText('February goes over your income by R$182.38.')).toBeOnTheScreen();
  });

  it('collapses more than two overdue occurrences into one row', async () => {
    await renderApp('/', { fixture: 'overdue' });

    expect(screen.getByText('10 overdue payments')).toBeOnTheScreen();
  });

  it('shows no amount while amounts are hidden', async () => {
    await renderApp('/', { fixture: 'household' });

    await pressControl('button', 'Hide amounts');

    expect(screen.queryAllByText(/R\$\d/)).toEqual([]);
  });

  it('removes a paid occurrence from the next due', async () => {
    await renderApp('/', { fixture: 'household' });

    await pressControl('checkbox', 'Streaming, Jan 8: paid');

    expect(screen.queryByRole('checkbox', { name: 'Streaming, Jan 8: paid' })).toBeNull();
  });

  it('restores a paid occurrence on Undo', async () => {
    await renderApp('/', { fixture: 'household' });
    await pressControl('checkbox', 'Streaming, Jan 8: paid');

    await pressControl('button', 'Undo');

    expect(screen.getByRole('checkbox', { name: 'Streaming, Jan 8: paid' })).not.toBeChecked();
  });

  it('counts the amount that a variable occurrence was paid with', async () => {
    await renderApp('/', { fixture: 'household' });
    await pressControl('checkbox', 'Electricity, Jan 15: paid');

    fireEvent.changeText(screen.getByLabelText('Amount'), '250');
    await pressControl('button', 'Mark as paid');

    expect(screen.getByLabelText('Committed: R$5,072.38')).toBeOnTheScreen();
  });

  it('keeps the typed amount when the write fails', async () => {
    const { scenario } = await renderApp('/', { fixture: 'household' });
    await pressControl('checkbox', 'Electricity, Jan 15: paid');
    fireEvent.changeText(screen.getByLabelText('Amount'), '250');
    scenario.database = 'readOnly';

    await pressControl('button', 'Mark as paid');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('250');
  });

  it('shows the ad slot to a free user', async () => {
    await renderApp('/', { fixture: 'household' });

    expect(screen.getByText('Advertisement')).toBeOnTheScreen();
  });

  it('shows no ad slot to a premium user', async () => {
    await renderApp('/', { fixture: 'household', isPremium: true });

    expect(screen.queryByText('Advertisement')).toBeNull();
  });

  it('turns to the new month at midnight', async () => {
    jest.setSystemTime(new Date(2027, 2, 31, 23, 59));
    await renderApp('/', { fixture: 'household' });

    await advanceTime(60_000);

    expect(screen.getByRole('heading', { name: 'Your April' })).toBeOnTheScreen();
  });
});
