import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenPremiumScreen } from '@/components/premium/premiumNavigation';
import { ListRow } from '@/components/ui/ListRow';
import { tones } from '@/constants/colors';
import { useAppSelector } from '@/lib/store/hooks';
import { selectActiveProfile } from '@/lib/store/selectors';

export function ProfilesRow(): ReactElement {
  const { t } = useTranslation();
  const profile = useAppSelector(selectActiveProfile);
  const openProfiles = useOpenPremiumScreen('profiles');
  return (
    <ListRow
      label={t('profiles.title')}
      value={profile.name}
      tile={{ icon: 'people', tone: tones.violet }}
      onPress={openProfiles}
    />
  );
}
