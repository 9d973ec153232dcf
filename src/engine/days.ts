// The rows of the curve and of Day history, and the lines under each.
import { type Decimal, nonZero, ZERO } from '@/domain/money';

import type { Account } from './account';
import { dailyLimitOf } from './dailyLimit';
import { isCheckpoint, isWholeDay, resultAfter } from './log';
import { equityOf } from './openTrades';
import type { Day, Doubt, Standing, Statement, WalkedDay } from './types';

function movedByOf({ matches: [first], opening }: WalkedDay): Decimal | null {
  return first ? nonZero(opening.minus(first.logged.opening)) : null;
}

/** Whether a date's matches hold trading that the log cannot put a date on. */
export function hidesTrading(day: WalkedDay): boolean {
  const [first] = day.matches;
  if (!first) return false;
  // One session that left the balance as it was had no result. Two may have cancelled out.
  return (
    !day.isResultKnown || movedByOf(day) !== null || (first.unlogged.length > 1 && 'at' in first.checkpoint)
  );
}

function rowsOf({ rules, days, hits }: Account, doubts: Doubt[]): Day[] {
  const firstHits = new Map(hits.map((hit) => [hit.loggedOn, hit] as const).reverse());
  const firstDoubts = new Map(doubts.map(({ date, reason }) => [date, reason] as const).reverse());
  return days.map((day) =>
    Object.assign(day, dailyLimitOf(rules, day), {
      checkpoint: day.matches.at(-1)?.checkpoint ?? null,
      movedBy: movedByOf(day),
      carriedPnl: day.carried?.pnl ?? null,
      openPnl: day.open?.pnl ?? null,
      equity: equityOf(day),
      hit: firstHits.get(day.date) ?? null,
      doubt: firstDoubts.get(day.date) ?? null,
    }),
  );
}

const ROWS = Symbol('rows');

// One getter serves every standing. With one each, V8 keeps each walk alive until its next full collection.
const DAYS = {
  enumerable: true,
  get(this: { [ROWS](): Day[] }): Day[] {
    return this[ROWS]();
  },
};

/** The list needs no rows, so they are built when `days` is first read. */
export function withRows(figures: Omit<Standing, 'days'>, account: Account): Standing {
  let rows: Day[] | undefined;
  const value = (): Day[] => (rows ??= rowsOf(account, figures.doubts));
  return Object.defineProperties(figures as Standing, { [ROWS]: { value }, days: DAYS });
}

/** The last walked date up to this one. */
export function dayBy({ days }: Standing, date: string): Day | undefined {
  return days.findLast((day) => day.date <= date);
}

export function dayOn(standing: Standing, date: string | null | undefined): Day | undefined {
  const day = date ? dayBy(standing, date) : undefined;
  return day?.date === date ? day : undefined;
}

export interface Line {
  statement: Statement;
  /** The day's opening balance as then known, and the balance after this statement. */
  opening: Decimal;
  balance: Decimal;
  /** How far it moved the balance. */
  change: Decimal;
  /** The next later word on the whole day, after which this one moves no balance. */
  overtakenBy: 'match' | 'total' | null;
}

export function linesOf({ statements, matches, opening: lastOpening }: WalkedDay): Line[] {
  let opening = matches[0]?.logged.opening ?? lastOpening;
  let closedPnl = ZERO;
  return statements.map((statement, index) => {
    const before = opening.plus(closedPnl);
    const match = matches.find(({ checkpoint }) => checkpoint === statement);
    if (match) ({ opening, closedPnl } = match.matched);
    else if (!isCheckpoint(statement)) closedPnl = resultAfter(closedPnl, statement);
    const balance = opening.plus(closedPnl);
    const later = statements.slice(index + 1).find(isWholeDay);
    const overtakenBy = later ? (isCheckpoint(later) ? 'match' : 'total') : null;
    return { statement, opening, balance, change: balance.minus(before), overtakenBy };
  });
}
