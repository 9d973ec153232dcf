// Creating a challenge, on its own or from another: its next phase or account, a new attempt or a duplicate.
import type { Clock } from '@/domain/clock';
import { addDays } from '@/domain/dates';
import type { Plan } from '@/domain/plan';
import { type Challenge, outcomeOf, type Records } from '@/domain/records';
import { findPlan } from '@/presets';
import { editChallenge, inOrder } from '@/state/changes';
import { type Cost, putChallengeAndCost } from '@/state/cost';
import { firmDateOf } from '@/state/firmClock';
import { addIdleSpans } from '@/state/logChanges';
import { type ChallengeView, viewOf } from '@/state/selectors';
import type { Change } from '@/state/store';

import { transferableEdits } from './ruleEdits';
import { hasEnded } from './status';

/** How each kind leaves the challenge before it: archived with this outcome, or as it is. */
const ENDINGS = { nextPhase: 'passed', nextAccount: 'passed', again: 'failed', duplicate: null } as const;

const NOTHING_TO_PASS: Partial<Plan> = {
  profitTarget: null,
  minDays: 0,
  minDayProfit: null,
  consistencyPct: null,
  consistencyBasis: 'netProfit',
  timeLimitDays: null,
};

export interface Sequel {
  kind: keyof typeof ENDINGS;
  source: Challenge;
  /** The challenge whose rules it starts from. */
  basis: Challenge;
}

/** The evaluation that earned an account which has no plan of its own. */
function evaluationBehind(challenge: Challenge, challenges: Challenge[]): Challenge {
  const others = challenges.filter((each) => each !== challenge);
  const before = challenge.planId ? undefined : others.find(({ id }) => id === challenge.followsId);
  return before && outcomeOf(before) === 'passed' ? evaluationBehind(before, others) : challenge;
}

/** The one sequel that would replace a challenge, if any. An archived one leads on only once. */
export function successionOf(
  { challenges }: Records,
  { challenge, standing }: ChallengeView,
): Sequel['kind'] | null {
  const { id, status, planId } = challenge;
  if (status === 'archived' && challenges.some(({ followsId }) => followsId === id)) return null;
  const outcome = outcomeOf(challenge);
  if (outcome === 'passed') return findPlan(planId)?.nextPlanId ? 'nextPhase' : 'nextAccount';
  return outcome === 'failed' || hasEnded(standing) ? 'again' : null;
}

/** The sequel that a link asks for, if its source allows it. */
export function sequelOf(
  records: Records,
  sourceId: string | undefined,
  asked: string | undefined,
  clock: Clock,
): Sequel | undefined {
  const source = records.challenges.find(({ id }) => id === sourceId);
  const kind =
    source && (asked === 'duplicate' ? asked : successionOf(records, viewOf(records, source, clock)));
  if (!kind || kind !== asked) return undefined;
  return { kind, source, basis: kind === 'again' ? evaluationBehind(source, records.challenges) : source };
}

/** The challenge that a sequel archives, which frees its slot. */
export function replacedBy(sequel: Sequel | undefined): string | undefined {
  return sequel && ENDINGS[sequel.kind] ? sequel.source.id : undefined;
}

/** The challenge whose plan, rules and names a sequel starts with. */
export function templateOf({ kind, source, basis }: Sequel): Challenge {
  const template = { ...basis, nickname: source.nickname, holdsOvernight: source.holdsOvernight };
  const preset = findPlan(basis.planId);
  if (kind === 'nextAccount') {
    // A phase may trade less than the size that was sold.
    const accountSize = preset?.size ?? basis.rules.accountSize;
    return { ...template, planId: null, rules: { ...basis.rules, ...NOTHING_TO_PASS, accountSize } };
  }
  // After a failure in any phase, the firm sends the trader back to the first.
  const planIds = { nextPhase: preset?.nextPlanId, again: preset?.id.replace(/\d$/, '1'), duplicate: null };
  const next = findPlan(planIds[kind]);
  if (!preset || !next) return template;
  const rules = { ...next.rules, ...transferableEdits(basis.rules, preset.rules, next.rules) };
  return { ...template, planId: next.id, rules };
}

/** What the challenge form gathers. */
export interface ChallengeResult {
  details: Pick<
    Challenge,
    | 'presetId'
    | 'planId'
    | 'firmName'
    | 'nickname'
    | 'rules'
    | 'startDate'
    | 'currency'
    | 'isJoinedMidway'
    | 'holdsOvernight'
  >;
  cost: Omit<Cost, 'id'> | null;
  /** It starts today, by the phone or by the firm, and has had no trade. */
  isUntraded: boolean;
}

export function createChallenge(
  { id, details, cost, isUntraded, sequel }: ChallengeResult & { id: string; sequel?: Sequel },
  clock: Clock,
): Change {
  const outcome = sequel && ENDINGS[sequel.kind];
  const challenge: Challenge = {
    id,
    ...details,
    status: 'active',
    outcome: null,
    createdAt: clock.now.toISOString(),
    costItemId: null,
    followsId: replacedBy(sequel) ?? null,
    // To the trader, what follows a pass is the same account.
    number:
      outcome === 'passed' && details.nickname === sequel?.source.nickname ? sequel.source.number : undefined,
  };
  const firmDate = firmDateOf(details.rules, clock);
  return inOrder(
    putChallengeAndCost(challenge, cost && { ...cost, id }),
    // An account bought in the evening has already missed a session, which is not one to log.
    isUntraded &&
      details.startDate < firmDate &&
      addIdleSpans(id, [{ from: details.startDate, to: addDays(firmDate, -1) }]),
    outcome && editChallenge(sequel.source.id, { status: 'archived', outcome }),
  );
}
