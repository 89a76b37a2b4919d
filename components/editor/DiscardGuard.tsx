import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';

/** While `isActive`, asks before the screen is left by any means, Android's back button included. */
export function DiscardGuard({ isActive }: { isActive: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingExit, setPendingExit] = useState<{ leaveScreen: () => void } | null>(null);

  usePreventRemove(isActive, ({ data }) =>
    setPendingExit({ leaveScreen: () => navigation.dispatch(data.action) }),
  );

  return (
    <Dialog
      isVisible={pendingExit !== null}
      onClose={() => setPendingExit(null)}
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      cancelLabel={t('common.keepEditing')}
      actions={[
        {
          label: t('common.discard'),
          variant: 'danger',
          onPress: () => pendingExit?.leaveScreen(),
        },
      ]}
    />
  );
}
