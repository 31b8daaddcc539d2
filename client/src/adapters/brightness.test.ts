import { getBrightnessAsync } from 'expo-brightness';
import { Platform } from 'react-native';

import { nativeBrightness } from './brightness';

let mockBrightness: number | 'system' = 0.4;

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(async () => mockBrightness),
  setBrightnessAsync: async (value: number) => (mockBrightness = value),
  restoreSystemBrightnessAsync: async () => (mockBrightness = 'system'),
}));

const restoredBrightness = Platform.OS === 'android' ? 'system' : 0.4;

beforeEach(async () => {
  await nativeBrightness.restoreBrightness();
  mockBrightness = 0.4;
});

it('raises the brightness to the maximum', async () => {
  await nativeBrightness.raiseBrightness();

  expect(mockBrightness).toBe(1);
});

it('reads the system brightness only on iOS', async () => {
  jest.mocked(getBrightnessAsync).mockClear();

  await nativeBrightness.raiseBrightness();

  expect(getBrightnessAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

it('restores the original brightness after two raises', async () => {
  await nativeBrightness.raiseBrightness();
  await nativeBrightness.raiseBrightness();

  await nativeBrightness.restoreBrightness();

  expect(mockBrightness).toBe(restoredBrightness);
});

it('restores the brightness when called before a raise has finished', async () => {
  await Promise.all([nativeBrightness.raiseBrightness(), nativeBrightness.restoreBrightness()]);

  expect(mockBrightness).toBe(restoredBrightness);
});
