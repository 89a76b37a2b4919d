import type { AppDriver, OpenOptions } from '../support/AppDriver';
import { captureScreen } from '../support/captureScreen';

const EXPORT: OpenOptions = { path: '/export', fixture: 'household', isPremium: true };
const SUMMARY: OpenOptions = { ...EXPORT, path: '/share-summary' };

const selectCsv = (app: AppDriver) =>
  app.getControl('radio', app.t('reports.export.format.csv')).click();
const exportPdf = (app: AppDriver) => app.pressButton(app.t('reports.export.start.pdf'));

captureScreen('export-pdf', EXPORT);
captureScreen('export-csv', EXPORT, selectCsv);
captureScreen('export-extreme', { ...EXPORT, fixture: 'extreme' }, (app) =>
  app.getControl('radio', app.t('reports.export.toLastInstallment')).click(),
);
captureScreen('export-empty', { ...EXPORT, fixture: 'empty' });
captureScreen('export-too-long', { ...EXPORT, fixture: 'large' });
captureScreen('export-printing', { ...EXPORT, sharing: 'hang' }, exportPdf);
captureScreen('export-failed', { ...EXPORT, sharing: 'fail' }, exportPdf);

captureScreen('export-progress', { ...EXPORT, fixture: 'large' }, async (app) => {
  await selectCsv(app);
  await app.getControl('radio', app.t('reports.export.toLastInstallment')).click();
  await Promise.all([
    app.page.waitForFunction(() => {
      const percent = Number(document.querySelector('[aria-valuemax="100"]')?.ariaValueNow);
      if (percent >= 40) window.folga.scenario.sharing = 'hang';
      return percent >= 40;
    }),
    app.pressButton(app.t('reports.export.start.csv')),
  ]);
});

captureScreen('summary', SUMMARY);
captureScreen('summary-percents-only', SUMMARY, async (app) => {
  await app.getControl('radio', '12').click();
  await app.page.getByRole('switch').click();
});
captureScreen('summary-no-income', { ...SUMMARY, fixture: 'noIncome' });
captureScreen('summary-extreme', { ...SUMMARY, fixture: 'extreme' });
captureScreen('summary-failed', { ...SUMMARY, sharing: 'fail' }, (app) =>
  app.pressButton(new RegExp(app.t('reports.summary.image'), 'i')),
);
captureScreen('summary-empty', { ...SUMMARY, fixture: 'empty' });
