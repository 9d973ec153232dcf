import { addDays } from '@/domain/dates';
import { type Decimal, lowerOf } from '@/domain/money';

import { startDay } from './dailyLimit';
import type { ParsedPlan } from './parsedPlan';
import type { Day, Hit, Limit } from './types';

/** A level is hit by a value below it, or on it where touching counts. */
export function hits(rules: ParsedPlan, value: Decimal, level: Decimal): boolean {
  return rules.touchBreaches ? value.lte(level) : value.lt(level);
}

export function hitOf(
  rules: ParsedPlan,
  loggedOn: string,
  source: Hit['source'],
  rule: Limit,
  value: Decimal,
  level: Decimal | null,
): Hit | null {
  if (!level || !hits(rules, value, level)) return null;
  const date = source === 'reset' ? addDays(loggedOn, 1) : loggedOn;
  const isPause = rule === 'daily' && rules.dailyAction === 'pause';
  return { date, rule, loggedOn, source, value, level, isPause };
}

/** What a day hit, in the order that it did. `worst` is the lower of its closing and its lowest equity. */
export function hitsOf(rules: ParsedPlan, day: Day, worst: Decimal, floorAtOpen: Decimal): Hit[] {
  const { date, balance, equity, openPnl, floor } = day;

  // The low is not held against the new floor: it may have come before the peak that raised it.
  const drawdown =
    hitOf(rules, date, 'day', 'drawdown', day.lowest, floorAtOpen) ??
    (floor === floorAtOpen ? null : hitOf(rules, date, 'day', 'drawdown', lowerOf(balance, equity), floor));
  const daily = hitOf(rules, date, 'day', 'daily', worst, day.dailyFloor);
  const atReset =
    day.entry &&
    openPnl &&
    hitOf(rules, date, 'reset', 'daily', equity, startDay(rules, balance, openPnl).dailyFloor);

  if (!drawdown && !daily && !atReset) return [];

  // When a day breaks both, the level that stood higher was reached first.
  const isDailyFirst = daily && !daily.isPause && daily.level.gt(floorAtOpen);
  return (isDailyFirst ? [daily, drawdown, atReset] : [drawdown, daily, atReset]).filter(
    (hit) => hit !== null,
  );
}
