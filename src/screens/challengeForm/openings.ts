// The state in which the form opens, for each way into it.
import { costItemOf, otherCostsOf } from '@/domain/ledger';
import type { Challenge, LedgerItem } from '@/domain/records';
import { moneyIn } from '@/format/money';
import { amountText } from '@/input/amount';
import { type Sequel, templateOf } from '@/policy/sequels';
import { findFirm, findPlan } from '@/presets';

import type { ChallengeDraft } from './challengeDraft';
import { editTransferOf } from './editTransfer';
import { formReducer, type FormState } from './formState';
import { rulesDraftOf } from './rulesDraft';
import { type PlanSelection, selectedPlan } from '../plans/selection';

/** A blank form, or one with a challenge's plan, rules and names. */
function openAtRules(
  purpose: FormState['purpose'],
  template: Partial<Challenge>,
  decimalSign: string,
  details?: Partial<ChallengeDraft>,
): FormState {
  const { presetId = null, planId = null, firmName = '', nickname = '', currency = 'USD' } = template;
  const rules = rulesDraftOf(template.rules, decimalSign);
  const copied = { presetId, planId, firmName, nickname, currency, holdsOvernight: template.holdsOvernight };
  return {
    purpose,
    decimalSign,
    draft: { ...copied, rules, cost: '', costType: 'fee', startDate: null, isTrading: false, ...details },
    steps: [{ name: 'rules' }],
    visited: [{ presetId: null, planId: null, firmName, rules }],
  };
}

/** With as much as was chosen in the directory. */
export function openNew(firmId: string | undefined, chosen: PlanSelection, decimalSign: string): FormState {
  const blank = openAtRules('new', {}, decimalSign);
  const firm = findFirm(firmId);
  if (!firm) return { ...blank, steps: [{ name: 'firm' }] };
  const size = selectedPlan(firm, { ...chosen, phase: '1' })?.size;
  return formReducer(blank, { type: 'narrowPlan', firm, selection: { ...chosen, size } });
}

export function openSequel(sequel: Sequel, ledger: LedgerItem[], decimalSign: string): FormState {
  const { kind, source, basis } = sequel;
  const template = templateOf(sequel);
  const [from, to] = [basis, template].map(({ planId, rules }) => {
    const preset = findPlan(planId)?.rules;
    return preset && { preset, own: rules };
  });
  const fee = costItemOf(ledger, source) ?? otherCostsOf(ledger, source).find(({ type }) => type === 'fee');
  const cost = kind === 'duplicate' ? amountText(fee?.amount, decimalSign) : '';
  const opening = openAtRules(kind, template, decimalSign, { cost });
  // A futures firm's drawdown changes on funding, and a wrong type would show room that is not there.
  if (kind === 'nextAccount' && findFirm(source.presetId)?.market === 'futures') {
    return formReducer(opening, { type: 'editRules', changes: { drawdownType: undefined, lockLevel: '' } });
  }
  return { ...opening, editTransfer: from && to && editTransferOf(from, to, moneyIn(source.currency)) };
}

export function openEdit(challenge: Challenge, ledger: LedgerItem[], decimalSign: string): FormState {
  const cost = amountText(costItemOf(ledger, challenge)?.amount, decimalSign);
  return {
    ...openAtRules('edit', challenge, decimalSign, { startDate: challenge.startDate, cost }),
    otherCosts: otherCostsOf(ledger, challenge).map(({ amount }) => amount),
    storedCurrency: challenge.currency,
  };
}
