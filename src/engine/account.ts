// What the walk holds as it goes, and the sessions that it has heard nothing of.
import { dateOfDayNumber, dayNumberOf, earlierOf } from '@/domain/dates';
import type { Decimal } from '@/domain/money';

import { startingTrail, type Trail } from './floor';
import type { ParsedPlan } from './parsedPlan';
import { isSessionNumber } from './sessions';
import type { ChallengeFacts, Doubt, Hit, Match, WalkedDay } from './types';

export interface Account {
  rules: ParsedPlan;
  facts: ChallengeFacts;
  /** The earliest of the start date and all walked dates. */
  start: string;
  /** In day numbers. A span that reaches today was tapped under a wrong clock, and hides nothing. */
  idle: { from: number; to: number }[];
  days: WalkedDay[];
  matches: Match[];
  trail: Trail;
  /** The lowest that the floor can have been on the day being walked. A low may be from any time of that day. */
  floorForLows: Decimal;
  /** Those that stand so far: a later match may withdraw them. */
  hits: Hit[];
  doubts: Doubt[];
}

export function openAccount(rules: ParsedPlan, facts: ChallengeFacts, firstDate = facts.startDate): Account {
  const { startDate, idleSpans = [], confirmedTo, today } = facts;
  const start = earlierOf(startDate, firstDate);
  const spans = [
    ...idleSpans.filter(({ to }) => to < today),
    ...(confirmedTo ? [{ from: start, to: confirmedTo }] : []),
  ];
  const idle = spans.map(({ from, to }) => ({ from: dayNumberOf(from), to: dayNumberOf(to) }));
  const trail = startingTrail(rules);
  return {
    rules,
    facts,
    start,
    idle,
    days: [],
    matches: [],
    trail,
    floorForLows: trail.floor,
    hits: [],
    doubts: [],
  };
}

/** The sessions from one day up to before another that are neither logged nor idle. Day numbers spare a Date for each. */
export function unloggedBetween({ rules, days, idle }: Account, first: number, end: number): string[] {
  const unlogged: string[] = [];
  let index = days.length - 1;
  for (let number = end - 1; number >= first; number -= 1) {
    while ((days[index]?.dayNumber ?? 0) > number) index -= 1;
    const day = days[index];
    if ((day?.dayNumber === number && day.isLogged) || !isSessionNumber(rules, number)) continue;
    if (!idle.some(({ from, to }) => from <= number && number <= to)) unlogged.push(dateOfDayNumber(number));
  }
  return unlogged.reverse();
}

/** A match accounts for every session before its own. */
export function unloggedSinceMatch(account: Account, end: number): string[] {
  return unloggedBetween(account, dayNumberOf(account.matches.at(-1)?.checkpoint.date ?? account.start), end);
}
