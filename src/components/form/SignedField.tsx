import { type ReactNode, useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { type SignChoice, statedSign, withoutSign } from '@/input/amount';

import { ChoiceField, type Option } from './ChoiceField';
import { AmountField } from './TextField';

export const RESULTS: Option<SignChoice>[] = [
  { value: 'profit', label: 'Profit', tone: 'gain' },
  { value: 'loss', label: 'Loss', tone: 'loss' },
];

export const RESULTS_OR_NONE: Option<SignChoice>[] = [{ value: 'none', label: 'No trades' }, ...RESULTS];

export const OPEN_TRADES: Option<SignChoice>[] = [
  { value: 'none', label: 'None' },
  { value: 'profit', label: 'Winning', tone: 'gain' },
  { value: 'loss', label: 'Losing', tone: 'loss' },
];

interface SignedFieldProps {
  label: string;
  options: Option<SignChoice>[];
  sign: SignChoice | undefined;
  signProblem: string | undefined;
  onChoose(sign: SignChoice): void;
  amountLabel: string;
  text: string;
  problem: string | undefined;
  onChangeText(text: string): void;
  caution?: string;
  isLarge?: boolean;
}

/** A switch and an amount, because a number pad has no minus key. A sign that is typed or pasted moves the switch. */
export function SignedField(props: SignedFieldProps): ReactNode {
  const {
    label,
    options,
    sign,
    signProblem,
    onChoose,
    amountLabel,
    text,
    problem,
    onChangeText,
    caution,
    isLarge,
  } = props;
  const input = useRef<TextInput>(null);
  const [focusRequests, setFocusRequests] = useState(0);
  useEffect(() => {
    if (focusRequests > 0) input.current?.focus();
  }, [focusRequests]);

  // One function for good, so that typing does not draw the switch again.
  const choose = useLatestCallback((chosen: SignChoice) => {
    onChoose(chosen);
    if (statedSign(text)) onChangeText(withoutSign(text));
    if (text === '') setFocusRequests((count) => count + 1);
  });

  function type(typed: string): void {
    const stated = statedSign(typed);
    if (stated) onChoose(stated);
    onChangeText(typed);
  }

  return (
    <>
      <ChoiceField
        fills
        label={label}
        options={options}
        value={sign}
        onChoose={choose}
        problem={signProblem}
      />
      {(sign ?? options[0]?.value) !== 'none' && (
        <AmountField
          ref={input}
          isLarge={isLarge}
          label={amountLabel}
          value={text}
          onChangeText={type}
          problem={problem}
          caution={caution}
        />
      )}
    </>
  );
}
