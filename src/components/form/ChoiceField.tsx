import type { ReactNode } from 'react';

import type { Tone } from '@/theme';

import { Row } from '../layout';
import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';

export interface Option<Value> {
  value: Value;
  label: string;
  tone?: Tone;
}

interface ChoiceFieldProps<Value> extends FieldProps {
  options: Option<Value>[];
  /** Nothing is chosen while it matches no option. */
  value: Value | undefined;
  onChoose(value: Value): void;
  /** The options share the whole width, like a switch. */
  fills?: boolean;
}

export const YES_OR_NO: Option<boolean>[] = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

export function optionsOf<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

export function ChoiceField<Value>({
  options,
  value,
  onChoose,
  fills,
  ...field
}: ChoiceFieldProps<Value>): ReactNode {
  return (
    <Field {...field}>
      <Row wrap role="radiogroup" aria-label={field.label}>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            tone={option.tone}
            fills={fills}
            isChosen={option.value === value}
            onPress={() => onChoose(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
