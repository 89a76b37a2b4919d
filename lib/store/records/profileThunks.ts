import { randomUUID } from 'expo-crypto';

import type { Profile } from '@/lib/planning/records';

import { selectIsPremium, selectProfiles } from '../selectors';
import type { AppThunk } from '../types';
import { commitChanges, updateSettings } from './commitChanges';

export type NewProfile = Pick<Profile, 'name' | 'monthlyIncomeCents' | 'currency'>;

/** Creates a profile and makes it active. Any but the first needs premium. */
export function createProfile(fields: NewProfile): AppThunk<boolean> {
  return (dispatch, getState) => {
    if (selectProfiles(getState()).length > 0 && !selectIsPremium(getState())) return false;

    const profile: Profile = {
      ...fields,
      id: randomUUID(),
      incomeChanges: [],
      incomeOverrides: [],
      createdAt: Date.now(),
      updatedAt: 0,
      deletedAt: null,
    };
    return dispatch(
      commitChanges({
        records: { profiles: [profile] },
        settings: { activeProfileId: profile.id },
      }),
    );
  };
}

export function saveProfile(profile: Profile): AppThunk<boolean> {
  return commitChanges({ records: { profiles: [profile] } });
}

export function switchProfile(profileId: string): AppThunk<boolean> {
  return (dispatch, getState) =>
    selectIsPremium(getState()) && dispatch(updateSettings({ activeProfileId: profileId }));
}

/**
 * Refuses the last profile, and any after a lapse, when deleting would be a way to switch.
 * Commitments need no tombstones: they show only while their profile is live.
 */
export function deleteProfile(profile: Profile): AppThunk<boolean> {
  return (dispatch, getState) =>
    selectIsPremium(getState()) &&
    selectProfiles(getState()).length > 1 &&
    dispatch(saveProfile({ ...profile, deletedAt: Date.now() }));
}
