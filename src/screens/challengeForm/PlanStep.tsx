import { type ReactNode, useState } from 'react';

import { ChoiceField } from '@/components/form/ChoiceField';
import { Card, Section } from '@/components/layout';
import type { FirmPreset, PresetPlan } from '@/presets';

import { distinct, type PlanSelection, selectedPlan, SizeAndPhase } from '../shared/SizeAndPhase';

interface PlanStepProps {
  firm: FirmPreset;
  current: PresetPlan | undefined;
  onPick(plan: PresetPlan): void;
}

export function PlanStep({ firm: { plans }, current, onPick }: PlanStepProps): ReactNode {
  const [selection, setSelection] = useState<PlanSelection>({ programme: current?.programme });

  function narrow(next: PlanSelection): void {
    const plan = selectedPlan(plans, next);
    if (plan) onPick(plan);
    else setSelection(next);
  }

  return (
    <Section title="2. Pick your plan">
      <Card gap="lg">
        <ChoiceField
          label="Programme"
          options={distinct(plans, 'programme').map((programme) => ({ value: programme, label: programme }))}
          value={selection.programme}
          onChoose={(programme) => narrow({ programme })}
        />
        <SizeAndPhase plans={plans} selection={selection} onChange={narrow} />
      </Card>
    </Section>
  );
}
