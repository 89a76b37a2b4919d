import type { ReactElement } from 'react';

import { ModalProvider } from '@/components/ui/ModalProvider';

import { RootStack } from './RootStack';
import { useAppLifecycle } from './useAppLifecycle';

/** The started app: its screens and everything that is drawn over them. */
export function AppShell(): ReactElement {
  useAppLifecycle();
  return (
    <ModalProvider isSuspended={false}>
      <RootStack />
    </ModalProvider>
  );
}
