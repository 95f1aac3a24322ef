import DateTimePicker, {
  type DateTimePickerChangeEvent,
} from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { parseLocalDate, toLocalDate } from '../../domain/dates';
import { colors } from '../../theme';
import { DateSheet } from './DateSheet';
import type { DatePickerProps } from './types';

interface CalendarProps {
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
  onValueChange: (event: DateTimePickerChangeEvent, date: Date) => void;
}

function convertToCalendarProps(props: DatePickerProps): CalendarProps {
  return {
    value: parseLocalDate(props.value),
    minimumDate: parseLocalDate(props.minimumDate),
    maximumDate: parseLocalDate(props.maximumDate),
    onValueChange: (_event, date) => props.onSelect(toLocalDate(date)),
  };
}

function AndroidDateDialog(props: DatePickerProps): ReactElement {
  return <DateTimePicker {...convertToCalendarProps(props)} onDismiss={props.onDismiss} />;
}

function renderIosCalendar(props: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...convertToCalendarProps(props)}
      display="inline"
      themeVariant="dark"
      accentColor={colors.link}
      style={styles.calendar}
    />
  );
}

/** The iOS calendar also reports a change of month or year, so a button confirms the day. */
function IosDateSheet(props: DatePickerProps): ReactElement {
  return <DateSheet {...props} renderCalendar={renderIosCalendar} />;
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDateDialog : IosDateSheet;

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
