import type { Clock } from '@/domain/clock';
import { laterOf } from '@/domain/dates';
import type { Challenge, Checkpoint, DayEntry, Records } from '@/domain/records';
import { evaluateChallenge, type Standing } from '@/engine';

import { firmDateOf } from './firmClock';
import type { Change } from './store';

/** A challenge with all that is derived from it. It stays the same object until one of its inputs changes. */
export interface ChallengeView {
  challenge: Challenge;
  standing: Standing;
  firmDate: string;
}

interface Inputs {
  entries: DayEntry[];
  checkpoints: Checkpoint[];
  firmDate: string;
  warningPct: number;
}

type Owned = { challengeId: string };

const groupings = new WeakMap<Owned[], Map<string, Owned[]>>();
const derivations = new WeakMap<Challenge, Inputs & { view: ChallengeView }>();

function ownedBy<Item extends Owned>(list: Item[], challengeId: string): Item[] {
  let groups = groupings.get(list);
  if (!groups) {
    groups = new Map();
    for (const item of list) {
      const group = groups.get(item.challengeId);
      if (group) group.push(item);
      else groups.set(item.challengeId, [item]);
    }
    groupings.set(list, groups);
  }
  return (groups.get(challengeId) ?? []) as Item[];
}

function sameItems(first: Owned[], second: Owned[]): boolean {
  return (
    first === second ||
    (first.length === second.length && first.every((item, index) => item === second[index]))
  );
}

function inputsOf(records: Records, { id, rules }: Challenge, clock: Clock): Inputs {
  return {
    entries: ownedBy(records.entries, id),
    checkpoints: ownedBy(records.checkpoints, id),
    firmDate: firmDateOf(rules, clock),
    warningPct: records.settings.warningPct,
  };
}

/** The one place that builds the engine's input. A finished challenge stands as of its last logged date. */
function derive(challenge: Challenge, { entries, checkpoints, firmDate, warningPct }: Inputs): ChallengeView {
  const { rules, startDate, confirmedTo, status } = challenge;
  const today =
    status === 'active'
      ? firmDate
      : [...entries, ...checkpoints].map(({ date }) => date).reduce(laterOf, startDate);
  const standing = evaluateChallenge({
    rules,
    startDate,
    entries,
    checkpoints,
    confirmedTo,
    today,
    warningPct,
  });
  return { challenge, standing, firmDate };
}

export function viewOf(records: Records, challenge: Challenge, clock: Clock): ChallengeView {
  const last = derivations.get(challenge);
  const inputs = inputsOf(records, challenge, clock);
  const isCurrent =
    last?.firmDate === inputs.firmDate &&
    last.warningPct === inputs.warningPct &&
    sameItems(last.entries, inputs.entries) &&
    sameItems(last.checkpoints, inputs.checkpoints);
  const view = isCurrent ? last.view : derive(challenge, inputs);
  derivations.set(challenge, { ...inputs, view });
  return view;
}

/** How a challenge would stand after a change. Forms pass the change that they save, so the two cannot differ. */
export function standingAfter(change: Change, records: Records, id: string, clock: Clock): Standing | null {
  // Other challenges' days cannot bear on it, and would be sifted again at each keystroke.
  const changed = change({ ...records, entries: ownedBy(records.entries, id) });
  const challenge = changed.challenges.find((each) => each.id === id);
  return challenge ? derive(challenge, inputsOf(changed, challenge, clock)).standing : null;
}
