import type { Services } from '@/lib/services';
import { isRunningInExpoGo, reloadAppAsync } from 'expo';
import { Alert, DevSettings } from 'react-native';

import { loadFixture, type FixtureName } from './fixtures';
import { SWITCH_OPTIONS, type Scenario, type SwitchName } from './scenario';

/** The other switches belong to services that are real on a phone. */
const PHONE_SWITCHES: SwitchName[] = ['purchase', 'store', 'subscription', 'signIn'];
const PHONE_FIXTURES: FixtureName[] = ['household', 'large'];

export function registerDevMenu(scenario: Scenario, services: Services): void {
  function selectNextOption(name: SwitchName): void {
    const options: readonly string[] = SWITCH_OPTIONS[name];
    const nextOption = options[(options.indexOf(scenario[name]) + 1) % options.length];
    Object.assign(scenario, { [name]: nextOption });
    Alert.alert(`${name}: ${nextOption}`);
  }

  async function addFixture(name: FixtureName): Promise<void> {
    await loadFixture(services.getDatabase(), name);
    await reloadAppAsync();
  }

  const items = [
    ...PHONE_SWITCHES.map((name) => ({
      name: `Switch: ${name}`,
      callback: () => selectNextOption(name),
    })),
    ...PHONE_FIXTURES.map((name) => ({
      name: `Add fixture: ${name}`,
      callback: () => void addFixture(name),
    })),
  ];

  // Expo Go lacks the native module of the development client's menu.
  if (isRunningInExpoGo())
    items.forEach(({ name, callback }) => DevSettings.addMenuItem(name, callback));
  else
    void import('expo-dev-client').then(({ registerDevMenuItems }) => registerDevMenuItems(items));
}
