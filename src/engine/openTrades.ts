// Open trades count as last stated. A blank never closes them, and their P&L holds for its own day at most.
import { type Decimal, nonZero } from '@/domain/money';
import type { Plan } from '@/domain/plan';

import { tradingDate } from './firmDay';
import type { OpenTrades, Position, Statement, WalkedDay } from './types';

export function equityOf({ balance, open }: Position): Decimal {
  return open ? balance.plus(open.pnl) : balance;
}

/** An open loss counts against the floor, the target and a day's profit. An open profit counts toward none. */
export function lessOpenLoss(amount: Decimal, open: OpenTrades | null): Decimal {
  return open?.pnl.isNegative() ? amount.plus(open.pnl) : amount;
}

/** Takes what a statement says is open. `mayHideTrades`: its silence is not that of a trader with nothing to tell. */
export function stateOpenTrades(
  day: WalkedDay,
  statement: Statement,
  said: Decimal | string | undefined,
  mayHideTrades = false,
): void {
  day.isOpenKnown = said !== undefined || !(day.open || mayHideTrades);
  if (said === undefined) return;
  const pnl = said === '0' ? null : nonZero(said);
  day.open = pnl && { pnl, date: day.date, statement };
}

/** Whether a statement's figures are those at the reset that ended its date, and not at some time before. */
export function isAsAtReset(
  { rollover }: Pick<Plan, 'rollover'>,
  { date, statement: { at } }: Omit<OpenTrades, 'pnl'>,
): boolean {
  return !at || tradingDate(new Date(at), rollover) > date;
}
