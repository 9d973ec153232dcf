import { type ReactNode, type Ref, use, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { colours, fonts, space, tones, typeScale } from '@/theme';

import { Strong } from '../Text';
import { Field, type FieldProps, useShowsMessage } from './Field';
import { FormContext } from './FormScreen';
import { focusedBox, inputBox, invalidBox } from './inputBox';

interface TextFieldProps
  extends
    FieldProps,
    Pick<TextInputProps, 'inputMode' | 'placeholder' | 'multiline' | 'onSubmitEditing' | 'autoFocus'> {
  ref?: Ref<TextInput>;
  value: string;
  onChangeText(text: string): void;
  unit?: string;
  isLarge?: boolean;
  /** Shows a problem as it is typed, not on leaving the field. */
  isUrgent?: boolean;
}

export function TextField(props: TextFieldProps): ReactNode {
  const { label, hint, problem, caution, remedy, unit, isLarge, isUrgent, ...input } = props;
  const [isFocused, setFocused] = useState(false);
  const { hasKeypadKeys } = use(FormContext);
  const isSettled = isUrgent || (!isFocused && input.value !== '');
  const isInvalid = useShowsMessage(isSettled) && Boolean(problem);
  return (
    <Field {...{ label, hint, problem, caution, remedy, isSettled }}>
      <View style={[inputBox, isFocused && focusedBox, isInvalid && invalidBox]}>
        <TextInput
          aria-label={label}
          accessibilityHint={isInvalid ? problem : hint}
          autoCorrect={input.multiline === true}
          autoComplete="off"
          // With a return key named, iOS puts it in a bar over a number pad.
          returnKeyType={hasKeypadKeys ? undefined : 'done'}
          placeholderTextColor={tones.quiet.text}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          {...input}
          style={[styles.input, isLarge && styles.large]}
        />
        {unit ? (
          <Strong tone="accent" style={styles.unit}>
            {unit}
          </Strong>
        ) : null}
      </View>
    </Field>
  );
}

export function AmountField(props: TextFieldProps): ReactNode {
  const { symbol } = use(FormContext);
  return <TextField inputMode="decimal" {...props} unit={props.unit ?? symbol} />;
}

export function DaysField(props: TextFieldProps): ReactNode {
  return <TextField inputMode="numeric" unit="days" {...props} />;
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: space.md,
    fontFamily: fonts.regular,
    fontSize: typeScale.body.fontSize,
    color: colours.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  large: { fontFamily: fonts.semibold, fontSize: typeScale.heading.fontSize },
  unit: { flexShrink: 0 },
});
