import type { Blocker } from './types';

const MOST_SERIOUS_FIRST = ['breach', 'expired', 'target', 'days', 'consistency', 'bestDay'] as const;

/** What stands between the trader and a pass. One that was earned in time does not expire. */
export function blockersOf(
  unmet: Record<Exclude<Blocker, 'expired' | 'openTrades'>, boolean>,
  timeIsUp: boolean,
  loggedAfterLastDay: boolean,
): Blocker[] {
  const expired = timeIsUp && (loggedAfterLastDay || Object.values(unmet).includes(true));
  const holds = { ...unmet, expired };
  return MOST_SERIOUS_FIRST.filter((blocker) => holds[blocker]);
}
