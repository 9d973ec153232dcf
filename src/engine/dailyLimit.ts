import { type Decimal, ZERO } from '@/domain/money';

import type { ParsedPlan } from './parsedPlan';
import type { DayStart } from './types';

/** The daily limit of a day that opens at this balance, with this P&L in open trades. */
export function startDay(rules: ParsedPlan, opening: Decimal, carriedPnl: Decimal | null): DayStart {
  const { dailyLoss, dailyBasis, dailyStart } = rules;
  if (dailyLoss === null) return { opening, carriedPnl, dailyBase: null, dailyLimit: null, dailyFloor: null };

  const fromEquity =
    carriedPnl && (dailyStart === 'equity' || (dailyStart === 'higher' && carriedPnl.isPositive()));
  const dailyBase = fromEquity ? opening.plus(carriedPnl) : opening;
  const dailyLimit =
    dailyBasis === 'fixed' ? dailyLoss : dailyBase.isNegative() ? ZERO : dailyBase.times(dailyLoss);
  return { opening, carriedPnl, dailyBase, dailyLimit, dailyFloor: dailyBase.minus(dailyLimit) };
}
