import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenPremiumScreen } from '@/components/premium/premiumNavigation';
import { useServices } from '@/components/shell/AppProviders';
import { ListRow } from '@/components/ui/ListRow';
import { tones } from '@/constants/colors';
import { useAppSelector } from '@/lib/store/hooks';
import { selectHasRejections, selectSyncPhase } from '@/lib/store/sync/syncSelectors';

import { useLastSyncText, usePhaseText } from './syncText';

export function SyncRow(): ReactElement {
  const { t } = useTranslation();
  const isAvailable = useServices().sync !== null;
  const openSignIn = useOpenPremiumScreen('sync');
  const phase = useAppSelector(selectSyncPhase);
  const hasRejections = useAppSelector(selectHasRejections);
  const phaseText = usePhaseText();
  const lastSyncText = useLastSyncText();
  const isInterrupted = phase !== 'off' && phase !== 'syncing' && phase !== 'synced';

  function openSync(): void {
    if (phase !== 'off' || !isAvailable) router.navigate('/sync');
    else openSignIn();
  }

  if (isInterrupted || (phase === 'synced' && hasRejections)) {
    return (
      <ListRow
        label={t('sync.title')}
        description={`${phaseText} · ${lastSyncText}`}
        tile={{ icon: 'cloud-offline', tone: tones.yellow }}
        onPress={openSync}
      />
    );
  }
  return (
    <ListRow
      label={t('sync.title')}
      value={phase === 'synced' ? lastSyncText : phaseText}
      tile={{ icon: phase === 'off' ? 'cloud' : 'cloud-done', tone: tones.blue }}
      onPress={openSync}
    />
  );
}
