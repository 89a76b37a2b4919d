import { readFile } from 'node:fs/promises';

import Papa from 'papaparse';

import { getSampleId } from '@/dev/fixtures/builders';

import type { AppDriver, OpenOptions } from './support/AppDriver';
import { addCommitment } from './support/editor';
import { buyPremium } from './support/paywall';
import { expect, test } from './support/test';
import { getMonthHeader } from './support/timeline';

const HOUSEHOLD: OpenOptions = { fixture: 'household', isPremium: true };
const SPECIAL_NAMES = ['TV 55", sala; quarto', 'Condomínio', '=1+1', '<b>x</b>'];
/** January to March, with Streaming (R$55.90) skipped in February. */
const EXPECTED_TOTALS = ['R$5,062.38', 'R$4,326.48', 'R$4,065.80'];
const AMOUNT_PATTERN = /R\$[\d,]+\.\d\d/g;

async function downloadFile(app: AppDriver, buttonName: string) {
  // The largest export can outlast the action timeout, so only the test's timeout applies.
  const downloadPromise = app.page.waitForEvent('download', { timeout: 0 });
  await app.pressButton(buttonName);
  const download = await downloadPromise;
  return { fileName: download.suggestedFilename(), content: await readFile(await download.path()) };
}

async function exportCsvRows(app: AppDriver) {
  await app.getControl('radio', 'CSV spreadsheet').click();
  const { content } = await downloadFile(app, 'Export CSV');
  return Papa.parse<Record<string, string>>(content.toString(), {
    header: true,
    skipEmptyLines: true,
  }).data;
}

/** The preview downloads the markup that a phone would print. */
async function openPdfMarkup(app: AppDriver) {
  const { content } = await downloadFile(app, 'Export PDF');
  const reportPage = await app.page.context().newPage();
  await reportPage.setContent(content.toString());
  return reportPage;
}

async function openWithThreeMonths(app: AppDriver, path: '/export' | '/share-summary') {
  await app.restartApp(path);
  await app.getControl('radio', /^3/).click();
}

test.describe('with a skipped month', () => {
  test.beforeEach(async ({ app }) => {
    await app.openApp({ ...HOUSEHOLD, path: `/occurrence/${getSampleId('Streaming')}/2027-02` });
    await app.pressButton('Skip February');
  });

  test('export: the Timeline shows the expected totals', async ({ app }) => {
    for (const [index, monthName] of ['January', 'February', 'March'].entries()) {
      await app.restartApp(`/timeline?month=2027-0${index + 1}`);

      await expect(getMonthHeader(app, `${monthName} 2027`).first()).toContainText(
        EXPECTED_TOTALS[index],
      );
    }
  });

  test('export: the PDF has the totals of the Timeline', async ({ app }) => {
    await openWithThreeMonths(app, '/export');

    const reportPage = await openPdfMarkup(app);

    await expect(reportPage.locator('.total-amount')).toHaveText(EXPECTED_TOTALS);
  });

  test('export: the amount column of the CSV sums to the totals of the Timeline', async ({
    app,
  }) => {
    await openWithThreeMonths(app, '/export');

    const rows = await exportCsvRows(app);

    const totals = ['2027-01', '2027-02', '2027-03'].map((month) =>
      rows
        .filter((row) => row.Month === month)
        .reduce((total, row) => total + Number(row.Amount), 0)
        .toLocaleString('en', { style: 'currency', currency: 'BRL' }),
    );
    expect(totals).toEqual(EXPECTED_TOTALS);
  });

  test('export: the summary has the totals of the Timeline', async ({ app }) => {
    await openWithThreeMonths(app, '/share-summary');

    const { content } = await downloadFile(app, 'Share text');

    expect(content.toString().match(AMOUNT_PATTERN)).toEqual(EXPECTED_TOTALS);
    await expect(app.getText(/^R\$/)).toHaveText(EXPECTED_TOTALS);
  });
});

