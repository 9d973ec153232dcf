import { byDate } from '@/domain/dates';
import { type Challenge, type DayEntry, outcomeOf, type Records } from '@/domain/records';
import { evaluateChallenge, type Standing, tradingDate } from '@/engine';
import { findPlan, type PresetPlan } from '@/presets';

/** A challenge with all that is derived from it. It stays the same object until one of its inputs changes. */
export interface ChallengeView {
  challenge: Challenge;
  /** In date order, like `standing.days`. */
  entries: DayEntry[];
  standing: Standing;
}

interface Derived {
  view: ChallengeView;
  storedEntries: DayEntry[];
  time: number;
  today: string;
  warningPct: number;
}

const groupings = new WeakMap<DayEntry[], Map<string, DayEntry[]>>();
const derivations = new WeakMap<Challenge, Derived>();

function entriesOf(entries: DayEntry[], challengeId: string): DayEntry[] {
  let groups = groupings.get(entries);
  if (!groups) {
    groups = new Map();
    for (const entry of entries) {
      const group = groups.get(entry.challengeId);
      if (group) group.push(entry);
      else groups.set(entry.challengeId, [entry]);
    }
    groupings.set(entries, groups);
  }
  return groups.get(challengeId) ?? [];
}

function sameItems(first: DayEntry[], second: DayEntry[]): boolean {
  return (
    first === second ||
    (first.length === second.length && first.every((item, index) => item === second[index]))
  );
}

/**
 * The `today` to give the engine. A finished challenge stands as of its last entry: the engine
 * takes the later of that and the date given.
 */
export function todayFor({ status, rules, startDate }: Challenge, now: Date): string {
  return status === 'active' ? tradingDate(now, rules.rollover) : startDate;
}

function derive(
  challenge: Challenge,
  storedEntries: DayEntry[],
  today: string,
  warningPct: number,
): ChallengeView {
  const entries = [...storedEntries].sort(byDate);
  const { rules, startDate } = challenge;
  return {
    challenge,
    entries,
    standing: evaluateChallenge({ rules, startDate, entries, today, warningPct }),
  };
}

export function viewOf(records: Records, challenge: Challenge, now: Date): ChallengeView {
  const last = derivations.get(challenge);
  const storedEntries = entriesOf(records.entries, challenge.id);
  const { warningPct } = records.settings;
  // Asking for a firm's date goes through Intl, which is slow on Hermes.
  const time = now.getTime();
  const today = last?.time === time ? last.today : todayFor(challenge, now);

  const isCurrent =
    last?.today === today && last.warningPct === warningPct && sameItems(last.storedEntries, storedEntries);
  const view = isCurrent ? last.view : derive(challenge, storedEntries, today, warningPct);
  derivations.set(challenge, { view, storedEntries, time, today, warningPct });
  return view;
}

/** The home list's groups, each with the newest first. */
export function shelvesOf({ challenges }: Records): Record<'active' | 'finished' | 'archived', Challenge[]> {
  const newestFirst = [...challenges].reverse();
  return {
    active: newestFirst.filter(({ status }) => status === 'active'),
    finished: newestFirst.filter(({ status }) => status === 'passed' || status === 'failed'),
    archived: newestFirst.filter(({ status }) => status === 'archived'),
  };
}

/** The phase that follows a passed one. */
export function nextPlanOf(challenge: Challenge): PresetPlan | undefined {
  return outcomeOf(challenge) === 'passed' ? findPlan(findPlan(challenge.planId)?.nextPlanId) : undefined;
}

/** An archived phase leads on only until the next one has been started. */
export function awaitsNextPhase({ challenges }: Records, challenge: Challenge): boolean {
  const next = nextPlanOf(challenge);
  if (!next) return false;
  const isStarted = challenges.some(
    ({ planId, createdAt }) => planId === next.id && createdAt >= challenge.createdAt,
  );
  return challenge.status === 'passed' || !isStarted;
}
