import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';

import { useThemeColors } from '../../providers/ThemeProvider';
import type { ColorToken } from '../../theme/colors';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Hidden from screen readers: the control or text beside it carries the label. */
export function Icon({ name, size = 24, color = 'foreground' }: IconProps): ReactElement {
  const colors = useThemeColors();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
