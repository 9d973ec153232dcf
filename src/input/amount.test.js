import * as fc from 'fast-check';

import { currencyField } from '@/domain/fields';
import { moneyIn } from '@/format/money';
import cases from '@tests/fixtures/amounts.json';
import { dollars, SEEDED } from '@tests/support/arbitraries';

import { amountText, parseAmount, statedSign, withoutSign } from './amount';

const MORE_CASES = [
  ['$-300', '-300'],
  ['($1,250.50)', '-1250.5'],
  ['$(12.50)', '-12.5'],
  ['- 300', '-300'],
  ['300.00-', '-300'],
  ['–45', '-45'],
  ['-1,250.50 USD', '-1250.5'],
  ['+12.5 USDT', '12.5'],
  ['1\u202f250,50 $', '1250.5'],
  ['\u200e-300\n', '-300'],
  ['١٢٣٫٥', '123.5'],
  ['1.234.567', '1234567'],
  ['007', '7'],
  ['999,999,999.99', '999999999.99'],
  ['--5', null],
  ['(-5)', null],
  ['+-5', null],
  ['5-3', null],
  ['(5', null],
  ['€50', '50'],
  ['−$1.2k', '-1200'],
  ['500 Kč', '500'],
  ['500¹', null],
  ['120\t350', null],
  ['1800+', null],
  ['5%', null],
  ['.', null],
  ['12 34', null],
  ['1,23,4', null],
  ['1234,567', null],
  ['1,000,00', null],
  ['1,000 000', null],
  ['1.5 0', null],
  ['9'.repeat(100_000), null],
].map(([text, value]) => ({ text, decimalSeparator: '.', value }));

test.each([...cases, ...MORE_CASES])('case %#', ({ text, decimalSeparator, value }) => {
  const expected = value === null ? { ok: false, message: expect.any(String) } : { ok: true, value };
  expect(parseAmount(text, decimalSeparator)).toEqual(expected);
});

test("three digits after the phone's decimal sign is an error about decimals", () => {
  expect(parseAmount('1,000', ',').message).toMatch(/decimals/);
});

test('whatever the app shows or fills in reads back the same on any phone', () => {
  const amounts = fc.integer({ min: -99_999_999_999, max: 99_999_999_999 }).map(dollars);
  const property = fc.property(
    amounts,
    fc.constantFrom('.', ','),
    fc.constantFrom(...currencyField.options),
    (amount, separator, currency) => {
      for (const text of [moneyIn(currency).amount(amount), amountText(amount, separator)]) {
        expect(parseAmount(text, separator)).toEqual({ ok: true, value: String(Number(amount)) });
      }
    },
  );
  fc.assert(property, SEEDED);
});

test('a sign is stated by a minus, brackets or a plus', () => {
  expect(['−', '(3', '+3', '3'].map(statedSign)).toEqual(['loss', 'loss', 'profit', null]);
});

test('only a sign that leads the amount, or a minus that ends it, is stated', () => {
  expect(['$-3', '3-', '3- USD'].map(statedSign)).toEqual(['loss', 'loss', 'loss']);
  expect(['1800+', '1800+1450', '5-3', '5 (net)'].filter(statedSign)).toEqual([]);
  expect(['($1,740)', '−$49.00', '-120-350'].map(withoutSign)).toEqual(['$1,740', '$49.00', '120-350']);
});
