import { type ReactNode, useState } from 'react';

import { Bullets } from '@/components/Bullets';
import { Button } from '@/components/Button';
import { FormScreen } from '@/components/form/FormScreen';
import { AmountField, TextField } from '@/components/form/TextField';
import { Card, Section } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { phoneDecimalSign } from '@/format/device';
import { planName } from '@/format/words';
import { findFirm, findPlan, type FirmPreset, type PresetPlan } from '@/presets';
import type { ChallengeView } from '@/state/selectors';
import type { Change } from '@/state/store';

import { useForm } from '../shared/useForm';
import { Verification } from '../shared/Verification';
import { type ChallengeDraft, type ChallengeResult, presetOrigin, readChallenge } from './challengeDraft';
import { DetailsCard } from './DetailsCard';
import { FirmStep } from './FirmStep';
import { FoldedStep } from './FoldedStep';
import { PlanPreview } from './PlanPreview';
import { PlanStep } from './PlanStep';
import { bindRule, MainRules, MoreRules, type RuleFieldsProps } from './RuleFields';
import { rulesDraftOf } from './rulesDraft';

interface ChallengeFormProps {
  title: string;
  initial: ChallengeDraft;
  editing?: ChallengeView;
  now: Date;
  /** Shown above the rules. */
  notice?: ReactNode;
  changeFor(result: ChallengeResult): Change;
  /** Where to go once it is saved; back by default. */
  onSaved?(): void;
}

export function ChallengeForm({
  title,
  initial,
  editing,
  now,
  notice,
  changeFor,
  onSaved,
}: ChallengeFormProps): ReactNode {
  const [draft, setDraft] = useState(initial);
  const [step, setStep] = useState<'firm' | 'plan' | 'rules'>(
    initial.rules ? 'rules' : initial.presetId ? 'plan' : 'firm',
  );
  const [hasInput, setHasInput] = useState(false);
  const form = useForm(hasInput);

  const decimalSign = phoneDecimalSign();
  const firm = findFirm(draft.presetId);
  const rules = step === 'rules' ? draft.rules : null;
  const reading = rules && readChallenge(draft, rules, { now, decimalSign, editing });

  function edit(changes: Partial<ChallengeDraft>): void {
    setDraft((earlier) => ({ ...earlier, ...changes }));
    setHasInput(true);
  }

  function pickFirm(picked?: FirmPreset): void {
    // Picking the same again keeps what was typed.
    if (draft.rules && picked === firm) return setStep('rules');
    const own = editing?.challenge;
    const custom = {
      presetId: null,
      planId: null,
      firmName: own?.firmName ?? '',
      rules: rulesDraftOf(own?.rules, decimalSign),
    };
    setDraft({ ...draft, ...(picked ? presetOrigin(picked, undefined, decimalSign) : custom) });
    setStep(picked ? 'plan' : 'rules');
  }

  function pickPlan(plan: PresetPlan): void {
    if (firm && plan.id !== draft.planId) setDraft({ ...draft, ...presetOrigin(firm, plan, decimalSign) });
    setStep('rules');
  }

  async function save(): Promise<void> {
    if (await form.submit(reading?.result ? changeFor(reading.result) : null)) form.leave(onSaved);
  }

  const fields: RuleFieldsProps | null = rules &&
    reading && {
      rules,
      problems: reading.problems,
      onEdit: (changes) => edit({ rules: { ...rules, ...changes } }),
    };

  return (
    <FormScreen
      title={title}
      refusals={form.refusals}
      page={step}
      footer={reading && <Button label="Save" onPress={save} />}
    >
      {step === 'firm' ? (
        <FirmStep onPick={pickFirm} />
      ) : (
        <FoldedStep name="Firm" choice={firm?.name ?? 'Custom'} onChange={() => setStep('firm')} />
      )}
      {step === 'plan' && firm && <PlanStep firm={firm} current={findPlan(draft.planId)} onPick={pickPlan} />}
      {reading && fields && (
        <>
          {firm ? (
            <FoldedStep
              name="Plan"
              choice={planName(reading.parts.accountSize ?? '0', findPlan(draft.planId))}
              onChange={() => setStep('plan')}
            />
          ) : (
            <Section title="2. Your account">
              <Card gap="lg">
                <TextField
                  label="Firm name"
                  value={draft.firmName}
                  onChangeText={(firmName) => edit({ firmName })}
                  problem={reading.problems.firmName}
                />
                <AmountField label="Account size" {...bindRule(fields, 'accountSize')} />
              </Card>
            </Section>
          )}
          <Section title="3. Check the rules">
            {notice}
            {firm && (
              <Card>
                <Notice
                  icon="eye"
                  text="Compare these numbers with your dashboard. Firms change their rules often."
                />
                <Bullets lines={firm.notes} />
                <Verification firm={firm} now={now} />
              </Card>
            )}
            <MainRules {...fields} />
            <MoreRules {...fields} />
            <DetailsCard draft={draft} reading={reading} now={now} onEdit={edit} />
            <PlanPreview plan={reading.plan} />
          </Section>
        </>
      )}
    </FormScreen>
  );
}
