import { captureScreen } from '../support/captureScreen';

const path = '/commitments';

for (const fixture of ['empty', 'household', 'extreme'] as const) {
  captureScreen(`commitments-${fixture}`, { fixture, path });
}

captureScreen('commitments-filtered', { fixture: 'household', path, isPremium: true }, (app) =>
  app.getControl('radio', app.t('commitmentType.installment')).click(),
);

captureScreen('commitments-finished', { fixture: 'overdue', path }, (app) =>
  app.fillField(app.t('commitments.search'), 'li'),
);

captureScreen('commitments-read-only', { fixture: 'overFreeLimit', path }, (app) =>
  app.fillField(app.t('commitments.search'), 'gym'),
);

captureScreen('commitments-no-results', { fixture: 'household', path }, (app) =>
  app.fillField(app.t('commitments.search'), 'netflix'),
);
