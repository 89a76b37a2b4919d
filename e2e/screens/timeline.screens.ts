import { captureScreen } from '../support/captureScreen';
import { scrollTimeline, scrollTimelineTo } from '../support/timeline';

const path = '/timeline';

for (const fixture of [
  'empty',
  'household',
  'noIncome',
  'red',
  'overdue',
  'allPaid',
  'extreme',
] as const) {
  captureScreen(`timeline-${fixture}`, { fixture, path });
}

captureScreen('timeline-premium', { fixture: 'household', path, isPremium: true });

captureScreen('timeline-scrolled', { fixture: 'household', path, isPremium: true }, (app) =>
  scrollTimeline(app, 480),
);

captureScreen('timeline-locked', { fixture: 'household', path }, async (app) => {
  await scrollTimelineTo(app, app.getControl('button', app.t('occurrence.detail.unlock')));
  await scrollTimeline(app, 300);
});

captureScreen('timeline-endings', {
  fixture: 'household',
  path: `${path}?month=2027-04`,
  isPremium: true,
});

captureScreen('timeline-locked-month', { fixture: 'household', path: `${path}?month=2027-11` });

captureScreen('timeline-empty-month', { fixture: 'household', path: `${path}?month=2026-12` });

captureScreen('timeline-last-installment', {
  fixture: 'extreme',
  path: `${path}?month=2061-12`,
  isPremium: true,
});

captureScreen('timeline-overdue-expanded', { fixture: 'overdue', path }, (app) =>
  app.pressButton(new RegExp(app.t('timeline.fromEarlierMonths'))),
);

captureScreen('timeline-year-picker', { fixture: 'household', path }, (app) =>
  app.pressButton(app.t('timeline.openYearPicker', { year: 2027 })),
);

for (const fixture of ['household', 'noIncome', 'extreme'] as const) {
  captureScreen(`month-${fixture}`, { fixture, path }, (app) =>
    app
      .getControl('button', new RegExp(app.t('timeline.breakdown.title')))
      .first()
      .click(),
  );
}

captureScreen('month-empty', { fixture: 'household', path: '/month/2026-12' });

captureScreen('month-locked', { fixture: 'household', path: '/month/2027-04' });
