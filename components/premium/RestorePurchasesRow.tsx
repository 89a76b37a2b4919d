import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { colors, tones } from '@/constants/colors';
import { useAppDispatch } from '@/lib/store/hooks';
import { restorePurchases } from '@/lib/store/premium/purchaseThunks';
import { showSuccessToast } from '@/lib/store/toastSlice';

export function RestorePurchasesRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isRestoring, setIsRestoring] = useState(false);

  async function requestRestore(): Promise<void> {
    if (isRestoring) return;
    setIsRestoring(true);
    const isRestored = await dispatch(restorePurchases());
    setIsRestoring(false);
    if (isRestored) dispatch(showSuccessToast(t('premium.restore.restored')));
  }

  return (
    <ListRow
      label={t('premium.restore.row')}
      tile={{ icon: 'refresh', tone: tones.yellow }}
      accessory={
        isRestoring ? (
          <ActivityIndicator color={colors.link} aria-label={t('premium.subscribe.waiting')} />
        ) : undefined
      }
      onPress={() => void requestRestore()}
    />
  );
}
