import { Decimal } from '@/domain/money';

type Amount = Decimal | string;

/** The one money formatter. It rounds toward −∞, so a figure is never shown in the trader's favour. */
export function money(amount: Amount): string {
  const rounded = new Decimal(amount).toDecimalPlaces(2, Decimal.ROUND_FLOOR);
  const digits = rounded
    .abs()
    .toFixed(2)
    .replace(/\B(?=(\d{3})+\.)/g, ',');
  return `${rounded.lt(0) ? '−' : ''}$${digits}`;
}

export function signedMoney(amount: Amount): string {
  return `${new Decimal(amount).gt(0) ? '+' : ''}${money(amount)}`;
}

/** For sentences: no ".00". */
export function plainMoney(amount: Amount): string {
  return money(amount).replace(/\.00$/, '');
}

/** An account size as traders say it: 50K, 2.5K, or in full when it is not round. */
export function sizeName(size: string): string {
  const thousands = new Decimal(size).div(1000);
  return thousands.gte(1) && thousands.lt(1000) && thousands.decimalPlaces() <= 1
    ? `${thousands}K`
    : plainMoney(size);
}

/** Rounds down, so 100% shows only when it is reached. */
export function wholePercent(fraction: Decimal): string {
  return `${fraction.times(100).floor()}%`;
}

export function percent(value: string): string {
  return `${new Decimal(value)}%`;
}
