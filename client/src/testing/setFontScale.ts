import { Dimensions } from 'react-native';

/** Jest's default `fontScale` is 2, at which Schedule is a list. The value lasts for the test file. */
export function setFontScale(fontScale: number): void {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
}
