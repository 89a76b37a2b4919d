import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppProviders } from '@/components/shell/AppProviders';
import { createAppStore } from '@/lib/store';

import { createTestDevice } from './testApp';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Creates the `wrapper` that a shared component needs when it is rendered without the routes. */
export async function createUiWrapper() {
  const { services } = await createTestDevice();
  const store = createAppStore(services, { hasListeners: false });
  return function UiWrapper({ children }: { children: ReactNode }) {
    return (
      <AppProviders services={services} store={store}>
        <SafeAreaProvider initialMetrics={WINDOW_METRICS}>{children}</SafeAreaProvider>
      </AppProviders>
    );
  };
}
