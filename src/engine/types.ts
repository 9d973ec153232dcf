import type { Decimal } from '@/domain/money';
import type { Plan } from '@/domain/plan';
import type { Amount, Checkpoint, DayEntry, IdleSpan, LedgerItem } from '@/domain/records';

export interface ChallengeFacts {
  rules: Plan;
  startDate: string;
  /** In any order, at most one for each date. */
  entries: readonly DayEntry[];
  checkpoints?: readonly Checkpoint[];
  idleSpans?: readonly IdleSpan[];
  /** An idle span from the start to this date. */
  confirmedTo?: string | null;
  holdsOvernight?: boolean | null;
  isJoinedMidway?: boolean;
  /** Those that have yet to leave the account, or to be matched. */
  pendingPayouts?: readonly LedgerItem[];
  /** The firm's date. */
  today: string;
  warningPct: number;
}

export type Limit = 'daily' | 'drawdown';
export type Blocker = 'breach' | 'expired' | 'target' | 'days' | 'consistency' | 'bestDay' | 'openTrades';
export type RiskState = 'breached' | 'expired' | 'paused' | 'warning' | 'ok';

/** An amount that was logged, or one worked out from the later match that `explains` its date. */
export type WalkedAmount = Amount & { explainedBy?: Checkpoint };
export type Statement = WalkedAmount | Checkpoint;

export interface Breach {
  date: string;
  rule: Limit;
}

/** A value that reached a level. */
export interface Hit extends Breach {
  /** The walked date that holds the figure: the day before `date` for a hit at the reset. */
  loggedOn: string;
  statement: Statement;
  source: 'checkpoint' | 'day' | 'reset';
  value: Decimal;
  level: Decimal;
  /** It ends the day, not the account. */
  isPause: boolean;
  /** It is real only if the log had the day's opening balance right. */
  restsOnOpening: boolean;
}

/** docs/rules.md says when each arises and what clears it. */
export interface Doubt {
  date: string;
  reason:
    | 'noFloor'
    | 'noPeak'
    | 'low'
    | 'noDailyFloor'
    | 'atReset'
    | 'staleOpen'
    | 'partlyMatched'
    | 'unmatched'
    | 'payout'
    | 'futureIdle'
    | 'future';
}

/** The P&L of open trades, and the date and the statement that gave it. */
export interface OpenTrades {
  pnl: Decimal;
  date: string;
  statement: Statement;
}

/** Where a day stands at one moment. */
export interface Position {
  opening: Decimal;
  closedPnl: Decimal;
  balance: Decimal;
  /** False after a match that gave no result and may hold trades that the log lacks. */
  isResultKnown: boolean;
  open: OpenTrades | null;
}

export interface Match {
  checkpoint: Checkpoint;
  /** By the log just before it, and by the dashboard. */
  logged: Position;
  matched: Position;
  /** How far it moved the opening balance, or null when it did not. */
  movedBy: Decimal | null;
  /** The earlier sessions that the log lacks, since the match or the start before it. */
  unlogged: string[];
}

/** The little that the walk keeps of a date. Its position is the last. */
export interface WalkedDay extends Position {
  date: string;
  dayNumber: number;
  entry: DayEntry | null;
  /** In the order in which they count. */
  statements: Statement[];
  matches: Match[];
  /** It has an amount, or a match with a result other than 0. */
  isLogged: boolean;
  /** The trades that were open as it began, as last stated. */
  carried: OpenTrades | null;
  /** True too where the log cannot rule that out. */
  mayHaveCarried: boolean;
  /** Its last statement settled what is open. */
  isOpenKnown: boolean;
  /** The loss of the short sessions that share its daily limit: null for none. */
  sharedLoss: Decimal | null;
  isSharedLossKnown: boolean;
  matchedDailyFloor: Checkpoint['dailyFloor'];
  /** The lowest of its balances, its equities and its logged lows. */
  lowest: Decimal;
  /** As its last match gave it, else as it began. */
  openingFloor: Decimal;
  floor: Decimal;
}

/** All null with no daily limit. */
export interface DailyLimit {
  /** What the daily limit is measured from. */
  dailyBase: Decimal | null;
  dailyLimit: Decimal | null;
  dailyFloor: Decimal | null;
}

/** One row of the curve and of Day history. */
export interface Day extends WalkedDay, DailyLimit {
  /** Its last. */
  checkpoint: Checkpoint | null;
  /** How far its matches moved the opening balance in all, or null. */
  movedBy: Decimal | null;
  carriedPnl: Decimal | null;
  openPnl: Decimal | null;
  equity: Decimal;
  /** The first of its hits, and of its doubts, that still stands. */
  hit: Hit | null;
  doubt: Doubt['reason'] | null;
}

