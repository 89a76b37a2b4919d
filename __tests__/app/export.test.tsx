import { act, fireEvent, screen } from 'expo-router/testing-library';

import type { FakeFileSharing } from '@/dev/FakeFileSharing';
import { buildCommitment } from '@/dev/fixtures/builders';
import { appStatusChanged } from '@/lib/store/lock/lockSlice';
import { setPin } from '@/lib/store/lock/lockThunks';

import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import type { DeviceOptions } from '../support/testApp';

const PRINT_DURATION_MS = 5_000;
/** 5,400 rows in the default 12 months. */
const OVER_PDF_LIMIT = {
  commitments: Array.from({ length: 450 }, (_, index) =>
    buildCommitment({ name: `Bill ${index}` }),
  ),
};

async function renderExport(options?: DeviceOptions) {
  const app = await renderApp('/export', { fixture: 'household', isPremium: true, ...options });
  return { ...app, fileSharing: app.services.fileSharing };
}

async function startSlowPrint(fileSharing: FakeFileSharing) {
  jest.spyOn(fileSharing, 'writePdf').mockImplementationOnce(async (fileName, html) => {
    await new Promise((resolve) => setTimeout(resolve, PRINT_DURATION_MS));
    fileSharing.files.set(fileName, html);
  });
  await pressControl('button', 'Export PDF');
}

describe('Export', () => {
  it('sends a free user to the Paywall with a path back', async () => {
    await renderExport({ isPremium: false });

    expect(screen).toHavePathnameWithParams('/paywall?reason=export&nextPath=%2Fexport');
  });

  it.each([
    ['3 months', '3 months · 24 payments'],
    ['6 months', '6 months · 42 payments'],
    ['To the last installment', '3 months · 24 payments'],
  ])('describes the file of the preset "%s"', async (preset, expected) => {
    await renderExport();

    await pressControl('radio', preset);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('selects only the pressed one of two presets with the same range', async () => {
    await renderExport();

    await pressControl('radio', 'To the last installment');

    expect(screen.getByRole('radio', { name: 'To the last installment' })).toBeChecked();
    expect(screen.getByRole('radio', { name: '3 months' })).not.toBeChecked();
  });

  it('exports from a past month', async () => {
    const { fileSharing } = await renderExport();

    await pressControl('button', 'From: Jan 2027');
    await pressControl('button', 'Previous year');
    await pressControl('radio', 'November 2026');
    await pressControl('button', 'Export PDF');

    expect(fileSharing.sharedFiles[0].fileName).toBe('folga-me-2026-11-to-2027-12.pdf');
  });

  it('shares one file when Export is pressed twice', async () => {
    const { fileSharing } = await renderExport();
    const button = screen.getByRole('button', { name: 'Export PDF' });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime();

    expect(fileSharing.sharedFiles).toHaveLength(1);
  });

  it('refuses an empty range', async () => {
    await renderExport({ fixture: 'empty' });

    expect(screen.getByText('Nothing in this period')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export PDF' })).toBeDisabled();
  });

  it('offers a CSV when a PDF would exceed the row limit', async () => {
    const { fileSharing } = await renderExport({ fixture: OVER_PDF_LIMIT });

    await pressControl('button', 'Switch to CSV');
    await pressControl('button', 'Export CSV');

    expect(fileSharing.sharedFiles[0].fileName).toBe('folga-me-2027-01-to-2027-12.csv');
  });

  it('offers the longest range that fits a PDF', async () => {
    await renderExport({ fixture: OVER_PDF_LIMIT });

    await pressControl('button', 'End in November 2027');

    expect(screen.getByText('11 months · 4,950 payments')).toBeOnTheScreen();
  });

  it('explains a failure', async () => {
    await renderExport({ scenario: { sharing: 'fail' } });

    await pressControl('button', 'Export PDF');

    expect(screen.getByRole('heading', { name: 'Couldn’t export' })).toBeOnTheScreen();
  });

  it('retries a failure with the same options', async () => {
    const { fileSharing, scenario } = await renderExport({ scenario: { sharing: 'fail' } });
    await pressControl('radio', '6 months');
    await pressControl('button', 'Export PDF');
    scenario.sharing = 'succeed';

    await pressControl('button', 'Try again');

    expect(fileSharing.sharedFiles[0].fileName).toBe('folga-me-2027-01-to-2027-06.pdf');
  });

  describe('during a slow print', () => {
    it('shares the file when the print ends', async () => {
      const { fileSharing } = await renderExport();
      await startSlowPrint(fileSharing);

      await advanceTime(PRINT_DURATION_MS);

      expect(fileSharing.sharedFiles).toHaveLength(1);
    });

    it('returns to the form as soon as Cancel is pressed', async () => {
      const { fileSharing } = await renderExport();
      await startSlowPrint(fileSharing);

      await pressControl('button', 'Cancel');

      expect(screen.getByRole('button', { name: 'Export PDF' })).toBeEnabled();
    });

    it.each(['Cancel', 'Back'])('shares nothing after %s is pressed', async (buttonName) => {
      const { fileSharing } = await renderExport();
      await startSlowPrint(fileSharing);

      await pressControl('button', buttonName);
      await advanceTime(PRINT_DURATION_MS);

      expect(fileSharing.sharedFiles).toHaveLength(0);
    });

    it('shares nothing after the app locks', async () => {
      const { fileSharing, store } = await renderExport();
      await act(() => store.dispatch(setPin('2580')));
      await startSlowPrint(fileSharing);

      await act(async () =>
        store.dispatch(appStatusChanged({ status: 'background', nowMs: Date.now() })),
      );
      await advanceTime(PRINT_DURATION_MS);

      expect(fileSharing.sharedFiles).toHaveLength(0);
    });
  });
});
