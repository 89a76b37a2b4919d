/** How each fake behaves. The first option of a switch is its default. */
export const SWITCH_OPTIONS = {
  purchase: ['succeed', 'cancel', 'fail', 'timeout'],
  store: ['available', 'unavailable', 'hang'],
  subscription: ['current', 'lapsed'],
  database: ['working', 'unreadable', 'readOnly'],
  secureStorage: ['working', 'failing'],
  /** `allow` and `refuse` start undetermined and give that answer to the system prompt. */
  notifications: ['granted', 'allow', 'refuse', 'denied'],
  biometrics: ['succeed', 'fail', 'unavailable'],
  signIn: ['succeed', 'cancel', 'fail', 'hang'],
  sharing: ['succeed', 'fail', 'hang'],
} as const;

export type SwitchName = keyof typeof SWITCH_OPTIONS;
type Switches = { -readonly [Name in SwitchName]: (typeof SWITCH_OPTIONS)[Name][number] };

/** Fakes read their scenario on every call, so changing a field takes effect at once. */
export interface Scenario extends Switches {
  /** The tester's Google account and store account. Two devices with the same one share a purchase. */
  email: string;
}

export function createScenario(overrides: Partial<Scenario> = {}): Scenario {
  const defaultSwitches = Object.fromEntries(
    Object.entries(SWITCH_OPTIONS).map(([name, options]) => [name, options[0]]),
  ) as Switches;
  return { ...defaultSwitches, email: 'tester@example.com', ...overrides };
}

/** Returns a promise that never settles, for the `hang` option of a switch. */
export function waitForever(): Promise<never> {
  return new Promise(() => undefined);
}
