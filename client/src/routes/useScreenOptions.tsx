import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { StackNavigationOptions } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { renderBackButton } from '../components/layout/renderBackButton';
import { Text } from '../components/text/Text';
import { useThemeColors } from '../providers/ThemeProvider';
import { FONT_FAMILIES, MAX_COMPACT_FONT_SCALE } from '../theme/fonts';
import { HEADER_HEIGHT } from '../theme/spacing';

const TAB_BAR_HEIGHT = 60;

function renderHeaderTitle({ children }: { children: string }): ReactElement {
  return (
    <Text
      variant="heading"
      accessibilityRole="header"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
    >
      {children}
    </Text>
  );
}

const HEADER_OPTIONS = {
  headerTitle: renderHeaderTitle,
  headerTitleAlign: 'left',
  headerShadowVisible: false,
  // The title shrinks to leave room for any number of header buttons.
  headerTitleContainerStyle: { flexShrink: 1 },
  headerRightContainerStyle: { flexBasis: 'auto' },
} satisfies StackNavigationOptions;

export function useStackOptions(): StackNavigationOptions {
  const insets = useSafeAreaInsets();
  return {
    ...HEADER_OPTIONS,
    headerMode: 'screen',
    headerStyle: { height: HEADER_HEIGHT + insets.top },
    cardStyle: { flex: 1 },
    headerLeft: renderBackButton,
  };
}

export function useTabOptions(): BottomTabNavigationOptions {
  const insets = useSafeAreaInsets();
  const colors = useThemeColors();
  return {
    ...HEADER_OPTIONS,
    headerStyle: { height: HEADER_HEIGHT + insets.top },
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2, elevation: 0 },
    tabBarLabelPosition: 'below-icon',
    tabBarBadgeStyle: { color: colors['on-primary'], fontFamily: FONT_FAMILIES.semibold, fontSize: 12 },
  };
}
