import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useAppSelector } from '@/lib/store/hooks';
import { selectLockRecord } from '@/lib/store/lock/selectors';

import { LOCK_TILE } from './lockTiles';

export function AppLockRow(): ReactElement {
  const { t } = useTranslation();
  const record = useAppSelector(selectLockRecord);
  return (
    <ListRow
      tile={LOCK_TILE}
      label={t('lock.title')}
      value={t(`lock.modes.${record?.mode ?? 'none'}`)}
      onPress={() => router.push('/app-lock')}
    />
  );
}
