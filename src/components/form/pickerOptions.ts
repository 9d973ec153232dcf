import type { DateTimePickerChangeEvent } from '@react-native-community/datetimepicker';

import { laterOf, phoneDateOf, phoneNoon } from '@/domain/dates';

import type { DatePickerProps } from './CalendarField';

interface PickerOptions {
  mode: 'date';
  value: Date;
  maximumDate: Date;
  onValueChange(event: DateTimePickerChangeEvent, picked: Date): void;
}

/** The native pickers work in instants on the phone's clock; the app works in dates. */
export function pickerOptions({ value, latest, onPick }: DatePickerProps): PickerOptions {
  return {
    mode: 'date',
    value: phoneNoon(value),
    maximumDate: phoneNoon(laterOf(latest, value)),
    onValueChange: (_, picked) => onPick(phoneDateOf(picked)),
  };
}
