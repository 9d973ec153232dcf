import type { Clock } from '@/domain/clock';
import type { Challenge, Records } from '@/domain/records';
import { type ChallengeView, viewOf } from '@/state/selectors';

import { hasJustEnded } from './dayChoice';
import { hasEnded, type Status, statusOf } from './status';

const RANKS: Record<Status, number> = { warning: 0, paused: 1, check: 2, ok: 3, breached: 4, expired: 4 };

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

/** The home list: by status, then by the least share of room left, then by headroom. The finished come last. */
export function shelvesOf(records: Records, clock: Clock): Record<'open' | 'archived', Challenge[]> {
  const newestFirst = [...records.challenges].reverse();
  const active = activeViewsOf(records, clock)
    .map((view) => ({ ...view, rank: RANKS[statusOf(view.standing).status] }))
    .sort(
      (first, second) =>
        first.rank - second.rank ||
        first.standing.roomShare.cmp(second.standing.roomShare) ||
        first.standing.headroom.cmp(second.standing.headroom),
    );
  const finished = newestFirst.filter(({ status }) => status === 'passed' || status === 'failed');
  return {
    open: [...active.map(({ challenge }) => challenge), ...finished],
    archived: newestFirst.filter(({ status }) => status === 'archived'),
  };
}
