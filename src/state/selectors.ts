import type { Clock } from '@/domain/clock';
import { addDays, laterOf } from '@/domain/dates';
import { ownedBy } from '@/domain/ownership';
import { matchAfter } from '@/domain/payouts';
import type { Challenge, Checkpoint, DayEntry, LedgerItem, Records } from '@/domain/records';
import { type ChallengeFacts, evaluateChallenge, type Standing } from '@/engine';

import { firmDateOf } from './firmClock';
import type { Change } from './store';

/** A challenge with all that is derived from it. It stays the same object until one of its inputs changes. */
export interface ChallengeView {
  challenge: Challenge;
  facts: ChallengeFacts;
  standing: Standing;
  firmDate: string;
}

interface Inputs {
  entries: DayEntry[];
  checkpoints: Checkpoint[];
  ledger: LedgerItem[];
  firmDate: string;
  warningPct: number;
}

const derivations = new WeakMap<Challenge, Inputs & { view: ChallengeView }>();

function sameItems(first: object[], second: object[]): boolean {
  return (
    first === second ||
    (first.length === second.length && first.every((item, index) => item === second[index]))
  );
}

function inputsOf(records: Records, { id, rules }: Challenge, clock: Clock): Inputs {
  return {
    entries: ownedBy(records.entries, id),
    checkpoints: ownedBy(records.checkpoints, id),
    ledger: ownedBy(records.ledger, id),
    firmDate: firmDateOf(rules, clock),
    warningPct: records.settings.warningPct,
  };
}

/** A finished challenge stands as of the reset after its last record, which may have ended it. */
function dateToStandOn({ status, startDate }: Challenge, { entries, checkpoints, firmDate }: Inputs): string {
  if (status === 'active') return firmDate;
  const last = [...entries, ...checkpoints].map(({ date }) => date).reduce(laterOf, startDate);
  return last < firmDate ? addDays(last, 1) : last;
}

/** The one place that builds the engine's input. */
function derive(challenge: Challenge, inputs: Inputs): ChallengeView {
  const { entries, checkpoints, ledger, firmDate, warningPct } = inputs;
  const pendingPayouts = ledger.filter((item) => item.leavesAccount && !matchAfter(checkpoints, item));
  const today = dateToStandOn(challenge, inputs);
  const facts = { ...challenge, entries, checkpoints, pendingPayouts, today, warningPct };
  return { challenge, facts, standing: evaluateChallenge(facts), firmDate };
}

export function viewOf(records: Records, challenge: Challenge, clock: Clock): ChallengeView {
  const last = derivations.get(challenge);
  const inputs = inputsOf(records, challenge, clock);
  const isCurrent =
    last?.firmDate === inputs.firmDate &&
    last.warningPct === inputs.warningPct &&
    sameItems(last.entries, inputs.entries) &&
    sameItems(last.checkpoints, inputs.checkpoints) &&
    sameItems(last.ledger, inputs.ledger);
  const view = isCurrent ? last.view : derive(challenge, inputs);
  derivations.set(challenge, { ...inputs, view });
  return view;
}

/** How a challenge would stand after a change. Forms pass the change that they save, so the two cannot differ. */
export function standingAfter(change: Change, records: Records, id: string, clock: Clock): Standing | null {
  // Other challenges cannot bear on it, and would be sifted again at each keystroke.
  const challenges = records.challenges.filter((each) => each.id === id);
  const changed = change({ ...records, challenges, entries: ownedBy(records.entries, id) });
  const challenge = changed.challenges.find((each) => each.id === id);
  return challenge ? derive(challenge, inputsOf(changed, challenge, clock)).standing : null;
}
