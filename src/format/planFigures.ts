// A set of plans in a few figures, read from the same rules as their sentences.
import { Decimal, decimalOrNull } from '@/domain/money';
import type { DrawdownType, Plan } from '@/domain/plan';
import { type FirmPreset, listedPlansOf, plansOf, type Programme } from '@/presets';

import { type Money, percent } from './money';
import { DRAWDOWN_NAMES } from './words';

export interface PlanFigure {
  label: string;
  value: string;
}

type AmountRule = 'profitTarget' | 'dailyLoss' | 'maxDrawdown';

const SHORT_NAMES: Record<DrawdownType, string> = {
  static: 'Static',
  eodTrailing: 'EOD trail',
  intradayTrailing: 'Intraday',
  locking: 'Locking',
};

function percentageOf(plan: Plan, rule: AmountRule): Decimal | null {
  const figure = decimalOrNull(plan[rule]);
  const isPercentage = rule === 'dailyLoss' && plan.dailyBasis !== 'fixed';
  return figure && !isPercentage
    ? figure.div(plan.accountSize).times(100).toDecimalPlaces(1, Decimal.ROUND_DOWN)
    : figure;
}

/** "None", "3–5%" or "None, or 50%". */
function spanOf(
  figures: (Decimal | null)[],
  unit = '%',
  write: (figure: Decimal) => string = String,
): string {
  const present = figures.filter((each) => each !== null);
  if (present.length === 0) return 'None';
  const span = [...new Set([Decimal.min(...present), Decimal.max(...present)].map(write))].join('–') + unit;
  return present.length < figures.length ? `None, or ${span}` : span;
}

/** The three things that traders compare firms by, across all of a firm's plans. */
export function firmFigures(firm: FirmPreset): PlanFigure[] {
  const rules = plansOf(firm).map((plan) => plan.rules);
  return [
    {
      label: 'Drawdown',
      value: [...new Set(rules.map(({ drawdownType }) => SHORT_NAMES[drawdownType]))].join(', '),
    },
    { label: 'Daily limit', value: spanOf(rules.map((plan) => percentageOf(plan, 'dailyLoss'))) },
    { label: 'Consistency', value: spanOf(rules.map(({ consistencyPct }) => decimalOrNull(consistencyPct))) },
  ];
}

/** "Static", or the way that the floor trails and where it stops. */
function floorKind(type: DrawdownType, stop: string | null): string {
  if (type === 'static') return DRAWDOWN_NAMES.static;
  return `${DRAWDOWN_NAMES[type]}, ${stop ? `stops at ${stop}` : 'never stops'}`;
}

function stopAtAnySize(lockAboveSize: string, money: Money): string {
  if (lockAboveSize === 'target') return 'the target balance';
  return lockAboveSize === '0' ? 'the account size' : `the account size + ${money.plain(lockAboveSize)}`;
}

/** What tells a programme from its neighbours, in the percentages or the amounts that its firm quotes. */
export function programmeFigures(programme: Programme, money: Money): PlanFigure[] {
  const { isScalable, terms } = programme;
  const plans = listedPlansOf(programme);
  const phases = [...new Set(plans.map(({ phase }) => phase))];
  const across = (rule: AmountRule, some = plans): string =>
    isScalable || phases.length > 1
      ? spanOf(some.map(({ rules }) => percentageOf(rules, rule)))
      : spanOf(
          some.map(({ rules }) => decimalOrNull(rules[rule])),
          '',
          money.plain,
        );
  const targets = phases.map((phase) =>
    across(
      'profitTarget',
      plans.filter((plan) => plan.phase === phase),
    ),
  );
  const kind = floorKind(
    terms.drawdownType,
    terms.lockAboveSize && stopAtAnySize(terms.lockAboveSize, money),
  );
  return [
    { label: 'Target', value: targets.join(', ') },
    { label: 'Daily limit', value: across('dailyLoss').toLowerCase() },
    { label: 'Drawdown', value: `${across('maxDrawdown')}, ${kind.charAt(0).toLowerCase()}${kind.slice(1)}` },
  ];
}

function dailyLimitOf({ dailyLoss, dailyBasis }: Plan, money: Money): string {
  if (dailyLoss === null) return 'None';
  return dailyBasis === 'fixed' ? money.plain(dailyLoss) : percent(dailyLoss);
}

/** The numbers to compare with the firm's dashboard. */
export function keyFigures(plan: Plan, money: Money): PlanFigure[] {
  const drawdown = `${money.plain(plan.maxDrawdown)}, ${DRAWDOWN_NAMES[plan.drawdownType].toLowerCase()}`;
  return [
    { label: 'Target', value: plan.profitTarget ? money.plain(plan.profitTarget) : 'None' },
    { label: 'Daily limit', value: dailyLimitOf(plan, money) },
    { label: 'Drawdown', value: drawdown },
  ];
}

/** The columns in which plans of one size are compared. */
export function columnFigures(plan: Plan, money: Money): PlanFigure[] {
  return [
    { label: 'Drawdown', value: money.plain(plan.maxDrawdown) },
    { label: 'Daily', value: dailyLimitOf(plan, money) },
    { label: 'Target', value: plan.profitTarget ? money.plain(plan.profitTarget) : 'None' },
    { label: 'Consistency', value: plan.consistencyPct ? percent(plan.consistencyPct) : 'None' },
    { label: 'Days', value: plan.minDays > 0 ? `${plan.minDays}+` : 'Any' },
  ];
}

export function floorKindOf({ drawdownType, lockLevel }: Plan, money: Money): string {
  return floorKind(drawdownType, lockLevel && money.plain(lockLevel));
}
