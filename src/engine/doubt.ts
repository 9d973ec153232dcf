// What the log cannot show.
import type { Account } from './account';
import { isDailyFloorKnown } from './dailyLimit';
import { hits } from './hit';
import type { Doubt, WalkedDay } from './types';

export const isAboutFloor = ({ reason }: Doubt): boolean =>
  reason === 'noFloor' || reason === 'noPeak' || reason === 'low';

/** The walk's doubts, then those that depend on today. `current` is today and any later date. */
export function doubtsOf(account: Account, current: WalkedDay[]): Doubt[] {
  const { rules, facts, days, start, doubts } = account;
  const { today, isJoinedMidway, pendingPayouts = [], idleSpans = [] } = facts;
  const last = days.at(-1);
  const openSince = last?.open?.date ?? last?.date;
  const isStale = last && (!last.isOpenKnown || (last.open && last.open.date < today));

  const dates: Partial<Record<Doubt['reason'], string[]>> = {
    unmatched: isJoinedMidway && account.matches.length === 0 ? [start] : [],
    payout: pendingPayouts.map(({ date }) => date),
    staleOpen: isStale && openSince ? [openSince] : [],
    noDailyFloor: current.filter((day) => !isDailyFloorKnown(rules, day)).map(({ date }) => date),
    futureIdle: idleSpans.map(({ to }) => to).filter((date) => date >= today),
    future: current.map(({ date }) => date).filter((date) => date > today),
  };
  return doubts.concat(
    Object.entries(dates).flatMap(([reason, all]) => all.map((date) => ({ date, reason }) as Doubt)),
  );
}

/**
 * An unseen high cannot move a floor that has locked. It still may have locked it sooner, which matters if
 * the account has been down to the lock level since.
 */
export function liveDoubtsOf({ rules, days, trail }: Account, doubts: Doubt[]): Doubt[] {
  if (!trail.locked || doubts.length === 0) return doubts;
  const lastAtRisk = days.findLast(({ lowest }) => hits(rules, lowest, trail.floor))?.date ?? '';
  return doubts.filter((doubt) => !isAboutFloor(doubt) || doubt.date <= lastAtRisk);
}
