import { fireEvent, screen } from 'expo-router/testing-library';

import { selectProfiles } from '@/lib/store/selectors';

import { pressControl, renderApp } from '../support/renderApp';

async function openIncomeStep(incomeText = '') {
  const app = await renderApp('/');
  await pressControl('button', 'Skip');
  fireEvent.changeText(screen.getByLabelText('Monthly income'), incomeText);
  return app;
}

describe('first run', () => {
  it('reaches the Dashboard without an income', async () => {
    await openIncomeStep();

    await pressControl('button', 'Start planning');

    expect(screen.getByRole('heading', { name: 'Your January' })).toBeOnTheScreen();
  });

  it('saves the income in reais by default', async () => {
    const { store } = await openIncomeStep('R$ 6.500,00');

    await pressControl('button', 'Start planning');

    expect(selectProfiles(store.getState())).toMatchObject([
      { name: 'Me', monthlyIncomeCents: 650_000, currency: 'BRL' },
    ]);
  });

  it('saves the chosen currency', async () => {
    const { store } = await openIncomeStep();

    await pressControl('button', /Currency/);
    await pressControl('radio', /Euro/);
    await pressControl('button', 'Start planning');

    expect(selectProfiles(store.getState())).toMatchObject([{ currency: 'EUR' }]);
  });

  it('names what is wrong with the income', async () => {
    await openIncomeStep('-500');

    await pressControl('button', 'Start planning');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter the amount without a minus sign.');
  });

  it('keeps the income after a return to the cards', async () => {
    await openIncomeStep('6500');

    await pressControl('button', 'Back');
    await pressControl('button', 'Skip');

    expect(screen.getByLabelText('Monthly income')).toHaveDisplayValue('6500');
  });

  it('keeps the income when the write fails', async () => {
    const { scenario } = await openIncomeStep('6500');
    scenario.database = 'readOnly';

    await pressControl('button', 'Start planning');

    expect(screen.getByLabelText('Monthly income')).toHaveDisplayValue('6500');
  });
});
