import { addDays, daysBetween } from '@/domain/dates';
import type { Plan } from '@/domain/plan';

import type { Standing } from './types';

type Deadlines = Pick<Standing, 'lastDay' | 'daysLeft' | 'timeIsUp' | 'tradeBy' | 'daysLeftToTrade'>;

/** The last of `days` calendar days, where `firstDay` is day 1. */
export function lastDayOf(firstDay: string, days: number): string {
  return addDays(firstDay, days - 1);
}

export function deadlinesOf(
  plan: Plan,
  startDate: string,
  lastTradedOn: string | null,
  today: string,
): Deadlines {
  const { timeLimitDays, inactivityDays } = plan;
  const lastDay = timeLimitDays === null ? null : lastDayOf(startDate, timeLimitDays);
  const tradeBy = inactivityDays === null ? null : lastDayOf(lastTradedOn ?? startDate, inactivityDays);
  const daysUntil = (date: string | null): number | null =>
    date === null ? null : daysBetween(today, date) + 1;
  return {
    lastDay,
    daysLeft: daysUntil(lastDay),
    timeIsUp: lastDay !== null && today > lastDay,
    tradeBy,
    daysLeftToTrade: daysUntil(tradeBy),
  };
}
