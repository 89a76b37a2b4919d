import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';

import {
  emitAppStatus,
  enterPin,
  renderLockedApp,
  renderUnlockedApp,
  resumeAfter,
} from '../support/lock';
import { PIN, WRONG_PIN } from '../support/lockedDevice';
import { advanceTime, launchApp, pressControl } from '../support/renderApp';

const GAUGE_LABEL = '77% of income committed: Tight';
const FAILING_BIOMETRICS = {
  record: { mode: 'biometric' },
  scenario: { biometrics: 'fail' },
} as const;

describe('Lock screen', () => {
  it('hides the Dashboard from screen readers on launch', async () => {
    await renderLockedApp();

    expect(screen.queryByLabelText(GAUGE_LABEL)).not.toBeOnTheScreen();
  });

  it('shows the Dashboard after the correct PIN', async () => {
    await renderLockedApp();

    await enterPin(PIN);

    expect(screen.getByLabelText(GAUGE_LABEL)).toBeOnTheScreen();
  });

  it('shows the remaining attempts after a wrong PIN', async () => {
    await renderLockedApp('/', { record: { failedAttemptCount: 3 } });

    await enterPin(WRONG_PIN);

    expect(screen.getByText('Wrong PIN. 1 try left.')).toBeOnTheScreen();
  });

  it('ignores characters other than digits', async () => {
    await renderLockedApp();

    fireEvent.changeText(screen.getByLabelText('PIN'), '2,');

    expect(screen.getByLabelText('PIN')).toHaveDisplayValue('');
  });

  it('turns off autofill from text messages', async () => {
    await renderLockedApp();

    expect(screen.getByLabelText('PIN').props).toMatchObject({
      autoComplete: 'off',
      textContentType: 'none',
    });
  });

  it('counts the block down', async () => {
    await renderLockedApp('/', { record: { failedAttemptCount: 4 } });
    await enterPin(WRONG_PIN);

    await advanceTime(12_000);

    expect(screen.getByText('Too many tries. Try again in 18 s.')).toBeOnTheScreen();
  });

  it('covers the Dashboard while the app is inactive', async () => {
    await renderUnlockedApp();

    await emitAppStatus('inactive');

    expect(screen.queryByLabelText(GAUGE_LABEL)).not.toBeOnTheScreen();
  });

  it('locks again when the app remounts over the same store', async () => {
    const { services, store } = await renderUnlockedApp();
    screen.unmount();

    await launchApp(services, '/', store);

    expect(screen.getByLabelText('PIN')).toBeOnTheScreen();
  });

  it('protects the app switcher', async () => {
    const { services } = await renderUnlockedApp();

    expect(services.screenPrivacy.isAppSwitcherProtected).toBe(true);
  });

  it('asks for the PIN once a retry can read secure storage', async () => {
    const { scenario } = await renderLockedApp('/', { scenario: { secureStorage: 'failing' } });
    scenario.secureStorage = 'working';

    await pressControl('button', 'Try again');

    expect(screen.getByLabelText('PIN')).toBeOnTheScreen();
  });

  it('says under "Forgot PIN?" that reinstalling erases the data', async () => {
    await renderLockedApp();

    await pressControl('button', 'Forgot PIN?');

    expect(screen.getByText(/erases all your Folga data on this phone/)).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    it('leaves the app on the back button instead of navigating below the lock', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp');
      await renderLockedApp('/app-lock');

      act(() => DeviceEventEmitter.emit('hardwareBackPress'));

      expect(exitApp).toHaveBeenCalledTimes(1);
      expect(screen).toHavePathname('/app-lock');
    });
  }
});

describe('Lock screen in biometric mode', () => {
  it('unlocks on launch without a tap', async () => {
    await renderLockedApp('/', { record: { mode: 'biometric' } });

    expect(await screen.findByLabelText(GAUGE_LABEL)).toBeOnTheScreen();
  });

  it('falls back to the PIN', async () => {
    await renderLockedApp('/', FAILING_BIOMETRICS);

    await enterPin(PIN);

    expect(screen.getByLabelText(GAUGE_LABEL)).toBeOnTheScreen();
  });

  it('prompts again on "Use biometrics"', async () => {
    const { scenario } = await renderLockedApp('/', FAILING_BIOMETRICS);
    scenario.biometrics = 'succeed';

    await pressControl('button', 'Use biometrics');

    expect(screen.getByLabelText(GAUGE_LABEL)).toBeOnTheScreen();
  });

  it('does not prompt again when the closing prompt reactivates the app', async () => {
    const { services } = await renderLockedApp('/', FAILING_BIOMETRICS);

    await emitAppStatus('inactive');
    await emitAppStatus('active');

    expect(services.biometrics.promptCount).toBe(1);
  });

  it('prompts again after a timeout on the lock screen', async () => {
    const { services } = await renderLockedApp('/', FAILING_BIOMETRICS);

    await resumeAfter(60_000);

    expect(services.biometrics.promptCount).toBe(2);
  });

  it('omits "Use biometrics" when nothing is enrolled any more', async () => {
    await renderLockedApp('/', {
      record: { mode: 'biometric' },
      scenario: { biometrics: 'unavailable' },
    });

    expect(screen.queryByRole('button', { name: 'Use biometrics' })).not.toBeOnTheScreen();
  });
});
