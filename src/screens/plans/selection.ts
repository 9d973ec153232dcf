import { findPlan, type FirmPreset, type PresetPlan, programmesOf } from '@/presets';

/** As far as the trader has got in picking a plan. Its parts are text, so that it can travel in a link. */
export type PlanSelection = Partial<Record<'programme' | 'size' | 'phase', string>>;

/** The one plan that a selection leaves, if it leaves just one. */
export function selectedPlan(
  firm: FirmPreset,
  { programme, size, phase }: PlanSelection,
): PresetPlan | undefined {
  const chosen = programmesOf(firm).find(({ name }) => name === programme);
  const first = chosen && findPlan(`${chosen.id}-${size}-1`);
  return first?.nextPlanId ? findPlan(`${chosen?.id}-${size}-${phase}`) : first;
}
