import { render } from '@testing-library/react-native';
import { Button, TextInput } from 'react-native';

import type { DatePickerProps } from '../src/adapters/datePicker/types';
import { App } from '../src/App';
import { createAppStore } from '../src/store/createAppStore';
import { createTestAdapters } from './adapters';

/** Select a day with `fireEvent.changeText(screen.getByLabelText('Date picker'), '2027-03-01')`. */
function TestDatePicker({ value, onSelect, onDismiss }: DatePickerProps) {
  return (
    <>
      <TextInput accessibilityLabel="Date picker" value={value} onChangeText={onSelect} />
      <Button title="Dismiss date picker" onPress={onDismiss} />
    </>
  );
}

/** Starts the whole app. To restart it, unmount it and pass the same `adapters` again. */
export function renderApp(adapters = createTestAdapters()) {
  const store = createAppStore(adapters);
  const { unmount } = render(<App store={store} DatePicker={TestDatePicker} />);
  return { adapters, store, unmount };
}
