import { Decimal as BaseDecimal } from 'decimal.js';

/** decimal.js keeps 20 digits by default; 40 keep every sum and product of stored amounts exact. */
export const Decimal = BaseDecimal.clone({ precision: 40 });
// eslint-disable-next-line @typescript-eslint/no-redeclare -- one name for the class and its instances
export type Decimal = BaseDecimal;

export const ZERO = new Decimal(0);

/** `"40"` becomes 0.4. */
export function fractionOf(percent: string | number): Decimal {
  return new Decimal(percent).times('0.01');
}

/** A percentage of an account, to the cent and against the trader: a limit rounds down and a goal up. */
export function percentOf(size: string, percent: string, kind: 'limit' | 'goal'): string {
  const rounding = kind === 'limit' ? Decimal.ROUND_DOWN : Decimal.ROUND_UP;
  return fractionOf(percent).times(size).toDecimalPlaces(2, rounding).toFixed();
}

export function decimalOrNull(amount: string | null | undefined): Decimal | null {
  return amount ? new Decimal(amount) : null;
}

export function nonZero(amount: Decimal | string | null | undefined): Decimal | null {
  const value = amount ? new Decimal(amount) : ZERO;
  return value.isZero() ? null : value;
}

/** Unlike `Decimal.min`, it copies neither. */
export function lowerOf(first: Decimal, second: Decimal): Decimal {
  return first === second || first.lte(second) ? first : second;
}
