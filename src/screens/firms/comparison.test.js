import { firmPresets, plansOf } from '@/presets';

import { comparePlans } from './comparison';
import { readQuery } from './query';
import { selectedPlan } from '../plans/selection';

function compare(typed) {
  const { text, size } = readQuery(typed);
  return comparePlans(text, size);
}

test.each([
  ['Apex 50K', '50000', 'Apex'],
  ['mffu 50 k rapid', '50000', 'mffu rapid'],
  ['$6,000', '6000', ''],
  ['ftmo 80.000€', '80000', 'ftmo'],
  ['100 000 2 step', '100000', '2 step'],
  ['2,5k', '2500', ''],
  ['2500', '2500', ''],
  ['５０Ｋ', '50000', ''],
  ['October 2026', null, 'October 2026'],
  ['flex 95', null, 'flex 95'],
  ['0k', null, '0k'],
  ['99999999999k', null, '99999999999k'],
])('"%s" asks for the size %s', (typed, size, text) => {
  expect(readQuery(typed)).toEqual({ size, text });
});

test('50K futures plans come by room, then by drawdown and how kind its type is', () => {
  expect(compare('50K futures').map(({ id, room }) => `${id.replace('-50000-1', '')} ${room}`)).toEqual([
    'topstep-combine 2000',
    'myfundedfutures-rapid 2000',
    'myfundedfutures-rapid-eod 2000',
    'myfundedfutures-pro 2000',
    'myfundedfutures-pro-one-day 2000',
    'apex-intraday-tradovate 2000',
    'apex-intraday-rithmic 2000',
    'topstep-static 1000',
    'apex-eod-rithmic 1000',
    'topstep-combine-daily-limit 1000',
    'myfundedfutures-builder 1000',
    'myfundedfutures-rapid-eod-daily-limit 1000',
    'apex-eod-tradovate 1000',
    'myfundedfutures-builder-lower-drawdown 1000',
  ]);
});

test.each([
  ['topstep 50k no daily limit', ['topstep-combine-50000-1']],
  ['topstep 50k daily limit', ['topstep-static-50000-1', 'topstep-combine-daily-limit-50000-1']],
  ['ftmo 80k', ['ftmo-2-step-80000-1', 'ftmo-1-step-80000-1', 'ftmo-1-step-earlier-80000-1']],
  ['two step 70k', ['ftmo-2-step-70000-1']],
  ['high stakes new 60k', ['the5ers-high-stakes-new-60000-1']],
  ['250k', ['topstep-freedom-250000-1', 'the5ers-bootcamp-250000-1']],
  ['Apex 5K', []],
  ['futures 200k', []],
])('"%s" compares only what matches', (typed, ids) => {
  expect(compare(typed).map(({ id }) => id)).toEqual(ids);
});

test('each market is headed once, and what is no longer sold comes last', () => {
  const headings = compare('100k').flatMap(({ opensGroup, group }) => (opensGroup ? [group] : []));
  expect(headings).toEqual(['Futures', 'Forex', 'Crypto', 'Older plans']);
});

test('every first phase has one row, which starts that plan', () => {
  const firstPhases = firmPresets.flatMap(plansOf).filter(({ phase }) => phase === 1);
  const rows = [...new Set(firstPhases.map(({ size }) => size))].flatMap((size) => comparePlans('', size));
  expect(rows.map(({ id }) => id).sort()).toEqual(firstPhases.map(({ id }) => id).sort());
  for (const { firm, programme, size, id, rules } of rows) {
    expect(selectedPlan(firm, { programme, size, phase: '1' })).toMatchObject({ id, rules });
  }
});
