import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';

import { calendarDate } from '@/format/dates';

import { Touch } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { inputBox } from './inputBox';
import { type DatePickerProps, pickerOptions } from './pickerOptions';

export function DatePicker(props: DatePickerProps): ReactNode {
  return (
    <Touch
      aria-label={props.label}
      aria-valuetext={calendarDate(props.value)}
      onPress={() => DateTimePickerAndroid.open(pickerOptions(props))}
      style={[inputBox, { justifyContent: 'space-between' }]}
    >
      <Text>{calendarDate(props.value)}</Text>
      <Icon name="calendar" tone="accent" />
    </Touch>
  );
}
