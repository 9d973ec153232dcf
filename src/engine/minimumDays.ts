import { decimalOrNull, nonZero } from '@/domain/money';
import type { Plan } from '@/domain/plan';

import { hidesTrading } from './days';
import { isCheckpoint } from './log';
import { isAsAtReset, lessOpenLoss } from './openTrades';
import { type ParsedPlan, parsePlan } from './parsedPlan';
import { isFutures, isSessionNumber } from './sessions';
import type { Match, Standing, WalkedDay } from './types';

/** Null where the log cannot tell. */
function counts(rules: ParsedPlan, day: WalkedDay, today: string): boolean | null {
  const { minDayProfit, dayCounting } = rules;
  const { date, entry, closedPnl, open } = day;
  if (dayCounting === 'reset' && date >= today) return false;
  if (typeof entry?.countsAsTradingDay === 'boolean') return entry.countsAsTradingDay;
  if (isFutures(rules) && !isSessionNumber(rules, day.dayNumber)) return false;
  if (dayCounting === 'opening' && day.mayHaveCarried) return null;

  if (minDayProfit) {
    if (closedPnl.lt(minDayProfit)) return false;
    const isSettled = day.isResultKnown && day.isOpenKnown && (!open || isAsAtReset(rules, open));
    return isSettled ? lessOpenLoss(closedPnl, open).gte(minDayProfit) : null;
  }
  if (!closedPnl.isZero() || dayCounting !== 'opening') return !closedPnl.isZero();
  const hasTraded = day.statements.some((said) =>
    isCheckpoint(said)
      ? nonZero(said.dayPnl) || decimalOrNull(said.equity)?.eq(said.balance) === false
      : nonZero(said.pnl) || nonZero(said.openPnl),
  );
  if (hasTraded) return true;
  // An amount of 0 may be a trade that broke even, or a way of saying that there was none.
  const hasAmount = day.statements.some((said) => !isCheckpoint(said) && said.kind !== 'none');
  return hasAmount ? null : false;
}

/** What a day adds to the count that the firm showed during it, which may or may not have held that day. */
function sinceMatch(
  rules: ParsedPlan,
  day: WalkedDay,
  { checkpoint, matched }: Match,
  own: boolean | null,
): number | null {
  const { closedPnl, isResultKnown, open } = matched;
  const mayHaveOpened = rules.dayCounting === 'opening' && (open ?? day.statements[0] !== checkpoint);
  const isLastWord = day.statements.at(-1) === checkpoint;
  const mayHoldDay =
    rules.dayCounting !== 'reset' && (isLastWord || !isResultKnown || !closedPnl.isZero() || mayHaveOpened);
  if (!mayHoldDay) return own === null ? null : Number(own);
  if (!checkpoint.at || isLastWord) return 0;
  // Later trades can spoil a profitable day, and can make a day count that did not.
  return rules.minDayProfit && !own ? -1 : null;
}

interface DayCount {
  /** The days that are sure to count. */
  count: number;
  /** The firm may have more. */
  isLowerBound: boolean;
}

export function countDays(rules: ParsedPlan, days: WalkedDay[], today: string): DayCount {
  let [count, isLowerBound] = [0, false];
  for (const day of days) {
    const own = counts(rules, day, today);
    let added = own === null ? null : Number(own);
    if (day.matches.length > 0) {
      const given = day.matches.findLast(({ checkpoint }) => typeof checkpoint.daysTraded === 'number');
      if (given) added = sinceMatch(rules, day, given, own);
      count = given?.checkpoint.daysTraded ?? count;
      isLowerBound = !given && (isLowerBound || hidesTrading(day));
    }
    count = Math.max(0, count + (added ?? 0));
    isLowerBound ||= added === null || added < 0;
  }
  return { count, isLowerBound };
}

/** Why the firm may come to more days than `daysTraded`: it has some that the log lacks, or today will count at its reset. */
export function uncountedDaysOf(
  plan: Plan,
  { days, today }: Standing,
): { isLowerBound: boolean; awaitsReset: boolean } {
  const rules = parsePlan(plan);
  const last = days.at(-1);
  const awaitsReset =
    plan.dayCounting === 'reset' &&
    last?.date === today &&
    counts({ ...rules, dayCounting: 'result' }, last, today);
  return { isLowerBound: countDays(rules, days, today).isLowerBound, awaitsReset: awaitsReset === true };
}
