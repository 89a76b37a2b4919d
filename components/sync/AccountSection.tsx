import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { tones } from '@/constants/colors';
import { useAppSelector } from '@/lib/store/hooks';
import { deleteAccount, signOut } from '@/lib/store/sync/accountThunks';
import { selectSync } from '@/lib/store/sync/syncSelectors';

import { RowSpinner } from './RowSpinner';
import { useSyncAction } from './useSyncAction';

export function AccountSection(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'sync.account' });
  const { session, pendingCount } = useAppSelector(selectSync);
  const signOutAction = useSyncAction();
  const deleteAction = useSyncAction();
  const [openDialog, setOpenDialog] = useState<'signOut' | 'delete' | null>(null);

  return (
    <>
      <ListGroup title={t('title')}>
        {session && (
          <ListRow
            label={t('provider')}
            description={session.email}
            tile={{ icon: 'logo-google', tone: tones.blue }}
          />
        )}
        <ListRow
          label={t('signOut')}
          tile={{ icon: 'log-out', tone: tones.slate }}
          onPress={() => setOpenDialog('signOut')}
        />
        <ListRow
          label={t(deleteAction.isRunning ? 'deleting' : 'delete')}
          tile={{ icon: 'trash', tone: tones.red }}
          isDestructive
          accessory={deleteAction.isRunning ? <RowSpinner /> : undefined}
          onPress={deleteAction.isRunning ? undefined : () => setOpenDialog('delete')}
        />
      </ListGroup>
      <Dialog
        isVisible={openDialog === 'signOut'}
        onClose={() => setOpenDialog(null)}
        mood="neutral"
        title={t('signOutTitle')}
        message={
          pendingCount > 0 ? t('signOutPending', { count: pendingCount }) : t('signOutMessage')
        }
        actions={[
          {
            label: t('signOut'),
            onPress: () => void signOutAction.runAction(signOut(), t('signedOut')),
          },
        ]}
      />
      <Dialog
        isVisible={openDialog === 'delete'}
        onClose={() => setOpenDialog(null)}
        title={t('deleteTitle')}
        message={t('deleteMessage')}
        actions={[
          {
            label: t('confirmDelete'),
            variant: 'danger',
            onPress: () => void deleteAction.runAction(deleteAccount(), t('deleted')),
          },
        ]}
      />
    </>
  );
}
