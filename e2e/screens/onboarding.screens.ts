import { captureScreen } from '../support/captureScreen';
import { showNextIntroCard } from '../support/onboarding';

captureScreen('onboarding-1', {});
captureScreen('onboarding-2', {}, (app) => showNextIntroCard(app, 2));
captureScreen('onboarding-3', {}, async (app) => {
  await showNextIntroCard(app, 2);
  await showNextIntroCard(app, 3);
});
captureScreen('onboarding-income', {}, (app) => app.pressButton(app.t('onboarding.skip')));
captureScreen('onboarding-income-invalid', {}, async (app) => {
  await app.pressButton(app.t('onboarding.skip'));
  await app.fillField(app.t('income.title'), '99999999999');
  await app.pressButton(app.t('onboarding.start'));
});
