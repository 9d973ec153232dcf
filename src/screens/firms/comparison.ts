import { Decimal } from '@/domain/money';
import type { DrawdownType } from '@/domain/plan';
import { firstDayOf } from '@/engine';
import { MARKET_NAMES } from '@/format/words';
import type { FirmPreset, PresetPlan, Programme } from '@/presets';

import { searchProgrammes } from './firmSearch';

/** A programme's first phase at one size. */
export interface ComparedPlan extends PresetPlan {
  firm: FirmPreset;
  group: string;
  opensGroup?: boolean;
  phaseCount: number;
  isListedSize: boolean;
  /** What the Gauge shows before the first trade. */
  room: Decimal;
}

const OLDER = 'Older plans';
const GROUPS = [...Object.values(MARKET_NAMES), OLDER];
const KINDEST_FIRST: DrawdownType[] = ['static', 'locking', 'eodTrailing', 'intradayTrailing'];

function comparedAt(size: string, firm: FirmPreset, programme: Programme): ComparedPlan | undefined {
  const isListedSize = programme.sizes.includes(size);
  const [plan] = programme.plansAt(size);
  const group = programme.isRetired ? OLDER : MARKET_NAMES[firm.market];
  const phaseCount = programme.terms.targets.length;
  return plan && { ...plan, firm, group, phaseCount, isListedSize, room: firstDayOf(plan.rules).room };
}

/** The programmes that match a search at one size, market by market, with the most room first. */
export function comparePlans(text: string, size: string): ComparedPlan[] {
  const matches = searchProgrammes(text);
  const listed = matches.filter(({ programme }) => programme.sizes.includes(size));
  // A size that nobody lists may still exist at a firm asked for by name, or in another currency.
  const isOneFirm = new Set(matches.map(({ firm }) => firm)).size === 1;
  const candidates = listed.length > 0 ? listed : matches.filter(({ firm }) => isOneFirm || firm.currencies);
  return candidates
    .flatMap(({ firm, programme }) => comparedAt(size, firm, programme) ?? [])
    .sort(
      (a, b) =>
        GROUPS.indexOf(a.group) - GROUPS.indexOf(b.group) ||
        b.room.cmp(a.room) ||
        new Decimal(b.rules.maxDrawdown).cmp(a.rules.maxDrawdown) ||
        KINDEST_FIRST.indexOf(a.rules.drawdownType) - KINDEST_FIRST.indexOf(b.rules.drawdownType),
    )
    .map((plan, index, all) => ({ ...plan, opensGroup: plan.group !== all[index - 1]?.group }));
}
