import { fireEvent, screen } from 'expo-router/testing-library';
import { View } from 'react-native';

import { FlashListCell } from '@/components/ui/FlashListCell';
import { buildCommitment, getSampleId } from '@/dev/fixtures/builders';

import { advanceTime, pressControl, renderApp } from '../support/renderApp';

/** Every card has a category and a schedule, separated by a dot. */
function queryCards() {
  return screen.queryAllByRole('button', { name: / · / });
}

async function typeQuery(query: string) {
  fireEvent.changeText(screen.getByLabelText('Search'), query);
  await advanceTime();
}

describe('Commitments list', () => {
  it('offers the first commitment when there is none', async () => {
    await renderApp('/commitments', { fixture: 'empty' });

    expect(screen.getByRole('button', { name: 'Add your first commitment' })).toBeOnTheScreen();
  });

  it('shows the progress of an installment', async () => {
    await renderApp('/commitments', { fixture: 'household' });

    expect(screen.getByRole('button', { name: /Car financing/ })).toHaveTextContent(
      /21 of 24 paid · ends MarchR\$2,670\.00 to go/,
    );
  });

  it('shows the price in force', async () => {
    const bill = buildCommitment({
      startMonth: '2026-01',
      amountChanges: [{ month: '2026-07', amountCents: 12_000 }],
    });
    await renderApp('/commitments', { fixture: { commitments: [bill] } });

    expect(screen.getByRole('button', { name: /Bill/ })).toHaveTextContent(/R\$120\.00/);
  });

  it('marks a variable amount as an estimate', async () => {
    await renderApp('/commitments', { fixture: 'household' });

    expect(screen.getByText('≈ R$240.00')).toBeOnTheScreen();
  });

  it('lists finished commitments apart', async () => {
    await renderApp('/commitments', { fixture: 'overdue' });

    expect(screen.getByRole('heading', { name: 'Finished' })).toBeOnTheScreen();
  });

  it('marks a finished commitment that is still overdue', async () => {
    await renderApp('/commitments', { fixture: 'overdue' });

    expect(screen.getByRole('button', { name: /School supplies/ })).toHaveTextContent(/1 overdue/);
  });

  it('opens the editor from a card', async () => {
    await renderApp('/commitments', { fixture: 'household' });

    await pressControl('button', /Rent/);

    expect(screen).toHavePathname(`/commitment/${getSampleId('Rent')}`);
  });
});

describe('Commitments filters', () => {
  it('keeps the commitments that match the search', async () => {
    await renderApp('/commitments', { fixture: 'household' });

    await typeQuery(' PHÔNE ');

    expect(screen.getByRole('button', { name: / · / })).toHaveTextContent(/Phone/);
  });

  it('keeps the commitments of the chosen type', async () => {
    await renderApp('/commitments', { fixture: 'household' });

    await pressControl('radio', 'One-off');

    expect(screen.getByRole('button', { name: / · / })).toHaveTextContent(/School supplies/);
  });

  it('searches only within the chosen type', async () => {
    await renderApp('/commitments', { fixture: 'household' });
    await pressControl('radio', 'Installment');

    await typeQuery('rent');

    expect(screen.getByRole('heading', { name: 'Nothing found' })).toBeOnTheScreen();
  });

  it('clears both filters on "Show all commitments"', async () => {
    await renderApp('/commitments', { fixture: 'household' });
    await pressControl('radio', 'Installment');
    await typeQuery('rent');

    await pressControl('button', 'Show all commitments');

    expect(queryCards()).toHaveLength(9);
  });

  it('ignores a late layout event of a card that the search removed', async () => {
    await renderApp('/commitments', { fixture: 'household' });
    const lastCell = screen.UNSAFE_getAllByType(FlashListCell)[8];
    const { onLayout } = lastCell.findByType(View).props;

    await typeQuery('rent');

    expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 60 } } })).not.toThrow();
  });

  it('clears the search from its field', async () => {
    await renderApp('/commitments', { fixture: 'household' });
    await typeQuery('rent');

    await pressControl('button', 'Clear the search');

    expect(queryCards()).toHaveLength(9);
  });
});

describe('Commitments on the free tier', () => {
  it('counts only active commitments', async () => {
    await renderApp('/commitments', { fixture: 'overdue' });

    expect(screen.getByText('8/15')).toBeOnTheScreen();
  });

  it('shows no counter to a premium user', async () => {
    await renderApp('/commitments', { fixture: 'household', isPremium: true });

    expect(screen.queryByText('9/15')).toBeNull();
  });

  it('says how many commitments are read-only after a lapse', async () => {
    await renderApp('/commitments', { fixture: 'overFreeLimit' });

    expect(screen.getByText('3 commitments are read-only')).toBeOnTheScreen();
  });

  it('marks a commitment beyond the limit as read-only', async () => {
    await renderApp('/commitments', { fixture: 'overFreeLimit' });

    await typeQuery('gym');

    expect(screen.getByRole('button', { name: /Read-only/ })).toHaveTextContent(/Gym 17/);
  });
});
