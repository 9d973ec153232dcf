import { includedPnl } from './checkpoint';
import type { ParsedPlan } from './parsedPlan';
import type { Day } from './types';

function counts({ minDayProfit }: ParsedPlan, { entry, closedPnl, openPnl }: Day): boolean {
  if (!entry) return false;
  const profit = openPnl?.isNegative() ? closedPnl.plus(openPnl) : closedPnl;
  return entry.countsAsTradingDay ?? (minDayProfit ? profit.gte(minDayProfit) : !closedPnl.isZero());
}

/** The firm's own count replaces the log's, and includes any day whose result its checkpoint includes. */
export function countDaysTraded(rules: ParsedPlan, days: Day[]): number {
  return days.reduce((count, day) => {
    const { checkpoint, entry } = day;
    const own = Number(counts(rules, day));
    if (typeof checkpoint?.daysTraded !== 'number') return count + own;
    return checkpoint.daysTraded + (includedPnl(checkpoint, entry).isZero() ? own : 0);
  }, 0);
}
