import type { ComponentProps, ReactNode } from 'react';

import { Fold } from '@/components/Fold';
import { ChoiceField, type Option, optionsOf } from '@/components/form/ChoiceField';
import { AmountField } from '@/components/form/TextField';
import { Card } from '@/components/layout';
import { canLock, type DrawdownType } from '@/domain/plan';
import { zoneName } from '@/format/dates';
import { DRAWDOWN_NAMES } from '@/format/words';

import type { FormDispatch } from './formState';
import type { ChosenRule, RulesDraft, RulesReading, TypedRule } from './rulesDraft';

interface FormProps {
  form: { rules: RulesDraft; reading: RulesReading; dispatch: FormDispatch };
}

const NONE = { placeholder: 'None' };
const DAYS = { unit: 'days', inputMode: 'numeric' } as const;

const TYPED: Record<TypedRule, Omit<ComponentProps<typeof AmountField>, 'value' | 'onChangeText'>> = {
  accountSize: { label: 'Account size' },
  maxDrawdown: { label: 'Max drawdown' },
  lockLevel: { label: 'Lock level', hint: 'The account value at which the floor stops rising.' },
  dailyLoss: { label: 'Daily loss limit', ...NONE },
  profitTarget: { label: 'Profit target' },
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
    label: 'A trading day counts',
    options: optionsOf({
      result: 'By its result',
      opening: 'If a trade is opened',
      reset: 'Once it has ended',
    }),
  },
  holidays: {
    label: 'Holidays',
    options: optionsOf({
      none: 'No holidays',
      futures: 'Futures',
      futuresJoined: 'Futures, short days joined',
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

const DRAWDOWN_HINTS: Record<DrawdownType, string> = {
  static: 'The floor never moves.',
  eodTrailing: 'The floor follows your best closing balance.',
  intradayTrailing: 'The floor follows your highest equity, open trades included.',
  locking: 'The floor follows your best closing balance until it reaches the lock level.',
};

const ZONES = [
  'America/New_York',
  'America/Chicago',
  'UTC',
  'Europe/London',
  'Europe/Prague',
  'Europe/Athens',
  'Asia/Dubai',
];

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
  return (
    <AmountField
      {...field}
      unit={unit ?? field.unit}
      placeholder={placeholder ?? field.placeholder}
      value={rules[rule]}
      problem={reading.problems[rule]}
      caution={reading.cautions[rule]}
      onChangeText={(text) => dispatch({ type: 'editRules', changes: { [rule]: text } })}
    />
  );
}

function Chosen({ rule, form, hint }: RuleProps<keyof typeof CHOSEN>): ReactNode {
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

function ResetFields({ form }: FormProps): ReactNode {
  const { rules, reading, dispatch } = form;
  const chosen = rules.rolloverZone;
  const zones = [...new Set([...ZONES, chosen ?? 'UTC'])].map((value) => ({ value, label: zoneName(value) }));
  return (
    <>
      <ChoiceField
        label="The firm's day resets on the clock of"
        hint={chosen === undefined ? 'Futures firms usually reset at 18:00 New York.' : undefined}
        options={[...zones, { value: null, label: 'This phone, at midnight' }]}
        value={chosen}
        problem={reading.problems.rolloverZone}
        onChoose={(rolloverZone) => dispatch({ type: 'editRules', changes: { rolloverZone } })}
      />
      {chosen ? <Typed rule="rollover" form={form} /> : null}
    </>
  );
}

/** A preset knows when its day resets. Custom rules must say, so there the question is in plain view. */
export function RuleFields({ isCustom, form }: FormProps & { isCustom: boolean }): ReactNode {
  const { rules } = form;
  const { problems } = form.reading;
  const { drawdownType } = rules;
  const foldedProblem =
    problems.minDayProfit ??
    problems.timeLimitDays ??
    problems.inactivityDays ??
    (!isCustom && problems.rollover);
  return (
    <>
      <Card gap="lg">
        <Typed rule="maxDrawdown" form={form} />
        <Chosen rule="drawdownType" form={form} hint={drawdownType && DRAWDOWN_HINTS[drawdownType]} />
        {canLock(drawdownType) && (
          <Typed
            rule="lockLevel"
            form={form}
            placeholder={drawdownType === 'locking' ? undefined : 'Never stops'}
          />
        )}
      </Card>
      <Card gap="lg">
        <Typed rule="dailyLoss" form={form} unit={rules.dailyBasis === 'fixed' ? undefined : '%'} />
        <Chosen rule="dailyBasis" form={form} />
        {isCustom && <ResetFields form={form} />}
      </Card>
      <Card gap="lg">
        <Typed rule="profitTarget" form={form} />
        <Typed rule="minDays" form={form} />
        <Typed rule="consistencyPct" form={form} />
      </Card>
      <Fold title="More rules" mustShow={Boolean(foldedProblem)}>
        <Chosen rule="touchBreaches" form={form} hint="At most firms it counts as a hit." />
        <Chosen rule="dailyAction" form={form} />
        <Chosen rule="dailyStart" form={form} />
        <Chosen rule="weekends" form={form} />
        <Chosen rule="holidays" form={form} />
        <Chosen rule="dayCounting" form={form} />
        <Chosen rule="consistencyBasis" form={form} />
        <Typed rule="minDayProfit" form={form} />
        <Typed rule="timeLimitDays" form={form} />
        <Typed rule="inactivityDays" form={form} />
        {!isCustom && <ResetFields form={form} />}
      </Fold>
    </>
  );
}
