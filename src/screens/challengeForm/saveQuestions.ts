import type { Question } from '@/components/Dialog';
import type { Plan } from '@/domain/plan';
import { questionAbout } from '@/editing/cautions';
import { moneyIn } from '@/format/money';
import { keyFigures } from '@/format/planFigures';

import type { FormState } from './formState';
import type { RulesReading } from './rulesDraft';

const STARTED_TODAY: Question = {
  title: 'Did it start today?',
  message: 'Missing days and any time limit count from that date.',
  yes: 'Yes, today',
  no: 'Change the date',
};

/** For the account after a pass, the same question confirms the limits. */
function noTargetQuestion({ purpose, draft }: FormState, plan: Plan): Question {
  const figures = keyFigures(plan, moneyIn(draft.currency)).map(({ label, value }) => `${label}: ${value}`);
  const message =
    purpose === 'nextAccount'
      ? `Check these on your new dashboard.\n\n${figures.join('\n')}`
      : 'You will see your room and floor, but no progress toward a pass.';
  return { title: 'No profit target?', message, yes: 'Save without a target', no: 'Keep editing' };
}

/** What the trader must agree to on Save. Nothing that is already stored is asked about again. */
export function saveQuestions(
  state: FormState,
  opening: FormState,
  { plan, cautions }: RulesReading,
): (Question | null)[] {
  const { isTrading, startDate, rules } = state.draft;
  const storedRules = state.purpose === 'edit' ? opening.draft.rules : undefined;
  return [
    isTrading && startDate === null ? STARTED_TODAY : null,
    rules === storedRules ? null : questionAbout(Object.values(cautions).map(({ message }) => message)),
    plan?.profitTarget === null && storedRules?.profitTarget !== '' ? noTargetQuestion(state, plan) : null,
  ];
}
