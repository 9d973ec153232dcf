import type { Plan } from '@/domain/plan';
import type { Money } from '@/format/money';
import { differingSentences } from '@/format/planSentences';
import { transferableEdits } from '@/policy/ruleEdits';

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
