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

export function decimalOrNull(amount: string | null): Decimal | null {
  return amount === null ? null : new Decimal(amount);
}
