import { Mutex } from 'async-mutex';
import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';

/** Both calls are idempotent and take effect in call order. */
export interface BrightnessAdapter {
  raiseBrightness(): Promise<void>;
  restoreBrightness(): Promise<void>;
}

const mutex = new Mutex();

// iOS changes the system setting and has no reset call. Android overrides only the window's brightness,
// and its getBrightnessAsync throws on a phone without the `screen_auto_brightness_adj` setting.
let originalIosBrightness: number | null = null;

export const nativeBrightness: BrightnessAdapter = {
  raiseBrightness: () =>
    mutex.runExclusive(async () => {
      if (Platform.OS === 'ios') originalIosBrightness ??= await Brightness.getBrightnessAsync();
      await Brightness.setBrightnessAsync(1);
    }),
  restoreBrightness: () =>
    mutex.runExclusive(async () => {
      if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
      if (originalIosBrightness !== null) await Brightness.setBrightnessAsync(originalIosBrightness);
      originalIosBrightness = null;
    }),
};
