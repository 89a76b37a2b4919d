import { CryptoDigestAlgorithm, digestStringAsync, getRandomBytesAsync } from 'expo-crypto';

const SALT_BYTE_COUNT = 16;

export async function generateSalt(): Promise<string> {
  const bytes = await getRandomBytesAsync(SALT_BYTE_COUNT);
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** No key stretching would protect a million candidates. Secure storage is what protects the hash. */
export function hashPin(pin: string, salt: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, `${salt}:${pin}`);
}
