import { Decimal, decimalOrNull } from '@/domain/money';
import type { DrawdownType, Plan } from '@/domain/plan';

import type { FirmPreset } from '@/presets';

const SHORT_NAMES: Record<DrawdownType, string> = {
  static: 'Static',
  eodTrailing: 'EOD trail',
  intradayTrailing: 'Intraday',
  locking: 'Locking',
};

function dailyPercent({ dailyLoss, dailyBasis, accountSize }: Plan): Decimal | null {
  const limit = decimalOrNull(dailyLoss);
  return limit && dailyBasis === 'fixed'
    ? limit.div(accountSize).times(100).toDecimalPlaces(1, Decimal.ROUND_DOWN)
    : limit;
}

/** "None", "3–5%" or "None, or 50%". */
function spanOf(percents: (Decimal | null)[]): string {
  const present = percents.filter((each) => each !== null);
  if (present.length === 0) return 'None';
  const [least, most] = [Decimal.min(...present), Decimal.max(...present)];
  const span = least.eq(most) ? `${least}%` : `${least}–${most}%`;
  return present.length < percents.length ? `None, or ${span}` : span;
}

/** The three things that traders compare firms by, across all of a firm's plans. */
export function comparisonOf({ plans }: FirmPreset): { label: string; value: string }[] {
  const rules = plans.map((plan) => plan.rules);
  return [
    {
      label: 'Drawdown',
      value: [...new Set(rules.map(({ drawdownType }) => SHORT_NAMES[drawdownType]))].join(', '),
    },
    { label: 'Daily limit', value: spanOf(rules.map(dailyPercent)) },
    { label: 'Consistency', value: spanOf(rules.map(({ consistencyPct }) => decimalOrNull(consistencyPct))) },
  ];
}
