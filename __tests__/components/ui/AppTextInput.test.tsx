import { fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { ModalProvider } from '@/components/ui/ModalProvider';
import { Sheet } from '@/components/ui/Sheet';
import { AppTextInput } from '@/components/ui/TextField';

import { advanceTime } from '../../support/renderApp';
import { createUiWrapper } from '../../support/uiWrapper';

const nativeMethods = { focus: jest.fn(), setSelection: jest.fn() };
Object.assign(TextInput.prototype, nativeMethods);

async function renderInputInSheet() {
  render(
    <ModalProvider isSuspended={false}>
      <Sheet isVisible title="Rent" onClose={jest.fn()}>
        <AppTextInput aria-label="Amount" autoFocus />
      </Sheet>
    </ModalProvider>,
    { wrapper: await createUiWrapper() },
  );
  await advanceTime();
}

beforeEach(() => jest.clearAllMocks());

describe('AppTextInput', () => {
  it('uses the native autoFocus outside a modal', () => {
    render(<AppTextInput aria-label="Amount" autoFocus />);

    expect(screen.getByLabelText('Amount')).toHaveProp('autoFocus', true);
  });

  it('turns the native autoFocus off inside a modal', async () => {
    await renderInputInSheet();

    expect(screen.getByLabelText('Amount')).toHaveProp('autoFocus', false);
  });

  it('takes the focus once its modal has opened', async () => {
    await renderInputInSheet();

    expect(nativeMethods.focus).toHaveBeenCalledTimes(1);
  });

  it('turns the native selectTextOnFocus off on Android', () => {
    render(<AppTextInput aria-label="Amount" selectTextOnFocus />);

    expect(screen.getByLabelText('Amount')).toHaveProp('selectTextOnFocus', false);
  });

  it('selects its text on focus on Android', () => {
    render(<AppTextInput aria-label="Amount" value="240.00" selectTextOnFocus />);

    fireEvent(screen.getByLabelText('Amount'), 'focus');

    expect(nativeMethods.setSelection).toHaveBeenCalledWith(0, 6);
  });
});
