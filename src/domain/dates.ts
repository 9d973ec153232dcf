export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export function utcMidnight(date: string): Date {
  return new Date(dayNumberOf(date) * DAY_MS);
}

export function utcDateOf(time: number): string {
  return new Date(time).toISOString().slice(0, 10);
}

const dayNumbers = new Map<string, number>();

/** Whole days since 1970. The one place that parses a `YYYY-MM-DD` string: once, as UTC, whose days are all 24 hours. */
export function dayNumberOf(date: string): number {
  let day = dayNumbers.get(date);
  if (day === undefined) dayNumbers.set(date, (day = Date.parse(date) / DAY_MS));
  return day;
}

export function dateOfDayNumber(day: number): string {
  return utcDateOf(day * DAY_MS);
}

/** Day 2 was a Saturday. */
export function isWeekendNumber(day: number): boolean {
  return (day + 5) % 7 < 2;
}

export function addDays(date: string, days: number): string {
  return dateOfDayNumber(dayNumberOf(date) + days);
}

export function daysBetween(from: string, to: string): number {
  return dayNumberOf(to) - dayNumberOf(from);
}

export function earlierOf(first: string, second: string): string {
  return first < second ? first : second;
}

export function laterOf(first: string, second: string): string {
  return first > second ? first : second;
}

export function byDate(first: { date: string }, second: { date: string }): number {
  return first.date < second.date ? -1 : Number(first.date > second.date);
}
