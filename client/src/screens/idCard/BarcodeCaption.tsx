import type { ReactElement } from 'react';

import { Text } from '../../components/text/Text';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/fonts';

const MAX_TITLE_LENGTH = 12;

export function BarcodeCaption({ value }: { value: string }): ReactElement {
  return (
    <Text
      variant={value.length > MAX_TITLE_LENGTH ? 'section' : 'title'}
      color="black"
      accessibilityRole="text"
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      className="self-stretch px-3 text-center tracking-[2px]"
    >
      {value}
    </Text>
  );
}
