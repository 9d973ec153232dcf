import type { DateTimePickerChangeEvent } from '@react-native-community/datetimepicker';

import { DAY_MS, laterOf, utcDateOf, utcMidnight } from '@/domain/dates';
import { zoneReading } from '@/domain/zones';

export interface DatePickerProps {
  label: string;
  /** `YYYY-MM-DD`. A browser's input also gives "" and odd years while it is being typed in. */
  value: string;
  latest: string;
  /** The phone's. */
  zone: string | null;
  onPick(date: string): void;
}

interface PickerOptions {
  mode: 'date';
  value: Date;
  maximumDate: Date;
  onValueChange(event: DateTimePickerChangeEvent, picked: Date): void;
}

/** Noon, or an hour off it, is on the right date whatever daylight saving does. */
function noonOf(date: string, zone: string | null): Date {
  const noon = utcMidnight(date).getTime() + DAY_MS / 2;
  return new Date(noon - (zoneReading(zone, noon) - noon));
}

/** The native pickers work in instants on the phone's clock; the app works in dates. */
export function pickerOptions({ value, latest, zone, onPick }: DatePickerProps): PickerOptions {
  return {
    mode: 'date',
    value: noonOf(value, zone),
    maximumDate: noonOf(laterOf(latest, value), zone),
    onValueChange: (_, picked) => onPick(utcDateOf(zoneReading(zone, picked.getTime()))),
  };
}
