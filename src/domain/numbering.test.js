import { challenge, plan } from '@tests/support/builders';

import { numberIfFree, withNumbers } from './numbering';

const [FIRST, SECOND] = [1, 2].map((phase) => ({ planId: `ftmo-2-step-50000-${phase}` }));
const listOf = (...fields) => fields.map((each, index) => challenge({ id: `c${index}`, ...each }));
const numbers = (...fields) => withNumbers(listOf(...fields)).map(({ number }) => number);

test('namesakes are numbered in order within each phase, whatever their programme or status', () => {
  const oneStep = { planId: 'ftmo-1-step-50000-1', status: 'archived' };
  expect(numbers(FIRST, SECOND, oneStep, SECOND, FIRST)).toEqual([1, 1, 2, 2, 3]);
});

test('a challenge with no namesake is left as it is', () => {
  const list = listOf(
    {},
    FIRST,
    { nickname: 'A' },
    { firmName: 'B' },
    { rules: plan({ accountSize: '9000' }) },
  );
  expect(withNumbers(list)).toStrictEqual(list);
});

test('a number stays when its namesakes go, and a gap is not filled', () => {
  expect(numbers({ number: 2 })).toEqual([2]);
  expect(numbers({ number: 2 }, {})).toEqual([2, 3]);
});

test('a number that another phase of the same title bears is not given again', () => {
  expect(numbers({ ...FIRST, number: 1 }, { ...SECOND, number: 2 }, FIRST)).toEqual([1, 2, 3]);
});

test('a number is free unless a namesake has it', () => {
  const list = listOf({ ...FIRST, number: 1 }, { ...SECOND, number: 1 });
  expect(numberIfFree(list, list[0])).toBe(1);
  expect(numberIfFree(list, { ...list[0], ...SECOND })).toBeUndefined();
});
