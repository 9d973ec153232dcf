import type { Clock } from '@/domain/clock';
import { DAY_MS } from '@/domain/dates';
import type { Records } from '@/domain/records';
import { askForReview } from '@/services/storeReview';
import { changeSettings } from '@/state/changes';
import type { DayKey } from '@/state/logChanges';
import { viewOf } from '@/state/selectors';
import type { Store } from '@/state/store';

const LEAST_LOGGED_DAYS = 5;
const QUIET_DAYS = 90;

/** Whether to ask for a store review, now that `logged` has been saved. */
export function isReviewDue(records: Records, logged: DayKey, clock: Clock): boolean {
  const { loggedDayCount, lastReviewPromptAt } = records.settings;
  if (loggedDayCount < LEAST_LOGGED_DAYS) return false;
  if (lastReviewPromptAt && clock.now.getTime() - Date.parse(lastReviewPromptAt) < QUIET_DAYS * DAY_MS)
    return false;

  return records.challenges.every((challenge) => {
    const {
      standing: { breach },
      firmDate,
    } = viewOf(records, challenge, clock);
    if (!breach) return true;
    const today = [logged.date, clock.date, firmDate];
    return challenge.id !== logged.challengeId && !today.includes(breach.date);
  });
}

export function offerReview(store: Store, logged: DayKey, clock: Clock): void {
  const records = store.snapshot()?.records;
  if (!records || !isReviewDue(records, logged, clock)) return;
  void store.remember(changeSettings({ lastReviewPromptAt: clock.now.toISOString() })).then(askForReview);
}
