import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';

import { SCREEN_MARGIN } from '../../theme/spacing';
import type { Option, OptionValue } from '../inputs/option';
import { useIsLargeText } from '../layout/useIsLargeText';
import { Chip } from './Chip';

/** The width that stays visible before the selected chip. */
const LEADING_WIDTH = 96;

interface ChipRowProps<Value extends OptionValue> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  role?: 'button' | 'tab';
}

/** One horizontally scrolling line of chips. It extends over its parent's 16-point margins. */
export function ChipRow<Value extends OptionValue>({
  options,
  value,
  onChange,
  role,
}: ChipRowProps<Value>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const [offsetsByValue, setOffsetsByValue] = useState<Record<string, number>>({});
  const selectedOffset = offsetsByValue[String(value)] ?? 0;
  const leadingWidth = useIsLargeText() ? SCREEN_MARGIN : LEADING_WIDTH;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedOffset - leadingWidth) });
  }, [selectedOffset, leadingWidth]);

  function recordOffset(chipValue: Value, offset: number): void {
    setOffsetsByValue((offsets) => ({ ...offsets, [String(chipValue)]: offset }));
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role={role}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={(event) => recordOffset(option.value, event.nativeEvent.layout.x)}
        />
      ))}
    </ScrollView>
  );
}
