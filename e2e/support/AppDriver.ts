import { expect, type Locator, type Page } from '@playwright/test';

import type { PreviewParams } from '@/dev/browserEntry';
import type { Scenario } from '@/dev/scenario';
import { i18n } from '@/lib/i18n';

const DEFAULT_NOW = '2027-01-09T12:00:00-03:00';

export interface OpenOptions extends Omit<PreviewParams, 'premium'> {
  path?: string;
  isPremium?: boolean;
  /** Where the page's clock starts. It keeps running from there. */
  now?: string;
}

/** Drives the preview as one phone. Locators match only what is on screen, not the screens behind it. */
export class AppDriver {
  readonly t;
  readonly consoleErrors: string[] = [];

  constructor(
    readonly page: Page,
    locale = 'en',
  ) {
    this.t = i18n.getFixedT(locale);
    page.on('pageerror', (error) => this.consoleErrors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') this.consoleErrors.push(message.text());
    });
  }

  async openApp({ path = '/', isPremium, now = DEFAULT_NOW, ...params }: OpenOptions = {}) {
    await this.page.clock.install({ time: new Date(now) });
    await this.page.goto(
      `${path}${path.includes('?') ? '&' : '?'}${new URLSearchParams({ ...params, ...(isPremium && { premium: 'true' }) })}`,
    );
    await this.waitUntilStarted();
  }

  /** Restarts the app with its stored data. */
  async restartApp(path = '/') {
    await this.page.evaluate(() => window.folga.saveDatabase());
    await this.page.goto(path);
    await this.waitUntilStarted();
  }

  /** Sends the app to the background, moves the clock on without running timers, and resumes. */
  async resumeAfter(durationMs: number) {
    await this.setVisibility('hidden');
    await this.page.clock.setSystemTime((await this.page.evaluate(() => Date.now())) + durationMs);
    await this.setVisibility('visible');
  }

  async setScenario(switches: Partial<Scenario>) {
    await this.page.evaluate((changes) => Object.assign(window.folga.scenario, changes), switches);
  }

  /** A string `name` must match exactly. */
  getControl(role: Parameters<Page['getByRole']>[0], name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  async pressButton(name: string | RegExp) {
    await this.getControl('button', name).click();
  }

  async fillField(label: string, text: string) {
    await this.getControl('textbox', label).fill(text);
  }

  async openTab(tab: 'index' | 'timeline' | 'commitments' | 'settings') {
    await this.getControl('tab', this.t(`tabs.${tab}`)).click();
  }

  private async waitUntilStarted() {
    await expect(this.page.getByRole('heading').first()).toBeVisible({ timeout: 60_000 });
  }

  async setVisibility(visibilityState: DocumentVisibilityState) {
    await this.page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);
  }
}
