import { getSampleId } from '@/dev/fixtures/builders';

import type { AppDriver, OpenOptions } from '../support/AppDriver';
import { captureScreen } from '../support/captureScreen';
import {
  fillCommitment,
  openPicker,
  payOffCommitment,
  waitUntilEditorClosed,
  type CommitmentInput,
} from '../support/editor';

const NEW_COMMITMENT: OpenOptions = { fixture: 'household', path: '/commitment/new' };
// react-native-select-dropdown takes no label for the modal that it renders.
const OPEN_DROPDOWN = { ...NEW_COMMITMENT, ignoredRules: ['aria-dialog-name'] };
const EXTREME_NAME = 'Financiamento 2 do apartamento na Avenida Presidente Jusceli';
const SOFA: CommitmentInput = {
  type: 'installment',
  name: 'Sofa',
  amount: '549.90',
  category: 'card',
  installmentCount: 10,
  dueDay: 10,
  startMonth: '2027-02',
};

function getEditOptions(name: string, fixture: OpenOptions['fixture'] = 'household'): OpenOptions {
  return { fixture, path: `/commitment/${getSampleId(name)}` };
}

async function submitNewRent(app: AppDriver) {
  await fillCommitment(app, { amount: 1950 });
  await app.pressButton(app.t('editor.save'));
}

captureScreen('editor-new', NEW_COMMITMENT);
captureScreen('editor-installment', NEW_COMMITMENT, (app) => fillCommitment(app, SOFA));
captureScreen('editor-types', OPEN_DROPDOWN, (app) => openPicker(app, app.t('editor.fields.type')));
captureScreen('editor-categories', OPEN_DROPDOWN, (app) =>
  openPicker(app, app.t('editor.fields.category')),
);
captureScreen('editor-due-day', NEW_COMMITMENT, (app) =>
  openPicker(app, app.t('editor.fields.dueDay')),
);
captureScreen('editor-end-month', NEW_COMMITMENT, (app) =>
  openPicker(app, app.t('editor.fields.endMonth')),
);
captureScreen('editor-interval', NEW_COMMITMENT, (app) =>
  openPicker(app, app.t('editor.fields.intervalMonths')),
);

captureScreen(
  'editor-template',
  { fixture: 'green', path: '/commitment/new?templateId=internet' },
  (app) => fillCommitment(app, { amount: 120, dueDay: 5 }),
);

captureScreen('editor-no-income', { ...NEW_COMMITMENT, fixture: 'noIncome' }, (app) =>
  fillCommitment(app, { ...SOFA, priceMode: 'total', amount: 100, installmentCount: 3 }),
);

captureScreen('editor-options', { ...NEW_COMMITMENT, isPremium: true }, (app) =>
  fillCommitment(app, { name: 'IPVA', amount: 1800, intervalMonths: 12, isAutoPay: true }),
);

captureScreen('editor-errors', NEW_COMMITMENT, async (app) => {
  await fillCommitment(app, { type: 'installment', amount: '12x', firstInstallmentNo: 0 });
  await app.pressButton(app.t('editor.save'));
});

captureScreen('editor-card-bill', NEW_COMMITMENT, (app) =>
  fillCommitment(app, { type: 'variable', name: 'Visa', amount: 900, category: 'card' }),
);

captureScreen('editor-month-amounts', getEditOptions('Electricity'), (app) =>
  app.pressButton(app.t('editor.monthAmounts.title')),
);

captureScreen('editor-price-month', getEditOptions('Rent'), submitNewRent);

captureScreen('editor-price-changes', getEditOptions('Rent'), async (app) => {
  await submitNewRent(app);
  await app.pressButton(new RegExp(app.t('editor.priceChange.apply', { month: '' })));
  await waitUntilEditorClosed(app);
  await app.restartApp(getEditOptions('Rent').path);
  await app.getText(app.t('editor.ending.cancelDescription')).scrollIntoViewIfNeeded();
});

captureScreen('editor-end-now', getEditOptions('Streaming'), (app) =>
  app.getText(app.t('editor.ending.action')).click(),
);
captureScreen('editor-payoff', getEditOptions('Car financing'), (app) =>
  app.getText(app.t('editor.ending.action')).click(),
);

captureScreen('editor-paid-off', getEditOptions('Car financing'), async (app) => {
  await payOffCommitment(app);
  await app.restartApp(getEditOptions('Car financing').path);
});

captureScreen('editor-delete', getEditOptions('Car financing'), (app) =>
  app.pressButton(app.t('editor.deletion.action')),
);

captureScreen('editor-discard', NEW_COMMITMENT, async (app) => {
  await fillCommitment(app, { amount: 50 });
  await app.pressButton(app.t('common.close'));
});

captureScreen('editor-save-failed', NEW_COMMITMENT, async (app) => {
  await fillCommitment(app, { name: 'Gym', amount: 99 });
  await app.setScenario({ database: 'readOnly' });
  await app.pressButton(app.t('editor.save'));
});

captureScreen('editor-schedule-locked', getEditOptions('Car financing', 'allPaid'));
captureScreen('editor-read-only', getEditOptions('Gym 17', 'overFreeLimit'));
captureScreen('editor-missing', getEditOptions('Unknown'));

captureScreen('editor-extreme', getEditOptions(EXTREME_NAME, 'extreme'), (app) =>
  fillCommitment(app, { startMonth: '2027-03' }),
);
