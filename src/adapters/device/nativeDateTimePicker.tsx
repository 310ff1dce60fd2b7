import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps, DateTimePickerService } from '@/core/services/deviceServices';

function IosPicker({ onChange, ...props }: DateTimePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...props}
      display="spinner"
      themeVariant="dark"
      onValueChange={(_event, value) => onChange(value)}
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
