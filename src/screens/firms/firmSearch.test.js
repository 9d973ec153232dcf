import { searchFirms } from './firmSearch';

test.each([
  ['5ers', ['the5ers']],
  [' Top step', ['topstep']],
  ['funded-NEXT', ['fundednext']],
  ['crypto', ['breakout', 'hyrotrader']],
  ['fore', ['ftmo', 'fundednext', 'fundingpips', 'the5ers']],
  ['future', ['apex', 'topstep', 'myfundedfutures']],
  ['Apex 50K', ['apex']],
  ['Apex 5K', []],
  ['$6,000', ['fundednext']],
  ['Stellar', ['fundednext']],
  ['trailing', ['apex', 'topstep', 'myfundedfutures', 'ftmo']],
  ['static futures', ['topstep', 'myfundedfutures']],
  ['фирма', []],
])('a search for "%s"', (query, ids) => {
  expect(searchFirms(query).map(({ id }) => id)).toEqual(ids);
});
