import { act, fireEvent, screen } from 'expo-router/testing-library';

import { DAY_MS } from '@/lib/planning/date';
import { resumeApp } from '@/lib/store/lifecycleThunks';
import { ApiClient } from '@/lib/sync/ApiClient';
import { HttpError } from '@/lib/sync/errors';

import { advanceTime, launchApp, pressControl } from '../support/renderApp';
import {
  createSyncDevice,
  editCommitment,
  getAccount,
  getCommitment,
  listNames,
} from '../support/syncDevice';
import type { DeviceOptions } from '../support/testApp';

const SYNC_DURATION_MS = 1000;

async function renderRoute(path: string, options?: DeviceOptions) {
  const device = await createSyncDevice(options);
  return { ...device, store: await launchApp(device.services, path) };
}

/** Effects run when `act` ends, so the requests that they start need a second step. */
async function pressButton(name: string | RegExp) {
  await pressControl('button', name);
  await advanceTime(SYNC_DURATION_MS);
  await advanceTime();
}

async function renderSignedIn(options?: DeviceOptions) {
  const device = await renderRoute('/sign-in', options);
  await pressButton('Continue with Google');
  return device;
}

async function confirmSignOut() {
  await pressButton('Sign out');
  fireEvent.press(screen.getByLabelText('Sign out'));
  await advanceTime(SYNC_DURATION_MS);
}

describe('Settings row', () => {
  it.each([
    [true, '/sign-in'],
    [false, '/paywall'],
  ])('with isPremium %s opens %s', async (isPremium, expectedPath) => {
    await renderRoute('/settings', { isPremium });

    await pressButton(/Backup and sync/);

    expect(screen).toHavePathname(expectedPath);
  });

  it('shows the time of the last sync after a failure', async () => {
    const { network } = await renderRoute('/settings');
    await pressButton(/Backup and sync/);
    await pressButton('Continue with Google');
    network.refusalStatus = 503;
    await pressButton('Sync now');

    await pressButton('Back');

    expect(screen.getByText('Couldn’t sync · Last synced 12:00')).toBeOnTheScreen();
  });

  it('says that sync is unavailable in a build without it', async () => {
    const { services } = await createSyncDevice();
    await launchApp({ ...services, sync: null }, '/settings');

    await pressButton(/Backup and sync/);

    expect(screen.getByText('Sync is unavailable')).toBeOnTheScreen();
  });
});

