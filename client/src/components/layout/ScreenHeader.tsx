import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useLayoutEffect } from 'react';
import { View } from 'react-native';

interface ScreenHeaderProps {
  /** Replaces the route's title. */
  title?: string;
  /** Is shown in place of the title text. */
  titleContent?: ReactNode;
  /** IconButtons for the end of the header. */
  children?: ReactNode;
}

/** Configures the navigation header of the screen that renders it. */
export function ScreenHeader({ title, titleContent, children }: ScreenHeaderProps): null {
  const navigation = useNavigation();

  useLayoutEffect(() => {
    if (title !== undefined) navigation.setOptions({ title });
  }, [navigation, title]);

  useLayoutEffect(() => {
    if (titleContent) navigation.setOptions({ headerTitle: () => titleContent });
  }, [navigation, titleContent]);

  useLayoutEffect(() => {
    if (!children) return undefined;
    navigation.setOptions({
      headerRight: () => <View className="flex-row items-center pr-1.5">{children}</View>,
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, children]);

  return null;
}
