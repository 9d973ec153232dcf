import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';

import { tones, TOUCH_TARGET } from '@/theme';

import { type DatePickerProps, pickerOptions } from './pickerOptions';

/** iOS: the system's compact picker, which opens its own calendar. */
export function DatePicker(props: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      {...pickerOptions(props)}
      accessibilityLabel={props.label}
      display="compact"
      themeVariant="light"
      accentColor={tones.accent.fill}
      style={{ alignSelf: 'flex-start', minHeight: TOUCH_TARGET }}
    />
  );
}
