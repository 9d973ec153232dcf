import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { feelChoice } from '@/services/haptics';
import { radii, space, type Tone, tones } from '@/theme';

import { Touch } from '../Button';
import { Icon } from '../Icon';
import { Row } from '../layout';
import { Text } from '../Text';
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
      {() => (
        <Row wrap role="radiogroup" aria-label={field.label}>
          {options.map(({ label, tone = 'accent', ...option }) => {
            const isChosen = option.value === value;
            return (
              <Touch
                key={label}
                role="radio"
                aria-label={label}
                aria-checked={isChosen}
                onPress={() => {
                  feelChoice();
                  onChoose(option.value);
                }}
                style={[
                  styles.chip,
                  fills && styles.filling,
                  { backgroundColor: tones[tone][isChosen ? 'text' : 'wash'] },
                ]}
              >
                {isChosen && fills && <Icon name="check" tone="inverse" size={16} />}
                <Text variant="label" tone={isChosen ? 'inverse' : tone}>
                  {label}
                </Text>
              </Touch>
            );
          })}
        </Row>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
  },
  filling: { flexGrow: 1, minWidth: '28%', paddingHorizontal: space.sm },
});
