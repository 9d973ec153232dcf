import { type ReactNode, useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { type SignChoice, statedSign, withoutSign } from '@/input/amount';

import { ChoiceField, type Option } from './ChoiceField';
import { AmountField } from './TextField';

export const RESULTS: Option<SignChoice>[] = [
  { value: 'profit', label: 'Profit', tone: 'gain' },
  { value: 'loss', label: 'Loss', tone: 'loss' },
];

export const RESULTS_OR_NONE: Option<SignChoice>[] = [{ value: 'none', label: 'No trades' }, ...RESULTS];

export const CLOSED_RESULTS: Option<SignChoice>[] = [{ value: 'none', label: 'None closed' }, ...RESULTS];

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
  amountLabel: string;
  text: string;
  problem: string | undefined;
  /** With no text, that stays as it is. */
  onChange(sign: SignChoice | undefined, text?: string): void;
  caution?: string;
  isLarge?: boolean;
}

/** A switch and an amount. A sign that is typed or pasted moves the switch, but never from a loss to a profit. */
export function SignedField(props: SignedFieldProps): ReactNode {
  const { label, options, sign, signProblem, amountLabel, text, onChange, ...amount } = props;
  const input = useRef<TextInput>(null);
  const [focusRequests, setFocusRequests] = useState(0);
  useEffect(() => {
    if (focusRequests > 0) input.current?.focus();
  }, [focusRequests]);

  // Neither follows the digits, so typing them does not draw the switch again.
  const unsigned = statedSign(text) ? withoutSign(text) : undefined;
  const isBlank = text === '';
  function choose(chosen: SignChoice): void {
    onChange(chosen, unsigned);
    if (isBlank) setFocusRequests((count) => count + 1);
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
          label={amountLabel}
          value={text}
          onChangeText={(typed) => onChange(sign === 'loss' ? sign : (statedSign(typed) ?? sign), typed)}
          {...amount}
        />
      )}
    </>
  );
}
