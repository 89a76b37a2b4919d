import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import type { Profile } from '@/lib/planning/records';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { deleteProfile } from '@/lib/store/records/profileThunks';
import { selectProfilePlan } from '@/lib/store/selectors';
import { showSuccessToast } from '@/lib/store/toastSlice';

interface Props {
  profile: Profile;
  isVisible: boolean;
  onClose: () => void;
  onDeleted: () => void;
}

export function DeleteProfileDialog({ profile, onDeleted, ...modalProps }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const commitmentCount = useAppSelector(
    (state) => selectProfilePlan(state, profile.id).commitments.length,
  );

  function confirmDeletion(): void {
    if (!dispatch(deleteProfile(profile))) return;
    dispatch(showSuccessToast(t('profiles.delete.done', { name: profile.name })));
    onDeleted();
  }

  return (
    <Dialog
      {...modalProps}
      title={t('profiles.delete.title', { name: profile.name })}
      message={
        commitmentCount === 0
          ? t('profiles.delete.emptyMessage')
          : t('profiles.delete.message', { count: commitmentCount })
      }
      actions={[{ label: t('common.delete'), variant: 'danger', onPress: confirmDeletion }]}
    />
  );
}
