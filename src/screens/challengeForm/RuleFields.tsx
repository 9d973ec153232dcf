import type { ReactNode } from 'react';

import { Fold } from '@/components/Fold';
import { ChoiceField, optionsOf } from '@/components/form/ChoiceField';
import { AmountField, DaysField, TextField } from '@/components/form/TextField';
import { Card } from '@/components/layout';
import { canLock, type DrawdownType } from '@/domain/plan';
import { zoneName } from '@/format/dates';
import { DRAWDOWN_NAMES } from '@/format/words';

import type { RuleProblems, RulesDraft, TypedRule } from './rulesDraft';

export interface RuleFieldsProps {
  rules: RulesDraft;
  problems: RuleProblems;
  onEdit(changes: Partial<RulesDraft>): void;
}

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

/** The props that tie a text field to one rule. */
export function bindRule(
  { rules, problems, onEdit }: RuleFieldsProps,
  rule: TypedRule,
): { value: string; problem?: string; onChangeText(text: string): void } {
  return { value: rules[rule], problem: problems[rule], onChangeText: (text) => onEdit({ [rule]: text }) };
}

export function MainRules(props: RuleFieldsProps): ReactNode {
  const { rules, problems, onEdit } = props;
  return (
    <>
      <Card gap="lg">
        <AmountField label="Max drawdown" {...bindRule(props, 'maxDrawdown')} />
        <ChoiceField
          label="Drawdown type"
          hint={rules.drawdownType && DRAWDOWN_HINTS[rules.drawdownType]}
          problem={problems.drawdownType}
          options={optionsOf(DRAWDOWN_NAMES)}
          value={rules.drawdownType}
          onChoose={(drawdownType) => onEdit({ drawdownType })}
        />
        {canLock(rules.drawdownType) && (
          <AmountField
            label="Lock level"
            hint="The account value at which the floor stops rising."
            placeholder={rules.drawdownType === 'locking' ? undefined : 'Never stops'}
            {...bindRule(props, 'lockLevel')}
          />
        )}
      </Card>
      <Card gap="lg">
        <AmountField
          label="Daily loss limit"
          placeholder="None"
          unit={rules.dailyBasis === 'fixed' ? '$' : '%'}
          {...bindRule(props, 'dailyLoss')}
        />
        <ChoiceField
          label="Daily basis"
          options={optionsOf({ fixed: 'Fixed amount', startOfDayBalance: '% of opening balance' })}
          value={rules.dailyBasis}
          onChoose={(dailyBasis) => onEdit({ dailyBasis })}
        />
      </Card>
      <Card gap="lg">
        <AmountField label="Profit target" {...bindRule(props, 'profitTarget')} />
        <DaysField label="Minimum trading days" {...bindRule(props, 'minDays')} />
        <AmountField
          label="Consistency"
          hint="The largest share of your profit that one day may make."
          placeholder="None"
          unit="%"
          {...bindRule(props, 'consistencyPct')}
        />
      </Card>
    </>
  );
}

export function MoreRules(props: RuleFieldsProps): ReactNode {
  const { rules, problems, onEdit } = props;
  const zones = [...new Set([...ZONES, rules.rolloverZone ?? 'UTC'])];
  return (
    <Fold
      title="More rules"
      mustShow={Boolean(
        problems.minDayProfit ?? problems.timeLimitDays ?? problems.inactivityDays ?? problems.rollover,
      )}
    >
      <ChoiceField
        label="Landing exactly on a limit"
        hint="At most firms it counts as a hit."
        options={[
          { value: true, label: 'Counts as a hit' },
          { value: false, label: 'Is allowed' },
        ]}
        value={rules.touchBreaches}
        onChoose={(touchBreaches) => onEdit({ touchBreaches })}
      />
      <ChoiceField
        label="Hitting the daily limit"
        options={optionsOf({ breach: 'Fails the account', pause: 'Ends the day' })}
        value={rules.dailyAction}
        onChoose={(dailyAction) => onEdit({ dailyAction })}
      />
      <ChoiceField
        label="The best day is measured against"
        options={optionsOf({
          netProfit: 'Net profit',
          winningDays: 'Winning days',
          targetCap: 'The target, as a cap',
        })}
        value={rules.consistencyBasis}
        onChoose={(consistencyBasis) => onEdit({ consistencyBasis })}
      />
      <AmountField
        label="Least profit for a day to count"
        placeholder="None"
        {...bindRule(props, 'minDayProfit')}
      />
      <DaysField label="Time limit" placeholder="None" {...bindRule(props, 'timeLimitDays')} />
      <DaysField label="Inactivity limit" placeholder="None" {...bindRule(props, 'inactivityDays')} />
      <ChoiceField
        label="The day resets on the clock of"
        options={[
          { value: null, label: 'This phone, at midnight' },
          ...zones.map((zone) => ({ value: zone, label: zoneName(zone) })),
        ]}
        value={rules.rolloverZone}
        onChoose={(rolloverZone) => onEdit({ rolloverZone })}
      />
      {rules.rolloverZone !== null && (
        <TextField
          label="Reset time"
          hint="24-hour time, such as 18:00 or 1800."
          inputMode="decimal"
          {...bindRule(props, 'rollover')}
        />
      )}
    </Fold>
  );
}
