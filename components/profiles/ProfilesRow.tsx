import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openPaywall } from '@/components/premium/premiumNavigation';
import { ListRow } from '@/components/ui/ListRow';
import { tones } from '@/constants/colors';
import { useAppSelector } from '@/lib/store/hooks';
import { selectActiveProfile, selectIsPremium } from '@/lib/store/selectors';

export function ProfilesRow(): ReactElement {
  const { t } = useTranslation();
  const profile = useAppSelector(selectActiveProfile);
  const isPremium = useAppSelector(selectIsPremium);
  return (
    <ListRow
      label={t('profiles.title')}
      value={profile.name}
      tile={{ icon: 'people', tone: tones.violet }}
      onPress={() =>
        isPremium ? router.navigate('/profiles') : openPaywall('profiles', '/profiles')
      }
    />
  );
}
