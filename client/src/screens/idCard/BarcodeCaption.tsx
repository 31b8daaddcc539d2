import type { ReactElement } from 'react';

import { Text } from '../../components/text/Text';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/fonts';

export function BarcodeCaption({ value }: { value: string }): ReactElement {
  return (
    <Text
      variant="title"
      color="black"
      accessibilityRole="text"
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      className="self-stretch px-3 text-center tracking-[2px]"
    >
      {value}
    </Text>
  );
}
