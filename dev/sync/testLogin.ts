import type { GoogleSignIn } from '@/lib/services/sync';

import { waitForever, type Scenario } from '../scenario';

export const TEST_LOGIN_PREFIX = 'test-login:';

/** Signs in as `scenario.email`. Only `FakeServer` and the server's dev entry accept its token. */
export function createTestLogin(scenario: Scenario): GoogleSignIn {
  return {
    async requestIdToken() {
      if (scenario.signIn === 'hang') await waitForever();
      if (scenario.signIn === 'fail') throw new Error('scenario.signIn is "fail"');
      return scenario.signIn === 'cancel' ? null : TEST_LOGIN_PREFIX + scenario.email;
    },
  };
}
