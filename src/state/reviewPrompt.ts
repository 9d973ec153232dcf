import { DAY_MS, phoneDateOf } from '@/domain/dates';
import type { DayEntry, Records } from '@/domain/records';
import { tradingDate } from '@/engine';

import { viewOf } from './selectors';

const LEAST_LOGGED_DAYS = 5;
const QUIET_DAYS = 90;

/** Whether to ask for a store review, now that `logged` has been saved. */
export function isReviewDue(records: Records, logged: DayEntry, now: Date): boolean {
  const { loggedDayCount, lastReviewPromptAt } = records.settings;
  if (loggedDayCount < LEAST_LOGGED_DAYS) return false;
  if (lastReviewPromptAt && now.getTime() - Date.parse(lastReviewPromptAt) < QUIET_DAYS * DAY_MS)
    return false;

  return records.challenges.every((challenge) => {
    const { breach } = viewOf(records, challenge, now).standing;
    if (!breach) return true;
    const today = [logged.date, phoneDateOf(now), tradingDate(now, challenge.rules.rollover)];
    return challenge.id !== logged.challengeId && !today.includes(breach.date);
  });
}
