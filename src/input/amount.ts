import { Decimal } from '@/domain/money';
import type { Currency } from '@/domain/records';

export type Parsed<Value> = { ok: true; value: Value } | { ok: false; message: string };
export type Sign = 'profit' | 'loss';
export type SignChoice = Sign | 'none';

const MINUS = /[-\u2010-\u2015\u2212]/g;
/** Direction marks and zero-width spaces come along with text copied from a web page. */
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
/** How each currency is written. A bare $ is any dollar. */
const MARKS: Record<Currency, RegExp> = {
  USD: /US\$|\$ ?USD?|USD[TC]?/,
  CAD: /CA?\$|\$ ?CAD?|CAD/,
  AUD: /AU?\$|\$ ?AUD?|AUD/,
  EUR: /€|EUR/,
  GBP: /£|GBP/,
  CZK: /Kč|CZK/,
  CHF: /CHF/,
};
const DOLLARS: Currency[] = ['USD', 'CAD', 'AUD'];
const ANY_MARK = [...Object.values(MARKS), /\$/].map(({ source }) => source).join('|');
const EVERY_MARK = new RegExp(ANY_MARK, 'gi');
const CURRENCY = new RegExp(`^(${ANY_MARK})|(${ANY_MARK})$`, 'i');
/** Arabic-Indic and Persian digits, which normalisation leaves alone. Each run starts at a multiple of 16. */
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
/** Western (1,000,000) or Indian (10,00,000) grouping, with one kind of mark. */
const GROUPED = /^[1-9]\d{0,2}(\D)(\d{3}\1)*\d{3}$|^[1-9]\d?(\D)(\d{2}\3)+\d{3}$/;
const LONGEST_TEXT = 40;

const refuse = (message: string): Parsed<string> => ({ ok: false, message });

export function tidy(text: string): string {
  return (
    text
      // Normalising would turn a footnote's ¹ into one more digit.
      .replace(/\p{No}/gu, '?')
      .normalize('NFKC')
      .replace(INVISIBLE, '')
      .replace(OTHER_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(/\u066b/g, '.')
      .replace(MINUS, '-')
      .trim()
  );
}

const withoutCurrency = (text: string): string => text.replace(CURRENCY, '').trim();

/** The first mark in a text that is of another currency. */
export function foreignMarkIn(text: string, currency: Currency): string | undefined {
  const isOwn = (mark: string): boolean =>
    mark === '$' ? DOLLARS.includes(currency) : new RegExp(`^(${MARKS[currency].source})$`, 'i').test(mark);
  return tidy(text)
    .match(EVERY_MARK)
    ?.find((mark) => !isOwn(mark));
}

/** The sign that leads an amount, or the minus that ends one. A plus at the end only begins a sum. */
export function statedSign(text: string): Sign | null {
  const bare = withoutCurrency(tidy(text));
  if (/^[-(]|-$/.test(bare)) return 'loss';
  return bare.startsWith('+') ? 'profit' : null;
}

/** Drops that sign, and no other: "-120-350" must not become one amount. */
export function withoutSign(text: string): string {
  return tidy(text)
    .replace(/^(\D*?)[-+(]/, '$1')
    .replace(/[-)](\D*)$/, '$1');
}

/** Strips at most one currency mark and one sign, in either order: -$5, $-5, ($5), 5 USD, 5-. */
function bareNumber(text: string): string {
  return withoutCurrency(
    withoutCurrency(text)
      .replace(/^\((.*)\)$|^[-+](.*)$|^(.*)-$/, '$1$2$3')
      .trim(),
  );
}

/** Where the decimals start, or -1 when every mark groups thousands. */
function decimalsAt(number: string, decimalSign: string): number {
  const at = Math.max(number.lastIndexOf('.'), number.lastIndexOf(','));
  const mark = number.charAt(at);
  if (at < 0 || number.indexOf(mark) < at) return -1;
  const looksGrouped = /^[1-9]\d{0,2}[.,]\d{3}$/.test(number);
  return looksGrouped && mark !== decimalSign ? -1 : at;
}

/** Reads an amount as people type or paste it. The value is a decimal string. */
export function parseAmount(text: string, decimalSign: string): Parsed<string> {
  const tidied = tidy(text);
  if (tidied === '') return refuse('Enter an amount');
  if (tidied.length > LONGEST_TEXT) return refuse('That is too long to be an amount');

  const [, number, thousands] = /^([\d., ]*?) ?(k)?$/i.exec(bareNumber(tidied).replace(/['’]/g, ' ')) ?? [];
  if (!number || !/\d/.test(number)) return refuse('Enter one amount, such as 1250.50');

  const at = decimalsAt(number, decimalSign);
  const whole = at < 0 ? number : number.slice(0, at);
  const decimals = at < 0 ? '' : number.slice(at + 1);
  if (/\D/.test(decimals) || (/\D/.test(whole) && !GROUPED.test(whole))) {
    return refuse('The separators are unclear: write it like 1250.50');
  }
  if (decimals.length > 2) return refuse('Use at most 2 decimals');

  const size = new Decimal(`0${whole.replace(/\D/g, '')}.${decimals}0`).times(thousands ? 1000 : 1);
  if (size.gte('1000000000')) return refuse('Amounts must be under a billion');
  return { ok: true, value: (statedSign(tidied) === 'loss' ? size.neg() : size).toFixed() };
}

/** A stored amount as the trader would type it. */
export function amountText(amount: Decimal | string | null | undefined, decimalSign: string): string {
  if (!amount) return '';
  const value = new Decimal(amount);
  return value.isInteger() ? value.toFixed() : value.toFixed(2).replace('.', decimalSign);
}
