import type { ReactNode } from 'react';

import { DatePicker } from './DatePicker';
import { Field, type FieldProps } from './Field';
import type { DatePickerProps } from './pickerOptions';

export function CalendarField({ hint, problem, ...picker }: FieldProps & DatePickerProps): ReactNode {
  return (
    <Field label={picker.label} hint={hint} problem={problem} isSettled>
      <DatePicker {...picker} />
    </Field>
  );
}
