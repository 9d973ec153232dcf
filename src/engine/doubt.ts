import type { Decimal } from '@/domain/money';

import { lastDayThat } from './days';
import type { Trail } from './floor';
import { hits } from './hit';
import type { ParsedPlan } from './parsedPlan';
import type { Day, Doubt } from './types';

/** Why a day's figures cannot prove that an intraday floor held, or null when they can. */
export function doubtAbout(
  rules: ParsedPlan,
  day: Day,
  hasPeak: boolean,
  low: Decimal | null,
  atOpen: Trail,
): Doubt['reason'] | null {
  const wasTraded = !day.closedPnl.isZero() || day.entry?.countsAsTradingDay;
  if (wasTraded && !hasPeak && !atOpen.locked) return 'noPeak';
  return low !== null && hits(rules, low, day.floor) ? 'low' : null;
}

/**
 * An unseen high cannot move a floor that has locked. It still may have locked it sooner, which matters if
 * the account has been down to the lock level since.
 */
export function liveDoubtsOf(rules: ParsedPlan, doubts: Doubt[], days: Day[], trail: Trail): Doubt[] {
  if (!trail.locked || doubts.length === 0) return doubts;
  const lastAtRisk = lastDayThat(days, ({ lowest }) => hits(rules, lowest, trail.floor))?.date ?? '';
  return doubts.filter(({ date, reason }) => reason === 'future' || date <= lastAtRisk);
}
