import { addDays, daysBetween } from '@/domain/dates';

import type { ParsedPlan } from './parsedPlan';
import type { Standing } from './types';

type Deadlines = Pick<Standing, 'lastDay' | 'daysLeft' | 'timeIsUp' | 'tradeBy' | 'daysLeftToTrade'>;

interface Dates {
  start: string;
  lastTraded: string;
  lastMatched: string;
  today: string;
}

export function lastDayOf({ timeLimitDays }: ParsedPlan, start: string): string | null {
  return timeLimitDays === null ? null : addDays(start, timeLimitDays - 1);
}

export function deadlinesOf(rules: ParsedPlan, { start, lastTraded, lastMatched, today }: Dates): Deadlines {
  const { inactivityDays } = rules;
  const lastDay = lastDayOf(rules, start);
  const idleUntil = inactivityDays === null ? null : addDays(lastTraded, inactivityDays - 1);
  // An account that was still open after that date has had a trade that the log lacks.
  const tradeBy = idleUntil !== null && idleUntil >= lastMatched ? idleUntil : null;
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
