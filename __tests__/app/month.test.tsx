import { screen } from 'expo-router/testing-library';

import { buildCommitment } from '@/dev/fixtures/builders';

import { pressControl, renderApp } from '../support/renderApp';

describe('"Where it goes" sheet', () => {
  it('lists the categories, largest first', async () => {
    await renderApp('/month/2027-03', { fixture: 'household' });

    const labels = screen.getAllByLabelText(/: R\$.*%$/).map(({ props }) => props['aria-label']);

    expect(labels).toEqual([
      'Housing: R$1,850.00, 46%',
      'Loan: R$890.00, 22%',
      'Health: R$520.00, 13%',
      'Education: R$390.00, 10%',
      'Utilities: R$359.90, 9%',
      'Subscription: R$55.90, 1%',
    ]);
  });

  it('shows a share below one percent as "<1%"', async () => {
    const commitments = [
      buildCommitment({ name: 'Rent', category: 'housing', amountCents: 300_000 }),
      buildCommitment({ name: 'Storage', category: 'subscription', amountCents: 490 }),
    ];
    await renderApp('/month/2027-01', { fixture: { commitments } });

    expect(screen.getByLabelText('Subscription: R$4.90, <1%')).toBeOnTheScreen();
  });

  it('shows the total still owed on installments', async () => {
    await renderApp('/month/2027-01', { fixture: 'household' });

    expect(screen.getByText('R$3,303.16')).toBeOnTheScreen();
  });

  it('omits the installments row when none is owed', async () => {
    await renderApp('/month/2027-01', { fixture: { commitments: [buildCommitment()] } });

    expect(screen.queryByText('Owed on installments')).toBeNull();
  });

  it('shows the income of the month', async () => {
    await renderApp('/month/2027-02', { fixture: 'household' });

    expect(screen.getByRole('button', { name: /Income in February/ })).toHaveTextContent(
      /R\$6,500\.00/,
    );
  });

  it('opens the income screen', async () => {
    await renderApp('/month/2027-02', { fixture: 'household' });

    await pressControl('button', /Income in February/);

    expect(screen).toHavePathname('/income');
  });

  it('says when the month is empty', async () => {
    await renderApp('/month/2026-12', { fixture: 'household' });

    expect(screen.getByText('Nothing is committed in December.')).toBeOnTheScreen();
  });

  it('locks the fourth month for a free user', async () => {
    await renderApp('/month/2027-04', { fixture: 'household' });

    expect(screen.getByRole('heading', { name: 'April is on Premium' })).toBeOnTheScreen();
  });

  it('rejects a malformed month', async () => {
    await renderApp('/month/2027-1', { fixture: 'household' });

    expect(screen.getByRole('heading', { name: 'Nothing here' })).toBeOnTheScreen();
  });
});
