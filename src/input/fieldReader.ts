import type * as z from 'zod';

import { dateField, percentField } from '@/domain/fields';
import type { Currency } from '@/domain/records';

import { foreignMarkIn, parseAmount, tidy } from './amount';

export type Problems<Name extends string> = Partial<Record<Name, string>>;

/** Each method gives the field's value, or notes its problem and gives undefined. */
export interface FieldReader<Name extends string> {
  problems: Problems<Name>;
  hasProblems(): boolean;
  refuse(name: Name, message: string): undefined;
  value<Value>(name: Name, field: z.ZodType<Value>, value: unknown): Value | undefined;
  amount(name: Name, field: z.ZodType<string>, text: string): string | undefined;
  /** Blank is null. */
  optionalAmount(name: Name, field: z.ZodType<string>, text: string): string | null | undefined;
  /** Whether a text is blank or 0. */
  isNone(text: string): boolean;
  percent(name: Name, text: string): string | undefined;
  date(name: Name, text: string, latest: string): string | undefined;
  /** Blank is null, which the field may refuse. */
  count<Value>(name: Name, field: z.ZodType<Value>, text: string): Value | undefined;
}

/** Reads a form's text with the same field rules that the store applies. Amounts must be in `currency`, if given. */
export function createFieldReader<Name extends string>(
  decimalSign: string,
  currency?: Currency,
): FieldReader<Name> {
  const reader: FieldReader<Name> = {
    problems: {},
    hasProblems: () => Object.keys(reader.problems).length > 0,
    refuse(name, message) {
      reader.problems[name] ??= message;
      return undefined;
    },
    value(name, field, value) {
      const { data, error } = field.safeParse(value);
      const problem = error?.issues[0];
      return problem ? reader.refuse(name, problem.message) : data;
    },
    amount(name, field, text) {
      const mark = currency && foreignMarkIn(text, currency);
      if (mark) return reader.refuse(name, `This account is in ${currency}, not ${mark}: convert it first`);
      const parsed = parseAmount(text, decimalSign);
      return parsed.ok ? reader.value(name, field, parsed.value) : reader.refuse(name, parsed.message);
    },
    optionalAmount: (name, field, text) => (text.trim() === '' ? null : reader.amount(name, field, text)),
    isNone(text) {
      const parsed = parseAmount(withoutPercentSign(text), decimalSign);
      return parsed.ok ? parsed.value === '0' : text.trim() === '';
    },
    percent(name, text) {
      const parsed = parseAmount(withoutPercentSign(text), decimalSign);
      return parsed.ok
        ? reader.value(name, percentField, parsed.value)
        : reader.refuse(name, 'Enter a percentage, such as 40 or 2.5');
    },
    date(name, text, latest) {
      const date = reader.value(name, dateField, text);
      return date && date > latest ? reader.refuse(name, 'That date is in the future') : date;
    },
    count(name, field, text) {
      const parsed = parseAmount(text, decimalSign);
      return reader.value(name, field, parsed.ok ? Number(parsed.value) : text.trim() || null);
    },
  };
  return reader;
}

export function hasPercentSign(text: string): boolean {
  return /^%|%$/.test(tidy(text));
}

export function withoutPercentSign(text: string): string {
  return tidy(text).replace(/^%|%$/, '');
}
