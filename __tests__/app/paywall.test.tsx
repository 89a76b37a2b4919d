import { screen } from 'expo-router/testing-library';

import { buildProfile } from '@/dev/fixtures/builders';

import { advanceTime, launchApp, pressControl, renderApp } from '../support/renderApp';
import { createTestDevice } from '../support/testApp';

const SUBSCRIBE_LABEL = 'Subscribe for R$79.00 a year';

describe('Paywall', () => {
  it('opens on its reason', async () => {
    await renderApp('/paywall?reason=months', { fixture: 'empty' });

    expect(
      screen.getByText('The free plan shows 3 months. Premium shows every month ahead.'),
    ).toBeOnTheScreen();
  });

  it('shows prices in the store’s currency rather than the profile’s', async () => {
    await renderApp('/paywall', { fixture: { profiles: [buildProfile({ currency: 'EUR' })] } });

    expect(await screen.findByRole('button', { name: SUBSCRIBE_LABEL })).toBeOnTheScreen();
  });

  it('buys the chosen plan', async () => {
    await renderApp('/paywall', { fixture: 'empty' });

    await pressControl('radio', /Monthly/);
    await pressControl('button', 'Subscribe for R$9.90 a month');

    expect(screen.getByText('Active until February 8, 2027')).toBeOnTheScreen();
  });

  it('reports a store that hangs as unavailable after 10 s', async () => {
    await renderApp('/paywall', { fixture: 'empty', scenario: { store: 'hang' } });

    await advanceTime(10_000);

    expect(screen.getByText('The store is unavailable')).toBeOnTheScreen();
  });

  it('loads the plans on a retry', async () => {
    const { scenario } = await renderApp('/paywall', {
      fixture: 'empty',
      scenario: { store: 'unavailable' },
    });
    scenario.store = 'available';

    await pressControl('button', 'Try again');

    expect(screen.getByRole('radio', { name: /Yearly/ })).toBeChecked();
  });

  it('blocks a second purchase while one is pending', async () => {
    await renderApp('/paywall', { fixture: 'empty', scenario: { purchase: 'timeout' } });

    await pressControl('button', SUBSCRIBE_LABEL);

    expect(screen.getByRole('button', { name: 'Waiting for the store…' })).toBeDisabled();
  });

  it('welcomes a restored subscriber', async () => {
    const { services } = await renderApp('/paywall', { fixture: 'empty' });
    services.billing.grantSubscription();

    await pressControl('button', 'Restore');

    expect(screen.getByRole('heading', { name: 'Welcome to Premium!' })).toBeOnTheScreen();
  });

  it('tells a subscriber that they are already premium', async () => {
    await renderApp('/paywall', { fixture: 'empty', isPremium: true });

    expect(screen.getByRole('heading', { name: 'You’re Premium' })).toBeOnTheScreen();
  });

  it.each([
    ['/profiles', '/profiles'],
    ['//example.com', '/'],
  ])('continues from nextPath %s to %s', async (nextPath, expectedPath) => {
    await renderApp(`/paywall?nextPath=${encodeURIComponent(nextPath)}`, { fixture: 'empty' });

    await pressControl('button', SUBSCRIBE_LABEL);
    await pressControl('button', 'Continue');

    expect(screen).toHavePathname(expectedPath);
  });

  it.each([
    ['Terms', 'Terms of use'],
    ['Privacy', 'Privacy policy'],
  ])('links to %s', async (link, expectedHeading) => {
    await renderApp('/paywall', { fixture: 'empty' });

    await pressControl('button', link);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });
});

describe('premium in Settings', () => {
  it.each([
    ['See plans', {}],
    ['Active until January 9, 2028', { isPremium: true }],
    [
      'Your subscription ended. Nothing was deleted.',
      { isPremium: true, scenario: { subscription: 'lapsed' } },
    ],
  ] as const)('reads "%s"', async (expectedText, options) => {
    await renderApp('/settings', { fixture: 'empty', ...options });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('names the end of the grace period', async () => {
    const { services } = await createTestDevice({
      fixture: 'empty',
      isPremium: true,
      scenario: { store: 'unavailable' },
    });
    jest.setSystemTime(new Date(2028, 0, 10));

    await launchApp(services, '/settings');

    expect(
      screen.getByText('Go online by January 12, 2028 to confirm your renewal'),
    ).toBeOnTheScreen();
  });

  it('confirms a restored purchase', async () => {
    const { services } = await renderApp('/settings', { fixture: 'empty' });
    services.billing.grantSubscription();

    await pressControl('button', /Restore purchases/);

    expect(screen.getByText('Premium is active on this phone.')).toBeOnTheScreen();
  });
});
