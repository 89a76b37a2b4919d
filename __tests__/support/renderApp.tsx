import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { AppProviders } from '@/components/shell/AppProviders';
import type { Services } from '@/lib/services';
import { createAppStore } from '@/lib/store';

import { createTestDevice, type DeviceOptions } from './testApp';

// The router's testing library installs Reanimated's mock, which lacks this hook.
Object.assign(jest.requireMock('react-native-reanimated'), { useReducedMotion: () => true });

/** Lets promises, effects and the transitions of modals finish. */
export async function advanceTime(durationMs = 100) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function launchApp(
  services: Services,
  initialUrl = '/',
  store = createAppStore(services),
) {
  renderRouter('app', {
    initialUrl,
    wrapper: ({ children }) => (
      <AppProviders services={services} store={store}>
        {children}
      </AppProviders>
    ),
  });
  await advanceTime();
  return store;
}

/** Renders the real routes with the real store on real SQLite. */
export async function renderApp(initialUrl: string, options?: DeviceOptions) {
  const device = await createTestDevice(options);
  return { ...device, store: await launchApp(device.services, initialUrl) };
}

export async function pressControl(
  role: 'button' | 'checkbox' | 'radio' | 'switch' | 'tab',
  name: string | RegExp,
) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}
