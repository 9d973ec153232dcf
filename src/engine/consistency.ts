import { Decimal, ZERO } from '@/domain/money';
import type { Plan } from '@/domain/plan';

import { hidesTrading } from './days';
import type { ParsedPlan } from './parsedPlan';
import type { Standing, WalkedDay } from './types';

type Goal = Pick<
  Standing,
  'countedProfit' | 'bestDayShare' | 'bestDayLimit' | 'consistencyOk' | 'profitNeeded' | 'dayCap'
>;

interface Results {
  profit: Decimal;
  bestDay: Decimal;
  winningDays: Decimal[];
}

function shareIn(base: Decimal, bestDay: Decimal): Decimal | null {
  return base.gt(0) && bestDay.gt(0) ? bestDay.div(base) : null;
}

/** The best day may be at most a share of `base`, which grows one for one with further profit. */
function shareOf(base: Decimal, share: Decimal, target: Decimal, { profit, bestDay }: Results): Goal {
  const bestDayLimit = Decimal.max(ZERO, share.times(base));
  const toTarget = target.minus(profit);
  return {
    countedProfit: profit,
    bestDayShare: shareIn(base, bestDay),
    bestDayLimit,
    consistencyOk: bestDay.lte(bestDayLimit),
    profitNeeded: Decimal.max(toTarget, bestDay.div(share).minus(base)),
    dayCap: Decimal.max(bestDay, share.times(base.plus(toTarget))),
  };
}

/** Whatever a day makes above a share of the target does not count. */
function cappedDays(share: Decimal, target: Decimal, { profit, bestDay, winningDays }: Results): Goal {
  const cap = share.times(target);
  const bigDays = bestDay.gt(cap) ? winningDays.filter((day) => day.gt(cap)) : [];
  const countedProfit = bigDays.reduce((sum, day) => sum.minus(day).plus(cap), profit);
  return {
    countedProfit,
    bestDayShare: shareIn(target, bestDay),
    bestDayLimit: cap,
    consistencyOk: countedProfit.gte(Decimal.min(profit, target)),
    profitNeeded: target.minus(countedProfit),
    dayCap: cap,
  };
}

function exactGoal(rules: ParsedPlan, results: Results): Goal {
  const { consistency: share, profitTarget: target } = rules;
  const { profit, winningDays } = results;
  if (share === null) {
    const noRule = { bestDayShare: null, bestDayLimit: null, consistencyOk: null, dayCap: null };
    return { ...noRule, countedProfit: profit, profitNeeded: target.minus(profit) };
  }

  switch (rules.consistencyBasis) {
    case 'netProfit':
      return shareOf(profit, share, target, results);
    case 'winningDays':
      // Days that were never logged must have won at least the profit.
      return shareOf(Decimal.max(Decimal.sum(0, ...winningDays), profit), share, target, results);
    case 'targetCap':
      return cappedDays(share, target, results);
  }
}

/** Both goals round to the cent against the trader. */
function goalFor(rules: ParsedPlan, results: Results): Goal {
  const goal = exactGoal(rules, results);
  return {
    ...goal,
    profitNeeded: Decimal.max(ZERO, goal.profitNeeded).toDecimalPlaces(2, Decimal.ROUND_CEIL),
    dayCap: goal.dayCap && goal.dayCap.toDecimalPlaces(2, Decimal.ROUND_FLOOR),
  };
}

/** The days that won, the best day, and whether days that the log lacks may hide a better one. */
function winsOf(
  rules: ParsedPlan,
  days: WalkedDay[],
): Omit<Results, 'profit'> & { isBestDayUnknown: boolean } {
  const { consistency, consistencyBasis, profitTarget } = rules;
  const cap = consistency && consistencyBasis === 'targetCap' ? consistency.times(profitTarget) : Infinity;
  const winningDays: Decimal[] = [];
  let [logged, given, hasUnseenDays] = [ZERO, ZERO, false];
  for (const day of days) {
    const { closedPnl } = day;
    if (closedPnl.isPositive()) {
      if (closedPnl.gt(logged)) logged = closedPnl;
      if (day.isResultKnown || consistencyBasis === 'targetCap') winningDays.push(closedPnl);
    }
    if (day.matches.length === 0) continue;
    hasUnseenDays ||= hidesTrading(day);
    const checkpoint = day.matches.findLast((match) => match.checkpoint.bestDay)?.checkpoint;
    if (!checkpoint?.bestDay) continue;
    given = new Decimal(checkpoint.bestDay);
    // Where one unseen day is above the cap, others may be too. And a day with no known result may have grown since.
    if (given.lte(cap)) hasUnseenDays = !day.isResultKnown && day.balance.gt(checkpoint.balance);
  }
  const isUnknown = hasUnseenDays || (given.gt(cap) && given.gt(logged));
  return {
    winningDays,
    bestDay: Decimal.max(logged, given),
    isBestDayUnknown: consistency !== null && isUnknown,
  };
}

/** Profit against the target and the consistency rule. */
export function assessProfit(
  rules: ParsedPlan,
  profit: Decimal,
  days: WalkedDay[],
  todayPnl: Decimal | null,
): Goal & Pick<Standing, 'bestDay' | 'neededIfMadeToday'> & { isBestDayUnknown: boolean } {
  const { winningDays, bestDay, isBestDayUnknown } = winsOf(rules, days);
  const goal = goalFor(rules, { profit, bestDay, winningDays });
  const { profitNeeded, dayCap } = goal;

  let neededIfMadeToday = null;
  if (dayCap && todayPnl?.gte(dayCap) && profitNeeded.gt(0)) {
    const biggerDay = todayPnl.plus(profitNeeded);
    neededIfMadeToday = goalFor(rules, {
      profit: profit.plus(profitNeeded),
      bestDay: biggerDay,
      winningDays: winningDays.map((day) => (day === todayPnl ? biggerDay : day)),
    }).profitNeeded;
  }
  return { bestDay, neededIfMadeToday, isBestDayUnknown, ...goal };
}

/** The profit that a pass takes, where the consistency rule puts it above the target. */
export function raisedGoalOf({ profitTarget }: Plan, { profit, profitNeeded }: Standing): Decimal | null {
  const goal = profit.plus(profitNeeded);
  return profitTarget && profitNeeded.gt(0) && goal.gt(profitTarget) ? goal : null;
}
