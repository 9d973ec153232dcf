import type { ReactNode } from 'react';

import { Fold } from '@/components/Fold';
import { ChoiceField } from '@/components/form/ChoiceField';
import { Card } from '@/components/layout';
import { canLock, type DrawdownType } from '@/domain/plan';
import { zoneName } from '@/format/dates';

import { Chosen, type FormProps, Typed } from './RuleInputs';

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
        <Chosen
          rule="holidays"
          form={form}
          hint="At Apex, a loss on a short session also counts against the next day's limit."
        />
        <Chosen rule="consistencyBasis" form={form} />
        <Chosen rule="dayCounting" form={form} />
        <Typed rule="minDayProfit" form={form} />
        <Typed rule="timeLimitDays" form={form} />
        <Typed rule="inactivityDays" form={form} />
        {!isCustom && <ResetFields form={form} />}
      </Fold>
    </>
  );
}
