import { z } from 'zod';

const lockRecordSchema = z.object({
  /** `biometric` accepts the PIN too. */
  mode: z.enum(['pin', 'biometric']),
  pinSalt: z.string(),
  pinHash: z.string(),
  /** Lets the PIN field submit on its last digit. */
  pinLength: z.number(),
  failedAttemptCount: z.number(),
  blockedUntil: z.number().nullable(),
});

/** One item of secure storage, so the lock can never be on without its hash. Absent while it is off. */
export type LockRecord = z.infer<typeof lockRecordSchema>;

/** Throws when `json` is not a lock record. */
export function parseLockRecord(json: string): LockRecord {
  return lockRecordSchema.parse(JSON.parse(json));
}
