import { Decimal, fractionOf, ZERO } from '@/domain/money';

import { dailyLimitFrom } from './dailyLimit';
import type { Rules } from './rules';
import type { Limit, Standing } from './types';

type Room = Pick<
  Standing,
  | 'headroom'
  | 'openingBalance'
  | 'lostToday'
  | 'dailyLimit'
  | 'buffer'
  | 'room'
  | 'roomShare'
  | 'limitedBy'
  | 'warnedBy'
>;

interface Today {
  balance: Decimal;
  floor: Decimal;
  closedPnl: Decimal;
  mayTrade: boolean;
  warningPct: number;
}

/** How far each limit is, and the one answer: the nearer of the two. */
export function roomToday(rules: Rules, { balance, floor, closedPnl, mayTrade, warningPct }: Today): Room {
  const headroom = balance.minus(floor);
  const openingBalance = balance.minus(closedPnl);
  const dailyLimit = dailyLimitFrom(rules, openingBalance);
  // Today's profit adds nothing to the buffer, which errs on the safe side.
  const lostToday = closedPnl.lt(0) ? closedPnl.neg() : ZERO;

  const drawdown = { rule: 'drawdown' as Limit, left: headroom, size: rules.maxDrawdown };
  const daily = dailyLimit && { rule: 'daily' as Limit, left: dailyLimit.minus(lostToday), size: dailyLimit };
  const nearer = daily?.left.lt(headroom) ? daily : drawdown;
  const room = mayTrade ? Decimal.max(ZERO, nearer.left) : ZERO;

  const threshold = fractionOf(warningPct);
  const warned = (daily ? [daily, drawdown] : [drawdown]).filter(({ left, size }) =>
    left.lte(size.times(threshold)),
  );

  return {
    headroom,
    openingBalance,
    lostToday,
    dailyLimit,
    buffer: daily && daily.left,
    room,
    roomShare: room.isZero() ? ZERO : room.div(nearer.size).clamp(0, 1),
    limitedBy: nearer.rule,
    warnedBy: warned.map(({ rule }) => rule),
  };
}
