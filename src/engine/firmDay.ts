import { addDays, DAY_MS, MINUTE_MS, utcDateOf, utcMidnight } from '@/domain/dates';
import type { Plan } from '@/domain/plan';
import { zoneReading } from '@/domain/zones';

type Rollover = Plan['rollover'];

function readingAt(time: number, rollover: Rollover): number {
  return zoneReading(rollover?.zone ?? null, time);
}

/** How long after its calendar midnight a trading day opens. From 12:00 on, it opens the evening before. */
function openingOffset(rollover: Rollover): number {
  if (!rollover) return 0;
  const sinceMidnight = Date.parse(`1970-01-01T${rollover.time}:00Z`);
  return sinceMidnight < DAY_MS / 2 ? sinceMidnight : sinceMidnight - DAY_MS;
}

/** The first instant at which the firm's clock reads this date's opening time, or has skipped past it. */
export function dayOpensAt(date: string, rollover: Rollover): Date {
  const opening = utcMidnight(date).getTime() + openingOffset(rollover);
  const utcOffsetAt = (time: number): number => readingAt(time, rollover) - time;

  // The clocks may change near the opening: start from the earliest instant that either offset allows.
  let time = opening - Math.max(utcOffsetAt(opening - DAY_MS), utcOffsetAt(opening + DAY_MS));
  while (readingAt(time, rollover) < opening) time += MINUTE_MS;
  return new Date(time);
}

/** The firm's date at an instant. */
export function tradingDate(now: Date, rollover: Rollover): string {
  const date = utcDateOf(readingAt(now.getTime(), rollover) - openingOffset(rollover));
  // When the clocks go back over the rollover, the day that has opened stays open.
  const nextDate = addDays(date, 1);
  return dayOpensAt(nextDate, rollover) <= now ? nextDate : date;
}

/** The first instant after `now` that has a later date. */
export function nextRollover(now: Date, rollover: Rollover): Date {
  return dayOpensAt(addDays(tradingDate(now, rollover), 1), rollover);
}
