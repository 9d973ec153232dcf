import type { Decimal } from '@/domain/money';

import { dailyFloorFrom } from './dailyLimit';
import { hits } from './hit';
import type { Rules } from './rules';
import type { Limit } from './types';

export interface DayRange {
  opening: Decimal;
  close: Decimal;
  /** The lower of the close and the lowest equity, or null on a winning day with no low, which never dipped. */
  worst: Decimal | null;
  floorAtOpen: Decimal;
  floorAtClose: Decimal;
}

/** The limit that a day broke, `pause` when it hit a daily limit that only ends the day, or null. */
export function limitHit(rules: Rules, day: DayRange): Limit | 'pause' | null {
  const { opening, close, worst, floorAtOpen, floorAtClose } = day;

  // The low is not held against the new floor: it may have come before the peak that raised it.
  const floorHit =
    (worst !== null && hits(rules, worst, floorAtOpen)) ||
    (floorAtClose !== floorAtOpen && hits(rules, close, floorAtClose));

  const dailyFloor = worst && dailyFloorFrom(rules, opening);
  if (!worst || !dailyFloor || !hits(rules, worst, dailyFloor)) return floorHit ? 'drawdown' : null;
  if (rules.plan.dailyAction === 'pause') return floorHit ? 'drawdown' : 'pause';

  // When a day breaks both, the level that stood higher was reached first.
  return floorHit && floorAtOpen.gte(dailyFloor) ? 'drawdown' : 'daily';
}
