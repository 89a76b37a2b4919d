import type { components } from './api.generated';

export type Schemas = components['schemas'];
export type Backup = Schemas['Backup'];
export type PullResponse = Schemas['PullResponse'];
export type PushResult = Schemas['PushResult'];
export type SyncRecord = Schemas['SyncRecord'];

/** The most records in one push or one pulled page. */
export const MAX_BATCH_SIZE = 500;
