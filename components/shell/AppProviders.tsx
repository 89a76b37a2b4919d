import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import type { Services } from '@/lib/services';
import type { AppStore } from '@/lib/store';

const ServicesContext = createContext<Services | null>(null);

export function AppProviders({
  services,
  store,
  children,
}: {
  services: Services;
  store: AppStore;
  children: ReactNode;
}): ReactElement {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>{children}</Provider>
    </ServicesContext>
  );
}

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside AppProviders');
  return services;
}
