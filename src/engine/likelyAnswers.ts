// What the log suggests of a figure that the trader has yet to give.
import { Decimal, nonZero } from '@/domain/money';
import type { Plan } from '@/domain/plan';

import { dayBy, type Line, linesOf } from './days';
import { startingTrail, trailAfter } from './floor';
import { isCheckpoint } from './log';
import { parsePlan } from './parsedPlan';
import type { Day, Match, Standing } from './types';

/** The balance that a dashboard should show, by the log and these payouts. */
export function expectedBalance({ logged }: Match, result: string | null, payouts: string[]): Decimal {
  return logged.opening.plus(result ?? logged.closedPnl).minus(Decimal.sum(0, ...payouts));
}

/** What a balance holds beyond that, or null for nothing. */
export function surplusOf(match: Match, balance: string, result: string | null): Decimal | null {
  return nonZero(Decimal.sub(balance, expectedBalance(match, result, [])));
}

/** The day's result if all of the difference is that day's. Null where the floor shows that the log's opening is too high. */
export function impliedResult(
  plan: Plan,
  match: Match,
  balance: string,
  floor: string | null | undefined,
): Decimal | null {
  const rules = parsePlan(plan);
  const isRuledOut = floor && trailAfter(rules, startingTrail(rules), match.logged.opening).floor.gt(floor);
  return isRuledOut || match.logged.balance.eq(balance) ? null : surplusOf(match, balance, '0');
}

/** A peak or a low of one account, at the same distance from another's opening balance. */
export function levelBeside(level: string, date: string, from: Standing, to: Standing): string {
  const openingOf = (standing: Standing): Decimal => {
    const day = dayBy(standing, date);
    return day?.date === date ? day.opening : (day?.balance ?? standing.startingBalance);
  };
  return openingOf(to).minus(openingOf(from)).plus(level).toFixed();
}

/** The earlier amounts of a day that a statement could say the account never passed through. */
export function openPointsBefore(day: Day, at: string | null | undefined): Line[] {
  const lines = linesOf(day);
  const earlier = lines.slice(
    0,
    Math.max(
      0,
      lines.findIndex(({ statement }) => statement.at === at),
    ),
  );
  const lastCorrection = earlier.findLastIndex(({ statement }) => statement.corrects);
  return earlier.slice(Math.max(0, lastCorrection)).filter(({ statement }) => !isCheckpoint(statement));
}
