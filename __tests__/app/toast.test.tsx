import { act, fireEvent, screen } from 'expo-router/testing-library';

import { showInfoToast } from '@/lib/store/toastSlice';

import { advanceTime, renderApp } from '../support/renderApp';

async function renderToast() {
  const { store } = await renderApp('/', { fixture: 'household' });
  act(() => void store.dispatch(showInfoToast('Saved')));
  return screen.getByRole('status');
}

describe('Toast', () => {
  it('is dismissed by a press', async () => {
    const toast = await renderToast();

    fireEvent.press(toast);

    expect(toast).not.toBeOnTheScreen();
  });

  it('is dismissed after 5 s', async () => {
    const toast = await renderToast();

    await advanceTime(5000);

    expect(toast).not.toBeOnTheScreen();
  });
});
