import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import { secureStorage } from '@/lib/device/secureStorage';

jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

describe('secureStorage', () => {
  it('reads the item of a key', async () => {
    jest.mocked(getItemAsync).mockImplementationOnce(async (key) => `value of ${key}`);

    expect(await secureStorage.getItem('lock')).toBe('value of lock');
  });

  it('resolves to null for a missing item', async () => {
    jest.mocked(getItemAsync).mockResolvedValueOnce(null);

    expect(await secureStorage.getItem('lock')).toBeNull();
  });

  it('rejects a failed read instead of reporting a missing item', async () => {
    jest.mocked(getItemAsync).mockRejectedValueOnce(new Error('User interaction is not allowed.'));

    await expect(secureStorage.getItem('lock')).rejects.toThrow('User interaction is not allowed.');
  });

  it('writes with the default accessibility, so a backup can carry the lock with the data', async () => {
    await secureStorage.setItem('lock', '{}');

    expect(setItemAsync).toHaveBeenLastCalledWith('lock', '{}');
  });

  it('rejects a failed write', async () => {
    jest.mocked(setItemAsync).mockRejectedValueOnce(new Error('Could not encrypt the value'));

    await expect(secureStorage.setItem('lock', '{}')).rejects.toThrow('Could not encrypt');
  });

  it('deletes the item of a key', async () => {
    await secureStorage.deleteItem('session');

    expect(deleteItemAsync).toHaveBeenLastCalledWith('session');
  });

  it('rejects a failed deletion', async () => {
    jest.mocked(deleteItemAsync).mockRejectedValueOnce(new Error('Could not delete the value'));

    await expect(secureStorage.deleteItem('lock')).rejects.toThrow('Could not delete');
  });
});
