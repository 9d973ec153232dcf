// What is urgent: the one status of the Gauge and the list.
import type { Doubt, RiskState, Standing } from '@/engine';

/** Counting today. */
const URGENT_DAYS = 3;

export type Status = RiskState | 'check';

/** Something that keeps the app from saying "OK". */
export interface Concern {
  kind: Doubt['reason'] | 'hitAtReset' | 'unlogged' | 'idle' | 'passEarned' | 'lastDay' | 'tradeBy';
  /** The first day that it is about, or the deadline. */
  date: string;
  /** How many days it is about, or are left. */
  count: number;
}

/** A match settles the days before it too, so what needs one comes before the days that are not logged. */
const MOST_SERIOUS_FIRST: Concern['kind'][] = [
  'future',
  'futureIdle',
  'unmatched',
  'hitAtReset',
  'partlyMatched',
  'staleOpen',
  'unlogged',
  'atReset',
  'noDailyFloor',
  'noFloor',
  'noPeak',
  'low',
  'payout',
  'idle',
];

function due(
  kind: Concern['kind'],
  date: string | null,
  count: number | null,
  within: number,
): Concern | undefined {
  return date !== null && count !== null && count <= within ? { kind, date, count } : undefined;
}

/** What puts the figures in question, most serious first. */
function concernsOf(standing: Standing): Concern[] {
  const { today, hitAtReset, firstUnlogged, unloggedDays, liveDoubts, tradeBy, daysLeftToTrade } = standing;
  const found: Partial<Record<Concern['kind'], Concern>> = { idle: due('idle', tradeBy, daysLeftToTrade, 0) };
  if (hitAtReset) found.hitAtReset = { kind: 'hitAtReset', date: today, count: 1 };
  if (firstUnlogged) found.unlogged = { kind: 'unlogged', date: firstUnlogged, count: unloggedDays };
  for (const { reason: kind, date } of liveDoubts) (found[kind] ??= { kind, date, count: 0 }).count += 1;
  return MOST_SERIOUS_FIRST.flatMap((kind) => found[kind] ?? []);
}

function deadlineOf({ lastDay, daysLeft, tradeBy, daysLeftToTrade }: Standing): Concern | undefined {
  const isTradeOverdue = daysLeftToTrade !== null && daysLeftToTrade <= 0;
  return (
    due('passEarned', lastDay, daysLeft, 0) ??
    due('lastDay', lastDay, daysLeft, URGENT_DAYS) ??
    due('tradeBy', isTradeOverdue ? null : tradeBy, daysLeftToTrade, URGENT_DAYS)
  );
}

/** Once a challenge has ended, only a missing or misdated day, or a missing match, could change that. */
function couldReverse({ kind, date }: Concern, { breachHit }: Standing): boolean {
  if (kind === 'future') return true;
  if (!breachHit) return kind === 'unlogged';
  if (!breachHit.restsOnOpening) return false;
  if (kind === 'unlogged' || kind === 'partlyMatched') return date < breachHit.date;
  return kind === 'payout' || kind === 'unmatched';
}

export function hasEnded({ state }: Standing): boolean {
  return state === 'breached' || state === 'expired';
}

export interface Assessment {
  /** It is `ok` only when nothing is in question or due. */
  status: Status;
  /** The most serious thing that puts the figures in question. */
  concern: Concern | undefined;
  /** The nearest deadline, which leaves the figures exact. */
  deadline: Concern | undefined;
  /** Every rule is met, and nothing is in question. */
  isPassSafe: boolean;
}

export function statusOf(standing: Standing): Assessment {
  const { state, blockers, buffer, headroom } = standing;
  const isOver = hasEnded(standing);
  const concern = concernsOf(standing).find((each) => !isOver || couldReverse(each, standing));
  const deadline = isOver ? undefined : deadlineOf(standing);
  // Past a limit with no hit, the figure is only a guess from an old one.
  const isUnproven = state === 'warning' && concern && (buffer?.lt(0) || headroom.lt(0));
  const status = isUnproven || (state === 'ok' && (concern ?? deadline)) ? 'check' : state;
  return { status, concern, deadline, isPassSafe: blockers.length === 0 && !concern };
}
