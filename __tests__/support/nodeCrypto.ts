/** The part of expo-crypto that the app uses, on Node's crypto module. */
import { createHash, randomBytes } from 'node:crypto';

export { randomUUID } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };

export async function digestStringAsync(algorithm: string, data: string) {
  return createHash(algorithm).update(data).digest('hex');
}

export async function getRandomBytesAsync(byteCount: number) {
  return new Uint8Array(randomBytes(byteCount));
}
