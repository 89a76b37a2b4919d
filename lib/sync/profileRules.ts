import { randomUUID } from 'expo-crypto';

import type { Database } from '@/lib/database/database';
import { writeLocalChanges } from '@/lib/database/recordRepository';
import {
  listLiveProfiles,
  readEmptyDirtyProfiles,
  readLastDeletedProfile,
} from '@/lib/database/syncProfileRepository';
import { i18n } from '@/lib/i18n';
import { DEFAULT_CURRENCY } from '@/lib/planning/money';
import type { Profile } from '@/lib/planning/records';

/** After a first pull, deletes the empty profile from first run if the account brought its own. */
export function deleteEmptyLocalProfiles(database: Database): void {
  const hasAccountProfile = listLiveProfiles(database).some(
    ({ syncStatus }) => syncStatus === 'clean',
  );
  if (!hasAccountProfile) return;

  const deletedAt = Date.now();
  const profiles = readEmptyDirtyProfiles(database).map((profile) => ({ ...profile, deletedAt }));
  writeLocalChanges(database, { profiles });
}

/** Two devices can each delete one of two profiles. Without a profile the app would start its first run. */
export function ensureLiveProfile(database: Database): void {
  if (listLiveProfiles(database).length > 0) return;

  const profile = readLastDeletedProfile(database) ?? createDefaultProfile();
  writeLocalChanges(database, { profiles: [{ ...profile, deletedAt: null }] });
}

function createDefaultProfile(): Profile {
  return {
    id: randomUUID(),
    name: i18n.t('common.defaultProfileName'),
    monthlyIncomeCents: null,
    currency: DEFAULT_CURRENCY,
    incomeChanges: [],
    incomeOverrides: [],
    createdAt: Date.now(),
    updatedAt: 0,
    deletedAt: null,
  };
}
