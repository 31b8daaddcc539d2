import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { nativeLocale } from '../locale';
import {
  convertFromPickerDate,
  convertToPickerDate,
  type DateTimePickerProps,
  PICKER_TIMEZONE,
} from './pickerValue';

/** Uses the imperative API, because the library's component resets the dialog when a callback prop changes. */
export function AndroidDateTimePicker({ mode, value, onConfirm, onCancel }: DateTimePickerProps): null {
  const handleValueChange = useEffectEvent((date: Date) => onConfirm(convertFromPickerDate(mode, date)));
  const handleDismiss = useEffectEvent(() => onCancel());

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: convertToPickerDate(mode, value),
      timeZoneName: PICKER_TIMEZONE,
      is24Hour: nativeLocale.getSettings().uses24HourClock,
      onValueChange: (_event, date) => handleValueChange(date),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, value]);

  return null;
}
