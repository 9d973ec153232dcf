import { byDate } from '@/domain/dates';
import { Decimal, decimalOrNull, ZERO } from '@/domain/money';

import { limitHit } from './breach';
import { doubtAbout } from './doubt';
import { startingTrail, type Trail, trailAfter } from './floor';
import { countsTowardMinimum } from './minimumDays';
import type { Rules } from './rules';
import type { Breach, DayClose, DayFigures, Doubt } from './types';

export interface History {
  balance: Decimal;
  trail: Trail;
  lockedOn: string | null;
  breach: Breach | null;
  lastPausedOn: string | null;
  lastTradedOn: string | null;
  lastPnl: Decimal;
  daysTraded: number;
  winningDays: Decimal[];
  doubts: Doubt[];
  days: DayClose[];
}

/** The one pass over a challenge's entries, in date order. */
export function walk(rules: Rules, entries: readonly DayFigures[]): History {
  const isIntraday = rules.plan.drawdownType === 'intradayTrailing';
  const history: History = {
    balance: rules.accountSize,
    trail: startingTrail(rules),
    lockedOn: null,
    breach: null,
    lastPausedOn: null,
    lastTradedOn: null,
    lastPnl: ZERO,
    daysTraded: 0,
    winningDays: [],
    doubts: [],
    days: [],
  };

  for (const { date, closedPnl, equityPeak, equityLow, countsAsTradingDay } of [...entries].sort(byDate)) {
    const { balance: opening, trail: atOpen } = history;
    const pnl = new Decimal(closedPnl);
    const close = opening.plus(pnl);
    const won = pnl.isPositive() && !pnl.isZero();
    const low = decimalOrNull(equityLow);

    // Only a winning day can close on a new high.
    let trail = won ? trailAfter(rules, atOpen, close) : atOpen;
    if (isIntraday && equityPeak !== null) trail = trailAfter(rules, trail, new Decimal(equityPeak));

    if (history.breach === null) {
      const worst = low?.lt(close) ? low : won ? null : close;
      const hit = limitHit(rules, {
        opening,
        close,
        worst,
        floorAtOpen: atOpen.floor,
        floorAtClose: trail.floor,
      });
      if (hit === 'pause') history.lastPausedOn = date;
      else if (hit) history.breach = { date, rule: hit };
    }

    const doubt = isIntraday && doubtAbout(rules, equityPeak !== null, low, atOpen, trail);
    if (doubt) history.doubts.push({ date, reason: doubt });
    if (trail.locked && !atOpen.locked) history.lockedOn = date;
    if (won) history.winningDays.push(pnl);
    if (!pnl.isZero()) history.lastTradedOn = date;
    if (countsTowardMinimum(rules, pnl, countsAsTradingDay)) history.daysTraded += 1;

    history.balance = close;
    history.trail = trail;
    history.lastPnl = pnl;
    history.days.push({ date, balance: close, floor: trail.floor });
  }
  return history;
}
