import * as SecureStore from 'expo-secure-store';
import { nativeSecureStore } from '@/services/device/native/secure-store';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

it('stores a value for this device only, readable while it is locked', async () => {
  await nativeSecureStore.setItem('key', 'value');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', OPTIONS);
});

it.each(['value', null])('returns the stored value %p', async (value) => {
  SecureStore.getItemAsync.mockResolvedValue(value);
  expect(await nativeSecureStore.getItem('key')).toBe(value);
});

it('does not report a failed read as a missing value', async () => {
  SecureStore.getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));
  await expect(nativeSecureStore.getItem('key')).rejects.toThrow('not allowed');
});

it('removes a value', async () => {
  await nativeSecureStore.removeItem('key');
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('key', OPTIONS);
});
