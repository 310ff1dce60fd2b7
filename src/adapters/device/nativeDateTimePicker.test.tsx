import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { nativeDateTimePicker } from './nativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { Picker, hasOwnDialog } = nativeDateTimePicker;
const selectedValue = new Date(2027, 0, 5);
const options = {
  mode: 'date',
  value: new Date(2027, 0, 10),
  minimumDate: new Date(1924, 7, 1),
  maximumDate: new Date(2027, 0, 11),
} as const;
const props = { ...options, locale: 'tr', onChange: jest.fn(), onDismiss: jest.fn() } as const;

function getNativeProps() {
  return jest.mocked(Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  render(<Picker {...props} />);
});

test('only Android has a dialog of its own', () => {
  expect(hasOwnDialog).toBe(Platform.OS === 'android');
});

test('the native picker receives the mode, the value and the range', () => {
  expect(getNativeProps()).toMatchObject(options);
});

test('a selection calls onChange with the date', () => {
  getNativeProps().onValueChange({ nativeEvent: {} }, selectedValue);
  expect(props.onChange).toHaveBeenCalledWith(selectedValue);
});

if (Platform.OS === 'android') {
  test('a render with new callbacks does not reopen the dialog', () => {
    screen.rerender(<Picker {...props} onChange={jest.fn()} onDismiss={jest.fn()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test.each(['onDismiss', 'onError'])('the native %s calls onDismiss', (callbackName) => {
    getNativeProps()[callbackName]();
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  test('unmounting closes the dialog', () => {
    screen.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
} else {
  test('the picker is a dark spinner in the interface language', () => {
    expect(getNativeProps()).toMatchObject({ display: 'spinner', themeVariant: 'dark', locale: 'tr' });
  });

  test('the end of keyboard entry cannot cancel the dialog', () => {
    expect(getNativeProps()).not.toHaveProperty('onDismiss');
  });
}
