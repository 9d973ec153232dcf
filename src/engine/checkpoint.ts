import { Decimal, lowerOf, nonZero, ZERO } from '@/domain/money';
import type { Checkpoint, DayEntry } from '@/domain/records';

import { startingTrail, type Trail, trailAfter } from './floor';
import { hitOf } from './hit';
import type { ParsedPlan } from './parsedPlan';
import type { Hit } from './types';

/** What the walk carries from one date to the next. */
export interface Account {
  balance: Decimal;
  openPnl: Decimal | null;
  trail: Trail;
}

export interface Correction {
  /** As the day opened, by the dashboard. */
  account: Account;
  movedBy: Decimal | null;
  floorAtOpen: Decimal;
  hit: Hit | null;
  /** The log was wrong against the trader, so its drawdown breaches did not happen. */
  withdrawsBreaches: boolean;
  /** It gave the floor of a plan whose floor trails. */
  setsFloor: boolean;
  /** It moved the balance, and a floor that could have moved with it is unknown. */
  lacksFloor: boolean;
}

/** How much of its day's result a checkpoint's balance includes: none once that day has no entry. */
export function includedPnl({ dayPnl }: Checkpoint, entry: DayEntry | null | undefined): Decimal {
  return entry ? new Decimal(dayPnl) : ZERO;
}

/** Puts the dashboard's figures in place of the log's. */
export function correct(
  rules: ParsedPlan,
  logged: Account,
  checkpoint: Checkpoint,
  entry: DayEntry | null,
): Correction {
  const trails = rules.drawdownType !== 'static';
  const isIntraday = rules.drawdownType === 'intradayTrailing';
  const shown = new Decimal(checkpoint.balance);
  const dayPnl = includedPnl(checkpoint, entry);
  const opening = shown.minus(dayPnl);
  const movedBy = nonZero(opening.minus(logged.balance));
  const shownFloor = trails ? checkpoint.floor : null;

  const trailFrom = (high: Decimal): Trail => trailAfter(rules, startingTrail(rules), high);
  const stated = shownFloor ? trailFrom(rules.maxDrawdown.plus(shownFloor)) : logged.trail;
  const trail = trailAfter(rules, stated, isIntraday ? Decimal.max(opening, shown) : opening);

  const hit = hitOf(rules, checkpoint.date, 'checkpoint', 'drawdown', shown, trail.floor);
  const dayMayHaveRaisedIt = !dayPnl.isZero() && (isIntraday || trail.floor.eq(trailFrom(shown).floor));
  return {
    account: { balance: opening, openPnl: nonZero(checkpoint.openPnl), trail },
    movedBy,
    floorAtOpen: dayMayHaveRaisedIt ? lowerOf(logged.trail.floor, trail.floor) : trail.floor,
    hit,
    withdrawsBreaches: !hit && opening.minus(trail.floor).gt(logged.balance.minus(logged.trail.floor)),
    setsFloor: Boolean(shownFloor),
    lacksFloor: trails && !shownFloor && movedBy !== null && !trail.locked,
  };
}
