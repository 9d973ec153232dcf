import { type ReactNode, useState } from 'react';

import { Section } from '@/components/layout';
import type { Money } from '@/format/money';
import type { FirmPreset, PresetPlan } from '@/presets';

import { ProgrammeList } from '../plans/ProgrammeList';
import { type PlanSelection, selectedPlan } from '../plans/selection';

interface PlanStepProps {
  firm: FirmPreset;
  money: Money;
  initial: PlanSelection;
  onPick(plan: PresetPlan): void;
}

export function PlanStep({ firm, money, initial, onPick }: PlanStepProps): ReactNode {
  const [selection, setSelection] = useState(initial);

  function narrow(next: PlanSelection): void {
    const plan = selectedPlan(firm, next);
    if (plan) onPick(plan);
    else setSelection(next);
  }

  return (
    <Section title="2. Pick your plan">
      <ProgrammeList firm={firm} money={money} selection={selection} onChange={narrow} />
    </Section>
  );
}
