import { unavailableBilling } from '@/lib/device/billing';
import { buySubscription, restorePurchases } from '@/lib/store/premium/purchaseThunks';
import { selectIsPremium } from '@/lib/store/selectors';

import { createTestDevice, createTestStore, launchStore } from '../../../support/testApp';

const PRODUCT_ID = 'folga_premium_yearly';

describe('buySubscription', () => {
  it('keeps premium through an offline restart', async () => {
    const { store, services, scenario } = await createTestStore({ fixture: 'empty' });
    await store.dispatch(buySubscription(PRODUCT_ID));
    scenario.store = 'unavailable';

    const restartedStore = await launchStore(services);

    expect(selectIsPremium(restartedStore.getState())).toBe(true);
  });

  it('grants premium even when the cache cannot be written', async () => {
    const { store } = await createTestStore({
      fixture: 'empty',
      scenario: { secureStorage: 'failing' },
    });

    await store.dispatch(buySubscription(PRODUCT_ID));

    expect(selectIsPremium(store.getState())).toBe(true);
  });

  it.each(['cancel', 'fail'] as const)(
    'leaves the user free on the outcome %s',
    async (purchase) => {
      const { store } = await createTestStore({ fixture: 'empty', scenario: { purchase } });

      await store.dispatch(buySubscription(PRODUCT_ID));

      expect(selectIsPremium(store.getState())).toBe(false);
    },
  );

  it('grants a purchase that completes after the timeout', async () => {
    const { store, services } = await createTestStore({ fixture: 'empty' });
    const entitlement = { isPremium: true, productId: PRODUCT_ID, expiresAt: null, checkedAt: 0 };
    jest
      .spyOn(services.billing, 'buy')
      .mockReturnValue(
        new Promise((resolve) =>
          setTimeout(() => resolve({ status: 'purchased', entitlement }), 90_000),
        ),
      );

    void store.dispatch(buySubscription(PRODUCT_ID));
    await jest.advanceTimersByTimeAsync(90_000);

    expect(selectIsPremium(store.getState())).toBe(true);
  });

  it('grants nothing through the production adapter', async () => {
    const { services } = await createTestDevice({ fixture: 'empty' });
    const store = await launchStore({ ...services, billing: unavailableBilling });

    await store.dispatch(buySubscription(PRODUCT_ID));

    expect(selectIsPremium(store.getState())).toBe(false);
  });
});

describe('restorePurchases', () => {
  it('grants a subscription that was bought on another device', async () => {
    const { store, services } = await createTestStore({ fixture: 'empty' });
    services.billing.grantSubscription();

    await store.dispatch(restorePurchases());

    expect(selectIsPremium(store.getState())).toBe(true);
  });

  it('finds nothing to restore in a lapsed subscription', async () => {
    const { store } = await createTestStore({
      fixture: 'empty',
      isPremium: true,
      scenario: { subscription: 'lapsed' },
    });

    await store.dispatch(restorePurchases());

    expect(store.getState().toast?.message).toBe('No active subscription in this store account.');
  });

  it('keeps premium when the store cannot be reached', async () => {
    const { store } = await createTestStore({
      fixture: 'empty',
      isPremium: true,
      scenario: { store: 'unavailable' },
    });

    await store.dispatch(restorePurchases());

    expect(selectIsPremium(store.getState())).toBe(true);
  });

  it('reports a store that hangs for a minute', async () => {
    const { store } = await createTestStore({ fixture: 'empty', scenario: { store: 'hang' } });

    void store.dispatch(restorePurchases());
    await jest.advanceTimersByTimeAsync(60_000);

    expect(store.getState().toast?.message).toBe('Couldn’t reach the store. Try again later.');
  });
});
