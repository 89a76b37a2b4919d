import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { AppModal, Backdrop } from '@/components/ui/AppModal';
import { ModalContext, ModalProvider } from '@/components/ui/ModalProvider';

import { advanceTime } from '../../support/renderApp';
import { createUiWrapper } from '../../support/uiWrapper';

const onClose = jest.fn();
const onHidden = jest.fn();

function buildModal(isVisible: boolean, text = 'First') {
  return (
    <AppModal
      isVisible={isVisible}
      onClose={onClose}
      onHidden={onHidden}
      label={text}
      position="center"
    >
      <Text>{text}</Text>
    </AppModal>
  );
}

function buildScreen({ isVisible = true, isSecondVisible = false, isSuspended = false } = {}) {
  return (
    <ModalProvider isSuspended={isSuspended}>
      {buildModal(isVisible)}
      {buildModal(isSecondVisible, 'Second')}
    </ModalProvider>
  );
}

async function renderOpeningModal() {
  render(buildScreen(), { wrapper: await createUiWrapper() });
}

async function renderOpenModal() {
  await renderOpeningModal();
  await advanceTime();
}

async function finishTransitions() {
  await advanceTime();
  await advanceTime();
}

function pressBackdrop() {
  fireEvent.press(screen.UNSAFE_getByType(Backdrop));
}

beforeEach(() => jest.clearAllMocks());

describe('AppModal', () => {
  it('calls onClose when the backdrop is pressed', async () => {
    await renderOpenModal();

    pressBackdrop();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('ignores the backdrop during its opening animation', async () => {
    await renderOpeningModal();

    pressBackdrop();

    expect(onClose).not.toHaveBeenCalled();
  });

  it('ignores the backdrop during its closing animation', async () => {
    await renderOpenModal();
    screen.rerender(buildScreen({ isVisible: false }));

    pressBackdrop();

    expect(onClose).not.toHaveBeenCalled();
  });

  it('closes when it is hidden during its opening animation', async () => {
    await renderOpeningModal();

    screen.rerender(buildScreen({ isVisible: false }));
    await finishTransitions();

    expect(onHidden).toHaveBeenCalledTimes(1);
  });

  it('closes when it is hidden in the render that presents it', async () => {
    const setPresentedId = jest.fn();
    const buildContext = (presentedId: string | null, isVisible: boolean) => (
      <ModalContext value={{ presentedId, setPresentedId, isSuspended: false }}>
        {buildModal(isVisible)}
      </ModalContext>
    );
    render(buildContext(null, true), { wrapper: await createUiWrapper() });
    const [getPresentedId] = setPresentedId.mock.lastCall;

    screen.rerender(buildContext(getPresentedId(null), false));
    await finishTransitions();

    expect(onHidden).toHaveBeenCalledTimes(1);
  });

  it('stays open when it is shown again during its closing animation', async () => {
    await renderOpenModal();

    screen.rerender(buildScreen({ isVisible: false }));
    screen.rerender(buildScreen({ isVisible: true }));
    await finishTransitions();

    expect(screen.getByText('First')).toBeOnTheScreen();
  });

  it('waits while another modal is presented', async () => {
    await renderOpenModal();

    screen.rerender(buildScreen({ isSecondVisible: true }));
    await finishTransitions();

    expect(screen.queryByText('Second')).not.toBeOnTheScreen();
  });

  it('opens once the other modal has closed', async () => {
    await renderOpenModal();

    screen.rerender(buildScreen({ isVisible: false, isSecondVisible: true }));
    await finishTransitions();

    expect(screen.getByText('Second')).toBeOnTheScreen();
  });

  it('unmounts without an animation when the app locks', async () => {
    await renderOpenModal();

    screen.rerender(buildScreen({ isSuspended: true }));

    expect(screen.queryByText('First')).not.toBeOnTheScreen();
  });

  it('opens again when the app unlocks', async () => {
    await renderOpenModal();
    screen.rerender(buildScreen({ isSuspended: true }));
    await finishTransitions();

    screen.rerender(buildScreen({ isSuspended: false }));

    expect(screen.getByText('First')).toBeOnTheScreen();
  });

  it('calls onHidden when the app locks during its closing animation', async () => {
    await renderOpenModal();
    screen.rerender(buildScreen({ isVisible: false }));

    screen.rerender(buildScreen({ isVisible: false, isSuspended: true }));
    await finishTransitions();

    expect(onHidden).toHaveBeenCalledTimes(1);
  });
});
