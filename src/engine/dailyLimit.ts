import { Decimal, ZERO } from '@/domain/money';
import type { Plan } from '@/domain/plan';

import { isAsAtReset } from './openTrades';
import type { ParsedPlan } from './parsedPlan';
import { stepSession } from './sessions';
import type { DailyLimit, OpenTrades, WalkedDay } from './types';

const NO_LIMIT: DailyLimit = { dailyBase: null, dailyLimit: null, dailyFloor: null };

/** The limit of a day that opens at this balance, with these trades open. */
export function limitFrom(rules: ParsedPlan, opening: Decimal, carried?: OpenTrades | null): DailyLimit {
  const { dailyLoss, dailyBasis, dailyStart } = rules;
  if (dailyLoss === null) return NO_LIMIT;

  const fromEquity =
    carried && (dailyStart === 'equity' || (dailyStart === 'higher' && carried.pnl.isPositive()));
  const dailyBase = fromEquity ? opening.plus(carried.pnl) : opening;
  const dailyLimit =
    dailyBasis === 'fixed' ? dailyLoss : dailyBase.isNegative() ? ZERO : dailyBase.times(dailyLoss);
  return { dailyBase, dailyLimit, dailyFloor: dailyBase.minus(dailyLimit) };
}

/** The dashboard's where a match gave it, else the likeliest by the log. */
export function dailyLimitOf(rules: ParsedPlan, day: WalkedDay): DailyLimit {
  const { dailyLoss, dailyBasis, dailyStart } = rules;
  const { opening, sharedLoss, carried, matchedDailyFloor: matched } = day;
  if (!matched) return limitFrom(rules, sharedLoss ? opening.plus(sharedLoss) : opening, carried);

  const usual = limitFrom(rules, opening);
  // Only a limit that is measured from equity can stand lower than usual.
  const isRuledOut = matched !== 'usual' && dailyStart !== 'equity' && usual.dailyFloor?.gte(matched);
  if (!dailyLoss || matched === 'usual' || isRuledOut) return usual;
  const dailyFloor = new Decimal(matched);
  const dailyLimit =
    dailyBasis === 'fixed'
      ? dailyLoss
      : Decimal.min(
          opening,
          dailyFloor.times(dailyLoss).div(Decimal.sub(1, dailyLoss)).toDP(2, Decimal.ROUND_DOWN),
        );
  return { dailyBase: dailyFloor.plus(dailyLimit), dailyLimit, dailyFloor };
}

/** Whether the day's limit may be measured from something that only the dashboard knows. */
export function needsDailyFloor(rules: Plan | ParsedPlan, day: WalkedDay): boolean {
  const followsEquity = rules.dailyStart === 'equity' || rules.dailyStart === 'higher';
  return rules.dailyLoss !== null && (!day.isSharedLossKnown || (followsEquity && day.mayHaveCarried));
}

export function isDailyFloorKnown(rules: ParsedPlan, day: WalkedDay): boolean {
  return (
    !rules.dailyLoss || (day.isResultKnown && Boolean(day.matchedDailyFloor ?? !needsDailyFloor(rules, day)))
  );
}

/** A level that the day's daily floor is sure to have been at or above, if there is one. */
export function leastDailyFloor(rules: ParsedPlan, day: WalkedDay): Decimal | null {
  const { carried, date } = day;
  if (!day.isResultKnown) return null;
  const isCarriedExact =
    carried &&
    (!carried.statement.at || (stepSession(rules, carried.date, 1) >= date && isAsAtReset(rules, carried)));
  if (isCarriedExact || isDailyFloorKnown(rules, day)) return dailyLimitOf(rules, day).dailyFloor;
  return rules.dailyStart === 'equity' ? null : limitFrom(rules, day.opening).dailyFloor;
}
