import type { Clock } from '@/domain/clock';
import { daysBetween, earlierOf } from '@/domain/dates';
import type { Hit } from '@/engine';
import type { LastWord } from '@/policy/freshness';
import type { Concern, Status } from '@/policy/status';

import { dayName, momentName, phoneDateOf, shortDayName } from './dates';
import type { Money } from './money';
import { counted, LIMIT_NAMES } from './words';

export const STATUS_WORDS: Record<Status, string> = {
  ok: 'OK',
  check: 'Check',
  warning: 'Warning',
  paused: 'Paused',
  breached: 'Breached',
  expired: 'Expired',
};

/** A concern in a few words, for the Gauge's prompt and the list's card. */
export function concernWords({ kind, date, count }: Concern, clock: Clock): string {
  const [day, days] = [dayName(date, clock), counted(count, 'day')];
  return {
    future: `${day} is in the future`,
    futureIdle: `“I didn't trade” runs to ${day}`,
    unmatched: 'Not matched yet',
    payout: 'Payout not matched yet',
    partlyMatched: 'Needs a new match',
    staleOpen: `Trades open since ${shortDayName(date, clock)}`,
    atReset: 'Limit may have been hit at reset',
    noDailyFloor: 'Daily floor not matched',
    hitAtReset: 'Open loss hits the limit at reset',
    unlogged: `${days} not logged`,
    noFloor: 'Floor not matched',
    noPeak: `Peak missing on ${count === 1 ? day : days}`,
    low: `Floor may have been hit on ${day}`,
    passEarned: 'Pass earned',
    idle: 'May be closed for inactivity',
    lastDay: count === 1 ? 'Last day today' : `${days} left`,
    tradeBy: `Trade by ${day}`,
  }[kind];
}

/** Where there is no prompt beside it, "Check" gives way to what needs checking. */
export function statusInWords(status: Status, concern: Concern | undefined, clock: Clock): string {
  return status === 'check' && concern ? concernWords(concern, clock) : STATUS_WORDS[status];
}

const SAID = { amount: 'Logged', match: 'Matched', idle: 'Confirmed' };

/** "Logged 14:05" if it was said today of today or last night, else "Matched Mon". */
export function freshnessWords(word: LastWord | undefined, clock: Clock): string {
  if (!word) return 'Nothing logged';
  const { kind, date, at } = word;
  const saidOn = at ? phoneDateOf(at, clock) : date;
  const isNews = saidOn === clock.date && daysBetween(date, saidOn) <= 1;
  if (isNews) return `${SAID[kind]} ${at ? momentName(at, clock) : 'today'}`;
  return `${SAID[kind]} ${shortDayName(earlierOf(saidOn, date), clock)}`;
}

/** The figure, and the level that it hit. */
export function hitSentence({ rule, source, value, level }: Hit, money: Money): string {
  const figure = { checkpoint: 'Matched equity', day: 'Equity', reset: 'At the reset, equity' }[source];
  return `${figure} of ${money.amount(value)} hit the ${LIMIT_NAMES[rule]} at ${money.level(level)}.`;
}
