import { type Decimal, ZERO } from '@/domain/money';

import type { Rules } from './rules';

/** How much a day that opens at this balance may lose, or null with no daily limit. */
export function dailyLimitFrom({ dailyLoss, plan }: Rules, openingBalance: Decimal): Decimal | null {
  if (dailyLoss === null || plan.dailyBasis === 'fixed') return dailyLoss;
  return openingBalance.isNegative() ? ZERO : openingBalance.times(dailyLoss);
}

export function dailyFloorFrom(rules: Rules, openingBalance: Decimal): Decimal | null {
  const limit = dailyLimitFrom(rules, openingBalance);
  return limit && openingBalance.minus(limit);
}
