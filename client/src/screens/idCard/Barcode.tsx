import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { useThemeColors } from '../../providers/ThemeProvider';
import type { BarcodeLayout } from './barcodeLayout';

interface BarcodeProps {
  layout: BarcodeLayout;
  barHeight: number;
  /** Draws from top to bottom. A rotation transform could move the bars off the pixel grid. */
  isRotated?: boolean;
}

export function Barcode({ layout, barHeight, isRotated = false }: BarcodeProps): ReactElement {
  const colors = useThemeColors();
  // Svg truncates a fractional size.
  const length = Math.ceil(layout.length);
  const size = isRotated ? { width: barHeight, height: length } : { width: length, height: barHeight };

  return (
    <Svg testID={isRotated ? 'rotated-barcode' : 'barcode'} {...size}>
      <Rect x={0} y={0} {...size} fill={colors.white} />
      {layout.bars.map(({ offset, width }) =>
        isRotated ? (
          <Rect key={offset} x={0} y={offset} width={barHeight} height={width} fill={colors.black} />
        ) : (
          <Rect key={offset} x={offset} y={0} width={width} height={barHeight} fill={colors.black} />
        ),
      )}
    </Svg>
  );
}
