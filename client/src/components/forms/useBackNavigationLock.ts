import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { renderBackButton, renderDisabledBackButton } from '../layout/renderBackButton';
import { useAndroidBackButton } from '../layout/useAndroidBackButton';

/**
 * Disables the back button and gesture while `isLocked`. Otherwise a user who leaves during a request
 * loses the input if it fails, and has a second screen closed by `goBack` if it succeeds.
 */
export function useBackNavigationLock(isLocked: boolean): void {
  const navigation = useNavigation();

  useAndroidBackButton(isLocked);

  useEffect(() => {
    if (!isLocked) return undefined;
    navigation.setOptions({ gestureEnabled: false, headerLeft: renderDisabledBackButton });
    return () =>
      navigation.setOptions({ gestureEnabled: Platform.OS === 'ios', headerLeft: renderBackButton });
  }, [navigation, isLocked]);
}
