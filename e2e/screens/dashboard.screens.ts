import { captureScreen } from '../support/captureScreen';

for (const fixture of [
  'empty',
  'household',
  'noIncome',
  'green',
  'yellow',
  'red',
  'overdue',
  'allPaid',
  'extreme',
] as const) {
  captureScreen(`dashboard-${fixture}`, { fixture });
}

captureScreen('dashboard-hidden-amounts', { fixture: 'household' }, (app) =>
  app.pressButton(app.t('dashboard.hideAmounts')),
);

captureScreen('dashboard-undo-toast', { fixture: 'household' }, (app) =>
  app.getControl('checkbox', /^Streaming/).click(),
);

captureScreen('startup-failed', { database: 'unreadable' });

captureScreen('not-found', { fixture: 'empty', path: '/unknown' });
