import type { Day, DayStart, Standing } from './types';

/** From the end, where nearly every search finds its day. */
export function lastDayThat(days: Day[], holds: (day: Day) => unknown): Day | undefined {
  for (let index = days.length - 1; index >= 0; index -= 1) {
    const day = days[index];
    if (day && holds(day)) return day;
  }
  return undefined;
}

/** The days after a date, which are at the end. */
export function daysAfter(days: Day[], date: string): Day[] {
  const last = lastDayThat(days, (each) => each.date <= date);
  return last ? days.slice(days.lastIndexOf(last) + 1) : days;
}

export function dayOn({ days }: Pick<Standing, 'days'>, date: string | null | undefined): Day | undefined {
  const day = date ? lastDayThat(days, (each) => each.date <= date) : undefined;
  return day?.date === date ? day : undefined;
}

/** How any date opens by the log, whether or not it was walked. */
export function openingOn(
  { days, startingBalance }: Standing,
  date: string,
): Pick<DayStart, 'opening' | 'carriedPnl'> {
  const day = lastDayThat(days, (each) => each.date <= date);
  return day?.date === date
    ? day
    : { opening: day?.balance ?? startingBalance, carriedPnl: day?.openPnl ?? null };
}
