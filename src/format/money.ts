import { Decimal } from '@/domain/money';
import type { Currency } from '@/domain/records';

type Amount = Decimal | string;

/** The one money formatter. No figure is shown in the trader's favour. */
export interface Money {
  symbol: string;
  /** Rounds toward −∞. */
  amount(amount: Amount): string;
  /** A level to stay above, which rounds up. */
  level(amount: Amount): string;
  signed(amount: Amount): string;
  /** For sentences: no ".00". */
  plain(amount: Amount): string;
  /** An account size as traders say it: 50K, 2.5K, or in full when it is not round. */
  size(amount: Amount): string;
}

const PREFIXES: Record<Currency, string> = {
  USD: '$',
  EUR: '€',
  GBP: '£',
  CZK: 'Kč\u00a0',
  CAD: 'C$',
  AUD: 'A$',
  CHF: 'CHF\u00a0',
};

function formatterFor(prefix: string): Money {
  function amount(value: Amount): string {
    const rounded = new Decimal(value).toDecimalPlaces(2, Decimal.ROUND_FLOOR);
    const digits = rounded
      .abs()
      .toFixed(2)
      .replace(/\B(?=(\d{3})+\.)/g, ',');
    return `${rounded.lt(0) ? '−' : ''}${prefix}${digits}`;
  }
  const plain = (value: Amount): string => amount(value).replace(/\.00$/, '');

  return {
    symbol: prefix.trim(),
    amount,
    level: (value) => amount(new Decimal(value).toDecimalPlaces(2, Decimal.ROUND_CEIL)),
    signed: (value) => `${new Decimal(value).gt(0) ? '+' : ''}${amount(value)}`,
    plain,
    size(value) {
      const thousands = new Decimal(value).div(1000);
      const isRound = thousands.gte(1) && thousands.lt(1000) && thousands.decimalPlaces() <= 1;
      return isRound ? `${thousands}K` : plain(value);
    },
  };
}

const formatters: Partial<Record<Currency, Money>> = {};

export function moneyIn(currency: Currency): Money {
  return (formatters[currency] ??= formatterFor(PREFIXES[currency]));
}

/** Rounds down, so 100% shows only when it is reached. */
export function wholePercent(fraction: Decimal): string {
  return `${fraction.times(100).floor()}%`;
}

/** A share held against a limit. It rounds up, so it reads as within the limit only when it is. */
export function sharePercent(fraction: Decimal): string {
  return fraction.gt(1) ? 'over 100%' : `${fraction.times(100).ceil()}%`;
}

export function percent(value: Amount): string {
  return `${new Decimal(value)}%`;
}
