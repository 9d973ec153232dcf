import type { Blocker } from './types';

interface PassConditions {
  breached: boolean;
  timeIsUp: boolean;
  loggedAfterLastDay: boolean;
  targetReached: boolean;
  enoughDays: boolean;
  consistent: boolean;
}

/** What stands between the trader and a pass, most serious first. */
export function blockersOf(conditions: PassConditions): Blocker[] {
  const { breached, timeIsUp, loggedAfterLastDay, targetReached, enoughDays, consistent } = conditions;
  const passEarnedInTime = !breached && targetReached && enoughDays && consistent && !loggedAfterLastDay;

  const blockers: Blocker[] = [];
  if (breached) blockers.push('breach');
  if (timeIsUp && !passEarnedInTime) blockers.push('expired');
  if (!targetReached) blockers.push('target');
  if (!enoughDays) blockers.push('days');
  if (!consistent) blockers.push('consistency');
  return blockers;
}
