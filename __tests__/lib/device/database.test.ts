import type * as DeviceDatabase from '@/lib/device/database';

const mockExecSync = jest.fn();
const mockOpenDatabaseSync = jest.fn(() => ({ execSync: mockExecSync }));
jest.mock('expo-sqlite', () => ({ openDatabaseSync: mockOpenDatabaseSync }));

/** The module keeps its handle, so each test loads its own copy. */
function loadModule() {
  jest.resetModules();
  jest.clearAllMocks();
  return jest.requireActual<typeof DeviceDatabase>('@/lib/device/database');
}

function failOnce(mockFunction: jest.Mock, message: string) {
  mockFunction.mockImplementationOnce(() => {
    throw new Error(message);
  });
}

describe('getDatabase', () => {
  it('opens folga.db once for all callers', () => {
    const { getDatabase } = loadModule();

    getDatabase();
    getDatabase();

    expect(mockOpenDatabaseSync.mock.calls).toEqual([['folga.db']]);
  });

  it.each(['journal_mode = WAL', 'secure_delete = ON'])('sets %s', (pragma) => {
    loadModule().getDatabase();

    expect(mockExecSync).toHaveBeenCalledWith(expect.stringContaining(`PRAGMA ${pragma};`));
  });

  it('opens the file again after a failed open', () => {
    const { getDatabase } = loadModule();
    failOnce(mockOpenDatabaseSync, 'Could not open database');
    expect(getDatabase).toThrow('Could not open database');

    getDatabase();

    expect(mockOpenDatabaseSync).toHaveBeenCalledTimes(2);
  });

  it('sets the pragmas again after they failed', () => {
    const { getDatabase } = loadModule();
    failOnce(mockExecSync, 'database or disk is full');
    expect(getDatabase).toThrow('database or disk is full');

    getDatabase();

    expect(mockExecSync).toHaveBeenCalledTimes(2);
  });

  it('opens no second handle after the pragmas failed', () => {
    const { getDatabase } = loadModule();
    failOnce(mockExecSync, 'database or disk is full');
    expect(getDatabase).toThrow('database or disk is full');

    getDatabase();

    expect(mockOpenDatabaseSync).toHaveBeenCalledTimes(1);
  });
});
