import { Decimal, fractionOf, lowerOf, ZERO } from '@/domain/money';

import { dailyLimitOf } from './dailyLimit';
import { equityOf } from './openTrades';
import type { ParsedPlan } from './parsedPlan';
import type { Limit, Standing, WalkedDay } from './types';

type DailyRoom = Pick<Standing, 'dailyBase' | 'dailyLimit' | 'dailyFloor' | 'dailyUsed' | 'buffer'>;
type Room = Pick<Standing, 'room' | 'roomShare' | 'limitedBy' | 'warnedBy'>;

function dailyRoomOf(rules: ParsedPlan, day: WalkedDay): DailyRoom {
  const { dailyBase, dailyLimit, dailyFloor } = dailyLimitOf(rules, day);
  // A day's profit adds nothing to its buffer, which errs on the safe side.
  const buffer = dailyLimit && dailyFloor && lowerOf(dailyLimit, equityOf(day).minus(dailyFloor));
  return { dailyBase, dailyLimit, dailyFloor, dailyUsed: buffer && dailyLimit.minus(buffer), buffer };
}

/** The least buffer of some days, the latest on a tie, so that a day dated in the future hides no loss. */
export function leastBufferOf(rules: ParsedPlan, days: WalkedDay[]): DailyRoom {
  return days
    .map((day) => dailyRoomOf(rules, day))
    .reduce((least, day) => (day.buffer && least.buffer?.lt(day.buffer) ? least : day));
}

/** The one answer: the nearer of the two limits. */
export function roomWithin(
  rules: ParsedPlan,
  { buffer, dailyLimit }: DailyRoom,
  headroom: Decimal,
  mayTrade: boolean,
  warningPct: number,
): Room {
  const drawdown = { rule: 'drawdown' as Limit, unused: headroom, size: rules.maxDrawdown };
  const daily = buffer && dailyLimit && { rule: 'daily' as Limit, unused: buffer, size: dailyLimit };
  const nearer = daily?.unused.lt(headroom) ? daily : drawdown;
  const room = mayTrade ? Decimal.max(ZERO, nearer.unused) : ZERO;

  const threshold = fractionOf(warningPct);
  const warned = (daily ? [daily, drawdown] : [drawdown]).filter(({ unused, size }) =>
    unused.lte(size.times(threshold)),
  );

  return {
    room,
    roomShare: room.isZero() ? ZERO : room.div(nearer.size).clamp(0, 1),
    limitedBy: nearer.rule,
    warnedBy: warned.map(({ rule }) => rule),
  };
}
