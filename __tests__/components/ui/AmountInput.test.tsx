import { render, screen } from '@testing-library/react-native';

import { AmountInput } from '@/components/ui/AmountInput';

import { createUiWrapper } from '../../support/uiWrapper';

async function renderAmount(value: string) {
  render(<AmountInput label="Amount" value={value} />, { wrapper: await createUiWrapper() });
}

const querySymbol = () => screen.queryByText('R$', { includeHiddenElements: true });

describe('AmountInput', () => {
  it('shows the currency symbol before the text', async () => {
    await renderAmount('1.234,56');

    expect(querySymbol()).toBeOnTheScreen();
  });

  it('omits the currency symbol when the text has it', async () => {
    await renderAmount('R$ 1.234,56');

    expect(querySymbol()).not.toBeOnTheScreen();
  });
});
