import { screen } from 'expo-router/testing-library';

import { authenticateWithPin } from '@/lib/store/lock/authenticationThunks';
import { selectHidesAmountsOutsideApp, selectLockRecord } from '@/lib/store/lock/selectors';

import { enterPin, renderLockedApp, renderUnlockedApp } from '../support/lock';
import { PIN, WRONG_PIN } from '../support/lockedDevice';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

async function enterNewPin(pin: string, confirmation = pin) {
  await pressControl('radio', `${pin.length} digits`);
  await enterPin(pin, 'New PIN');
  await enterPin(confirmation, 'Repeat the PIN');
}

describe('App lock', () => {
  it.each(['0042', '13579', '246801'])('sets the PIN %s', async (pin) => {
    const { store } = await renderApp('/app-lock', { fixture: 'empty' });
    await pressControl('button', 'Set a PIN');

    await enterNewPin(pin);

    expect(selectLockRecord(store.getState())?.pinLength).toBe(pin.length);
  });

  it('starts over when the confirmation differs', async () => {
    await renderApp('/app-lock', { fixture: 'empty' });
    await pressControl('button', 'Set a PIN');

    await enterNewPin(PIN, WRONG_PIN);

    expect(screen.getByText('The PINs didn’t match. Choose one again.')).toBeOnTheScreen();
  });

  it('changes the PIN after the current one', async () => {
    const { store } = await renderUnlockedApp('/app-lock');
    await pressControl('button', 'Change PIN');
    await enterPin(PIN);

    await enterNewPin('987654');
    screen.unmount();

    expect(await store.dispatch(authenticateWithPin('987654'))).toBe(true);
  });

  it('turns the lock off after the PIN', async () => {
    await renderUnlockedApp('/app-lock');

    await pressControl('button', 'Turn off the lock');
    await enterPin(PIN);

    expect(await screen.findByRole('button', { name: 'Set a PIN' })).toBeOnTheScreen();
  });

  it('turns the lock off after biometrics', async () => {
    await renderLockedApp('/app-lock', { record: { mode: 'biometric' } });

    await pressControl('button', 'Turn off the lock');

    expect(screen.getByRole('button', { name: 'Set a PIN' })).toBeOnTheScreen();
  });

  it('releases the app switcher when the lock is turned off', async () => {
    const { services } = await renderLockedApp('/app-lock', { record: { mode: 'biometric' } });

    await pressControl('button', 'Turn off the lock');

    expect(services.screenPrivacy.isAppSwitcherProtected).toBe(false);
  });

  it('keeps the lock when the sheet is closed after a wrong PIN', async () => {
    const { store } = await renderUnlockedApp('/app-lock');
    await pressControl('button', 'Turn off the lock');
    await enterPin(WRONG_PIN);

    await pressControl('button', 'Close');
    await advanceTime();

    expect(selectLockRecord(store.getState())).not.toBeNull();
  });

  it('blocks the sheet after five wrong PINs', async () => {
    await renderUnlockedApp('/app-lock');
    await pressControl('button', 'Change PIN');

    for (let attempt = 0; attempt < 5; attempt += 1) await enterPin(WRONG_PIN);

    expect(screen.getByLabelText('PIN')).toBeDisabled();
  });

  it('turns biometrics on after the PIN', async () => {
    const { store } = await renderUnlockedApp('/app-lock');

    await pressControl('switch', /Use biometrics/);
    await enterPin(PIN);

    expect(selectLockRecord(store.getState())?.mode).toBe('biometric');
  });

  it('reports a failed trial of biometrics', async () => {
    await renderUnlockedApp('/app-lock', { scenario: { biometrics: 'fail' } });

    await pressControl('switch', /Use biometrics/);
    await enterPin(PIN);

    expect(await screen.findByText(/^Biometrics weren’t confirmed/)).toBeOnTheScreen();
  });

  it('offers no biometrics switch when nothing is enrolled', async () => {
    await renderUnlockedApp('/app-lock', { scenario: { biometrics: 'unavailable' } });

    expect(screen.queryByRole('switch', { name: /Use biometrics/ })).not.toBeOnTheScreen();
  });

  it('shows amounts outside the app after the PIN', async () => {
    const { store } = await renderUnlockedApp('/app-lock');

    await pressControl('switch', /Show amounts/);
    await enterPin(PIN);

    expect(selectHidesAmountsOutsideApp(store.getState())).toBe(false);
  });
});
