import { fireEvent, screen } from 'expo-router/testing-library';

import { buildCommitment, buildOccurrence, getSampleId } from '@/dev/fixtures/builders';

import { pressControl, renderApp } from '../support/renderApp';

function renderOccurrence(name: string, monthAndQuery = '2027-01') {
  return renderApp(`/occurrence/${getSampleId(name)}/${monthAndQuery}`, { fixture: 'household' });
}

describe('Occurrence detail', () => {
  it('says why a due date moved', async () => {
    await renderOccurrence('Health plan');

    expect(screen.getByText('Moved from Jan 10, which falls on a weekend.')).toBeOnTheScreen();
  });

  it('shows what is left of an installment plan', async () => {
    await renderOccurrence('Car financing');

    expect(screen.getByText('R$2,670.00 to go')).toBeOnTheScreen();
  });

  it('shows an occurrence as late once it is marked unpaid', async () => {
    await renderOccurrence('Rent');

    await pressControl('button', 'Mark as unpaid');

    expect(screen.getByText('4 days late')).toBeOnTheScreen();
  });

  it.each([
    ['1.900,5', 'R$1,900.50'],
    ['2.000', 'Use at most two decimals, like 2,000.50.'],
  ])('answers the typed amount %s with "%s"', async (text, expected) => {
    await renderOccurrence('Rent', '2027-02');
    await pressControl('button', 'Change February’s amount');

    fireEvent.changeText(screen.getByLabelText('Amount'), text);
    await pressControl('button', 'Save');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('includes the remainder in the amount that installment 1 goes back to', async () => {
    const purchase = buildCommitment({
      type: 'installment',
      amountCents: 3_333,
      remainderCents: 1,
    });
    const override = buildOccurrence(purchase, '2027-01', { overrideAmountCents: 5_000 });
    await renderApp(`/occurrence/${purchase.id}/2027-01`, {
      fixture: { commitments: [purchase], occurrences: [override] },
    });

    expect(screen.getByText('Go back to R$33.34')).toBeOnTheScreen();
  });

  it('prefills the estimate when a reminder marks a variable occurrence paid', async () => {
    await renderOccurrence('Electricity', '2027-01?action=pay');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('240.00');
  });

  it('locks a month beyond the free tier', async () => {
    await renderOccurrence('Rent', '2027-04');

    expect(screen.getByText('April is on Premium')).toBeOnTheScreen();
  });

  it.each([
    ['Unknown', '2027-01'],
    ['Rent', 'tomorrow'],
  ])('says that %s in %s is gone', async (name, month) => {
    await renderOccurrence(name, month);

    expect(screen.getByText('This payment is gone')).toBeOnTheScreen();
  });
});

describe('Occurrence detail of a payoff', () => {
  const loan = buildCommitment({ type: 'installment', endMonth: '2027-01' });
  const payoff = buildOccurrence(loan, '2027-01', { overrideAmountCents: 110_000 });

  beforeEach(() =>
    renderApp(`/occurrence/${loan.id}/2027-01`, {
      fixture: { commitments: [loan], occurrences: [payoff] },
    }),
  );

  it('says that it replaces the later installments', () => {
    expect(
      screen.getByText('Early payoff: it replaces the remaining installments.'),
    ).toBeOnTheScreen();
  });

  it('does not offer the amount of a single installment', () => {
    expect(screen.queryByText('Go back to R$100.00')).toBeNull();
  });
});
