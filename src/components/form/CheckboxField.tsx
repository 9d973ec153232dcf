import type { ReactNode } from 'react';

import { Row } from '../layout';
import { Chip } from './Chip';
import type { Option } from './ChoiceField';
import { Field, type FieldProps } from './Field';

interface CheckboxFieldProps<Value> extends FieldProps {
  options: Option<Value>[];
  values: readonly Value[];
  onToggle(value: Value): void;
}

export function CheckboxField<Value extends string>(props: CheckboxFieldProps<Value>): ReactNode {
  const { options, values, onToggle, ...field } = props;
  return (
    <Field {...field}>
      <Row wrap role="group" aria-label={field.label}>
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            role="checkbox"
            label={label}
            isChosen={values.includes(value)}
            onPress={() => onToggle(value)}
          />
        ))}
      </Row>
    </Field>
  );
}
