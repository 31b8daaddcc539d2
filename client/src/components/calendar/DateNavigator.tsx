import { addCalendarDays, type CalendarDate } from '@bellpack/domain/time/calendarDate';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useAdapters } from '../../providers/AdaptersProvider';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/fonts';
import { IconButton } from '../buttons/IconButton';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';

const STEP_DAY_COUNTS = { day: 1, week: 7 };

interface DateNavigatorProps {
  label: string;
  date: CalendarDate;
  step: keyof typeof STEP_DAY_COUNTS;
  onDateChange: (date: CalendarDate) => void;
  /** Undefined hides the Today button. */
  onReset?: () => void;
}

/** Previous, next and Today buttons around a label that opens the date picker. */
export function DateNavigator({
  label,
  date,
  step,
  onDateChange,
  onReset,
}: DateNavigatorProps): ReactElement {
  const { t } = useTranslation(['calendar', 'common']);
  const { DateTimePicker } = useAdapters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const stepDayCount = STEP_DAY_COUNTS[step];

  function handleConfirm(selectedDate: CalendarDate): void {
    setIsPickerOpen(false);
    onDateChange(selectedDate);
  }

  return (
    <View className="-mx-2 flex-row items-center">
      <IconButton
        icon="chevron-left"
        accessibilityLabel={t(`previous.${step}`)}
        onPress={() => onDateChange(addCalendarDays(date, -stepDayCount))}
      />
      <Pressable
        role="button"
        aria-label={`${label}, ${t('chooseDate')}`}
        aria-live="polite"
        onPress={() => setIsPickerOpen(true)}
        className="min-h-11 flex-1 flex-row items-center justify-center gap-2 active:opacity-60"
      >
        <Text variant="label" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} className="shrink text-center">
          {label}
        </Text>
        <Icon name="calendar-today" size={22} />
      </Pressable>
      {onReset && (
        <Pressable
          role="button"
          aria-label={t('goToToday')}
          onPress={onReset}
          className="min-h-11 min-w-11 items-center justify-center px-2 active:opacity-60"
        >
          <Text variant="label" color="primary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {t('common:dates.today')}
          </Text>
        </Pressable>
      )}
      <IconButton
        icon="chevron-right"
        accessibilityLabel={t(`next.${step}`)}
        onPress={() => onDateChange(addCalendarDays(date, stepDayCount))}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          label={t('chooseDate')}
          value={date}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
