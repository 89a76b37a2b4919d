import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import { indexOccurrences, type OccurrenceIndex } from '@/lib/planning/plan';
import {
  compareByCreation,
  type Commitment,
  type Profile,
  type RecordSet,
} from '@/lib/planning/records';

import { allDataDeleted } from '../privacy/actions';

/** A copy of the live records in SQLite. Profiles and commitments are in creation order. */
interface RecordsState {
  profiles: Profile[];
  commitments: Commitment[];
  occurrenceIndex: OccurrenceIndex;
}

const EMPTY_STATE: RecordsState = { profiles: [], commitments: [], occurrenceIndex: {} };

const recordsSlice = createSlice({
  name: 'records',
  initialState: EMPTY_STATE,
  reducers: {
    /** Replaces the state with what was read from SQLite. */
    recordsLoaded: (_, action: PayloadAction<RecordSet>) =>
      mergeRecords(EMPTY_STATE, action.payload),
    /** Applies changes that the user made on this device, after their commit. */
    recordsChanged: (state, action: PayloadAction<RecordSet>) =>
      mergeRecords(original(state), action.payload),
    /** Applies changes that a sync brought from another device, after their commit. */
    recordsPulled: (state, action: PayloadAction<RecordSet>) =>
      mergeRecords(original(state), action.payload),
  },
  extraReducers: (builder) => builder.addCase(allDataDeleted, () => EMPTY_STATE),
});

// Works on plain state: an Immer draft would create a proxy for every record that is compared.
function mergeRecords(state: RecordsState, changes: RecordSet): RecordsState {
  return {
    profiles: mergeLiveRecords(state.profiles, changes.profiles),
    commitments: mergeLiveRecords(state.commitments, changes.commitments),
    occurrenceIndex: indexOccurrences(changes.occurrences, state.occurrenceIndex),
  };
}

function mergeLiveRecords<Row extends Profile | Commitment>(records: Row[], changes: Row[]): Row[] {
  if (changes.length === 0) return records;
  const changedIds = new Set(changes.map(({ id }) => id));
  return [...records.filter(({ id }) => !changedIds.has(id)), ...changes]
    .filter(({ deletedAt }) => deletedAt === null)
    .sort(compareByCreation);
}

export const { recordsLoaded, recordsChanged, recordsPulled } = recordsSlice.actions;
export const recordsReducer = recordsSlice.reducer;
