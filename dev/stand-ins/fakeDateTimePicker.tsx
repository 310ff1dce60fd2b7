import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';

import { TextField } from '@/components/forms/TextField';
import type { DateTimePickerProps, DateTimePickerService } from '@/core/services/deviceServices';

const FORMAT_BY_MODE = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** A text field, labelled with its format, that reports each valid value within the allowed range. */
function FakePicker({ mode, value, minimumDate, maximumDate, onChange }: DateTimePickerProps): ReactElement {
  const format = FORMAT_BY_MODE[mode];
  const [text, setText] = useState(dayjs(value).format(format));

  function changeText(nextText: string): void {
    setText(nextText);
    const nextValue = dayjs(mode === 'date' ? nextText : `${dayjs(value).format(FORMAT_BY_MODE.date)}T${nextText}`);
    if (nextValue.format(format) !== nextText) return;
    if (minimumDate && nextValue.isBefore(minimumDate, 'day')) return;
    if (maximumDate && nextValue.isAfter(maximumDate, 'day')) return;
    onChange(nextValue.toDate());
  }

  return <TextField label={format} isLabelHidden value={text} onChangeText={changeText} />;
}

export const fakeDateTimePicker: DateTimePickerService = { hasOwnDialog: false, Picker: FakePicker };
