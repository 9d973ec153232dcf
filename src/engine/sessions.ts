import { dateOfDayNumber, dayNumberOf, isWeekendNumber } from '@/domain/dates';
import type { Plan } from '@/domain/plan';

import type { Day, Standing } from './types';

type Week = Pick<Plan, 'weekends'>;

const isSessionNumber = ({ weekends }: Week, day: number): boolean => weekends || !isWeekendNumber(day);

export function isSession(week: Week, date: string): boolean {
  return isSessionNumber(week, dayNumberOf(date));
}

/** The session after a date, or the one before it. */
export function stepSession(week: Week, date: string, step: 1 | -1): string {
  let day = dayNumberOf(date) + step;
  while (!isSessionNumber(week, day)) day += step;
  return dateOfDayNumber(day);
}

/** The sessions from `from` to `to` with no entry. In day numbers: a Date for each would double the engine's time. */
export function unloggedSessions(
  week: Week,
  days: Day[],
  from: string,
  to: string,
): Pick<Standing, 'unloggedDays' | 'firstUnlogged' | 'lastUnlogged'> {
  const unlogged: number[] = [];
  let next = dayNumberOf(from);
  const skipTo = (logged: number): void => {
    for (; next < logged; next += 1) if (isSessionNumber(week, next)) unlogged.push(next);
    next = logged + 1;
  };
  const end = dayNumberOf(to) + 1;
  for (const { date, entry } of days) {
    const day = dayNumberOf(date);
    if (entry && day >= next && day < end) skipTo(day);
  }
  skipTo(end);

  const dateOf = (day: number | undefined): string | null =>
    day === undefined ? null : dateOfDayNumber(day);
  return {
    unloggedDays: unlogged.length,
    firstUnlogged: dateOf(unlogged[0]),
    lastUnlogged: dateOf(unlogged.at(-1)),
  };
}
