import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the height that the keyboard or the home indicator covers at the bottom of the current container. */
export function useBottomInset({ coversTabBar = false } = {}): number {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const windowInset = Math.max(insets.bottom, keyboardHeight);
  return coversTabBar ? windowInset : Math.max(0, windowInset - tabBarHeight);
}
