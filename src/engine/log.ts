// What the trader said, in the order in which it counts.
import { byDate, laterOf } from '@/domain/dates';
import { Decimal, ZERO } from '@/domain/money';
import type { Amount, Checkpoint, DayEntry } from '@/domain/records';

import type { Statement, WalkedAmount, WalkedDay } from './types';

export const isCheckpoint = (said: Statement | DayEntry): said is Checkpoint => 'balance' in said;

export const isInMatch = ({ kind }: Pick<Amount, 'kind'>): boolean =>
  kind === 'inMatch' || kind === 'partlyInMatch';

export const isWholeDay = (said: Statement): boolean => isCheckpoint(said) || said.kind === 'total';

/** An entry with no amounts is its day's final total, and left nothing open unless it says so. */
export function amountsOf({ amounts, closedPnl, equityPeak, equityLow, openPnl }: DayEntry): Amount[] {
  if (amounts) return amounts;
  const [peak, low] = [equityPeak ?? undefined, equityLow ?? undefined];
  return [{ kind: 'total', at: null, pnl: closedPnl, peak, low, openPnl: openPnl ?? '0' }];
}

/** The day's result once an amount has been said. */
export function resultAfter(soFar: Decimal, { kind, pnl }: Amount): Decimal {
  return kind === 'total' || soFar === ZERO ? new Decimal(pnl) : soFar.plus(pnl);
}

/** An amount that a match holds counts just before it. With no instants, a match comes before the total. */
function placeOf(statement: Statement): string {
  if (isCheckpoint(statement)) return `${statement.at ?? ''} 2`;
  return isInMatch(statement) ? `${statement.matchAt ?? ''} 1` : `${statement.at ?? ''} 3`;
}

function inTimeOrder<Said extends Statement>(statements: Said[]): Said[] {
  return statements
    .map((statement) => ({ date: placeOf(statement), statement }))
    .sort(byDate)
    .map(({ statement }) => statement);
}

/** The fields of an entry that hold its amounts, and that sum them up. */
export function summaryOf(amounts: Amount[]): Pick<DayEntry, 'closedPnl' | 'equityPeak' | 'amounts'> {
  const peaks = amounts.flatMap(({ peak }) => peak ?? []);
  return {
    closedPnl: inTimeOrder(amounts).reduce(resultAfter, ZERO).toFixed(),
    equityPeak: peaks.length > 0 ? Decimal.max(...peaks).toFixed() : null,
    amounts,
  };
}

/** A phone's clock can be set back, so a new statement sorts after those that its date has. */
export function instantAfter(statements: Statement[], now: string): string {
  const last = statements.reduce((latest, { at }) => laterOf(latest, at ?? ''), '');
  return last < now ? now : new Date(Date.parse(last) + 1).toISOString();
}

export type DatedStatements = Pick<WalkedDay, 'date' | 'entry' | 'statements'>;
export type ExplainedSession = { date: string; amount: WalkedAmount };

export function timelineOf(records: (Checkpoint | DayEntry | ExplainedSession)[]): DatedStatements[] {
  const timeline: DatedStatements[] = [];
  let last: DatedStatements | undefined;
  for (const record of records.sort(byDate)) {
    const entry = 'closedPnl' in record ? record : null;
    const statements = entry
      ? amountsOf(entry)
      : ['amount' in record ? record.amount : (record as Checkpoint)];
    if (last?.date === record.date)
      Object.assign(last, { entry, statements: [...last.statements, ...statements] });
    else timeline.push((last = { date: record.date, entry, statements }));
  }
  for (const day of timeline) if (day.statements.length > 1) day.statements = inTimeOrder(day.statements);
  return timeline;
}
