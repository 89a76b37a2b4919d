import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { colors } from '@/constants/colors';
import { useAppSelector } from '@/lib/store/hooks';
import { selectSync } from '@/lib/store/sync/syncSelectors';

/** A download has no bar, because the server does not say how many records remain. */
export function SyncProgress(): ReactElement {
  const { t } = useTranslation();
  const { pulledCount, pushedCount, pendingCount } = useAppSelector(selectSync);
  const totalCount = pushedCount + pendingCount;
  const isDownloading = pulledCount > 0 && pushedCount === 0;

  return (
    <>
      <AppText isBold>
        {isDownloading
          ? t('sync.downloading', { receivedCount: pulledCount })
          : t('sync.uploading', { sentCount: pushedCount, totalCount })}
      </AppText>
      {!isDownloading && (
        <ProgressBar percent={(pushedCount * 100) / totalCount} color={colors.brand} />
      )}
      <AppText variant="secondary" color={colors.textSecondary}>
        {t('sync.keepUsing')}
      </AppText>
    </>
  );
}
