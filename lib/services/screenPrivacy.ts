export interface ScreenPrivacy {
  /** Hides or shows the app's content in the system's app switcher. */
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}
