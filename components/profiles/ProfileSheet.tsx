import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IncomeFields } from '@/components/income/IncomeFields';
import { useIncomeText } from '@/components/income/useIncomeText';
import { CurrencySheet } from '@/components/settings/CurrencySheet';
import { Button } from '@/components/ui/Button';
import { FieldMessage } from '@/components/ui/Field';
import { FormSheet } from '@/components/ui/FormSheet';
import { TextField } from '@/components/ui/TextField';
import { getRegularIncomePeriod } from '@/lib/planning/income';
import type { Profile } from '@/lib/planning/records';
import { useAppSelector } from '@/lib/store/hooks';
import { selectCurrentMonth, selectProfiles } from '@/lib/store/selectors';

import { DeleteProfileDialog } from './DeleteProfileDialog';
import { useProfileForm } from './useProfileForm';

interface Props {
  /** Without one, the sheet creates a profile. */
  profile?: Profile;
  onClosed: () => void;
}

export function ProfileSheet({ profile, onClosed }: Props): ReactElement {
  const { t } = useTranslation();
  const { describePeriod } = useIncomeText();
  const currentMonth = useAppSelector(selectCurrentMonth);
  const isOnlyProfile = useAppSelector((state) => selectProfiles(state).length === 1);
  const form = useProfileForm(profile);
  const [openModal, setOpenModal] = useState<'currency' | 'delete' | null>(null);
  const incomeHint = profile
    ? describePeriod(getRegularIncomePeriod(profile, currentMonth))
    : t('income.optional');

  return (
    <>
      <FormSheet
        title={t(profile ? 'profiles.editTitle' : 'profiles.new')}
        isDirty={form.isDirty}
        isSaved={form.isSaved}
        isSuspended={openModal !== null}
        onClosed={onClosed}
        footer={
          <Button
            label={t(profile ? 'common.save' : 'profiles.create')}
            onPress={form.submitForm}
          />
        }
      >
        <TextField
          label={t('profiles.name')}
          placeholder={t('profiles.namePlaceholder')}
          autoFocus={!profile && !form.isDirty}
          autoCapitalize="words"
          {...form.nameProps}
        />
        <IncomeFields
          title={t('income.title')}
          hint={incomeHint}
          inputProps={form.incomeProps}
          currency={form.currency}
          onPressCurrency={() => setOpenModal('currency')}
          onSubmit={form.submitForm}
        />
        {profile && isOnlyProfile && <FieldMessage hint={t('profiles.onlyProfile')} isCentered />}
        {profile && !isOnlyProfile && (
          <Button
            label={t('profiles.delete.action')}
            variant="dangerLink"
            icon="trash-outline"
            onPress={() => setOpenModal('delete')}
          />
        )}
      </FormSheet>
      <CurrencySheet
        isVisible={openModal === 'currency'}
        onClose={() => setOpenModal(null)}
        subtitle={profile && t('settings.currencyNote')}
        value={form.currency}
        onChange={form.setCurrency}
      />
      {profile && (
        <DeleteProfileDialog
          profile={profile}
          isVisible={openModal === 'delete'}
          onClose={() => setOpenModal(null)}
          onDeleted={onClosed}
        />
      )}
    </>
  );
}
