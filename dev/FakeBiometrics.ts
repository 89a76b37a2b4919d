import type { Biometrics, BiometricType } from '@/lib/services/biometrics';

import type { Scenario } from './scenario';

export class FakeBiometrics implements Biometrics {
  promptCount = 0;

  constructor(private readonly scenario: Scenario) {}

  async getEnrolledType(): Promise<BiometricType | null> {
    return this.scenario.biometrics === 'unavailable' ? null : 'generic';
  }

  async authenticate(): Promise<boolean> {
    this.promptCount += 1;
    return this.scenario.biometrics === 'succeed';
  }
}
