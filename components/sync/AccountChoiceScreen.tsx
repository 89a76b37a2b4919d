import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { ListGroup } from '@/components/ui/ListGroup';
import { RadioRow } from '@/components/ui/ListRow';
import { MascotMessage } from '@/components/ui/MascotMessage';
import { StackScreen } from '@/components/ui/StackScreen';
import { switchAccount, type AccountChoice } from '@/lib/store/sync/accountThunks';

import { AccountSection } from './AccountSection';
import { useSyncAction } from './useSyncAction';

const CHOICES: AccountChoice[] = ['copy', 'replace'];

export function AccountChoiceScreen(): ReactElement {
  const { t } = useTranslation();
  const { isRunning, runAction } = useSyncAction();
  const [selectedChoice, setSelectedChoice] = useState<AccountChoice | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  function submitChoice(): void {
    if (selectedChoice === 'replace') setIsConfirming(true);
    else void runAction(switchAccount('copy'));
  }

  return (
    <StackScreen
      title={t('sync.title')}
      footer={
        <Button
          label={t('sync.accountChoice.continue')}
          isDisabled={selectedChoice === null}
          isLoading={isRunning}
          onPress={submitChoice}
        />
      }
    >
      <MascotMessage
        mood="neutral"
        mascotSize={96}
        title={t('sync.accountChoice.title')}
        message={t('sync.accountChoice.message')}
      />
      <ListGroup>
        {CHOICES.map((choice) => (
          <RadioRow
            key={choice}
            label={t(`sync.accountChoice.${choice}`)}
            description={t(`sync.accountChoice.${choice}Description`)}
            isSelected={choice === selectedChoice}
            onPress={() => setSelectedChoice(choice)}
          />
        ))}
      </ListGroup>
      <AccountSection />
      <Dialog
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('sync.accountChoice.confirmTitle')}
        message={t('sync.accountChoice.confirmMessage')}
        actions={[
          {
            label: t('sync.accountChoice.confirm'),
            variant: 'danger',
            onPress: () => void runAction(switchAccount('replace')),
          },
        ]}
      />
    </StackScreen>
  );
}
