import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/buttons/Button';
import { useActiveColorScheme, useThemeColors } from '../../providers/ThemeProvider';
import {
  convertFromPickerDate,
  convertToPickerDate,
  type DateTimePickerProps,
  PICKER_TIMEZONE,
} from './pickerValue';

export function IosDateTimePicker({
  mode,
  label,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const colorScheme = useActiveColorScheme();
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const [selectedDate, setSelectedDate] = useState(() => convertToPickerDate(mode, value));

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View className="flex-1 bg-black/50" onAccessibilityEscape={onCancel}>
        <Pressable className="flex-1" role="button" aria-label={t('actions.cancel')} onPress={onCancel} />
        <View className="gap-2 rounded-t-xl bg-background p-4" style={{ paddingBottom: insets.bottom + 16 }}>
          <View className="items-center">
            <DateTimePicker
              accessibilityLabel={label}
              mode={mode}
              display={mode === 'date' ? 'inline' : 'spinner'}
              value={selectedDate}
              timeZoneName={PICKER_TIMEZONE}
              themeVariant={colorScheme}
              accentColor={colors.primary}
              onValueChange={(_event, date) => setSelectedDate(date)}
            />
          </View>
          <Button
            label={t('actions.done')}
            onPress={() => onConfirm(convertFromPickerDate(mode, selectedDate))}
          />
        </View>
      </View>
    </Modal>
  );
}
