import { type ComponentProps, type ReactNode, useEffect, useState } from 'react';

import { Button } from '@/components/Button';
import { ChoiceField, type Option, optionsOf } from '@/components/form/ChoiceField';
import { AmountField } from '@/components/form/TextField';
import { DRAWDOWN_NAMES } from '@/format/words';

import type { FormDispatch } from './formState';
import type { Remedy } from './ruleCautions';
import type { ChosenRule, RulesDraft, RulesReading, TypedRule } from './rulesDraft';

export interface FormProps {
  form: { rules: RulesDraft; reading: RulesReading; dispatch: FormDispatch };
}

const TYPING_PAUSE_MS = 1000;
const NONE = { placeholder: 'None' };
const DAYS = { unit: 'days', inputMode: 'numeric' } as const;

const TYPED: Record<TypedRule, Omit<ComponentProps<typeof AmountField>, 'value' | 'onChangeText'>> = {
  accountSize: { label: 'Account size' },
  maxDrawdown: { label: 'Max drawdown' },
  lockLevel: { label: 'Lock level', hint: 'The account value at which the floor stops rising.' },
  dailyLoss: { label: 'Daily loss limit', ...NONE },
  profitTarget: { label: 'Profit target', ...NONE },
  minDays: { label: 'Minimum trading days', ...DAYS },
  consistencyPct: {
    label: 'Consistency',
    hint: 'The largest share of your profit that one day may make.',
    unit: '%',
    ...NONE,
  },
  minDayProfit: { label: 'Least profit for a day to count', ...NONE },
  timeLimitDays: { label: 'Time limit', ...DAYS, ...NONE },
  inactivityDays: { label: 'Inactivity limit', ...DAYS, ...NONE },
  rollover: { label: 'Reset time', hint: '24-hour time, such as 18:00 or 1800.', unit: '' },
};

const CHOSEN: Record<ChosenRule | 'drawdownType', { label: string; options: Option<string | boolean>[] }> = {
  drawdownType: { label: 'Drawdown type', options: optionsOf(DRAWDOWN_NAMES) },
  dailyBasis: {
    label: 'Daily basis',
    options: optionsOf({ fixed: 'Fixed amount', startOfDayBalance: '% of opening balance' }),
  },
  touchBreaches: {
    label: 'Landing exactly on a limit',
    options: [
      { value: true, label: 'Counts as a hit' },
      { value: false, label: 'Is allowed' },
    ],
  },
  dailyAction: {
    label: 'Hitting the daily limit',
    options: optionsOf({ breach: 'Fails the account', pause: 'Ends the day' }),
  },
  dailyStart: {
    label: 'The daily limit is measured from',
    options: optionsOf({
      balance: 'Opening balance',
      equity: 'Opening equity',
      higher: 'The higher of the two',
    }),
  },
  weekends: {
    label: 'The market trades',
    options: [
      { value: false, label: 'Monday to Friday' },
      { value: true, label: 'Weekends too' },
    ],
  },
  dayCounting: {
    label: 'A day counts toward the minimum',
    options: optionsOf({
      result: 'When it has a result',
      opening: 'When I open a trade',
      reset: 'When it ends with a result',
    }),
  },
  holidays: {
    label: 'Market holidays',
    options: optionsOf({
      none: 'None',
      futures: 'US futures',
      futuresJoined: 'US futures, as at Apex',
    }),
  },
  consistencyBasis: {
    label: 'The best day is measured against',
    options: optionsOf({
      netProfit: 'Net profit',
      winningDays: 'Winning days',
      targetCap: 'The target, as a cap',
    }),
  },
};

export function RemedyButton({ label, texts, dispatch }: Remedy & { dispatch: FormDispatch }): ReactNode {
  return <Button small kind="soft" label={label} onPress={() => dispatch({ type: 'acceptRemedy', texts })} />;
}

/** Whether a text has stood for a moment. Every amount is unlikely after its first digit. */
function useHasRested(text: string | null): boolean {
  const [restedText, setRestedText] = useState<string>();
  useEffect(() => {
    if (text === null) return undefined;
    const timer = setTimeout(() => setRestedText(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return restedText === text;
}

interface RuleProps<Rule> extends FormProps {
  rule: Rule;
  hint?: string;
}

/** It hands its field plain values, so a keystroke draws no field but its own. */
export function Typed({
  rule,
  form,
  unit,
  placeholder,
}: RuleProps<TypedRule> & { unit?: string; placeholder?: string }): ReactNode {
  const { rules, reading, dispatch } = form;
  const field = TYPED[rule];
  const { message, remedy } = reading.cautions[rule] ?? {};
  const hasRested = useHasRested(remedy ? rules[rule] : null);
  return (
    <AmountField
      {...field}
      unit={unit ?? field.unit}
      placeholder={placeholder ?? field.placeholder}
      value={rules[rule]}
      problem={reading.problems[rule]}
      caution={message}
      remedy={remedy && <RemedyButton {...remedy} dispatch={dispatch} />}
      isUrgent={hasRested}
      onChangeText={(text) => dispatch({ type: 'editRules', changes: { [rule]: text } })}
    />
  );
}

export function Chosen({ rule, form, hint }: RuleProps<keyof typeof CHOSEN>): ReactNode {
  const { rules, reading, dispatch } = form;
  return (
    <ChoiceField
      {...CHOSEN[rule]}
      hint={hint}
      value={rules[rule]}
      problem={reading.problems[rule]}
      onChoose={(value) => dispatch({ type: 'editRules', changes: { [rule]: value } })}
    />
  );
}
