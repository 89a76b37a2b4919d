import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LockIntro } from '@/components/lock/LockIntro';
import { LockSettings } from '@/components/lock/LockSettings';
import { PinSetupSheet } from '@/components/lock/PinSetupSheet';
import { Button } from '@/components/ui/Button';
import { StackScreen } from '@/components/ui/StackScreen';
import { useAppSelector } from '@/lib/store/hooks';
import { selectLockRecord } from '@/lib/store/lock/selectors';

export default function AppLockScreen(): ReactElement {
  const { t } = useTranslation();
  const record = useAppSelector(selectLockRecord);
  const [isSetupVisible, setIsSetupVisible] = useState(false);
  const openSetup = (): void => setIsSetupVisible(true);

  return (
    <StackScreen
      title={t('lock.title')}
      footer={
        !record && <Button icon="lock-closed" label={t('lock.intro.enable')} onPress={openSetup} />
      }
    >
      {record ? <LockSettings mode={record.mode} onChangePin={openSetup} /> : <LockIntro />}
      <PinSetupSheet isVisible={isSetupVisible} onClose={() => setIsSetupVisible(false)} />
    </StackScreen>
  );
}