describe('Sign-in', () => {
  it('sends a free user who follows a link to the Paywall', async () => {
    await renderRoute('/sign-in', { isPremium: false });

    expect(screen).toHavePathname('/paywall');
  });

  it.each([
    ['succeed', 'tester@example.com'],
    ['hang', 'Signing in…'],
    ['cancel', 'Sign-in was cancelled. Try again whenever you like.'],
    ['fail', 'Couldn’t sign in with Google. Please try again.'],
  ] as const)('when scenario.signIn is "%s" shows "%s"', async (signIn, expectedText) => {
    await renderSignedIn({ scenario: { signIn } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    const { network } = await renderRoute('/sign-in');

    act(() => network.setOnline(false));

    expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeDisabled();
  });

  it('names an unreachable server', async () => {
    const { network } = await renderRoute('/sign-in');
    network.packetLoss = 'requests';

    await pressButton('Continue with Google');

    expect(screen.getByText(/Couldn’t reach Folga’s server/)).toBeOnTheScreen();
  });
});

describe('Backup and sync', () => {
  it('counts the changes that wait offline', async () => {
    const device = await renderSignedIn();

    act(() => {
      device.network.setOnline(false);
      editCommitment(device, 'Rent', { note: 'one' });
      editCommitment(device, 'Phone', { note: 'two' });
    });

    expect(screen.getByText('2 changes waiting')).toBeOnTheScreen();
  });

  it('shows the progress of a large first sync', async () => {
    const { network } = await renderRoute('/sign-in', { fixture: 'large' });
    network.latencyMs = 1000;
    await pressControl('button', 'Continue with Google');

    // Sign-in, the purchase, one pull and one push take 2 s each.
    await advanceTime(9000);

    expect(screen.getByText('Sent 500 of 12,501 items')).toBeOnTheScreen();
    act(() => network.setOnline(false));
  });

  it.each([
    [403, /Your Premium has ended/],
    [422, /Update the app/],
    [429, /a lot of tries in a row/],
    [503, /server is having trouble/],
  ])('explains status %i', async (status, expectedText) => {
    const { network } = await renderSignedIn();
    network.refusalStatus = status;

    await pressButton('Sync now');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('names a commitment that the server rejected', async () => {
    const device = await renderSignedIn();

    act(() => editCommitment(device, 'Rent', { amountCents: 0 }));
    await advanceTime(SYNC_DURATION_MS);

    expect(screen.getByText(/Saved only on this phone: Rent\./)).toBeOnTheScreen();
  });

  it('says that the account is full when the server refuses a record for its limit', async () => {
    const device = await renderSignedIn();
    jest
      .spyOn(getAccount(device), 'pushRecord')
      .mockReturnValue({ status: 'rejected', code: 'record_limit_reached', message: '' });

    act(() => editCommitment(device, 'Rent', { note: 'over the limit' }));
    await advanceTime(SYNC_DURATION_MS);

    expect(screen.getByText('Your cloud copy is full')).toBeOnTheScreen();
  });

  it('restores a backup after a confirmation', async () => {
    const device = await renderSignedIn();
    await pressButton('Back up now');
    act(() => editCommitment(device, 'Rent', { amountCents: 1 }));

    await pressButton(/Made by you · 9 commitments/);
    await pressButton('Restore backup');

    expect(getCommitment(device, 'Rent').amountCents).toBe(185_000);
  });

  it('says that a backup has expired', async () => {
    const device = await renderSignedIn();
    await pressButton('Back up now');
    getAccount(device).backups.length = 0;

    await pressButton(/Made by you/);
    await pressButton('Restore backup');

    expect(screen.getByText('That backup has expired. Pick another one.')).toBeOnTheScreen();
  });

  it('lists older backups on request', async () => {
    const device = await renderSignedIn();
    for (const ageDays of [4, 2, 1])
      getAccount(device).createBackup('daily', Date.now() - ageDays * DAY_MS);
    await pressButton('Back up now');

    await pressButton('Show all 4');

    expect(screen.getByText('Jan 5, 12:00')).toBeOnTheScreen();
  });

  it('loads the backups again after a failure', async () => {
    jest.spyOn(ApiClient.prototype, 'listBackups').mockRejectedValueOnce(new HttpError(503, {}));
    await renderSignedIn();

    await pressButton(/Couldn’t load your backups/);

    expect(screen.getByText('No backups yet')).toBeOnTheScreen();
  });

  it('lets a lapsed user delete the account', async () => {
    const { scenario, server, store } = await renderSignedIn();
    scenario.subscription = 'lapsed';
    await act(async () => store.dispatch(resumeApp()));
    expect(screen.getByText('Sync is paused')).toBeOnTheScreen();

    await pressButton('Delete account');
    await pressButton('Delete for good');

    expect(server.accountsByEmail.size).toBe(0);
  });

  it('stays signed in when deleting the account fails', async () => {
    const { network } = await renderSignedIn();
    network.refusalStatus = 503;

    await pressButton('Delete account');
    await pressButton('Delete for good');

    expect(screen.getByText('tester@example.com')).toBeOnTheScreen();
  });

  it('replaces local data for another account only after a confirmation', async () => {
    const device = await renderSignedIn();
    await confirmSignOut();
    device.scenario.email = 'other@example.com';
    await pressButton('Turn on sync');
    await pressButton('Continue with Google');
    await pressControl('radio', /Replace it/);
    await pressButton('Continue');
    expect(listNames(device, 'commitments')).toHaveLength(9);

    await pressButton('Replace');

    expect(listNames(device, 'commitments')).toEqual([]);
  });
});
