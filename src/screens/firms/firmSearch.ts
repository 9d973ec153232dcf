import type { DrawdownType } from '@/domain/plan';
import { DRAWDOWN_NAMES } from '@/format/words';
import { type FirmPreset, firmPresets, type Programme, programmesOf } from '@/presets';

import { searchable, searchWords } from './query';

/** A locking floor trails at the end of the day too, until it locks. */
const ALSO_CALLED: Partial<Record<DrawdownType, string>> = {
  eodTrailing: 'EOD',
  locking: 'EOD end-of-day trailing',
};

/** Names match anywhere, as "pips" does. Tags match from their start, so that "daily" misses "nodaily". */
function vocabularyOf(
  firm: FirmPreset,
  { name, sizes, terms }: Programme,
): { names: string; tags: string[] } {
  const { drawdownType: type, targets } = terms;
  const names = [firm.name, ...(firm.aliases ?? []), firm.market, name];
  const floorNames = [`${DRAWDOWN_NAMES[type]} drawdown`, ALSO_CALLED[type] ?? ''];
  const ruleTags = (rule: unknown, ...tags: string[]): string[] =>
    tags.map((tag) => (rule ? tag : `no${tag}`));
  const phaseCounts = [targets.length, ['one', 'two', 'three'][targets.length - 1]];
  return {
    names: [...names, ...floorNames].map(searchable).join(' '),
    tags: [
      ...sizes,
      ...phaseCounts.flatMap((count) => [`${count}steps`, `${count}phases`]),
      ...ruleTags(terms.dailyLoss, 'dailylimit', 'dailylosslimit', 'dll'),
      ...ruleTags(terms.consistencyPct, 'consistency'),
      ...ruleTags(terms.minDays, 'minimum'),
      ...ruleTags(terms.timeLimitDays, 'timelimit'),
      ...['loss', 'limits', 'rules', 'trading', 'days'],
    ],
  };
}

/** The programmes that have part of every word, ignoring case and punctuation. It expands no plan. */
export function searchProgrammes(text: string): { firm: FirmPreset; programme: Programme }[] {
  const words = searchWords(text);
  return firmPresets
    .flatMap((firm) => programmesOf(firm).map((programme) => ({ firm, programme })))
    .filter(({ firm, programme }) => {
      const { names, tags } = vocabularyOf(firm, programme);
      return words.every((word) => names.includes(word) || tags.some((tag) => tag.startsWith(word)));
    });
}

export function searchFirms(text: string): FirmPreset[] {
  return [...new Set(searchProgrammes(text).map(({ firm }) => firm))];
}
