// The rules for single values, declared once for the forms, the store and the backup.
import * as z from 'zod';

import { Decimal } from './money';

const AMOUNT_FORM = 'Use an amount under a billion, with at most 2 decimals';
const POSITIVE = /^[0.]*[1-9]/;

export const idField = z.string().min(1).max(100);

/** Checked as text, because decimal.js would also take `0x1F`, `1e9` and `NaN`. */
export const signedAmountField = z
  .string(AMOUNT_FORM)
  .regex(/^-?\d{1,9}(\.\d{1,2})?$/, { error: AMOUNT_FORM, abort: true });

export const amountField = signedAmountField.regex(POSITIVE, { error: 'Must be more than 0', abort: true });

export const percentField = amountField.refine(
  (value) => new Decimal(value).lte(100),
  'Must be 100% or less',
);

export function countField(least: number, most: number): z.ZodNumber {
  const message = `Use a whole number from ${least} to ${most}`;
  return z.int(message).min(least, message).max(most, message);
}

export const dateField = z.iso
  .date({ error: 'Use a real date', abort: true })
  .regex(/^(19[7-9]|2[01])/, 'Use a date from 1970 to 2199');

export const instantField = z.iso.datetime({ offset: true, error: 'Use a real date and time' });

export const timeField = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Use a 24-hour time, such as 18:00');

function textField(most: number): z.ZodString {
  return z.string().max(most, `Use ${most} characters or fewer`);
}

export const currencyField = z.enum(['USD', 'EUR', 'GBP', 'CZK', 'CAD', 'AUD', 'CHF']);
export const noteField = textField(200);
export const nicknameField = textField(100);
export const firmNameField = textField(100).regex(/\S/, "Enter the firm's name");
export const warningPctField = countField(0, 100);

/** The first thing wrong with a value, or null. */
export function problemWith(field: z.ZodType, value: unknown): string | null {
  return field.safeParse(value).error?.issues[0]?.message ?? null;
}
