import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { tones } from '@/constants/colors';
import { useAppSelector } from '@/lib/store/hooks';
import { selectSync } from '@/lib/store/sync/syncSelectors';

const MAX_NAME_COUNT = 3;

export function RejectedBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { rejectedNames, isAccountFull } = useAppSelector(selectSync);
  if (rejectedNames.length === 0) return null;

  const shownNames = rejectedNames.slice(0, MAX_NAME_COUNT);
  const hiddenCount = rejectedNames.length - shownNames.length;
  if (hiddenCount > 0) shownNames.push(`+${hiddenCount}`);
  const cause = isAccountFull ? 'accountFull' : 'rejected';

  return (
    <Banner
      icon="warning"
      tone={tones.yellow}
      title={t(`sync.${cause}.title`, { count: rejectedNames.length })}
      message={t(`sync.${cause}.message`, { names: shownNames.join(', ') })}
    />
  );
}
