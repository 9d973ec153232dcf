import type { DrawdownType } from '@/domain/plan';
import { moneyIn } from '@/format/money';
import { DRAWDOWN_NAMES } from '@/format/words';
import { type FirmPreset, firmPresets, plansOf, type PresetPlan } from '@/presets';

/** A locking floor trails at the end of the day too, until it locks. */
const ALSO_CALLED: Partial<Record<DrawdownType, string>> = {
  eodTrailing: 'EOD',
  locking: 'EOD end-of-day trailing',
};

const searchable = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s!-/:-@[-`{-~\u2010-\u2027]/g, '');

type Matcher = (word: { typed: string; bare: string }) => boolean;

function matcherFor(firm: FirmPreset, { programme, size, rules }: PresetPlan): Matcher {
  const type = rules.drawdownType;
  const names = [
    firm.name,
    firm.market,
    programme,
    `${DRAWDOWN_NAMES[type]} drawdown`,
    ALSO_CALLED[type] ?? '',
  ];
  const text = names.map(searchable).join(' ');
  const sizes = [size, moneyIn('USD').size(size).toLowerCase()];
  // A size is matched from its start, so that 50K finds neither 150K nor 250K.
  return ({ typed, bare }) => text.includes(bare) || sizes.some((each) => each.startsWith(typed));
}

let index: { firm: FirmPreset; plans: Matcher[] }[] | undefined;

/** The firms with a plan that has part of every word, ignoring case and punctuation. */
export function searchFirms(query: string): FirmPreset[] {
  index ??= firmPresets.map((firm) => ({ firm, plans: plansOf(firm).map((plan) => matcherFor(firm, plan)) }));
  const words = [...new Set(query.toLowerCase().replace(/[$,]/g, '').split(/\s+/))].map((typed) => ({
    typed,
    bare: searchable(typed),
  }));
  return index.filter(({ plans }) => plans.some((has) => words.every(has))).map(({ firm }) => firm);
}
