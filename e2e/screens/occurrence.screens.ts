import { getSampleId } from '@/dev/fixtures/builders';

import { captureScreen } from '../support/captureScreen';
import { payOffCommitment } from '../support/editor';

function getPath(name: string, month = '2027-01') {
  return `/occurrence/${getSampleId(name)}/${month}`;
}

captureScreen('occurrence-installment', { fixture: 'household', path: getPath('Car financing') });
captureScreen('occurrence-shifted', { fixture: 'household', path: getPath('Health plan') });
captureScreen('occurrence-overdue', { fixture: 'household', path: getPath('Streaming') });
captureScreen('occurrence-paid', { fixture: 'household', path: getPath('Rent') });
captureScreen('occurrence-missing', { fixture: 'household', path: getPath('Unknown') });
captureScreen('occurrence-locked-month', {
  fixture: 'household',
  path: getPath('Rent', '2027-06'),
});
captureScreen('occurrence-read-only', { fixture: 'overFreeLimit', path: getPath('Gym 17') });

captureScreen(
  'occurrence-payoff',
  { fixture: 'household', path: `/commitment/${getSampleId('Car financing')}` },
  async (app) => {
    await payOffCommitment(app);
    await app.restartApp(getPath('Car financing'));
  },
);

captureScreen('occurrence-extreme', { fixture: 'extreme' }, (app) =>
  app
    .getControl('button', /^Financiamento 4/)
    .first()
    .click(),
);

captureScreen(
  'occurrence-paid-amount',
  { fixture: 'household', path: getPath('Electricity') },
  (app) => app.pressButton(app.t('occurrence.markPaid')),
);
