import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '../../components/text/Text';
import type { ColorToken } from '../../theme/colors';
import type { FontWeight } from '../../theme/fonts';
import { fitText, LETTER_SPACING_EM } from './fitText';
import { GRID_FONT_SIZE, GRID_LINE_HEIGHT } from './gridMetrics';

interface FittedTextProps {
  text: string;
  width: number;
  maxLineCount?: number;
  prefersOneLine?: boolean;
  color?: ColorToken;
  weight?: FontWeight;
  textAlign?: 'center' | 'right';
}

/** Text for a narrow grid cell. It wraps only between words. */
export function FittedText({
  text,
  width,
  maxLineCount = 1,
  prefersOneLine,
  color,
  weight,
  textAlign,
}: FittedTextProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { fontSize, lines } = fitText(text, {
    width,
    maxLineCount,
    prefersOneLine,
    maxFontSize: GRID_FONT_SIZE * fontScale,
  });
  const style = {
    fontSize,
    textAlign,
    lineHeight: GRID_LINE_HEIGHT * fontScale,
    letterSpacing: fontSize * LETTER_SPACING_EM,
  };

  return (
    <View style={{ width }}>
      {lines.map((line, index) => (
        <Text
          key={index}
          variant="caption"
          color={color}
          weight={weight}
          numberOfLines={1}
          allowFontScaling={false}
          style={style}
        >
          {line}
        </Text>
      ))}
    </View>
  );
}
