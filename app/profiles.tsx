import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RequirePremium } from '@/components/premium/RequirePremium';
import { ProfileList } from '@/components/profiles/ProfileList';
import { ProfileSheet } from '@/components/profiles/ProfileSheet';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { FieldMessage } from '@/components/ui/Field';
import { MascotMessage } from '@/components/ui/MascotMessage';
import { StackScreen } from '@/components/ui/StackScreen';
import { useAppSelector } from '@/lib/store/hooks';
import { selectProfiles } from '@/lib/store/selectors';

export default function ProfilesScreen(): ReactElement {
  const { t } = useTranslation();
  const profiles = useAppSelector(selectProfiles);
  const [isCreating, setIsCreating] = useState(false);
  const [editedProfileId, setEditedProfileId] = useState<string | null>(null);
  const editedProfile = profiles.find(({ id }) => id === editedProfileId);
  const isDeletedBySync = editedProfileId !== null && !editedProfile;

  return (
    <RequirePremium reason="profiles">
      <StackScreen
        title={t('profiles.title')}
        footer={<Button label={t('profiles.new')} icon="add" onPress={() => setIsCreating(true)} />}
      >
        <ProfileList onEdit={setEditedProfileId} />
        {profiles.length === 1 ? (
          <View style={styles.invitation}>
            <MascotMessage
              mood="greeting"
              title={t('profiles.invitationTitle')}
              message={t('profiles.invitationMessage')}
            />
          </View>
        ) : (
          <FieldMessage hint={t('profiles.footnote')} isCentered />
        )}
      </StackScreen>
      {isCreating && <ProfileSheet onClosed={() => setIsCreating(false)} />}
      {editedProfile && (
        <ProfileSheet profile={editedProfile} onClosed={() => setEditedProfileId(null)} />
      )}
      <Dialog
        isVisible={isDeletedBySync}
        onClose={() => setEditedProfileId(null)}
        title={t('profiles.deletedElsewhere.title')}
        message={t('profiles.deletedElsewhere.message')}
        actions={[]}
        cancelLabel={t('common.close')}
      />
    </RequirePremium>
  );
}

const styles = StyleSheet.create({
  invitation: { flexGrow: 1, justifyContent: 'center' },
});
