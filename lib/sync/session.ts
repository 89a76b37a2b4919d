import { z } from 'zod';

import type { SecureStorage } from '@/lib/services/secureStorage';

const sessionSchema = z.object({
  /** The server's own token. Google's is never stored. */
  sessionToken: z.string(),
  userId: z.string(),
  email: z.string(),
  /** The device's time when it received `sessionToken`. */
  issuedAt: z.number(),
  /** The entitlement's `expiresAt` when its purchase was last sent to the server. */
  sentPurchaseExpiresAt: z.number().nullish(),
});

export type Session = z.infer<typeof sessionSchema>;

export async function readSession(secureStorage: SecureStorage): Promise<Session | null> {
  const json = await secureStorage.getItem('session');
  return json === null ? null : sessionSchema.parse(JSON.parse(json));
}

export function writeSession(secureStorage: SecureStorage, session: Session): Promise<void> {
  return secureStorage.setItem('session', JSON.stringify(session));
}
