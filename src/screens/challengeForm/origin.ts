import type { Plan } from '@/domain/plan';
import type { Challenge } from '@/domain/records';
import type { Money } from '@/format/money';
import { differingSentences } from '@/format/planSentences';
import { transferableEdits } from '@/policy/ruleEdits';

import { type RulesDraft, rulesDraftOf } from './rulesDraft';

/** What steps 1 and 2 decide. */
export interface Origin extends Pick<Challenge, 'presetId' | 'planId' | 'firmName'> {
  rules: RulesDraft;
}

export function customOrigin(own: Challenge | undefined, decimalSign: string): Origin {
  const rules = rulesDraftOf(own?.rules, decimalSign);
  return { presetId: null, planId: null, firmName: own?.firmName ?? '', rules };
}

/** The trader's edits to one preset, as sentences, by what became of them on another. */
export type EditTransfer = Record<'applied' | 'replaced', string[]>;

export function editTransferOf(own: Plan, from: Plan, to: Plan, money: Money): EditTransfer {
  const edits = transferableEdits(own, from, to);
  return {
    applied: differingSentences({ ...to, ...edits }, to, money),
    replaced: differingSentences(own, { ...from, ...edits }, money),
  };
}
