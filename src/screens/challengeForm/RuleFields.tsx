import { type ComponentProps, memo, type ReactNode } from 'react';

import { Fold } from '@/components/Fold';
import { ChoiceField, type Option, optionsOf } from '@/components/form/ChoiceField';
import { AmountField } from '@/components/form/TextField';
import { Card } from '@/components/layout';
import { canLock, type DrawdownType } from '@/domain/plan';
import type { Edit } from '@/editing/useDraft';
import { zoneName } from '@/format/dates';
import { DRAWDOWN_NAMES } from '@/format/words';

import type { ChosenRule, RuleProblems, RulesDraft, TypedRule } from './rulesDraft';

export interface RuleFieldsProps {
  rules: RulesDraft;
  problems: RuleProblems;
  cautions: RuleProblems;
  onEdit: Edit<RulesDraft>;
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

interface RuleProps<Rule extends keyof RulesDraft> extends Pick<RuleFieldsProps, 'onEdit'> {
  rule: Rule;
  value: RulesDraft[Rule];
  problem?: string;
  caution?: string;
  hint?: string;
}

/** The props that tie a field to one rule. They are plain values, so a keystroke draws only its own field. */
export function bind<Rule extends keyof RulesDraft>(form: RuleFieldsProps, rule: Rule): RuleProps<Rule> {
  return {
    rule,
    value: form.rules[rule],
    problem: form.problems[rule],
    caution: form.cautions[rule],
    onEdit: form.onEdit,
  };
}

export const Typed = memo(function Typed({
  rule,
  onEdit,
  ...field
}: RuleProps<TypedRule> & { unit?: string; placeholder?: string }): ReactNode {
  return <AmountField {...TYPED[rule]} {...field} onChangeText={(text) => onEdit({ [rule]: text })} />;
});

const Chosen = memo(function Chosen({ rule, onEdit, ...field }: RuleProps<keyof typeof CHOSEN>): ReactNode {
  return <ChoiceField {...CHOSEN[rule]} {...field} onChoose={(value) => onEdit({ [rule]: value })} />;
});

const ZoneField = memo(function ZoneField({ value, problem, onEdit }: RuleProps<'rolloverZone'>): ReactNode {
  const zones = [...new Set([...ZONES, value ?? 'UTC'])].map((zone) => ({
    value: zone,
    label: zoneName(zone),
  }));
  return (
    <ChoiceField
      label="The firm's day resets on the clock of"
      hint={value === undefined ? 'Futures firms usually reset at 18:00 New York.' : undefined}
      options={[...zones, { value: null, label: 'This phone, at midnight' }]}
      value={value}
      problem={problem}
      onChoose={(rolloverZone) => onEdit({ rolloverZone })}
    />
  );
});

function ResetFields(form: RuleFieldsProps): ReactNode {
  return (
    <>
      <ZoneField {...bind(form, 'rolloverZone')} />
      {form.rules.rolloverZone ? <Typed {...bind(form, 'rollover')} /> : null}
    </>
  );
}

/** A preset knows when its day resets. Custom rules must say, so there the question is in plain view. */
export function RuleFields({ isCustom, ...form }: RuleFieldsProps & { isCustom: boolean }): ReactNode {
  const { rules, problems } = form;
  const { drawdownType } = rules;
  const foldedProblem =
    problems.minDayProfit ??
    problems.timeLimitDays ??
    problems.inactivityDays ??
    (!isCustom && problems.rollover);
  return (
    <>
      <Card gap="lg">
        <Typed {...bind(form, 'maxDrawdown')} />
        <Chosen {...bind(form, 'drawdownType')} hint={drawdownType && DRAWDOWN_HINTS[drawdownType]} />
        {canLock(drawdownType) && (
          <Typed
            {...bind(form, 'lockLevel')}
            placeholder={drawdownType === 'locking' ? undefined : 'Never stops'}
          />
        )}
      </Card>
      <Card gap="lg">
        <Typed {...bind(form, 'dailyLoss')} unit={rules.dailyBasis === 'fixed' ? undefined : '%'} />
        <Chosen {...bind(form, 'dailyBasis')} />
        {isCustom && <ResetFields {...form} />}
      </Card>
      <Card gap="lg">
        <Typed {...bind(form, 'profitTarget')} />
        <Typed {...bind(form, 'minDays')} />
        <Typed {...bind(form, 'consistencyPct')} />
      </Card>
      <Fold title="More rules" mustShow={Boolean(foldedProblem)}>
        <Chosen {...bind(form, 'touchBreaches')} hint="At most firms it counts as a hit." />
        <Chosen {...bind(form, 'dailyAction')} />
        <Chosen {...bind(form, 'dailyStart')} />
        <Chosen {...bind(form, 'weekends')} />
        <Chosen {...bind(form, 'holidays')} />
        <Chosen {...bind(form, 'dayCounting')} />
        <Chosen {...bind(form, 'consistencyBasis')} />
        <Typed {...bind(form, 'minDayProfit')} />
        <Typed {...bind(form, 'timeLimitDays')} />
        <Typed {...bind(form, 'inactivityDays')} />
        {!isCustom && <ResetFields {...form} />}
      </Fold>
    </>
  );
}
