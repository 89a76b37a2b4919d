import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openPaywall } from '@/components/premium/premiumNavigation';
import { AppPressable } from '@/components/ui/AppPressable';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useAppSelector } from '@/lib/store/hooks';
import { selectActiveProfile, selectIsPremium, selectProfiles } from '@/lib/store/selectors';

import { ProfileAvatar } from './ProfileAvatar';
import { ProfileList } from './ProfileList';

/** The Dashboard header's control. With a single profile it renders nothing. */
export function ProfileSwitcher(): ReactElement | null {
  const { t } = useTranslation();
  const profile = useAppSelector(selectActiveProfile);
  const profileCount = useAppSelector((state) => selectProfiles(state).length);
  const isPremium = useAppSelector(selectIsPremium);
  const [sheetStatus, setSheetStatus] = useState<'closed' | 'open' | 'closedToManage'>('closed');

  if (profileCount < 2) return null;
  return (
    <>
      <AppPressable
        aria-label={t(isPremium ? 'profiles.switcher' : 'profiles.lockedSwitcher', {
          name: profile.name,
        })}
        onPress={() => (isPremium ? setSheetStatus('open') : openPaywall('profiles', '/profiles'))}
      >
        <ProfileAvatar profile={profile} badgeIcon={isPremium ? 'chevron-down' : 'lock-closed'} />
      </AppPressable>
      <Sheet
        title={t('profiles.switchTitle')}
        isVisible={sheetStatus === 'open' && isPremium}
        onClose={() => setSheetStatus('closed')}
        onHidden={() => {
          if (sheetStatus === 'closedToManage') router.navigate('/profiles');
          setSheetStatus('closed');
        }}
        footer={
          <Button
            label={t('profiles.manage')}
            variant="secondary"
            onPress={() => setSheetStatus('closedToManage')}
          />
        }
      >
        <ProfileList onSwitched={() => setSheetStatus('closed')} />
      </Sheet>
    </>
  );
}
