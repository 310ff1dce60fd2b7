import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps, DateTimePickerService } from '@/core/services/deviceServices';

/** `onDismiss` is not passed on: iOS calls it when keyboard entry in the wheels ends, which is not a cancellation. */
function IosPicker({ mode, value, minimumDate, maximumDate, locale, onChange }: DateTimePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode={mode}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      locale={locale}
      display="spinner"
      themeVariant="dark"
      onValueChange={(_event, selectedValue) => onChange(selectedValue)}
    />
  );
}

/** Opens the dialog once. The library's component would reset the user's selection whenever a callback changes. */
function AndroidPicker({ mode, value, minimumDate, maximumDate, onChange, onDismiss }: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onDismiss,
      // A dialog that fails to open calls neither of the other callbacks.
      onError: onDismiss,
      onValueChange: (_event, selectedValue) => onChange(selectedValue),
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

export const nativeDateTimePicker: DateTimePickerService =
  Platform.OS === 'android'
    ? { hasOwnDialog: true, Picker: AndroidPicker }
    : { hasOwnDialog: false, Picker: IosPicker };
