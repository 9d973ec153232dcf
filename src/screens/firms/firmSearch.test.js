import { searchFirms } from './firmSearch';

test.each([
  ['5ers', ['the5ers']],
  [' Top step', ['topstep']],
  ['funded-NEXT', ['fundednext']],
  ['crypto', ['breakout', 'hyrotrader']],
  ['fore', ['ftmo', 'fundednext', 'fundingpips', 'the5ers']],
  ['future', ['apex', 'topstep', 'myfundedfutures']],
  ['Apex 50', ['apex']],
  ['MFFU', ['myfundedfutures']],
  ['topstepx', ['topstep']],
  ['five percenters', ['the5ers']],
  ['no daily limit', ['apex', 'topstep', 'myfundedfutures', 'the5ers']],
  ['without a daily loss limit', ['apex', 'topstep', 'myfundedfutures', 'the5ers']],
  ['crypto with no consistency rule', ['breakout']],
  ['crypto consistency', ['hyrotrader']],
  ['futures no time limit', ['topstep', 'myfundedfutures']],
  ['crypto no minimum days', ['breakout']],
  ['three phases', ['the5ers']],
  ['Stellar', ['fundednext']],
  ['trailing', ['apex', 'topstep', 'myfundedfutures', 'ftmo']],
  ['static futures', ['topstep', 'myfundedfutures']],
  ['фирма', []],
])('a search for "%s"', (query, ids) => {
  expect(searchFirms(query).map(({ id }) => id)).toEqual(ids);
});

test.each(['two step', '2 step', '2-Step', 'two-phase'])('"%s" finds every firm with two phases', (query) => {
  expect(searchFirms(query).map(({ id }) => id)).toEqual([
    'ftmo',
    'fundednext',
    'fundingpips',
    'the5ers',
    'hyrotrader',
  ]);
});

test.each(['no daily limit', 'two step', 'my funded futures'])(
  '"%s" finds a firm at every keystroke',
  (query) => {
    const typed = [...query].map((_, index) => query.slice(0, index + 1));
    expect(typed.filter((text) => searchFirms(text).length === 0)).toEqual([]);
  },
);
