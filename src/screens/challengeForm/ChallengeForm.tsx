import { type ReactNode, useCallback, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { Button } from '@/components/Button';
import type { Question } from '@/components/Dialog';
import { FoldedStep } from '@/components/form/FoldedStep';
import { FormScreen } from '@/components/form/FormScreen';
import { Card } from '@/components/layout';
import { Notice } from '@/components/Notice';
import type { Clock } from '@/domain/clock';
import { questionAbout } from '@/editing/cautions';
import { type Edit, useDraft } from '@/editing/useDraft';
import { useForm } from '@/editing/useForm';
import { dayName } from '@/format/dates';
import { moneyIn } from '@/format/money';
import { useDecimalSign } from '@/input/decimalSign';
import type { ChallengeResult } from '@/policy/sequels';
import { findFirm, findPlan, type FirmPreset, type PresetPlan } from '@/presets';
import { standingAfter } from '@/state/selectors';
import type { Change } from '@/state/store';
import { useStore } from '@/state/StoreContext';

import { type ChallengeDraft, currenciesFor, readChallenge } from './challengeDraft';
import type { Purpose } from './DetailsCard';
import { FirmStep } from './FirmStep';
import { customOrigin, type Origin, presetOrigin } from './origin';
import { PlanStep } from './PlanStep';
import type { RulesDraft } from './rulesDraft';
import { RulesStep } from './RulesStep';
import type { PlanSelection } from '../plans/selection';
import type { ChallengeProps } from '../shared/forChallenge';

/** Step 2 only looks at a firm: the draft changes once a plan is picked. */
export type Step = 'firm' | { firm: FirmPreset; selection: PlanSelection } | 'rules';

const STARTED_TODAY: Question = {
  title: 'Did it start today?',
  message: 'Missing days and any time limit count from that date.',
  yes: 'Yes, today',
  no: 'Change the date',
};

interface ChallengeFormProps {
  id: string;
  title: string;
  subtitle?: string;
  purpose: Purpose;
  initial: { draft: ChallengeDraft; step: Step };
  editing?: ChallengeProps;
  clock: Clock;
  changeFor(result: ChallengeResult): Change;
  onSaved(draft: ChallengeDraft): void;
}

export function ChallengeForm({
  id,
  title,
  subtitle,
  purpose,
  initial,
  editing,
  clock,
  changeFor,
  onSaved,
}: ChallengeFormProps): ReactNode {
  const { records } = useStore();
  const decimalSign = useDecimalSign();
  const [draft, edit] = useDraft(() => initial.draft);
  const [step, setStep] = useState(initial.step);
  // The Custom rules while a preset is picked, and the other way round.
  const [putAside, setPutAside] = useState<Origin>(() => customOrigin(editing?.challenge, decimalSign));
  const { refusals, isSaving, submit } = useForm({ ...draft, carried: null });

  const editRules = useLatestCallback<Edit<RulesDraft>>((changes) =>
    edit({ rules: { ...draft.rules, ...changes } }),
  );

  const { presetId, planId, currency } = draft;
  const money = moneyIn(currency);
  const reading = readChallenge(draft, clock, decimalSign, editing?.challenge.startDate);
  const change = reading.result && changeFor(reading.result);
  const after = change && standingAfter(change, records, id, clock);

  function adopt(origin: Origin): void {
    const { firmName, rules, carried } = draft;
    if (!origin.presetId !== !presetId) setPutAside({ presetId, planId, firmName, rules, carried });
    edit({ ...origin, currency: currenciesFor(origin.presetId).includes(currency) ? currency : 'USD' });
    setStep('rules');
  }

  function pickFirm(firm?: FirmPreset): void {
    if (firm === findFirm(presetId)) setStep('rules');
    else if (firm) setStep({ firm, selection: {} });
    else adopt(putAside);
  }

  function pickPlan(firm: FirmPreset, plan: PresetPlan): void {
    adopt(presetOrigin(firm, plan, presetId ? draft : putAside, decimalSign, money));
  }

  const changeFirm = useCallback(() => setStep('firm'), []);
  const changePlan = useCallback(() => {
    const firm = findFirm(presetId);
    if (firm) setStep({ firm, selection: { programme: findPlan(planId)?.programme } });
  }, [presetId, planId]);

  const save = useLatestCallback(() => {
    const mayBeOlder = draft.isTrading && draft.startDate === null;
    const areRulesNew = !editing || draft.rules !== initial.draft.rules;
    const questions = [
      mayBeOlder ? STARTED_TODAY : null,
      areRulesNew ? questionAbout(reading.cautions) : null,
    ];
    void submit(change && { change, questions }, () => onSaved(draft));
  });

  const newBreach = editing && !editing.standing.breach && after?.breach;
  return (
    <FormScreen
      title={title}
      subtitle={subtitle}
      refusals={refusals}
      isSaving={isSaving}
      symbol={money.symbol}
      page={typeof step === 'string' ? step : 'plan'}
      footer={
        step === 'rules' && (
          <>
            {newBreach && (
              <Notice
                isNews
                tone="loss"
                icon="x-octagon"
                text={`These rules make ${dayName(newBreach.date, clock)} a breach.`}
              />
            )}
            <Button label="Save" onPress={save} />
          </>
        )
      }
    >
      {step === 'firm' && <FirmStep onPick={pickFirm} />}
      {typeof step === 'object' && (
        <>
          <Card>
            <FoldedStep name="Firm" choice={step.firm.name} onChange={changeFirm} />
          </Card>
          <PlanStep
            firm={step.firm}
            money={money}
            initial={step.selection}
            onPick={(plan) => pickPlan(step.firm, plan)}
          />
        </>
      )}
      {step === 'rules' && (
        <RulesStep
          purpose={purpose}
          draft={draft}
          reading={reading}
          after={after}
          editing={editing}
          clock={clock}
          edit={edit}
          editRules={editRules}
          onChangeFirm={changeFirm}
          onChangePlan={changePlan}
        />
      )}
    </FormScreen>
  );
}
