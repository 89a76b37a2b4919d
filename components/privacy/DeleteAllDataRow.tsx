import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAuthentication } from '@/components/lock/useAuthentication';
import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { tones } from '@/constants/colors';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { checkHasCloudCopy, deleteAllData } from '@/lib/store/privacy/privacyThunks';
import { selectIsPremium } from '@/lib/store/selectors';

export function DeleteAllDataRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isPremium = useAppSelector(selectIsPremium);
  const { requestAuthentication, pinSheet } = useAuthentication();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const [hasCloudCopy, setHasCloudCopy] = useState(false);

  const paragraphs = [t('deleteAllData.message')];
  if (hasCloudCopy) paragraphs.push(t('deleteAllData.cloudNote'));
  if (isPremium) paragraphs.push(t('deleteAllData.subscriptionNote'));

  function openDialog(): void {
    setHasCloudCopy(dispatch(checkHasCloudCopy()));
    setIsDialogVisible(true);
  }

  function confirmDeletion(): void {
    void requestAuthentication(t('deleteAllData.label'), () => dispatch(deleteAllData()));
  }

  return (
    <>
      <ListRow
        tile={{ icon: 'trash', tone: tones.red }}
        label={t('deleteAllData.label')}
        isDestructive
        onPress={openDialog}
      />
      <Dialog
        isVisible={isDialogVisible}
        title={t('deleteAllData.title')}
        message={paragraphs.join('\n\n')}
        actions={[
          { label: t('deleteAllData.confirm'), variant: 'danger', onPress: confirmDeletion },
        ]}
        onClose={() => setIsDialogVisible(false)}
      />
      {pinSheet}
    </>
  );
}
