import { useNavigation } from '@react-navigation/native';

import { showToast } from '../components/feedback/showToast';

/** Returns the function that reports a completed request with `message` and closes the calling screen. */
export function useCloseWithToast(): (message: string) => void {
  const navigation = useNavigation();

  return (message) => {
    showToast(message);
    // If the user navigated during the request, `goBack` would close a different screen.
    if (navigation.isFocused()) navigation.goBack();
  };
}
