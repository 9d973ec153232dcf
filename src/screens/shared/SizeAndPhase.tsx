import type { ReactNode } from 'react';

import { ChoiceField } from '@/components/form/ChoiceField';
import { sizeName } from '@/format/money';
import type { PresetPlan } from '@/presets';

export type PlanSelection = Partial<Pick<PresetPlan, 'programme' | 'size' | 'phase'>>;

export function distinct<Key extends keyof PresetPlan>(plans: PresetPlan[], key: Key): PresetPlan[Key][] {
  return [...new Set(plans.map((plan) => plan[key]))];
}

/** The one plan that a selection leaves, if it leaves just one. */
export function selectedPlan(
  plans: PresetPlan[],
  { programme, size, phase }: PlanSelection,
): PresetPlan | undefined {
  const matches = plans.filter(
    (plan) => plan.programme === programme && plan.size === size && (phase ?? plan.phase) === plan.phase,
  );
  return matches.length === 1 ? matches[0] : undefined;
}

interface SizeAndPhaseProps {
  plans: PresetPlan[];
  selection: PlanSelection;
  onChange(selection: PlanSelection): void;
}

/** The sizes of the selected programme and then, where it has several, its phases. */
export function SizeAndPhase({ plans, selection, onChange }: SizeAndPhaseProps): ReactNode {
  const offered = plans.filter(({ programme }) => programme === selection.programme);
  const phases = distinct(offered, 'phase');
  if (offered.length === 0) return null;
  return (
    <>
      <ChoiceField
        label="Account size"
        options={distinct(offered, 'size').map((size) => ({ value: size, label: sizeName(size) }))}
        value={selection.size}
        onChoose={(size) => onChange({ ...selection, size })}
      />
      {selection.size !== undefined && phases.length > 1 && (
        <ChoiceField
          label="Phase"
          options={phases.map((phase) => ({ value: phase, label: `Phase ${phase}` }))}
          value={selection.phase}
          onChoose={(phase) => onChange({ ...selection, phase })}
        />
      )}
    </>
  );
}
