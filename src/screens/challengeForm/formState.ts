import { moneyIn } from '@/format/money';
import { transferableEdits } from '@/policy/ruleEdits';
import { findFirm, findPlan, type FirmPreset, type PresetPlan } from '@/presets';

import { type ChallengeDraft, currenciesFor } from './challengeDraft';
import { type EditTransfer, editTransferOf, type Origin } from './origin';
import { readRules, type RulesDraft, rulesDraftOf } from './rulesDraft';
import type { PlanSelection } from '../plans/selection';

/** Step 2 only looks at a firm: the draft changes once a plan is picked. */
export type Step = { name: 'firm' | 'rules' } | { name: 'plan'; firm: FirmPreset; selection: PlanSelection };

export type Purpose = 'new' | 'again' | 'edit';

export interface FormState {
  purpose: Purpose;
  decimalSign: string;
  draft: ChallengeDraft;
  step: Step;
  /** The Custom rules while a preset is picked, and the other way round. */
  putAside: Origin;
  editTransfer?: EditTransfer;
}

export type FormAction =
  | { type: 'editDetails'; changes: Partial<ChallengeDraft> }
  | { type: 'editRules'; changes: Partial<RulesDraft> }
  | { type: 'changeFirm' }
  | { type: 'changePlan' }
  | { type: 'pickFirm'; firm: FirmPreset }
  | { type: 'pickCustom' }
  | { type: 'pickPlan'; firm: FirmPreset; plan: PresetPlan };

export type FormDispatch = (action: FormAction) => void;

const goTo = (state: FormState, step: Step): FormState => ({ ...state, step });
const showRules = (state: FormState): FormState => goTo(state, { name: 'rules' });

function adopt(state: FormState, origin: Origin, editTransfer?: EditTransfer): FormState {
  const { presetId, planId, firmName, rules, currency } = state.draft;
  const isOffered = currenciesFor(origin.presetId).includes(currency);
  return showRules({
    ...state,
    draft: { ...state.draft, ...origin, currency: isOffered ? currency : 'USD' },
    putAside: !origin.presetId === !presetId ? state.putAside : { presetId, planId, firmName, rules },
    editTransfer,
  });
}

/** A preset plan, with whatever the trader had changed in the one before. */
function adoptPlan(state: FormState, firm: FirmPreset, plan: PresetPlan): FormState {
  const { draft, decimalSign } = state;
  const money = moneyIn(draft.currency);
  const before = draft.presetId ? draft : state.putAside;
  const from = findPlan(before.planId)?.rules;
  const own = from && { ...from, ...readRules(before.rules, decimalSign, money).parts };
  const rules = { ...plan.rules, ...(own && transferableEdits(own, from, plan.rules)) };
  return adopt(
    state,
    { presetId: firm.id, firmName: firm.name, planId: plan.id, rules: rulesDraftOf(rules, decimalSign) },
    own && plan.id !== before.planId ? editTransferOf(own, from, plan.rules, money) : undefined,
  );
}

export function formReducer(state: FormState, action: FormAction): FormState {
  const { draft } = state;
  switch (action.type) {
    case 'editDetails':
      return { ...state, draft: { ...draft, ...action.changes } };
    case 'editRules':
      return { ...state, draft: { ...draft, rules: { ...draft.rules, ...action.changes } } };
    case 'changeFirm':
      return goTo(state, { name: 'firm' });
    case 'changePlan': {
      const firm = findFirm(draft.presetId);
      const selection = { programme: findPlan(draft.planId)?.programme };
      return firm ? goTo(state, { name: 'plan', firm, selection }) : state;
    }
    case 'pickFirm':
      if (action.firm.id === draft.presetId) return showRules(state);
      return goTo(state, { name: 'plan', firm: action.firm, selection: {} });
    case 'pickCustom':
      return draft.presetId ? adopt(state, state.putAside) : showRules(state);
    case 'pickPlan':
      return adoptPlan(state, action.firm, action.plan);
  }
}
