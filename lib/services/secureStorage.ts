export const SECURE_STORAGE_KEYS = ['entitlement', 'lock', 'session'] as const;
export type SecureStorageKey = (typeof SECURE_STORAGE_KEYS)[number];

export interface SecureStorage {
  /** Resolves to null for a missing item. A rejection does not mean that the item is missing. */
  getItem(key: SecureStorageKey): Promise<string | null>;
  setItem(key: SecureStorageKey, value: string): Promise<void>;
  deleteItem(key: SecureStorageKey): Promise<void>;
}
