import type { ReactNode } from 'react';

import { Bullets } from '@/components/Bullets';
import { FoldedStep } from '@/components/form/FoldedStep';
import { TextField } from '@/components/form/TextField';
import { Card, Divider, Section } from '@/components/layout';
import type { Clock } from '@/domain/clock';
import type { Edit } from '@/editing/useDraft';
import type { Standing } from '@/engine';
import { moneyIn } from '@/format/money';
import { planName } from '@/format/names';
import { findFirm, findPlan, type FirmPreset } from '@/presets';

import type { ChallengeDraft, ChallengeReading } from './challengeDraft';
import { DetailsCard, type Purpose } from './DetailsCard';
import { CarriedNotice, EditOutlook, KeyNumbers, PlanInWords } from './previews';
import { bind, RuleFields, Typed } from './RuleFields';
import type { RulesDraft } from './rulesDraft';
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
  purpose: Purpose;
  draft: ChallengeDraft;
  reading: ChallengeReading;
  after: Standing | null;
  editing: ChallengeProps | undefined;
  clock: Clock;
  edit: Edit<ChallengeDraft>;
  editRules: Edit<RulesDraft>;
  onChangeFirm(): void;
  onChangePlan(): void;
}

/** Step 3. What only the trader knows comes first, since Save is in reach from the start. */
export function RulesStep(props: RulesStepProps): ReactNode {
  const { purpose, draft, reading, after, editing, clock, edit, editRules, onChangeFirm, onChangePlan } =
    props;
  const { plan, parts, problems, cautions } = reading;
  const firm = findFirm(draft.presetId);
  const preset = findPlan(draft.planId);
  const money = moneyIn(draft.currency);
  const fields = { rules: draft.rules, problems, cautions, onEdit: editRules };

  return (
    <>
      <Card gap="sm">
        <FoldedStep name="Firm" choice={firm?.name ?? 'Custom'} onChange={onChangeFirm} />
        {firm && (
          <FoldedStep
            name="Plan"
            choice={planName(parts.accountSize ?? '0', preset, money)}
            onChange={onChangePlan}
          />
        )}
        <Divider />
        {preset && <KeyNumbers plan={{ ...preset.rules, ...parts }} money={money} />}
        {!firm && (
          <>
            <TextField
              label="Firm name"
              value={draft.firmName}
              onChangeText={(firmName) => edit({ firmName })}
              problem={problems.firmName}
            />
            <Typed {...bind(fields, 'accountSize')} />
          </>
        )}
      </Card>
      {draft.carried && <CarriedNotice edits={draft.carried} />}
      {editing && <EditOutlook view={editing} plan={plan} after={after} />}
      <DetailsCard
        purpose={purpose}
        draft={draft}
        reading={reading}
        lastDay={after?.lastDay}
        clock={clock}
        onEdit={edit}
      />
      <Section title="Rules">
        <RuleFields isCustom={!firm} {...fields} />
        {plan && <PlanInWords plan={plan} money={money} fresh={editing ? null : after} />}
      </Section>
      {firm && <FirmNotes firm={firm} clock={clock} />}
    </>
  );
}