test.describe('with special characters in names', () => {
  test.beforeEach(async ({ app }) => {
    test.slow();
    await app.openApp({ fixture: 'empty', isPremium: true });
    for (const name of SPECIAL_NAMES) await addCommitment(app, { name, amount: 10 });
    await openWithThreeMonths(app, '/export');
  });

  test('export: the PDF shows names as text', async ({ app }) => {
    const reportPage = await openPdfMarkup(app);

    await expect(reportPage.locator('.month').first().locator('.name')).toHaveText([
      'Commitment',
      ...SPECIAL_NAMES,
    ]);
  });

  test('export: the CSV holds names as text', async ({ app }) => {
    const rows = await exportCsvRows(app);

    expect(rows.slice(0, 4).map((row) => row.Commitment)).toEqual([
      'TV 55", sala; quarto',
      'Condomínio',
      "'=1+1",
      '<b>x</b>',
    ]);
  });
});

test('export: the PDF loads both embedded weights of Nunito', async ({ app }) => {
  await app.openApp({ ...HOUSEHOLD, path: '/export' });

  const reportPage = await openPdfMarkup(app);

  const fontFaces = await reportPage.evaluate(async () =>
    Array.from(
      await document.fonts.ready,
      (font) => `${font.family} ${font.weight} ${font.status}`,
    ),
  );
  expect(fontFaces).toEqual(['Nunito 600 loaded', 'Nunito 800 loaded']);
});

test('export: the summary card is shared as a PNG', async ({ app }) => {
  await app.openApp({ ...HOUSEHOLD, path: '/share-summary' });

  const { content } = await downloadFile(app, 'Share image');

  expect(content.toString('ascii', 1, 4)).toBe('PNG');
});

test('export: a summary of percents only has no amount', async ({ app }) => {
  await app.openApp({ ...HOUSEHOLD, path: '/share-summary' });
  await app.getControl('switch', /^Percents only/).click();

  const { content } = await downloadFile(app, 'Share text');

  expect(content.toString().match(/\d[\d,.%]*/g)).toEqual([
    '4',
    '2027',
    '77%',
    '67%',
    '62%',
    '48%',
  ]);
  await expect(app.getText(/R\$/)).toHaveCount(0);
});

test('export: a profile named a/b gets a valid file name', async ({ app }) => {
  await app.openApp(HOUSEHOLD);
  await app.page.evaluate(() => {
    window.folga.services.getDatabase().run("UPDATE profiles SET name = 'a/b'");
  });
  await app.restartApp('/export');
  await app.getControl('radio', 'CSV spreadsheet').click();

  const { fileName } = await downloadFile(app, 'Export CSV');

  expect(fileName).toBe('folga-a-b-2027-01-to-2027-12.csv');
});

test('export: a free user returns to the Export screen after a purchase', async ({ app }) => {
  await app.openApp({ fixture: 'household', path: '/settings' });

  await app.pressButton(/^Export PDF or CSV/);
  await buyPremium(app);

  await expect(app.getControl('button', 'Export PDF')).toBeVisible();
});

test.describe('with 500 commitments over 420 months', () => {
  test.beforeEach(async ({ app }) => {
    test.slow();
    await app.openApp({ fixture: 'large', isPremium: true, path: '/export' });
    await app.getControl('radio', 'To the last installment').click();
    await app.pressButton(/^To: /);
    await app.pressButton(/^Choose the year/);
    await app.getControl('radio', '2061').click();
    await app.getControl('radio', 'December 2061').click();
  });

  test('export: the CSV reaches the last month', async ({ app }) => {
    const rows = await exportCsvRows(app);

    expect(rows.filter((row) => row.Month === '2061-12')).toHaveLength(375);
  });

  test('export: Cancel stops a CSV in progress', async ({ app }) => {
    await app.pressButton('Switch to CSV');
    // A paused clock suspends the export at its first yield, however fast the machine is.
    await app.page.clock.pauseAt('2027-01-09T13:00:00-03:00');
    await app.pressButton('Export CSV');

    await app.pressButton('Cancel');
    await app.page.clock.runFor(1_000);

    await expect(app.getControl('button', 'Export CSV')).toBeEnabled();
    const hasLastMonth = await app.page.evaluate(() =>
      [...window.folga.services.fileSharing.files.values()].join().includes('2061-12'),
    );
    expect(hasLastMonth).toBe(false);
  });
});
