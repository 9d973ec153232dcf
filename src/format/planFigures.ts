// A set of plans in a few figures, read from the same rules as their sentences.
import { Decimal, decimalOrNull } from '@/domain/money';
import type { DrawdownType, Plan } from '@/domain/plan';
import { type FirmPreset, plansOf, type Programme } from '@/presets';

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

/** What tells a programme from its neighbours, in the percentages or the amounts that its firm quotes. */
export function programmeFigures({ plans, scaledTo }: Programme, money: Money): PlanFigure[] {
  const phases = [...new Set(plans.map(({ phase }) => phase))];
  const across = (rule: AmountRule, some = plans): string =>
    scaledTo || phases.length > 1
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
  const types = new Set(plans.map(({ rules }) => DRAWDOWN_NAMES[rules.drawdownType].toLowerCase()));
  return [
    { label: 'Target', value: targets.join(', ') },
    { label: 'Daily limit', value: across('dailyLoss').toLowerCase() },
    { label: 'Drawdown', value: [across('maxDrawdown'), ...types].join(', ') },
  ];
}

/** The numbers to compare with the firm's dashboard. */
export function keyFigures(plan: Plan, money: Money): PlanFigure[] {
  const { profitTarget, dailyLoss, dailyBasis, maxDrawdown, drawdownType } = plan;
  const daily = dailyLoss && (dailyBasis === 'fixed' ? money.plain(dailyLoss) : percent(dailyLoss));
  return [
    { label: 'Target', value: profitTarget ? money.plain(profitTarget) : 'None' },
    { label: 'Daily limit', value: daily ?? 'None' },
    {
      label: 'Drawdown',
      value: `${money.plain(maxDrawdown)}, ${DRAWDOWN_NAMES[drawdownType].toLowerCase()}`,
    },
  ];
}
