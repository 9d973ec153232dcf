import type * as z from 'zod';

import { dateField } from '@/domain/fields';

import { parseAmount } from './amount';

export type Problems<Name extends string> = Partial<Record<Name, string>>;

/** Each method gives the field's value, or notes its problem and gives undefined. */
export interface FieldReader<Name extends string> {
  problems: Problems<Name>;
  refuse(name: Name, message: string): undefined;
  value<Value>(name: Name, field: z.ZodType<Value>, value: unknown): Value | undefined;
  amount(name: Name, field: z.ZodType<string>, text: string): string | undefined;
  /** Blank is null. */
  optionalAmount(name: Name, field: z.ZodType<string>, text: string): string | null | undefined;
  date(name: Name, text: string, latest: string): string | undefined;
  /** Blank is null, which the field may refuse. */
  count<Value>(name: Name, field: z.ZodType<Value>, text: string): Value | undefined;
}

/** Reads a form's text with the same field rules that the store applies. */
export function createFieldReader<Name extends string>(decimalSeparator: string): FieldReader<Name> {
  const reader: FieldReader<Name> = {
    problems: {},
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
      const parsed = parseAmount(text, decimalSeparator);
      return parsed.ok ? reader.value(name, field, parsed.value) : reader.refuse(name, parsed.message);
    },
    optionalAmount: (name, field, text) => (text.trim() === '' ? null : reader.amount(name, field, text)),
    date(name, text, latest) {
      const date = reader.value(name, dateField, text);
      return date && date > latest ? reader.refuse(name, 'That date is in the future') : date;
    },
    count(name, field, text) {
      const parsed = parseAmount(text, decimalSeparator);
      return reader.value(name, field, parsed.ok ? Number(parsed.value) : text.trim() || null);
    },
  };
  return reader;
}

export function withoutPercentSign(text: string): string {
  return text.replace(/%\s*$/, '');
}
