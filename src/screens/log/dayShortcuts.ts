import { addDays, isWeekend, phoneDateOf } from '@/domain/dates';
import type { Challenge } from '@/domain/records';
import { tradingDate } from '@/engine';
import { findFirm } from '@/presets';

export interface DayShortcuts {
  /** The firm's date: no later one can be logged. */
  latest: string;
  /** What "today" means: two dates on an evening when the firm's next day has begun. */
  todays: [string] | [string, string];
  previous(date: string): string;
  /** Null when the next day is in the future. */
  next(date: string): string | null;
}

export function dayShortcuts({ rules, presetId }: Challenge, now: Date): DayShortcuts {
  const latest = tradingDate(now, rules.rollover);
  const skipsWeekends = findFirm(presetId)?.market === 'futures';

  function step(date: string, days: 1 | -1): string {
    const stepped = addDays(date, days);
    return skipsWeekends && isWeekend(stepped) ? step(stepped, days) : stepped;
  }

  const today = step(addDays(latest, 1), -1);
  return {
    latest,
    todays: today > phoneDateOf(now) ? [step(today, -1), today] : [today],
    previous: (date) => step(date, -1),
    next: (date) => (step(date, 1) <= latest ? step(date, 1) : null),
  };
}
