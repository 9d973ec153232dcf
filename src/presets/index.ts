import { expandProgrammes, type PresetPlan, type Programme } from './expand';
import firms from './firms.json';
import type { FirmSource as FirmPreset } from './schema';

export type { FirmPreset, PresetPlan, Programme };

export const firmPresets = firms as FirmPreset[];

const expanded = new Map<FirmPreset, Programme[]>();

/** Expanded on first use, so that a launch pays only for the firms that the trader has. */
export function programmesOf(firm: FirmPreset): Programme[] {
  const programmes = expanded.get(firm) ?? expandProgrammes(firm);
  expanded.set(firm, programmes);
  return programmes;
}

export const listedPlansOf = ({ sizes, plansAt }: Programme): PresetPlan[] => sizes.flatMap(plansAt);

export function plansOf(firm: FirmPreset): PresetPlan[] {
  return programmesOf(firm).flatMap(listedPlansOf);
}

export function findFirm(id: string | null | undefined): FirmPreset | undefined {
  return firmPresets.find((firm) => firm.id === id);
}

/** An id is `firm-programme-size-phase`. The size need not be one that is listed, where the programme scales. */
export function findPlan(id: string | null | undefined): PresetPlan | undefined {
  const [, programmeId, firmId, size] = /^((\w+)-.+)-(\d{1,9}(?:\.\d\d?)?)-\d$/.exec(id ?? '') ?? [];
  const firm = findFirm(firmId);
  if (!firm || !size) return undefined;
  return programmesOf(firm)
    .flatMap((programme) => (programme.id === programmeId ? programme.plansAt(size) : []))
    .find((plan) => plan.id === id);
}

export function hasPhases({ phase, nextPlanId }: PresetPlan): boolean {
  return phase > 1 || nextPlanId !== null;
}
