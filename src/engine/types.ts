import type { Decimal } from '@/domain/money';
import type { Plan } from '@/domain/plan';
import type { DayEntry } from '@/domain/records';

export type DayFigures = Pick<
  DayEntry,
  'date' | 'closedPnl' | 'equityPeak' | 'equityLow' | 'countsAsTradingDay'
>;

export interface ChallengeFacts {
  rules: Plan;
  startDate: string;
  /** In any order, at most one for each date. */
  entries: readonly DayFigures[];
  /** The firm's date. */
  today: string;
  warningPct: number;
}

export type Limit = 'daily' | 'drawdown';
export type Blocker = 'breach' | 'expired' | 'target' | 'days' | 'consistency';
export type RiskState = 'breached' | 'expired' | 'paused' | 'warning' | 'ok';

export interface Breach {
  date: string;
  rule: Limit;
}

export interface Doubt {
  date: string;
  reason: 'noPeak' | 'low';
}

export interface DayClose {
  date: string;
  balance: Decimal;
  floor: Decimal;
}

/** Every figure that a screen shows. docs/rules.md defines each one. */
export interface Standing {
  /** The later of the given date and the last entry's. */
  today: string;
  state: RiskState;

  balance: Decimal;
  net: Decimal;
  highWater: Decimal;
  startingFloor: Decimal;
  floor: Decimal;
  floorLocked: boolean;
  lockedOn: string | null;
  /** A peak is missing and the floor has not locked, so the real floor may be higher. */
  floorIsBestCase: boolean;
  headroom: Decimal;

  openingBalance: Decimal;
  /** Today's closed loss as a positive amount; 0 on a winning day or with no entry. */
  lostToday: Decimal;
  dailyLimit: Decimal | null;
  buffer: Decimal | null;

  /** False after a breach, on a paused day and past the last day. */
  mayTrade: boolean;
  room: Decimal;
  /** Room as a fraction, 0 to 1, of the limit that sets it. */
  roomShare: Decimal;
  limitedBy: Limit;
  warnedBy: Limit[];
  breach: Breach | null;

  targetBalance: Decimal;
  countedProfit: Decimal;
  targetProgress: Decimal;
  daysTraded: number;
  /** Trading days still to go. */
  daysNeeded: number;
  bestDay: Decimal;
  bestDayLimit: Decimal | null;
  consistencyOk: boolean | null;
  profitNeeded: Decimal;
  dayCap: Decimal | null;
  blockers: Blocker[];

  lastDay: string | null;
  /** Counting today: 1 on the last day, 0 or less after it. */
  daysLeft: number | null;
  timeIsUp: boolean;
  tradeBy: string | null;
  /** Counted like `daysLeft`. */
  daysLeftToTrade: number | null;

  doubts: Doubt[];
  days: DayClose[];
}
