import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { switchProfile } from '@/lib/store/records/profileThunks';
import { selectAllPlans } from '@/lib/store/selectors';

import { ProfileCard } from './ProfileCard';

interface Props {
  onSwitched?: () => void;
  onEdit?: (profileId: string) => void;
}

/** Every profile. Pressing one makes it active. */
export function ProfileList({ onSwitched, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const plans = useAppSelector(selectAllPlans);

  function selectProfile(profileId: string): void {
    if (dispatch(switchProfile(profileId))) onSwitched?.();
  }

  return (
    <View role="radiogroup" aria-label={t('profiles.title')} style={styles.list}>
      {plans.map((plan) => (
        <ProfileCard
          key={plan.profile.id}
          plan={plan}
          onSelect={() => selectProfile(plan.profile.id)}
          onEdit={onEdit && (() => onEdit(plan.profile.id))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
