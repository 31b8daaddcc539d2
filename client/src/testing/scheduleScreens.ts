import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

/** The digits are hidden from screen readers, and so from the default queries. */
export function getCountdown() {
  return screen.getByTestId('countdown', { includeHiddenElements: true });
}

/** Jest's default `fontScale` is 2, at which Schedule is a list. The value lasts for the test file. */
export function setFontScale(fontScale: number): void {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
}
