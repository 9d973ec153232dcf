// The days on which a plan's market is open.
import { dateOfDayNumber, dayNumberOf, isWeekendNumber } from '@/domain/dates';
import type { Plan } from '@/domain/plan';

import holidays from './futuresHolidays.json';

type Market = Pick<Plan, 'weekends' | 'holidays'>;

const [CLOSED, SHORT] = [new Set(holidays.closed.map(dayNumberOf)), new Set(holidays.short.map(dayNumberOf))];

export const isFutures = (market: Market): boolean =>
  market.holidays === 'futures' || market.holidays === 'futuresJoined';

export function isSessionNumber(market: Market, day: number): boolean {
  return (market.weekends || !isWeekendNumber(day)) && !(isFutures(market) && CLOSED.has(day));
}

export function isSession(market: Market, date: string): boolean {
  return isSessionNumber(market, dayNumberOf(date));
}

function stepSessionNumber(market: Market, from: number, step: 1 | -1): number {
  let day = from + step;
  while (!isSessionNumber(market, day)) day += step;
  return day;
}

/** The session after a date, or the one before it. */
export function stepSession(market: Market, date: string, step: 1 | -1): string {
  return dateOfDayNumber(stepSessionNumber(market, dayNumberOf(date), step));
}

export function sharesDailyLimit(market: Market, date: string): boolean {
  return firstJoinedSession(market, dayNumberOf(date)) < dayNumberOf(date);
}

/** The first of the short sessions that share a day's limit, or the day itself. */
export function firstJoinedSession(market: Market, day: number): number {
  if (market.holidays !== 'futuresJoined') return day;
  const previous = stepSessionNumber(market, day, -1);
  return SHORT.has(previous) ? firstJoinedSession(market, previous) : day;
}
