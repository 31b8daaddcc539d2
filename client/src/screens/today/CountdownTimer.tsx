import type { Countdown } from '@bellpack/domain/today/dayState';
import {
  formatRemainingTime,
  getElapsedFraction,
  getRemainingTime,
} from '@bellpack/domain/today/remainingTime';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Text } from '../../components/text/Text';
import { useNow } from '../../hooks/useNow';

/** The largest scale at which six digits of the display size fit on a 320-point screen. */
const MAX_DISPLAY_FONT_SCALE = 1.15;
const TEXT_SIZES = {
  large: { variant: 'display', maxFontSizeMultiplier: MAX_DISPLAY_FONT_SCALE },
  medium: { variant: 'title' },
  small: { variant: 'heading' },
} as const;

interface CountdownTimerProps {
  countdown: Countdown;
  isCompact: boolean;
}

/** The only component that renders each second. Screen readers get the minutes from the card's label instead. */
export function CountdownTimer({
  countdown: { target, targetAt, originAt },
  isCompact,
}: CountdownTimerProps): ReactElement {
  const { t } = useTranslation('today');
  const now = useNow('second');
  const remainingTime = getRemainingTime(targetAt, now);
  const caption = t(`countdown.captions.${target}`);
  const hasDays = remainingTime.days > 0;
  const leadingTextProps = isCompact ? TEXT_SIZES.medium : TEXT_SIZES.large;

  return (
    <View aria-hidden className="mt-1.5 gap-1.5">
      <View className="flex-row flex-wrap items-baseline gap-x-3">
        {hasDays && (
          <Text color="white" {...leadingTextProps}>
            {t('countdown.days', { count: remainingTime.days })}
          </Text>
        )}
        <View className="shrink flex-row flex-wrap items-baseline gap-x-3">
          <Text
            testID="countdown"
            color="white"
            style={{ fontVariant: ['tabular-nums'] }}
            {...(hasDays ? TEXT_SIZES.small : leadingTextProps)}
          >
            {formatRemainingTime(remainingTime)}
          </Text>
          <Text color="white">{caption}</Text>
        </View>
      </View>
      {originAt && (
        <ProgressBar
          color="white"
          accessibilityLabel={caption}
          progress={getElapsedFraction(originAt, targetAt, now)}
        />
      )}
    </View>
  );
}
