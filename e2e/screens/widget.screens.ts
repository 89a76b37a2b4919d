import type { Locator, Page } from '@playwright/test';

import type { WidgetSize } from '@/components/widget/widgetParts';

import type { OpenOptions } from '../support/AppDriver';
import { expect, test } from '../support/test';

const DEFAULT_SIZE = { width: 358, height: 150 };
/** Two rows of four, three and two cells, on launchers with roomy and with tight grids. */
const SIZES = [
  DEFAULT_SIZE,
  { width: 358, height: 210 },
  { width: 310, height: 110 },
  { width: 276, height: 200 },
  { width: 172, height: 180 },
  { width: 130, height: 150 },
  { width: 200, height: 110 },
  { width: 130, height: 110 },
];

const STATES: Record<string, OpenOptions> = {
  household: { fixture: 'household' },
  green: { fixture: 'green' },
  red: { fixture: 'red' },
  'no-income': { fixture: 'noIncome' },
  'amounts-hidden': { fixture: 'red', secureStorage: 'failing' },
  empty: { fixture: 'empty' },
  extreme: { fixture: 'extreme', now: '2027-09-09T12:00:00-03:00' },
};

/** Replaces the app on the page by the widget in each of `sizes`. */
async function drawWidgets(page: Page, sizes: WidgetSize[]): Promise<Locator> {
  await page.waitForFunction(() => window.folga.services.widget.content);
  await page.setViewportSize({ width: 390, height: 1200 });
  await page.evaluate((widgetSizes) => {
    const { services, createWidgetElement } = window.folga;
    const homeScreen = document.createElement('main');
    homeScreen.style.cssText =
      'display: flex; flex-wrap: wrap; gap: 12px; width: 358px; align-items: start';
    homeScreen.append(
      ...widgetSizes.map((size) => createWidgetElement(services.widget.content!, size)),
    );
    document.body.replaceChildren(homeScreen);
  }, sizes);
  return page.getByRole('main');
}

for (const [name, options] of Object.entries(STATES)) {
  test(`widget-${name}`, async ({ app, page, viewport, locale }) => {
    await app.openApp(options);

    const homeScreen = await drawWidgets(page, SIZES);
    await homeScreen.screenshot({
      path: `screenshots/${viewport?.width}-${locale}/widget-${name}.png`,
    });

    const clippedTexts = await homeScreen
      .locator('div:has(div)')
      .evaluateAll((layouts) =>
        layouts
          .filter((layout) => layout.scrollHeight > layout.clientHeight + 1)
          .map((layout) => layout.textContent),
      );
    expect(clippedTexts).toEqual([]);
  });
}

test('widget-preview', async ({ app, page, viewport, locale }) => {
  await app.openApp({ fixture: 'green' });

  const homeScreen = await drawWidgets(page, [DEFAULT_SIZE]);
  await homeScreen.screenshot({
    path: `screenshots/${viewport?.width}-${locale}/widget-preview.png`,
    omitBackground: true,
  });

  await expect(homeScreen).toContainText('42%');
});
