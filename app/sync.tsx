import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openPaywall } from '@/components/premium/premiumNavigation';
import { AccountChoiceScreen } from '@/components/sync/AccountChoiceScreen';
import { AccountSection } from '@/components/sync/AccountSection';
import { BackupSection } from '@/components/sync/BackupSection';
import { RejectedBanner } from '@/components/sync/RejectedBanner';
import { SyncOffScreen } from '@/components/sync/SyncOffScreen';
import { SyncStatusCard } from '@/components/sync/SyncStatusCard';
import { Button } from '@/components/ui/Button';
import { StackScreen } from '@/components/ui/StackScreen';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { selectSyncPhase } from '@/lib/store/sync/syncSelectors';
import { syncRequested } from '@/lib/store/sync/syncSlice';

export default function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const phase = useAppSelector(selectSyncPhase);
  if (phase === 'off') return <SyncOffScreen />;
  if (phase === 'accountChoice') return <AccountChoiceScreen />;

  const footer =
    phase === 'paused' ? (
      <Button label={t('sync.renew')} onPress={() => openPaywall('sync')} />
    ) : (
      <Button
        label={t('sync.syncNow')}
        icon="sync"
        isLoading={phase === 'syncing'}
        isDisabled={phase === 'offline'}
        onPress={() => dispatch(syncRequested())}
      />
    );

  return (
    <StackScreen title={t('sync.title')} footer={footer}>
      <SyncStatusCard phase={phase} />
      <RejectedBanner />
      <BackupSection />
      <AccountSection />
    </StackScreen>
  );
}
