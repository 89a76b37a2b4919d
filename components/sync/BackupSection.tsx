import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { tones } from '@/constants/colors';
import { createBackup } from '@/lib/store/sync/backupThunks';

import { BackupRow } from './BackupRow';
import { RowSpinner } from './RowSpinner';
import { useBackups } from './useBackups';
import { useSyncAction } from './useSyncAction';

const COLLAPSED_ROW_COUNT = 3;
const STATUS_TILE = { icon: 'archive', tone: tones.slate } as const;

export function BackupSection(): ReactElement {
  const { t } = useTranslation();
  const { result, reloadBackups } = useBackups();
  const { isRunning, runAction } = useSyncAction();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLoaded = Array.isArray(result);
  const backups = isLoaded ? result : [];
  const visibleBackups = isExpanded ? backups : backups.slice(0, COLLAPSED_ROW_COUNT);

  async function requestBackup(): Promise<void> {
    await runAction(createBackup(), t('sync.backups.created'));
    reloadBackups();
  }

  return (
    <ListGroup title={t('sync.backups.title')} footnote={t('sync.backups.footnote')}>
      {result === 'needsSync' ? (
        <ListRow label={t('sync.backups.needsSync')} tile={STATUS_TILE} />
      ) : (
        <ListRow
          label={t(isRunning ? 'sync.backups.creating' : 'sync.backups.create')}
          tile={{ icon: 'cloud-upload', tone: tones.green }}
          accessory={isRunning ? <RowSpinner /> : undefined}
          onPress={isRunning ? undefined : () => void requestBackup()}
        />
      )}
      {result === 'loading' && (
        <ListRow label={t('sync.backups.loading')} tile={STATUS_TILE} accessory={<RowSpinner />} />
      )}
      {result === 'loadFailed' && (
        <ListRow
          label={t('sync.backups.loadFailed')}
          description={t('common.retry')}
          tile={{ icon: 'refresh', tone: tones.coral }}
          onPress={reloadBackups}
        />
      )}
      {isLoaded && backups.length === 0 && (
        <ListRow label={t('sync.backups.empty')} tile={STATUS_TILE} />
      )}
      {visibleBackups.map((backup) => (
        <BackupRow key={backup.id} backup={backup} onRestoreEnd={reloadBackups} />
      ))}
      {visibleBackups.length < backups.length && (
        <Button
          label={t('sync.backups.showAll', { count: backups.length })}
          variant="link"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListGroup>
  );
}
