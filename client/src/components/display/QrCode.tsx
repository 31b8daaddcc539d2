import { create as createQrCode } from 'qrcode';
import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { useThemeColors } from '../../providers/ThemeProvider';

/** The white margin that a scanner needs, in both themes. A module is one square of the code. */
const QUIET_ZONE_MODULES = 4;

/** react-native-qrcode-svg draws the same code, but adds a 0.5 MB CSS parser to the bundle. */
export function QrCode({ value, size }: { value: string; size: number }): ReactElement {
  const colors = useThemeColors();
  const { modules } = createQrCode(value);
  const sideLength = modules.size + 2 * QUIET_ZONE_MODULES;

  function buildModulePath(index: number): string {
    const x = QUIET_ZONE_MODULES + (index % modules.size);
    const y = QUIET_ZONE_MODULES + Math.floor(index / modules.size);
    return `M${x} ${y}h1v1h-1z`;
  }

  const path = Array.from(modules.data, (isDark, index) => (isDark ? buildModulePath(index) : '')).join('');
  return (
    <Svg testID="qr-code" width={size} height={size} viewBox={`0 0 ${sideLength} ${sideLength}`}>
      <Rect width={sideLength} height={sideLength} fill={colors.white} />
      <Path d={path} fill={colors.black} />
    </Svg>
  );
}
