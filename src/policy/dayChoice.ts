// Which of the firm's days a trader can mean.
import type { Clock } from '@/domain/clock';
import { addDays, MINUTE_MS } from '@/domain/dates';
import type { Plan } from '@/domain/plan';
import type { Challenge } from '@/domain/records';
import { dayOn, isSession, stepSession } from '@/engine';
import { findFirm } from '@/presets';
import { opensAt } from '@/state/firmClock';
import type { ChallengeView } from '@/state/selectors';

/** Long enough to sleep through a session's end and log it over breakfast. */
const JUST_ENDED_MS = 8 * 60 * MINUTE_MS;

export function hasJustEnded(rules: Plan, clock: Clock, date: string): boolean {
  return clock.now.getTime() - opensAt(rules, clock, addDays(date, 1)).getTime() < JUST_ENDED_MS;
}

/** Futures markets shut at the weekend. Other firms may let crypto trade through it. */
export function canBeTraded({ rules, presetId }: Challenge, date: string): boolean {
  return isSession(rules, date) || findFirm(presetId)?.market !== 'futures';
}

/** The day to log, or two between which only the trader can choose. */
export function daysToOffer({ challenge, standing, firmDate }: ChallengeView, clock: Clock): string[] {
  const { rules } = challenge;
  const previous = stepSession(rules, firmDate, -1);
  if (!canBeTraded(challenge, firmDate)) return [previous];
  // While the phone still shows its date, a trader calls a logged session "today" too.
  const isStillInMind = !dayOn(standing, previous)?.entry || previous === clock.date;
  const mayBePrevious =
    !isSession(rules, firmDate) ||
    standing.lastUnlogged === previous ||
    (isStillInMind && hasJustEnded(rules, clock, previous));
  return mayBePrevious ? [previous, firmDate] : [firmDate];
}

/** Whether a new amount for this date may be one more trade, not a correction. */
export function isCurrentDay(
  { challenge: { rules }, firmDate }: ChallengeView,
  clock: Clock,
  date: string,
): boolean {
  return stepSession(rules, date, 1) > firmDate || hasJustEnded(rules, clock, date);
}

/** The first later session with no entry, or null when that is in the future. */
export function nextFreeSession(
  { challenge, standing, firmDate }: ChallengeView,
  after: string,
): string | null {
  let date = stepSession(challenge.rules, after, 1);
  for (const day of standing.days)
    if (day.entry && day.date === date) date = stepSession(challenge.rules, date, 1);
  return date <= firmDate ? date : null;
}
