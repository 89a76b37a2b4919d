import { AxeBuilder } from '@axe-core/playwright';

import type { AppDriver, OpenOptions } from './AppDriver';
import { expect, test } from './test';

const SETTLE_DELAY_MS = 400;
const SAFE_AREA_INSETS = { notched: { top: 47, bottom: 34 }, plain: { top: 24, bottom: 0 } };

/** Opens the app, runs `prepareScreen`, saves screenshots/<width>-<language>/<name>.png and checks it with axe. */
export function captureScreen(
  name: string,
  { ignoredRules = [], ...options }: OpenOptions & { ignoredRules?: string[] },
  prepareScreen?: (app: AppDriver) => Promise<unknown>,
) {
  test(name, async ({ app, page, viewport, locale }) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: SAFE_AREA_INSETS[viewport?.width === 390 ? 'notched' : 'plain'],
    });

    await app.openApp(options);
    await prepareScreen?.(app);
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: `screenshots/${viewport?.width}-${locale}/${name}.png` });

    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .filter(({ id }) => !ignoredRules.includes(id))
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
      );
    expect(seriousViolations).toEqual([]);
  });
}
