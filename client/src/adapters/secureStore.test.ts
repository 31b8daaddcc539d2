import { secureStoreModule } from '../testing/nativeDeviceModules';

import { SESSION_TOKEN_KEY } from '../services/session/sessionService';
import { nativeSecureStore } from './secureStore';

it('stores a value so that background sync can read it on a locked iPhone', async () => {
  await nativeSecureStore.setItem(SESSION_TOKEN_KEY, 'token');

  expect(secureStoreModule.setValueWithKeyAsync).toHaveBeenCalledWith('token', SESSION_TOKEN_KEY, {
    keychainAccessible: secureStoreModule.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it('returns the stored value', async () => {
  secureStoreModule.getValueWithKeyAsync.mockResolvedValue('token');

  expect(await nativeSecureStore.getItem(SESSION_TOKEN_KEY)).toBe('token');
});

it('deletes a value by its key', async () => {
  await nativeSecureStore.removeItem(SESSION_TOKEN_KEY);

  expect(secureStoreModule.deleteValueWithKeyAsync).toHaveBeenCalledWith(
    SESSION_TOKEN_KEY,
    expect.anything(),
  );
});
