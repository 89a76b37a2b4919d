import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';

import { DiscardDialog } from './DiscardDialog';

/** While `isActive`, asks before the screen is left by any means, Android's back button included. */
export function DiscardGuard({ isActive }: { isActive: boolean }): ReactElement {
  const navigation = useNavigation();
  const [pendingExit, setPendingExit] = useState<{ leaveScreen: () => void } | null>(null);

  usePreventRemove(isActive, ({ data }) =>
    setPendingExit({ leaveScreen: () => navigation.dispatch(data.action) }),
  );

  return (
    <DiscardDialog
      isVisible={pendingExit !== null}
      onClose={() => setPendingExit(null)}
      onDiscard={() => pendingExit?.leaveScreen()}
    />
  );
}
