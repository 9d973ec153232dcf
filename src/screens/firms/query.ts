import { Decimal } from '@/domain/money';
import { tidy } from '@/input/amount';

/** "50K", "2.5 k", "$50,000" or "50000". A bare number must be round, so that a year is no size. */
const SIZE = /(?:^|\s)[$€£]?(?:([1-9]\d{0,2}(?:[.,]\d)?) ?k|([1-9]\d{0,2}[., ]?\d00))[$€£]?,?(?=\s|$)/i;

/** Takes the size out of a search, and leaves the rest of its text. */
export function readQuery(typed: string): { size: string | null; text: string } {
  const query = tidy(typed);
  const [, thousands, whole] = SIZE.exec(query) ?? [];
  const size = thousands
    ? new Decimal(`${thousands.replace(',', '.')}e3`).toFixed()
    : (whole?.replace(/\D/g, '') ?? null);
  return { size, text: query.replace(SIZE, '').trim() };
}

export function searchable(text: string): string {
  return text.toLowerCase().replace(/[\s!-/:-@[-`{-~\u2010-\u2027]/g, '');
}

/** "No daily" and "two step" each become one word, since their halves apart would match the opposite. */
export function searchWords(text: string): string[] {
  return text
    .toLowerCase()
    .replace(/\b(?:no|without)(?: an?)?[\s-]+/g, 'no')
    .replace(/\b(\d|one|two|three)\s+(?=step|phase)/g, '$1')
    .split(/\s+/)
    .map(searchable)
    .filter((word) => !/^(an?|and|with|plans?|accounts?|challenges?)?$/.test(word));
}
