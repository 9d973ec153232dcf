export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** The one place that parses a `YYYY-MM-DD` string. UTC has no daylight saving, so its days are all 24 hours. */
export function utcMidnight(date: string): Date {
  return new Date(`${date}T00:00:00Z`);
}

export function utcDateOf(time: number): string {
  return new Date(time).toISOString().slice(0, 10);
}

/** What the phone's clock reads at an instant, as if that reading were UTC. */
export function phoneReading(time: number): number {
  return time - new Date(time).getTimezoneOffset() * MINUTE_MS;
}

export function phoneDateOf(instant: Date): string {
  return utcDateOf(phoneReading(instant.getTime()));
}

/** Date pickers take instants. Noon is on the right date whatever daylight saving does. */
export function phoneNoon(date: string): Date {
  const day = utcMidnight(date);
  return new Date(day.getUTCFullYear(), day.getUTCMonth(), day.getUTCDate(), 12);
}

export function addDays(date: string, days: number): string {
  return utcDateOf(utcMidnight(date).getTime() + days * DAY_MS);
}

export function daysBetween(from: string, to: string): number {
  return (utcMidnight(to).getTime() - utcMidnight(from).getTime()) / DAY_MS;
}

export function isWeekend(date: string): boolean {
  return utcMidnight(date).getUTCDay() % 6 === 0;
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
