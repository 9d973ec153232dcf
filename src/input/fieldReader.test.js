import { currencyField, signedAmountField } from '@/domain/fields';
import { moneyIn } from '@/format/money';

import { createFieldReader } from './fieldReader';
import { readSigned } from './signed';

function read(text, currency) {
  const reader = createFieldReader('.', currency);
  return reader.amount('cost', signedAmountField, text) ?? reader.problems.cost;
}

test.each([
  ['540 EUR', 'USD', 'EUR'],
  ['-€540', 'USD', '€'],
  ['(£540)', 'EUR', '£'],
  ['$540', 'EUR', '$'],
  ['CA$540', 'AUD', 'CA$'],
  ['A$540', 'CAD', 'A$'],
  ['540 $ CA', 'USD', '$ CA'],
  ['$540 cad', 'USD', 'cad'],
  ['540 USDT', 'CHF', 'USDT'],
])('%s is refused on an account in %s', (text, currency, mark) => {
  expect(read(text, currency)).toBe(`This account is in ${currency}, not ${mark}: convert it first`);
});

test.each([
  ...currencyField.options.flatMap((code) => [
    [moneyIn(code).amount('540'), code],
    [`540 ${code.toLowerCase()}`, code],
  ]),
  ['$540', 'CAD'],
  ['540 USDC', 'USD'],
  ['540 EUR', undefined],
])('%s is read on an account in %s', (text, currency) => {
  expect(read(text, currency)).toBe('540');
});

test('an amount beside a sign switch is held to the currency too', () => {
  const reader = createFieldReader('.', 'USD');
  expect(readSigned(reader, ['sign', 'amount'], { sign: 'loss', text: '€5' }, 'Choose')).toBeUndefined();
  expect(reader.problems).toEqual({ amount: expect.stringContaining('not €') });
});
