import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IncomeByMonth } from '@/components/income/IncomeByMonth';
import { RegularIncomeCard } from '@/components/income/RegularIncomeCard';
import { useIncomeField } from '@/components/income/useIncomeField';
import { MessageScreen } from '@/components/shell/MessageScreen';
import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { playHaptic } from '@/components/ui/haptics';
import { closeScreen } from '@/components/ui/navigation';
import { StackScreen } from '@/components/ui/StackScreen';
import { getRegularIncomeCents, setRegularIncome } from '@/lib/planning/income';
import { useAppDispatch, usePlan } from '@/lib/store/hooks';
import { saveProfile } from '@/lib/store/records/profileThunks';

export default function IncomeScreen(): ReactElement {
  const { t } = useTranslation();
  const profileId = usePlan().profile.id;
  const [initialProfileId] = useState(profileId);

  // A sync or a reminder can change the active profile, which must not receive the typed income.
  if (profileId === initialProfileId) return <IncomeForm />;
  return (
    <MessageScreen
      title={t('income.profileChangedTitle')}
      message={t('income.profileChangedMessage')}
      actionLabel={t('common.back')}
      onAction={closeScreen}
    />
  );
}

function IncomeForm(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { profile, currentMonth } = usePlan();
  const field = useIncomeField(getRegularIncomeCents(profile, currentMonth));
  const [isFinished, setIsFinished] = useState(false);

  // Closing waits for a render, so that `DiscardGuard` is already inactive.
  useEffect(() => {
    if (isFinished) closeScreen();
  }, [isFinished]);

  function saveTypedIncome(): boolean {
    if (field.isDirty) {
      const amountCents = field.validateAmount();
      if (amountCents === null) return false;
      if (!dispatch(saveProfile(setRegularIncome(profile, currentMonth, amountCents))))
        return false;
    }
    field.resetAmount();
    return true;
  }

  function submitIncome(): void {
    if (!saveTypedIncome()) return;
    playHaptic('success');
    setIsFinished(true);
  }

  return (
    <>
      <StackScreen
        title={t('income.title')}
        footer={<Button label={t('common.save')} onPress={submitIncome} />}
      >
        <RegularIncomeCard field={field} onSubmit={submitIncome} />
        <IncomeByMonth onBeforeEdit={saveTypedIncome} />
      </StackScreen>
      <DiscardGuard isActive={field.isDirty} />
    </>
  );
}
