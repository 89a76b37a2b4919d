import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { tones } from '@/constants/colors';
import { FREE_COMMITMENT_LIMIT } from '@/lib/planning/freeTier';

export function ReadOnlyBanner({ onUnlock }: { onUnlock: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      icon="lock-closed"
      tone={tones.violet}
      message={t('occurrence.detail.readOnly', { limit: FREE_COMMITMENT_LIMIT })}
      action={{ label: t('occurrence.detail.unlock'), onPress: onUnlock }}
    />
  );
}
