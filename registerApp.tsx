import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppProviders } from '@/components/shell/AppProviders';
import type { Services } from '@/lib/services';
import { createAppStore } from '@/lib/store';

export function registerApp(services: Services): void {
  // The root layout hides the splash screen once the data and fonts have loaded.
  void preventAutoHideAsync();
  const store = createAppStore(services);

  function App(): ReactElement {
    return (
      <AppProviders services={services} store={store}>
        <ExpoRoot context={require.context('./app')} />
      </AppProviders>
    );
  }
  registerRootComponent(App);
}
