import type { SecureStorage, SecureStorageKey } from '@/lib/services/secureStorage';

import type { KeyValueStore } from './keyValueStore';
import type { Scenario } from './scenario';

export class FakeSecureStorage implements SecureStorage {
  constructor(
    private readonly scenario: Scenario,
    private readonly storage: KeyValueStore,
  ) {}

  async getItem(key: SecureStorageKey): Promise<string | null> {
    return this.openStorage().getItem(`secure.${key}`);
  }

  async setItem(key: SecureStorageKey, value: string): Promise<void> {
    this.openStorage().setItem(`secure.${key}`, value);
  }

  async deleteItem(key: SecureStorageKey): Promise<void> {
    this.openStorage().removeItem(`secure.${key}`);
  }

  private openStorage(): KeyValueStore {
    if (this.scenario.secureStorage === 'failing')
      throw new Error('scenario.secureStorage is "failing"');
    return this.storage;
  }
}
