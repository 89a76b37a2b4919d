import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

import type { Settings } from '@/lib/database/settingsRepository';
import { createFormatter } from '@/lib/i18n/formatter';
import type { Language } from '@/lib/i18n/language';
import { getMonthOfDate, type CalendarDate } from '@/lib/planning/date';
import { getHolidayDates } from '@/lib/planning/holidays';
import { DEFAULT_CURRENCY } from '@/lib/planning/money';
import type { Month } from '@/lib/planning/month';
import { createPlan, type Plan } from '@/lib/planning/plan';
import type { Commitment, Profile } from '@/lib/planning/records';

import type { RootState } from './types';

/** Remembers one result. The default cache would keep a plan for every combination of inputs. */
export const createAppSelector = createSelectorCreator(lruMemoize).withTypes<RootState>();

/** Stands for the active profile before first run has created one, so that selectors are total. */
const EMPTY_PROFILE: Profile = {
  id: '',
  name: '',
  monthlyIncomeCents: null,
  currency: DEFAULT_CURRENCY,
  incomeChanges: [],
  incomeOverrides: [],
  createdAt: 0,
  updatedAt: 0,
  deletedAt: null,
};

export const selectSettings = (state: RootState): Settings => state.settings;
export const selectToday = (state: RootState): CalendarDate => state.lifecycle.today;
export const selectCurrentMonth = (state: RootState): Month => getMonthOfDate(selectToday(state));
export const selectIsPremium = (state: RootState): boolean => state.entitlement.isActive;
export const selectProfiles = (state: RootState): Profile[] => state.records.profiles;
export const selectIsFirstRun = (state: RootState): boolean => selectProfiles(state).length === 0;

export function selectLanguage({ settings, lifecycle }: RootState): Language {
  return settings.language === 'system' ? lifecycle.deviceLanguage : settings.language;
}

/** Falls back to the oldest profile when the chosen one has been deleted. */
export function selectActiveProfile(state: RootState): Profile {
  const profiles = selectProfiles(state);
  return (
    profiles.find(({ id }) => id === state.settings.activeProfileId) ??
    profiles.at(0) ??
    EMPTY_PROFILE
  );
}

const selectHolidayDates = createAppSelector(
  [(state) => state.settings.holidayCountry],
  getHolidayDates,
);

/** Each list keeps its identity while only occurrences change, which the month caches rely on. */
const selectCommitmentsByProfile = createAppSelector(
  [(state) => state.records.commitments],
  (commitments) => {
    const commitmentsByProfile: Partial<Record<string, Commitment[]>> = {};
    for (const commitment of commitments) {
      (commitmentsByProfile[commitment.profileId] ??= []).push(commitment);
    }
    return commitmentsByProfile;
  },
);

const selectPlanFactory = createAppSelector(
  [
    selectCommitmentsByProfile,
    (state) => state.records.occurrenceIndex,
    selectHolidayDates,
    selectToday,
    selectIsPremium,
  ],
  (commitmentsByProfile, occurrenceIndex, holidayDates, today, isPremium) =>
    (profile: Profile): Plan =>
      createPlan({
        profile,
        commitments: commitmentsByProfile[profile.id] ?? [],
        occurrenceIndex,
        holidayDates,
        today,
        isPremium,
      }),
);

/** The plan of the active profile. */
export const selectPlan = createAppSelector(
  [selectPlanFactory, selectActiveProfile],
  (createProfilePlan, profile) => createProfilePlan(profile),
);

/** One plan for each profile. */
export const selectAllPlans = createAppSelector(
  [selectPlanFactory, selectProfiles],
  (createProfilePlan, profiles) => profiles.map(createProfilePlan),
);

/** Falls back to the active profile's plan when a sync has deleted the profile. */
export function selectProfilePlan(state: RootState, profileId: string): Plan {
  return selectAllPlans(state).find(({ profile }) => profile.id === profileId) ?? selectPlan(state);
}

export const selectFormatter = createAppSelector(
  [
    selectLanguage,
    (state) => selectActiveProfile(state).currency,
    (state) => state.settings.areAmountsHidden,
  ],
  createFormatter,
);
