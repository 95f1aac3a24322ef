import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const props = {
  value: '2027-03-03',
  minimumDate: '2026-03-03',
  maximumDate: '2027-03-03',
  onSelect: jest.fn(),
  onDismiss: jest.fn(),
};

function getCalendar() {
  return screen.UNSAFE_getByType('DateTimePicker');
}

test('opens on the local day', () => {
  setTimezone('America/Los_Angeles');
  render(<NativeDatePicker {...props} />);

  expect(getCalendar().props.value).toEqual(new Date('2027-03-03T08:00:00Z'));
});

test('selects the local day, once', () => {
  setTimezone('Asia/Kolkata');
  render(<NativeDatePicker {...props} />);

  fireEvent(getCalendar(), 'valueChange', {}, new Date('2027-02-28T18:35:00Z'));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(props.onSelect.mock.calls).toEqual([['2027-03-01']]);
});

test('can be dismissed', () => {
  render(<NativeDatePicker {...props} />);

  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  else getCalendar().props.onDismiss();

  expect(props.onDismiss).toHaveBeenCalledTimes(1);
});
