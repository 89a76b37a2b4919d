import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';

import { createLockedDevice, PIN, type LockOptions } from './lockedDevice';
import { advanceTime, launchApp } from './renderApp';

export async function renderLockedApp(initialUrl = '/', options?: LockOptions) {
  const device = await createLockedDevice(options);
  jest.mocked(AppState.addEventListener).mockClear();
  return { ...device, store: await launchApp(device.services, initialUrl) };
}

export async function renderUnlockedApp(initialUrl = '/', options?: LockOptions) {
  const app = await renderLockedApp(initialUrl, options);
  await enterPin(PIN);
  return app;
}

export async function enterPin(pin: string, label = 'PIN') {
  fireEvent.changeText(await screen.findByLabelText(label), pin);
  await advanceTime();
  // A sheet starts closing only once the PIN has been checked.
  await advanceTime();
}

export async function emitAppStatus(status: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener(status)));
  await advanceTime(0);
}

export async function resumeAfter(durationMs: number) {
  await emitAppStatus('background');
  jest.setSystemTime(Date.now() + durationMs);
  await emitAppStatus('active');
}
