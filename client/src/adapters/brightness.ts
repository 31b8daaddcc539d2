import { Mutex } from 'async-mutex';
import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';

/** Both calls are idempotent and take effect in call order. */
export interface BrightnessAdapter {
  raiseBrightness(): Promise<void>;
  restoreBrightness(): Promise<void>;
}

const mutex = new Mutex();
let originalBrightness: number | null = null;

export const nativeBrightness: BrightnessAdapter = {
  raiseBrightness: () =>
    mutex.runExclusive(async () => {
      originalBrightness ??= await Brightness.getBrightnessAsync();
      await Brightness.setBrightnessAsync(1);
    }),
  restoreBrightness: () =>
    mutex.runExclusive(async () => {
      if (originalBrightness === null) return;
      // Android overrides the window's brightness. iOS changes the system setting and has no reset call.
      if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
      else await Brightness.setBrightnessAsync(originalBrightness);
      originalBrightness = null;
    }),
};
