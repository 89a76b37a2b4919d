import { act, fireEvent, screen } from 'expo-router/testing-library';

import { deleteProfile } from '@/lib/store/records/profileThunks';
import { selectProfiles } from '@/lib/store/selectors';

import { advanceTime, pressControl, renderApp } from '../support/renderApp';

const PREMIUM = { fixture: 'twoProfiles', isPremium: true } as const;

async function openNewProfile(name: string) {
  const app = await renderApp('/profiles', PREMIUM);
  await pressControl('button', 'New profile');
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  return app;
}

describe('Profiles', () => {
  it('sends a free user to the Paywall', async () => {
    await renderApp('/profiles', { fixture: 'household' });

    expect(screen).toHavePathname('/paywall');
  });

  it('shows each profile in its own currency', async () => {
    await renderApp('/profiles', PREMIUM);

    expect(screen.getByText('€450.00 of €3,000.00 in January')).toBeOnTheScreen();
  });

  it('creates one profile when the button is pressed twice', async () => {
    const { store } = await openNewProfile('Shop');

    const createButton = screen.getByRole('button', { name: 'Create profile' });
    fireEvent.press(createButton);
    fireEvent.press(createButton);
    await advanceTime();

    expect(selectProfiles(store.getState()).map(({ name }) => name)).toEqual([
      'Me',
      'Family',
      'Shop',
    ]);
  });

  it.each([
    ['   ', 'Give the profile a name.'],
    [' family ', 'You already have a profile with this name.'],
  ])('refuses the name "%s"', async (name, expectedError) => {
    await openNewProfile(name);

    await pressControl('button', 'Create profile');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  });

  it('keeps the typed name when discarding is declined', async () => {
    await openNewProfile('Shop');

    await pressControl('button', 'Close');
    await pressControl('button', 'Keep editing');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Shop');
  });

  it('keeps the form when the write fails', async () => {
    const { scenario } = await openNewProfile('Shop');
    scenario.database = 'readOnly';

    await pressControl('button', 'Create profile');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Shop');
  });

  it('edits the income of only the chosen profile', async () => {
    const { store } = await renderApp('/profiles', PREMIUM);
    await pressControl('button', 'Edit Family');

    fireEvent.changeText(screen.getByLabelText('Monthly income'), '4500');
    await pressControl('button', 'Save');

    expect(selectProfiles(store.getState())).toMatchObject([
      { monthlyIncomeCents: 650_000 },
      { monthlyIncomeCents: 450_000 },
    ]);
  });

  it('states how many commitments a deletion removes', async () => {
    await renderApp('/profiles', PREMIUM);

    await pressControl('button', 'Edit Me');
    await pressControl('button', 'Delete profile');

    expect(await screen.findByText(/^Removes its income and its 9 commitments/)).toBeOnTheScreen();
  });

  it('says when the edited profile is deleted from outside its sheet', async () => {
    const { store } = await renderApp('/profiles', PREMIUM);
    const [, family] = selectProfiles(store.getState());
    await pressControl('button', 'Edit Family');

    await act(async () => store.dispatch(deleteProfile(family)));

    expect(await screen.findByText(/^It was deleted on another device/)).toBeOnTheScreen();
  });

  it('says why the only profile cannot be deleted', async () => {
    await renderApp('/profiles', { fixture: 'household', isPremium: true });

    await pressControl('button', 'Edit Me');

    expect(
      screen.getByText('This is your only profile, so it can’t be deleted.'),
    ).toBeOnTheScreen();
  });
});

describe('ProfileSwitcher', () => {
  it('is absent with one profile', async () => {
    await renderApp('/', { fixture: 'household', isPremium: true });

    expect(screen.queryByRole('button', { name: /^Switch profile/ })).toBeNull();
  });

  it('opens the Paywall after a lapse', async () => {
    await renderApp('/', { ...PREMIUM, scenario: { subscription: 'lapsed' } });

    await pressControl('button', 'Switch profile with Premium, now Me');

    expect(screen).toHavePathname('/paywall');
  });

  it('tells a lapsed user that the other profiles are kept', async () => {
    await renderApp('/', { ...PREMIUM, scenario: { subscription: 'lapsed' } });

    await pressControl('button', 'Switch profile with Premium, now Me');

    expect(screen.getByText(/^All your profiles are safe/)).toBeOnTheScreen();
  });
});
