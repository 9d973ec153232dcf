import type { Plan } from '@/domain/plan';
import type { Currency } from '@/domain/records';
import { moneyIn } from '@/format/money';
import { transferableEdits } from '@/policy/ruleEdits';
import type { Sequel } from '@/policy/sequels';
import { findFirm, findPlan, type FirmPreset, type PresetPlan } from '@/presets';

import { type ChallengeDraft, currenciesFor, type Origin } from './challengeDraft';
import { type EditTransfer, editTransferOf } from './editTransfer';
import { readRules, type RulesDraft, rulesDraftOf, withRuleChanges } from './rulesDraft';
import { type PlanSelection, selectedPlan } from '../plans/selection';

/** Step 2 only looks at a firm: the draft changes once a plan is picked. */
type Step = { name: 'firm' | 'rules' } | { name: 'plan'; firm: FirmPreset; selection: PlanSelection };

export interface FormState {
  purpose: 'new' | 'edit' | Sequel['kind'];
  decimalSign: string;
  draft: ChallengeDraft;
  /** The step on show, then those that Back leads to. */
  steps: [Step, ...Step[]];
  /** Each plan, and the Custom rules, as the trader left them. The latest is first. */
  visited: Origin[];
  editTransfer?: EditTransfer;
  /** The amounts that the ledger already holds, which Cost would add to. */
  otherCosts?: string[];
  /** It stays on offer whatever the firm, so that stored amounts are not relabelled. */
  storedCurrency?: Currency;
}

export type FormAction =
  | { type: 'editDetails'; changes: Partial<ChallengeDraft> }
  | { type: 'editRules'; changes: Partial<RulesDraft> }
  | { type: 'acceptRemedy'; texts: Record<string, string> }
  | { type: 'stepBack' }
  | { type: 'changeFirm' }
  | { type: 'changePlan' }
  | { type: 'pickFirm'; firm: FirmPreset }
  | { type: 'pickCustom' }
  | { type: 'narrowPlan'; firm: FirmPreset; selection: PlanSelection };

export type FormDispatch = (action: FormAction) => void;

const goTo = (state: FormState, step: Step): FormState => ({ ...state, steps: [step, ...state.steps] });

function planStepOf({ presetId, planId }: Origin): Step | undefined {
  const firm = findFirm(presetId);
  return firm && { name: 'plan', firm, selection: { programme: findPlan(planId)?.programme } };
}

/** From the rules, Back climbs as far as the step on which the form opened. */
function showRules(state: FormState): FormState {
  const above = [planStepOf(state.draft), { name: 'firm' } as const].filter((step) => step !== undefined);
  const top = above.findIndex(({ name }) => name === state.steps.at(-1)?.name);
  return { ...state, steps: [{ name: 'rules' }, ...above.slice(0, top + 1)] };
}

function adopt(state: FormState, origin: Origin, editTransfer?: EditTransfer): FormState {
  const { presetId, planId, firmName, rules, currency } = state.draft;
  const isOffered = currenciesFor(origin.presetId, state.storedCurrency).includes(currency);
  return showRules({
    ...state,
    draft: { ...state.draft, ...origin, currency: isOffered ? currency : 'USD' },
    visited: [{ presetId, planId, firmName, rules }, ...state.visited],
    editTransfer,
  });
}

/** A preset plan, with whatever the trader had changed in it before, and in the last plan. */
function adoptPlan(state: FormState, firm: FirmPreset, plan: PresetPlan): FormState {
  const { draft, decimalSign } = state;
  const origins = [draft, ...state.visited];
  function asEdited({ id, rules }: PresetPlan): Plan {
    const origin = origins.find(({ planId }) => planId === id);
    return { ...rules, ...(origin && readRules(origin.rules, decimalSign, draft.currency).parts) };
  }
  const last = findPlan(origins.find(({ planId }) => planId)?.planId) ?? plan;
  const own = asEdited(last);
  const rules = { ...asEdited(plan), ...transferableEdits(own, last.rules, plan.rules) };
  return adopt(
    state,
    { presetId: firm.id, firmName: firm.name, planId: plan.id, rules: rulesDraftOf(rules, decimalSign) },
    editTransferOf({ preset: last.rules, own }, { preset: plan.rules, own: rules }, moneyIn(draft.currency)),
  );
}

export function formReducer(state: FormState, action: FormAction): FormState {
  const { draft } = state;
  switch (action.type) {
    case 'editDetails':
      return { ...state, draft: { ...draft, ...action.changes } };
    case 'editRules':
      return { ...state, draft: { ...draft, rules: withRuleChanges(draft.rules, action.changes) } };
    case 'acceptRemedy': {
      // A preset's amounts come from its size, so another size is another plan.
      const [firm, preset] = [findFirm(draft.presetId), findPlan(draft.planId)];
      const size = action.texts.accountSize;
      const plan = firm && preset && selectedPlan(firm, { ...preset, size, phase: String(preset.phase) });
      if (plan) return adoptPlan(state, firm, plan);
      return formReducer(state, { type: 'editRules', changes: action.texts });
    }
    case 'stepBack': {
      const [, previous, ...earlier] = state.steps;
      return previous ? { ...state, steps: [previous, ...earlier] } : state;
    }
    case 'changeFirm':
      return state.steps[1]?.name === 'firm' && state.steps[0].name === 'plan'
        ? formReducer(state, { type: 'stepBack' })
        : goTo(state, { name: 'firm' });
    case 'changePlan':
      return goTo(state, planStepOf(draft) ?? { name: 'firm' });
    case 'pickFirm': {
      const isUnchanged =
        state.steps[1]?.name === 'rules' && draft.planId && action.firm.id === draft.presetId;
      return isUnchanged ? showRules(state) : goTo(state, { name: 'plan', firm: action.firm, selection: {} });
    }
    case 'pickCustom': {
      const custom = draft.presetId && state.visited.find(({ presetId }) => !presetId);
      return custom ? adopt(state, custom) : showRules(state);
    }
    case 'narrowPlan': {
      const { firm, selection } = action;
      const plan = selectedPlan(firm, selection);
      if (!plan) return { ...state, steps: [{ name: 'plan', firm, selection }, ...state.steps.slice(1)] };
      return plan.id === draft.planId ? showRules(state) : adoptPlan(state, firm, plan);
    }
  }
}
