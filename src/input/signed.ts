// A signed amount is a switch and a number, because a number pad has no minus key.
import { signedAmountField } from '@/domain/fields';
import { Decimal } from '@/domain/money';

import { amountText, type SignChoice, statedSign } from './amount';
import type { FieldReader } from './fieldReader';

/** 0 needs no sign. */
export function readSigned<Name extends string>(
  read: FieldReader<Name>,
  [signName, name]: [Name, Name],
  { sign, text }: { sign: SignChoice | undefined; text: string },
  unchosen: string,
): string | undefined {
  if (!sign && text === '') return read.refuse(signName, unchosen);
  const amount = sign === 'none' ? '0' : read.amount(name, signedAmountField, text);
  if (amount === '0') return amount;
  if (!sign) return read.refuse(signName, unchosen);
  if (sign === 'loss' && statedSign(text) === 'profit')
    return read.refuse(name, 'You typed + for a loss. Tap the one you mean');
  return amount && amount.replace(/^-?/, sign === 'loss' ? '-' : '');
}

/** A stored amount as the two would hold it. */
export function signedText(
  amount: Decimal | string | null | undefined,
  decimalSign: string,
): { sign: SignChoice | undefined; text: string } {
  const value = new Decimal(amount ?? 0);
  if (value.isZero()) return { sign: amount ? 'none' : undefined, text: '' };
  return { sign: value.isPositive() ? 'profit' : 'loss', text: amountText(value.abs(), decimalSign) };
}
