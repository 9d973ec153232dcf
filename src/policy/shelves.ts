import type { Clock } from '@/domain/clock';
import type { Challenge, Records } from '@/domain/records';
import { type ChallengeView, viewOf } from '@/state/selectors';

import { hasJustEnded } from './dayChoice';
import { hasEnded, type Status, statusOf } from './status';

const RANKS: Record<Status, number> = { warning: 0, paused: 0, check: 0, ok: 1, breached: 2, expired: 2 };

export function activeViewsOf(records: Records, clock: Clock): ChallengeView[] {
  return records.challenges
    .filter(({ status }) => status === 'active')
    .map((each) => viewOf(records, each, clock));
}

/** The live challenges whose Gauge would offer "I didn't trade". */
export function unloggedViewsOf(records: Records, clock: Clock): ChallengeView[] {
  return activeViewsOf(records, clock).filter(({ challenge, standing }) => {
    const { concern } = statusOf(standing);
    return (
      concern?.kind === 'unlogged' &&
      !hasEnded(standing) &&
      !hasJustEnded(challenge.rules, clock, concern.date)
    );
  });
}

/** The home list: those that need attention, those that are OK, the ended and the finished, each newest first. */
export function shelvesOf(records: Records, clock: Clock): Record<'open' | 'archived', Challenge[]> {
  const newestFirst = [...records.challenges].reverse();
  const active = activeViewsOf(records, clock)
    .reverse()
    .map((view) => ({ ...view, rank: RANKS[statusOf(view.standing).status] }))
    .sort((first, second) => first.rank - second.rank);
  const finished = newestFirst.filter(({ status }) => status === 'passed' || status === 'failed');
  return {
    open: [...active.map(({ challenge }) => challenge), ...finished],
    archived: newestFirst.filter(({ status }) => status === 'archived'),
  };
}
