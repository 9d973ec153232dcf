import type { ReactNode } from 'react';

import { Bullets } from '@/components/Bullets';
import { FoldedStep } from '@/components/form/FoldedStep';
import { TextField } from '@/components/form/TextField';
import { Card, Divider, Section } from '@/components/layout';
import { Notice } from '@/components/Notice';
import type { Clock } from '@/domain/clock';
import type { Standing } from '@/engine';
import { moneyIn } from '@/format/money';
import { planName } from '@/format/names';
import { findFirm, findPlan, type FirmPreset } from '@/presets';

import type { ChallengeReading } from './challengeDraft';
import { DetailsCard } from './DetailsCard';
import type { FormDispatch, FormState } from './formState';
import { EditOutlook, KeyNumbers, PlanInWords, TransferNotice } from './previews';
import { RuleFields } from './RuleFields';
import { RemedyButton, Typed } from './RuleInputs';
import { Verification } from '../plans/Verification';
import type { ChallengeProps } from '../shared/forChallenge';

function FirmNotes({ firm, clock }: { firm: FirmPreset; clock: Clock }): ReactNode {
  return (
    <Section title="Notes">
      <Card>
        <Bullets lines={firm.notes} />
        <Verification firm={firm} clock={clock} />
      </Card>
    </Section>
  );
}

interface RulesStepProps {
  state: FormState;
  reading: ChallengeReading;
  after: Standing | null;
  editing: ChallengeProps | undefined;
  clock: Clock;
  dispatch: FormDispatch;
}

/** Step 3. What only the trader knows comes first, since Save is in reach from the start. */
export function RulesStep({ state, reading, after, editing, clock, dispatch }: RulesStepProps): ReactNode {
  const { draft } = state;
  const { plan, parts, problems } = reading;
  const firm = findFirm(draft.presetId);
  const preset = findPlan(draft.planId);
  const money = moneyIn(draft.currency);
  const form = { rules: draft.rules, reading, dispatch };
  const sizeCaution = preset && reading.cautions.accountSize;

  return (
    <>
      <Card gap="sm">
        <FoldedStep
          name="Firm"
          choice={firm?.name ?? 'Custom'}
          onChange={() => dispatch({ type: 'changeFirm' })}
        />
        {preset && (
          <FoldedStep
            name="Plan"
            choice={planName(parts.accountSize ?? '0', preset, money)}
            onChange={() => dispatch({ type: 'changePlan' })}
          />
        )}
        {sizeCaution && (
          <Notice isNews tone="warning" icon="alert-triangle" text={sizeCaution.message}>
            {sizeCaution.remedy && <RemedyButton {...sizeCaution.remedy} dispatch={dispatch} />}
          </Notice>
        )}
        <Divider />
        {preset && <KeyNumbers plan={{ ...preset.rules, ...parts }} money={money} />}
        {!firm && (
          <TextField
            label="Firm name"
            value={draft.firmName}
            onChangeText={(firmName) => dispatch({ type: 'editDetails', changes: { firmName } })}
            problem={problems.firmName}
          />
        )}
        {!preset && <Typed rule="accountSize" form={form} />}
      </Card>
      {state.editTransfer && <TransferNotice {...state.editTransfer} />}
      {editing && <EditOutlook view={editing} plan={plan} after={after} />}
      <DetailsCard
        state={state}
        reading={reading}
        lastDay={after?.lastDay}
        clock={clock}
        dispatch={dispatch}
      />
      <Section title="Rules">
        {state.purpose === 'nextAccount' && (
          <Notice
            tone="warning"
            text="These are your last account's limits. Check them on your new dashboard."
          />
        )}
        <RuleFields isCustom={!firm} form={form} />
        {plan && <PlanInWords plan={plan} money={money} fresh={editing ? null : after} />}
      </Section>
      {firm && preset && <FirmNotes firm={firm} clock={clock} />}
    </>
  );
}
