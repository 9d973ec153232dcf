// What is urgent: the one status of the Gauge and the list.
import type { Clock } from '@/domain/clock';
import type { Plan } from '@/domain/plan';
import type { Challenge, Records } from '@/domain/records';
import type { Doubt, RiskState, Standing } from '@/engine';
import { viewOf } from '@/state/selectors';

import { hasJustEnded } from './dayChoice';

/** Counting today. */
const URGENT_DAYS = 3;

export type Status = RiskState | 'check';

/** Something that keeps the app from saying "OK". */
export interface Concern {
  kind: Doubt['reason'] | 'hitAtReset' | 'unlogged' | 'passEarned' | 'idle' | 'lastDay' | 'tradeBy';
  /** The first day that it is about, or the deadline. */
  date: string;
  /** How many days it is about, or are left. */
  count: number;
}

/** Most serious first. */
function concernsOf(standing: Standing): Concern[] {
  const { today, hitAtReset, firstUnlogged, unloggedDays, liveDoubts } = standing;
  const { lastDay, daysLeft, tradeBy, daysLeftToTrade } = standing;
  const doubted = (kind: Doubt['reason']): Concern | undefined => {
    const [first, ...others] = liveDoubts.filter(({ reason }) => reason === kind);
    return first && { kind, date: first.date, count: others.length + 1 };
  };
  const due = (
    kind: Concern['kind'],
    date: string | null,
    count: number | null,
    within: number,
  ): Concern | null => (date !== null && count !== null && count <= within ? { kind, date, count } : null);

  const concerns: (Concern | null | undefined)[] = [
    doubted('future'),
    hitAtReset ? { kind: 'hitAtReset', date: today, count: 1 } : null,
    firstUnlogged ? { kind: 'unlogged', date: firstUnlogged, count: unloggedDays } : null,
    doubted('noFloor'),
    doubted('noPeak'),
    doubted('low'),
    due('passEarned', lastDay, daysLeft, 0),
    due('idle', tradeBy, daysLeftToTrade, 0),
    due('lastDay', lastDay, daysLeft, URGENT_DAYS),
    due('tradeBy', tradeBy, daysLeftToTrade, URGENT_DAYS),
  ];
  return concerns.filter((concern) => concern !== null && concern !== undefined);
}

/** Once a challenge has ended, only a day that is missing or misdated could change that. */
function couldReverse({ kind, date }: Concern, { breach }: Standing): boolean {
  return (
    kind === 'future' ||
    (kind === 'unlogged' && (!breach || (breach.rule === 'drawdown' && date < breach.date)))
  );
}

export function hasEnded({ state }: Standing): boolean {
  return state === 'breached' || state === 'expired';
}

export function isPassEarned({ timeIsUp, blockers }: Standing): boolean {
  return timeIsUp && blockers.length === 0;
}

const DEADLINES: Concern['kind'][] = ['passEarned', 'lastDay', 'tradeBy'];

/** A deadline, or a session that has only just ended: what even a trader who logs every day will meet. */
export function isRoutine({ kind, date }: Concern, rules: Plan, clock: Clock): boolean {
  return kind === 'unlogged' ? hasJustEnded(rules, clock, date) : DEADLINES.includes(kind);
}

/** Whether open trades moved a limit on days without a trade, so that "I didn't trade" would settle nothing. */
export function idleDaysMatter({ dailyStart, drawdownType }: Plan, { openPnl }: Standing): boolean {
  return openPnl !== null && (dailyStart !== 'balance' || drawdownType === 'intradayTrailing');
}

/** What the log leaves out that could overturn the verdict. */
export function doubtAboutPass(standing: Standing): Concern | undefined {
  return concernsOf(standing).find(
    ({ kind }) => !DEADLINES.includes(kind) && (kind !== 'unlogged' || standing.blockers.length === 0),
  );
}

/** The status, and the most serious concern. It is `ok` only when nothing is in question. */
export function statusOf(standing: Standing): { status: Status; concern: Concern | undefined } {
  const concern = concernsOf(standing).find((each) => !hasEnded(standing) || couldReverse(each, standing));
  return { status: standing.state === 'ok' && concern ? 'check' : standing.state, concern };
}

const RANKS: Record<Status, number> = { warning: 0, paused: 0, check: 0, ok: 1, breached: 2, expired: 2 };
const FINISHED_RANK = 3;

/** The home list: those that need attention, those that are OK, the ended and the finished, each newest first. */
export function shelvesOf(records: Records, clock: Clock): Record<'open' | 'archived', Challenge[]> {
  const newestFirst = [...records.challenges].reverse();
  const ranked = newestFirst
    .filter(({ status }) => status !== 'archived')
    .map((challenge) => ({
      challenge,
      rank:
        challenge.status === 'active'
          ? RANKS[statusOf(viewOf(records, challenge, clock).standing).status]
          : FINISHED_RANK,
    }));
  return {
    open: ranked.sort((first, second) => first.rank - second.rank).map(({ challenge }) => challenge),
    archived: newestFirst.filter(({ status }) => status === 'archived'),
  };
}
