import { expandFirm, type FirmPreset, type PresetPlan } from './expand';
import firms from './firms.json';
import type { FirmSource } from './schema';

export type { FirmPreset, PresetPlan };

export const firmPresets: FirmPreset[] = (firms as FirmSource[]).map(expandFirm);

const plansById = new Map(firmPresets.flatMap(({ plans }) => plans.map((plan) => [plan.id, plan])));

export function findFirm(id: string | null | undefined): FirmPreset | undefined {
  return firmPresets.find((firm) => firm.id === id);
}

export function findPlan(id: string | null | undefined): PresetPlan | undefined {
  return id ? plansById.get(id) : undefined;
}

export function hasPhases({ phase, nextPlanId }: PresetPlan): boolean {
  return phase > 1 || nextPlanId !== null;
}

const searchable = (text: string): string => text.toLowerCase().replace(/[\s!-/:-@[-`{-~\u2010-\u2027]/g, '');

/** By name or market, ignoring case, spaces and punctuation. */
export function searchFirms(query: string): FirmPreset[] {
  const wanted = searchable(query);
  return firmPresets.filter(({ name, market }) => searchable(name).includes(wanted) || market === wanted);
}