/** Every figure that a screen shows. docs/rules.md gives the formulas. */
export interface Standing {
  /** The earliest of the start date and all walked dates. */
  start: string;
  /** The later of the given date and the last walked one. Deadlines run to it. */
  today: string;
  /** The first that holds, in the order of `RiskState`. */
  state: RiskState;

  /** The account size. */
  startingBalance: Decimal;
  /** After the last walked date, like the next two. */
  balance: Decimal;
  /** Null with no trade open. */
  openPnl: Decimal | null;
  /** The balance plus the open P&L. */
  equity: Decimal;
  /** The closed result of the given date, or null until it is logged and known. */
  todayPnl: Decimal | null;

  /** The high from which a trailing floor hangs. */
  highWater: Decimal;
  /** The account size less the max drawdown. */
  startingFloor: Decimal;
  /** The account value at which the drawdown is used up. */
  floor: Decimal;
  /** The floor has reached the lock level. */
  floorLocked: boolean;
  /** The date on which the floor last rose, or null. */
  floorRaisedOn: string | null;
  /** What the firm shows until tonight, when today's profit has raised an end-of-day floor. Else null. */
  floorUntilTonight: Decimal | null;
  /** The lower of balance and equity, less the floor. */
  headroom: Decimal;

  /** These three are of the day that sets the buffer: see `DailyLimit`. */
  dailyBase: Decimal | null;
  dailyLimit: Decimal | null;
  dailyFloor: Decimal | null;
  /** How much of the daily limit is gone, 0 or more. Null with no limit. */
  dailyUsed: Decimal | null;
  /** What is left of the daily limit. Null with no limit. */
  buffer: Decimal | null;
  /** The higher of the floor and the daily floor: the account value to stay above. */
  stopLevel: Decimal;
  /** The open loss will hit the next day's limit at the reset. */
  hitAtReset: boolean;

  /** False after a breach, on a paused day and past the last day. */
  mayTrade: boolean;
  /** The lower of buffer and headroom, at least 0; 0 unless `mayTrade`. */
  room: Decimal;
  /** Room as a fraction, 0 to 1, of the limit that sets it. */
  roomShare: Decimal;
  /** The nearer limit; the drawdown on a tie. */
  limitedBy: Limit;
  /** The limits with no more than the warning threshold left. */
  warnedBy: Limit[];
  /** The first breach that stands, or null. */
  breach: Breach | null;
  /** The same, with the figure and the level that it hit. */
  breachHit: Hit | null;

  /** The account size plus the profit target, or null with no target. */
  targetBalance: Decimal | null;
  /** The lower of balance and equity, less the account size. */
  profit: Decimal;
  /** The profit, less whatever a `targetCap` rule leaves out. */
  countedProfit: Decimal;
  /** Counted profit over the target, 0 to 1. */
  targetProgress: Decimal;
  /** The days that count toward the minimum. */
  daysTraded: number;
  /** Trading days still to go. */
  daysNeeded: number;
  /** The larger of the best logged day and the latest that a checkpoint gives; at least 0. */
  bestDay: Decimal;
  /** The best day as a fraction of what the rule measures it against. Null unless both are above 0. */
  bestDayShare: Decimal | null;
  /** The largest best day that the rule allows now. Null with no rule, like the next two. */
  bestDayLimit: Decimal | null;
  consistencyOk: boolean | null;
  /** The biggest day that does not move the goal further away. */
  dayCap: Decimal | null;
  /** The further profit that meets both the target and the consistency rule. */
  profitNeeded: Decimal;
  /** Once today has reached `dayCap`: what would still be needed after making `profitNeeded` today. Else null. */
  neededIfMadeToday: Decimal | null;
  /** What stands in the way of a pass, in the order of `Blocker`. */
  blockers: Blocker[];

  /** The last date that the time limit allows, or null. */
  lastDay: string | null;
  /** Counting today: 1 on the last day, 0 or less after it. */
  daysLeft: number | null;
  /** Today is after the last day. */
  timeIsUp: boolean;
  /** The last date on which a trade keeps an idle account open, or null. */
  tradeBy: string | null;
  /** Counted like `daysLeft`. */
  daysLeftToTrade: number | null;

  /** The past sessions that no entry, checkpoint or confirmation accounts for: how many, the first and the last. */
  unloggedDays: number;
  firstUnlogged: string | null;
  lastUnlogged: string | null;
  /** Days that the figures cannot clear, in date order, with the future ones last. */
  doubts: Doubt[];
  /** Those that still bear on the room or on a breach. */
  liveDoubts: Doubt[];
  /** One for each walked date, in order. They are built when first read, which the list never does. */
  readonly days: Day[];
}
