import type { ReactElement } from 'react';

import { LockGuard } from '@/components/lock/LockGuard';
import { ReminderHost } from '@/components/reminders/ReminderHost';
import { ModalProvider } from '@/components/ui/ModalProvider';
import { useAppSelector } from '@/lib/store/hooks';
import { selectIsLocked } from '@/lib/store/lock/selectors';

import { RootStack } from './RootStack';
import { useAppLifecycle } from './useAppLifecycle';

/** The started app: its screens and everything that is drawn over them. */
export function AppShell(): ReactElement {
  const isLocked = useAppSelector(selectIsLocked);
  useAppLifecycle();
  return (
    <ModalProvider isSuspended={isLocked}>
      <LockGuard>
        <RootStack />
        <ReminderHost />
      </LockGuard>
    </ModalProvider>
  );
}
