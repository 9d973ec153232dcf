import type { ReactNode } from 'react';

import { DatePicker } from './DatePicker';
import { Field, type FieldProps } from './Field';

export interface DatePickerProps {
  label: string;
  /** `YYYY-MM-DD`. A browser's input also gives "" and odd years while it is being typed in. */
  value: string;
  latest: string;
  onPick(date: string): void;
}

export function CalendarField({ hint, problem, ...picker }: FieldProps & DatePickerProps): ReactNode {
  return (
    <Field label={picker.label} hint={hint} problem={problem} isSettled>
      {() => <DatePicker {...picker} />}
    </Field>
  );
}
