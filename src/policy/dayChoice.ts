// Which of the firm's days a trader can mean.
import type { Clock } from '@/domain/clock';
import { addDays, MINUTE_MS } from '@/domain/dates';
import type { Plan } from '@/domain/plan';
import { dayOn, isFutures, isSession, stepSession } from '@/engine';
import { opensAt } from '@/state/firmClock';
import type { ChallengeView } from '@/state/selectors';

/** Long enough to sleep through a session's end and log it over breakfast. */
const JUST_ENDED_HOURS = 8;
/** A session this young is seldom the one that is being logged. */
const JUST_BEGUN_HOURS = 2;
/** Under a day, so that a trader who logs at the same time daily is never asked. */
const STILL_IN_MIND_HOURS = 16;

const hoursSince = (instant: Date | string, { now }: Clock): number =>
  (now.getTime() - new Date(instant).getTime()) / (60 * MINUTE_MS);

export function hasJustEnded(rules: Plan, clock: Clock, date: string, hours = JUST_ENDED_HOURS): boolean {
  return hoursSince(opensAt(rules, clock, addDays(date, 1)), clock) < hours;
}

/** Futures markets shut on their closed days. Other firms may let crypto trade through a weekend. */
export function canBeTraded(rules: Plan, date: string): boolean {
  return isSession(rules, date) || !isFutures(rules);
}

/** The day to log, or two between which only the trader can choose. */
export function daysToOffer(
  { challenge: { rules }, standing, firmDate }: ChallengeView,
  clock: Clock,
): string[] {
  const previous = stepSession(rules, firmDate, -1);
  if (!canBeTraded(rules, firmDate)) return [previous];
  const day = dayOn(standing, previous);
  // What was logged during a session may not have been its last word.
  const mayHaveMore =
    !day?.isLogged ||
    hasJustEnded(rules, clock, previous, JUST_BEGUN_HOURS) ||
    day.statements.some(({ at }) => !at || hoursSince(at, clock) < STILL_IN_MIND_HOURS);
  const mayBePrevious =
    !isSession(rules, firmDate) ||
    standing.lastUnlogged === previous ||
    (mayHaveMore && hasJustEnded(rules, clock, previous) && !dayOn(standing, firmDate)?.entry);
  return mayBePrevious ? [previous, firmDate] : [firmDate];
}

/** The first later session that is not logged, or null when that is in the future. */
export function nextFreeSession(
  { challenge, standing, firmDate }: ChallengeView,
  after: string,
): string | null {
  let date = stepSession(challenge.rules, after, 1);
  for (const day of standing.days)
    if (day.isLogged && day.date === date) date = stepSession(challenge.rules, date, 1);
  return date <= firmDate ? date : null;
}
