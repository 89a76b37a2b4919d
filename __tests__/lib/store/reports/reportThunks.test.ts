import { generateRecords } from '@/dev/fixtures/generated';
import { createRange } from '@/lib/reports/monthRange';
import { switchProfile } from '@/lib/store/records/profileThunks';
import { exportReport } from '@/lib/store/reports/reportThunks';
import { selectProfiles } from '@/lib/store/selectors';
import { settingsChanged } from '@/lib/store/settingsSlice';

import { findTextsByClass } from '../../../support/reports';
import { createTestStore, type DeviceOptions } from '../../../support/testApp';

type ExportRequest = Parameters<typeof exportReport>[0];

/** 100 rows a month, so a batch holds 10 months. */
const HUNDRED_BILLS = {
  commitments: generateRecords('2027-01', 200, 0).commitments.filter(
    ({ type }) => type === 'recurring',
  ),
};

async function createExporter(fixture: DeviceOptions['fixture']) {
  const { store, services, scenario } = await createTestStore({ fixture, isPremium: true });

  async function runExport(overrides: Partial<ExportRequest> = {}) {
    const request: ExportRequest = {
      range: createRange('2027-01', 3),
      format: 'csv',
      signal: new AbortController().signal,
      onProgress: jest.fn(),
      ...overrides,
    };
    await Promise.all([store.dispatch(exportReport(request)), jest.advanceTimersByTimeAsync(100)]);
  }

  return { store, scenario, fileSharing: services.fileSharing, runExport };
}

describe('exportReport', () => {
  it('shares the file under a readable name', async () => {
    const { fileSharing, runExport } = await createExporter('household');

    await runExport({ format: 'pdf' });

    expect(fileSharing.sharedFiles).toMatchObject([
      { fileName: 'folga-me-2027-01-to-2027-03.pdf', fileType: 'pdf' },
    ]);
  });

  it('writes real amounts while the app hides them', async () => {
    const { store, fileSharing, runExport } = await createExporter('household');
    store.dispatch(settingsChanged({ areAmountsHidden: true }));

    await runExport({ format: 'pdf' });

    expect(findTextsByClass(fileSharing.sharedFiles[0].content, 'total-amount')[0]).toBe(
      'R$5,062.38',
    );
  });

  it('exports only the active profile', async () => {
    const { store, fileSharing, runExport } = await createExporter('twoProfiles');
    store.dispatch(switchProfile(selectProfiles(store.getState())[1].id));

    await runExport({ range: createRange('2027-01', 1) });

    expect(fileSharing.sharedFiles[0].content.match(/^2027.*/gm)).toEqual([
      '2027-01,2027-01-18,"Daycare",Other,Recurring,,,To pay,450.00,EUR,No,',
    ]);
  });

  it('deletes the file of the previous export', async () => {
    const { fileSharing, runExport } = await createExporter('household');

    await runExport({ format: 'pdf' });
    await runExport({ format: 'csv' });

    expect([...fileSharing.files.keys()]).toEqual(['folga-me-2027-01-to-2027-03.csv']);
  });

  it('writes every row of a CSV that takes several batches', async () => {
    const { fileSharing, runExport } = await createExporter(HUNDRED_BILLS);

    await runExport({ range: createRange('2027-01', 25) });

    expect(fileSharing.sharedFiles[0].content.match(/^\d{4}-\d\d,/gm)).toHaveLength(2_500);
  });

  it('writes every month of a PDF that takes several batches', async () => {
    const { fileSharing, runExport } = await createExporter(HUNDRED_BILLS);

    await runExport({ format: 'pdf', range: createRange('2027-01', 11) });

    expect(findTextsByClass(fileSharing.sharedFiles[0].content, 'total-amount')).toHaveLength(11);
  });

  it('reports progress between batches', async () => {
    const { runExport } = await createExporter(HUNDRED_BILLS);
    const onProgress = jest.fn();

    await runExport({ range: createRange('2027-01', 25), onProgress });

    expect(onProgress.mock.calls.flat()).toEqual([
      { status: 'writing', percent: 40 },
      { status: 'writing', percent: 80 },
      { status: 'sharing' },
    ]);
  });

  it('stops writing when a timer aborts the signal between batches', async () => {
    const { runExport } = await createExporter(HUNDRED_BILLS);
    const controller = new AbortController();
    const onProgress = jest.fn(() => setTimeout(() => controller.abort(), 0));

    await runExport({ range: createRange('2027-01', 25), signal: controller.signal, onProgress });

    expect(onProgress).toHaveBeenCalledTimes(1);
  });

  it('shares nothing when the signal is aborted while printing', async () => {
    const { fileSharing, runExport } = await createExporter('household');
    const controller = new AbortController();

    await runExport({
      format: 'pdf',
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    expect(fileSharing.sharedFiles).toEqual([]);
  });

  it('rejects a PDF over the row limit', async () => {
    const { runExport } = await createExporter(HUNDRED_BILLS);

    await expect(runExport({ format: 'pdf', range: createRange('2027-01', 51) })).rejects.toThrow(
      'range 2027-01..2031-03 has more than 5000 rows',
    );
  });

  it('rejects when the file cannot be written', async () => {
    const { scenario, runExport } = await createExporter('household');
    scenario.sharing = 'fail';

    await expect(runExport()).rejects.toThrow('scenario.sharing is "fail"');
  });
});
