import { captureScreen } from '../support/captureScreen';
import { pressSubscribe } from '../support/paywall';

const PAYWALL = { fixture: 'household', path: '/paywall' } as const;

captureScreen('paywall', PAYWALL);
captureScreen('paywall-at-limit', { fixture: 'atFreeLimit' }, (app) =>
  app.pressButton(app.t('common.addCommitment')),
);
captureScreen('paywall-locked-profiles', { fixture: 'twoProfiles', path: '/profiles' });
captureScreen('paywall-loading', { ...PAYWALL, store: 'hang' });
captureScreen('paywall-unavailable', { ...PAYWALL, store: 'unavailable' });
captureScreen('paywall-buying', { ...PAYWALL, purchase: 'timeout' }, pressSubscribe);
captureScreen('paywall-cancelled', { ...PAYWALL, purchase: 'cancel' }, pressSubscribe);
captureScreen('paywall-failed', { ...PAYWALL, purchase: 'fail' }, pressSubscribe);
captureScreen('paywall-nothing-to-restore', PAYWALL, (app) =>
  app.pressButton(app.t('premium.restore.action')),
);
captureScreen('paywall-success', PAYWALL, pressSubscribe);
captureScreen('paywall-already-premium', { ...PAYWALL, isPremium: true });
captureScreen('legal-terms', { ...PAYWALL, path: '/terms' });
captureScreen('legal-privacy', { ...PAYWALL, path: '/privacy' });

const SETTINGS = { fixture: 'household', path: '/settings' } as const;

captureScreen('premium-card-free', SETTINGS);
captureScreen('premium-card-active', { ...SETTINGS, isPremium: true });
captureScreen('premium-card-lapsed', { ...SETTINGS, isPremium: true, subscription: 'lapsed' });
