import { DAY_MS } from '@/lib/planning/date';
import { createFreeEntitlement } from '@/lib/planning/entitlement';
import { refreshEntitlement } from '@/lib/store/premium/entitlementThunks';
import { buySubscription } from '@/lib/store/premium/purchaseThunks';
import { selectIsPremium } from '@/lib/store/selectors';

import { createTestStore } from '../../../support/testApp';

describe('loadCachedEntitlement', () => {
  it('grants premium at launch while the store hangs', async () => {
    const { store } = await createTestStore({
      fixture: 'empty',
      isPremium: true,
      scenario: { store: 'hang' },
    });

    expect(selectIsPremium(store.getState())).toBe(true);
  });

  it('leaves the answer to the store when secure storage fails', async () => {
    const { store } = await createTestStore({
      fixture: 'empty',
      isPremium: true,
      scenario: { secureStorage: 'failing' },
    });

    expect(selectIsPremium(store.getState())).toBe(true);
  });
});

describe('refreshEntitlement', () => {
  it.each([
    { daysPastExpiry: 2, availability: 'unavailable', isPremium: true },
    { daysPastExpiry: 3, availability: 'unavailable', isPremium: false },
    { daysPastExpiry: 2, availability: 'available', isPremium: false },
  ] as const)(
    'sets isPremium to $isPremium $daysPastExpiry days past the expiry with the store $availability',
    async ({ daysPastExpiry, availability, isPremium }) => {
      const { store } = await createTestStore({
        fixture: 'empty',
        isPremium: true,
        scenario: { store: availability },
      });
      jest.setSystemTime(Date.now() + (365 + daysPastExpiry) * DAY_MS);

      await store.dispatch(refreshEntitlement());

      expect(selectIsPremium(store.getState())).toBe(isPremium);
    },
  );

  it('does not overwrite a purchase that completed while it was pending', async () => {
    const { store, services } = await createTestStore({ fixture: 'empty' });
    jest
      .spyOn(services.billing, 'getEntitlement')
      .mockReturnValueOnce(
        new Promise((resolve) =>
          setTimeout(() => resolve(createFreeEntitlement(Date.now())), 5_000),
        ),
      );
    void store.dispatch(refreshEntitlement());

    await store.dispatch(buySubscription('folga_premium_yearly'));
    await jest.advanceTimersByTimeAsync(5_000);

    expect(selectIsPremium(store.getState())).toBe(true);
  });
});
