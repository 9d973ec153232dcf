import type { Plan } from '@/domain/plan';
import type { Challenge } from '@/domain/records';
import type { Money } from '@/format/money';
import { differingSentences } from '@/format/planSentences';
import { carriedRules } from '@/policy/carryEdits';
import { findPlan, type FirmPreset, type PresetPlan } from '@/presets';

import { readRules, type RulesDraft, rulesDraftOf } from './rulesDraft';

/** The trader's edits to one preset, as sentences, by whether they carried over to another. */
export type CarriedEdits = Record<'kept' | 'dropped', string[]>;

/** What steps 1 and 2 decide. */
export interface Origin extends Pick<Challenge, 'presetId' | 'planId' | 'firmName'> {
  rules: RulesDraft;
  carried: CarriedEdits | null;
}

export function customOrigin(own: Challenge | undefined, decimalSign: string): Origin {
  const rules = rulesDraftOf(own?.rules, decimalSign);
  return { presetId: null, planId: null, firmName: own?.firmName ?? '', rules, carried: null };
}

export function carriedEditsOf(own: Plan, from: Plan, to: Plan, money: Money): CarriedEdits {
  const carried = carriedRules(own, from, to);
  return {
    kept: differingSentences({ ...to, ...carried }, to, money),
    dropped: differingSentences(own, { ...from, ...carried }, money),
  };
}

/** A preset plan, with whatever the trader had changed in the one before. */
export function presetOrigin(
  firm: FirmPreset,
  plan: PresetPlan,
  before: Origin,
  decimalSign: string,
  money: Money,
): Origin {
  const from = findPlan(before.planId)?.rules;
  const own = from && { ...from, ...readRules(before.rules, decimalSign, money).parts };
  return {
    presetId: firm.id,
    firmName: firm.name,
    planId: plan.id,
    rules: rulesDraftOf({ ...plan.rules, ...(own && carriedRules(own, from, plan.rules)) }, decimalSign),
    carried: own && plan.id !== before.planId ? carriedEditsOf(own, from, plan.rules, money) : null,
  };
}
