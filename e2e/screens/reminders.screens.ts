import { captureScreen } from '../support/captureScreen';
import { addCommitment } from '../support/editor';

const path = '/reminders';

for (const fixture of ['household', 'empty', 'twoProfiles', 'extreme'] as const) {
  captureScreen(`reminders-${fixture}`, { fixture, path });
}

captureScreen('reminders-undetermined', { fixture: 'household', path, notifications: 'allow' });

captureScreen('reminders-denied', { fixture: 'household', path, notifications: 'denied' });

captureScreen('reminders-time', { fixture: 'household', path }, (app) =>
  app.pressButton(new RegExp(`^${app.t('reminders.time.title')}`)),
);

captureScreen('reminders-failed', { fixture: 'household', path }, async (app) => {
  await app.getText(app.t('reminders.upcoming.title')).waitFor();
  await app.setScenario({ database: 'unreadable' });
  await app.resumeAfter(0);
});

captureScreen('dashboard-reminders-denied', { fixture: 'household', notifications: 'denied' });

captureScreen('reminders-prompt', { fixture: 'empty', notifications: 'allow' }, (app) =>
  addCommitment(app, { name: app.t('template.rent'), amount: 1850 }),
);
