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

type EditedPreset = Record<'preset' | 'own', Plan>;

export function editTransferOf(from: EditedPreset, to: EditedPreset, money: Money): EditTransfer {
  const edits = transferableEdits(from.own, from.preset, to.preset);
  return {
    applied: differingSentences(to.own, to.preset, money),
    replaced: differingSentences(from.own, { ...from.preset, ...edits }, money),
  };
}
