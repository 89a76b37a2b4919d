import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIncomeField, type IncomeField } from '@/components/income/useIncomeField';
import { playHaptic } from '@/components/ui/haptics';
import {
  getRegularIncomeCents,
  normalizeIncomeCents,
  setRegularIncome,
} from '@/lib/planning/income';
import { validateProfileName } from '@/lib/planning/profileName';
import { MAX_PROFILE_NAME_LENGTH, type Profile } from '@/lib/planning/records';
import { normalizeName } from '@/lib/planning/text';
import { useAppDispatch, useAppSelector, usePlan } from '@/lib/store/hooks';
import { createProfile, saveProfile } from '@/lib/store/records/profileThunks';
import { selectProfiles } from '@/lib/store/selectors';

interface ProfileForm {
  nameProps: { value: string; error: string | undefined; onChangeText: (text: string) => void };
  incomeProps: IncomeField['inputProps'];
  currency: string;
  setCurrency: (currency: string) => void;
  isDirty: boolean;
  isSaved: boolean;
  submitForm: () => void;
}

/** Edits `profile`, or creates a profile when it is undefined. */
export function useProfileForm(profile: Profile | undefined): ProfileForm {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const profiles = useAppSelector(selectProfiles);
  const { profile: activeProfile, currentMonth } = usePlan();
  const initialName = profile?.name ?? '';
  const initialCurrency = (profile ?? activeProfile).currency;

  const [nameText, setNameText] = useState(initialName);
  const [nameError, setNameError] = useState<string>();
  const [currency, setCurrency] = useState(initialCurrency);
  const incomeField = useIncomeField(profile ? getRegularIncomeCents(profile, currentMonth) : null);
  const [isSaved, setIsSaved] = useState(false);

  function changeName(text: string): void {
    setNameText(text);
    setNameError(undefined);
  }

  function validateName(): string | null {
    const name = normalizeName(nameText);
    // A sync can bring a second profile with the same name, which must not block other edits.
    const takenNames = profiles.map((other) => other.name).filter((other) => other !== initialName);
    const error = validateProfileName(name, takenNames);
    if (error === null) return name;
    setNameError(t(`profiles.nameError.${error}`, { limit: MAX_PROFILE_NAME_LENGTH }));
    return null;
  }

  function submitForm(): void {
    // The button can be pressed again while the sheet slides out.
    if (isSaved) return;
    const name = validateName();
    const incomeCents = incomeField.validateAmount();
    if (name === null || incomeCents === null) return;

    const saveThunk = profile
      ? saveProfile({ ...setRegularIncome(profile, currentMonth, incomeCents), name, currency })
      : createProfile({ name, currency, monthlyIncomeCents: normalizeIncomeCents(incomeCents) });
    if (!dispatch(saveThunk)) return;
    playHaptic('success');
    setIsSaved(true);
  }

  return {
    nameProps: { value: nameText, error: nameError, onChangeText: changeName },
    incomeProps: incomeField.inputProps,
    currency,
    setCurrency,
    isDirty: nameText !== initialName || currency !== initialCurrency || incomeField.isDirty,
    isSaved,
    submitForm,
  };
}
