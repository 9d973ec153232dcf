import { earlierOf, laterOf, phoneDateOf } from '@/domain/dates';
import { amountField, firmNameField, nicknameField } from '@/domain/fields';
import type { Challenge } from '@/domain/records';
import { tradingDate } from '@/engine';
import { dayName } from '@/format/dates';
import { createFieldReader, type Problems } from '@/format/fieldReader';
import type { FirmPreset, PresetPlan } from '@/presets';
import type { ChallengeView } from '@/state/selectors';

import { readRules, type RuleProblems, type RulesDraft, rulesDraftOf, type RulesReading } from './rulesDraft';

/** What steps 1 and 2 decide. */
export interface Origin extends Pick<Challenge, 'presetId' | 'planId' | 'firmName'> {
  /** Null until a preset's plan is picked. */
  rules: RulesDraft | null;
}

export interface ChallengeDraft extends Origin {
  nickname: string;
  cost: string;
  /** Null follows the default. */
  startDate: string | null;
}

export const BLANK_DRAFT: ChallengeDraft = {
  presetId: null,
  planId: null,
  firmName: '',
  rules: null,
  nickname: '',
  cost: '',
  startDate: null,
};

export function presetOrigin(firm: FirmPreset, plan: PresetPlan | undefined, decimalSign: string): Origin {
  return {
    presetId: firm.id,
    firmName: firm.name,
    planId: plan?.id ?? null,
    rules: plan ? rulesDraftOf(plan.rules, decimalSign) : null,
  };
}

export type DetailProblems = Problems<'firmName' | 'nickname' | 'cost' | 'startDate'>;

export type ChallengeResult = Pick<
  Challenge,
  'presetId' | 'planId' | 'firmName' | 'nickname' | 'rules' | 'startDate'
> & { cost: string | null };

export interface ChallengeReading extends RulesReading {
  problems: RuleProblems & DetailProblems;
  /** The start date as the picker holds it, and the latest that it offers. */
  start: { text: string; latest: string };
  /** Null while there is any problem. */
  result: ChallengeResult | null;
}

interface Context {
  now: Date;
  decimalSign: string;
  editing?: ChallengeView;
}

export function readChallenge(draft: ChallengeDraft, rules: RulesDraft, context: Context): ChallengeReading {
  const { now, decimalSign, editing } = context;
  const firstEntryDate = editing?.entries[0]?.date;
  const { plan, parts, problems: ruleProblems } = readRules(rules, decimalSign);
  const read = createFieldReader<keyof DetailProblems>(decimalSign);

  const dates = [phoneDateOf(now), tradingDate(now, parts.rollover ?? null)] as const;
  const start = {
    text: draft.startDate ?? earlierOf(...dates),
    latest: laterOf(laterOf(...dates), editing?.challenge.startDate ?? ''),
  };
  const startDate = read.date('startDate', start.text, start.latest);
  if (startDate && firstEntryDate && startDate > firstEntryDate) {
    read.refuse('startDate', `Cannot be after the first logged day, ${dayName(firstEntryDate, now)}`);
  }
  const firmName = read.value('firmName', firmNameField, draft.firmName.trim());
  const nickname = read.value('nickname', nicknameField, draft.nickname.trim());
  const cost = read.optionalAmount('cost', amountField, draft.cost);

  const isWhole =
    plan && startDate && !read.problems.startDate && firmName && nickname !== undefined && cost !== undefined;
  const { presetId, planId } = draft;
  return {
    problems: { ...ruleProblems, ...read.problems },
    plan,
    parts,
    start,
    result: isWhole ? { presetId, planId, firmName, nickname, rules: plan, startDate, cost } : null,
  };
}
