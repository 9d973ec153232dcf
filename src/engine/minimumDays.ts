import type { Decimal } from '@/domain/money';

import type { Rules } from './rules';

export function countsTowardMinimum(
  { minDayProfit }: Rules,
  closedPnl: Decimal,
  override: boolean | null,
): boolean {
  return override ?? (minDayProfit ? closedPnl.gte(minDayProfit) : !closedPnl.isZero());
}
