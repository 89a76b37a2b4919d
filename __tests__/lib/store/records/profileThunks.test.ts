import { buildProfile } from '@/dev/fixtures/builders';
import { createProfile, deleteProfile, switchProfile } from '@/lib/store/records/profileThunks';
import { selectActiveProfile, selectAllPlans } from '@/lib/store/selectors';

import { createTestStore, launchStore } from '../../../support/testApp';

const ME = buildProfile();
const FAMILY = buildProfile({ name: 'Family' });
const SHOP_FIELDS = { name: 'Shop', monthlyIncomeCents: 900_000, currency: 'USD' };
const PREMIUM = { fixture: 'twoProfiles', isPremium: true } as const;

describe('profile thunks', () => {
  it('makes a new profile active', async () => {
    const { store } = await createTestStore(PREMIUM);

    store.dispatch(createProfile(SHOP_FIELDS));

    expect(selectActiveProfile(store.getState())).toMatchObject(SHOP_FIELDS);
  });

  it('keeps a switch through a restart', async () => {
    const { store, services } = await createTestStore(PREMIUM);
    store.dispatch(switchProfile(FAMILY.id));

    const restartedStore = await launchStore(services);

    expect(selectActiveProfile(restartedStore.getState()).name).toBe('Family');
  });

  it('keeps the active profile after a lapse', async () => {
    const { store, services, scenario } = await createTestStore(PREMIUM);
    store.dispatch(switchProfile(FAMILY.id));
    scenario.subscription = 'lapsed';

    const restartedStore = await launchStore(services);

    expect(selectActiveProfile(restartedStore.getState()).name).toBe('Family');
  });

  it('falls back to the remaining profile when the active one is deleted', async () => {
    const { store } = await createTestStore(PREMIUM);

    store.dispatch(deleteProfile(ME));

    expect(selectActiveProfile(store.getState()).name).toBe('Family');
  });

  it('drops the commitments of a deleted profile from every plan', async () => {
    const { store } = await createTestStore(PREMIUM);

    store.dispatch(deleteProfile(ME));

    const commitments = selectAllPlans(store.getState()).flatMap((plan) => plan.commitments);
    expect(commitments.map(({ name }) => name)).toEqual(['Daycare']);
  });

  it('refuses to delete the last profile', async () => {
    const { store } = await createTestStore({ fixture: 'household', isPremium: true });

    expect(store.dispatch(deleteProfile(ME))).toBe(false);
  });

  it.each([
    ['create', createProfile(SHOP_FIELDS)],
    ['switch to', switchProfile(FAMILY.id)],
    ['delete', deleteProfile(ME)],
  ])('refuses to %s a profile without premium', async (_, thunk) => {
    const { store } = await createTestStore({ fixture: 'twoProfiles' });

    expect(store.dispatch(thunk)).toBe(false);
  });
});
