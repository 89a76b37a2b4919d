import { screen } from 'expo-router/testing-library';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';

import { buildCommitment, buildProfile } from '@/dev/fixtures/builders';

import { chooseOption, fillField, renderEditor, renderNewEditor } from '../../support/editor';
import { pressControl } from '../../support/renderApp';

async function fillSofaPurchase() {
  await chooseOption('Type', 'Installment');
  await fillField('Amount', '549.90');
  await fillField('Installments', '10');
  await chooseOption('Due in', 'February 2027');
}

function setKeyboardVisible(isVisible: boolean) {
  const state = { ...KeyboardController.state(), isVisible };
  jest.mocked(useKeyboardState).mockImplementation((select) => select?.(state));
}

afterEach(() => setKeyboardVisible(false));

describe('the impact preview', () => {
  it('names the month that turns coral', async () => {
    await renderNewEditor({ fixture: 'household' });

    await fillSofaPurchase();

    expect(screen.getByText('February gets tight with this')).toBeOnTheScreen();
  });

  it('names a month that stays over income when an earlier one fits', async () => {
    const tax = buildCommitment({ type: 'oneoff', amountCents: 110_000, startMonth: '2027-02' });
    await renderNewEditor({
      fixture: { profiles: [buildProfile({ monthlyIncomeCents: 100_000 })], commitments: [tax] },
    });

    await fillField('Amount', '100');

    expect(screen.getByText('February stays over your income')).toBeOnTheScreen();
  });

  it('shows a single month while the keyboard is open', async () => {
    setKeyboardVisible(true);
    await renderNewEditor({ fixture: 'household' });

    await fillSofaPurchase();

    expect(screen.getByLabelText(/: from .* to /)).toHaveAccessibleName(
      'February 2027: from 67% to 75%',
    );
  });

  it('shows totals without an income', async () => {
    await renderNewEditor({ fixture: 'noIncome' });

    await fillField('Amount', '100');

    expect(screen.getByLabelText('January 2027: from R$5,062.38 to R$5,162.38')).toBeOnTheScreen();
  });

  it('tells a lower price as more room', async () => {
    await renderEditor('Rent');

    await fillField('Amount', '1500');

    expect(screen.getByText('This gives you more room')).toBeOnTheScreen();
  });

  it('says why a free user sees no figures for a later start', async () => {
    await renderNewEditor({ fixture: 'household' });

    await fillField('Amount', '100');
    await chooseOption('Starts in', 'April 2027');

    expect(
      screen.getByText('This starts after the 3 months that the free plan shows.'),
    ).toBeOnTheScreen();
  });
});

describe('the installment read-back', () => {
  it('multiplies the price of each installment', async () => {
    await renderNewEditor();

    await fillSofaPurchase();

    expect(screen.getByText('10 × R$549.90 = R$5,499.00')).toBeOnTheScreen();
  });

  it('shows the remainder of a total price on the first installment', async () => {
    await renderNewEditor();

    await chooseOption('Type', 'Installment');
    await pressControl('radio', 'Total price');
    await fillField('Amount', '100');
    await fillField('Installments', '3');

    expect(screen.getByText('R$33.34 + 2 × R$33.33 = R$100.00')).toBeOnTheScreen();
  });

  it('keeps a total price through a round trip to another type', async () => {
    await renderEditor('Car financing');
    await pressControl('radio', 'Total price');

    await chooseOption('Type', 'One-off');
    await chooseOption('Type', 'Installment');

    expect(screen.getByText('24 × R$890.00 = R$21,360.00')).toBeOnTheScreen();
  });

  it('names the months of the schedule', async () => {
    await renderNewEditor();

    await fillSofaPurchase();
    await fillField('Next installment', '5');

    expect(screen.getByText('5/10 in February · last in July')).toBeOnTheScreen();
  });
});

describe('a variable card bill', () => {
  it('says how much in card installments is already counted', async () => {
    await renderNewEditor({ fixture: 'household' });

    await chooseOption('Type', 'Variable');
    await chooseOption('Category', 'Card');

    expect(
      screen.getByText(/^R\$316.58 in card installments is already counted in January/),
    ).toBeOnTheScreen();
  });
});
