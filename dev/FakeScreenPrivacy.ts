import type { ScreenPrivacy } from '@/lib/services/screenPrivacy';

export class FakeScreenPrivacy implements ScreenPrivacy {
  isAppSwitcherProtected = false;

  async setAppSwitcherProtection(isEnabled: boolean): Promise<void> {
    this.isAppSwitcherProtected = isEnabled;
  }
}
