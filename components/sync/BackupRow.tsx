import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { useIsCompact } from '@/components/ui/useIsCompact';
import { colors, tones } from '@/constants/colors';
import type { TonedIcon } from '@/constants/icons';
import { restoreBackup } from '@/lib/store/sync/backupThunks';
import type { Backup } from '@/lib/sync/apiTypes';

import { RowSpinner } from './RowSpinner';
import { useTimestampFormat } from './syncText';
import { useSyncAction } from './useSyncAction';

const KIND_TILES: Record<Backup['kind'], TonedIcon> = {
  daily: { icon: 'time', tone: tones.blue },
  manual: { icon: 'bookmark', tone: tones.violet },
  before_restore: { icon: 'arrow-undo', tone: tones.yellow },
};

interface Props {
  backup: Backup;
  /** Called whether or not the restore succeeded. */
  onRestoreEnd: () => void;
}

export function BackupRow({ backup, onRestoreEnd }: Props): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const formatTimestamp = useTimestampFormat();
  const { isRunning, runAction } = useSyncAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const time = formatTimestamp(backup.createdAt);
  const contents = t('sync.backups.commitments', { count: backup.commitmentCount });
  const description = `${t(`sync.backups.kind.${backup.kind}`)} · ${contents}`;

  async function requestRestore(): Promise<void> {
    await runAction(restoreBackup(backup.id), t('sync.backups.restored'));
    onRestoreEnd();
  }

  const restoreLink = (
    <AppText variant="secondary" color={colors.link} isBold>
      {t('sync.backups.restore')}
    </AppText>
  );

  return (
    <>
      <ListRow
        label={time}
        description={isRunning ? t('sync.backups.restoring') : description}
        tile={isCompact ? undefined : KIND_TILES[backup.kind]}
        accessory={isRunning ? <RowSpinner /> : restoreLink}
        onPress={isRunning ? undefined : () => setIsConfirming(true)}
      />
      <Dialog
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        mood="neutral"
        title={t('sync.backups.restoreTitle')}
        message={t('sync.backups.restoreMessage', { time, contents })}
        actions={[
          { label: t('sync.backups.confirmRestore'), onPress: () => void requestRestore() },
        ]}
      />
    </>
  );
}
