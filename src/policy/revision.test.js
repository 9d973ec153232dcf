import { editChallenge, inOrder, removeChallenge } from '@/state/changes';
import { challenge, ledgerItem, plan, records } from '@tests/support/builders';

import { reviseChallenge } from './revision';

const OPENED = challenge({ rules: plan({ dailyLoss: '1000' }), costItemId: 'item', number: 2 });
const STORED = records({ challenges: [OPENED], ledger: [ledgerItem()] });

/** A save from a form that opened on the stored challenge. */
function tab({ rules, amount = '150', ...fields }) {
  const { presetId, planId, firmName, nickname, startDate, currency } = OPENED;
  const details = { presetId, planId, firmName, nickname, startDate, currency, ...fields };
  return reviseChallenge(
    { challenge: OPENED, costAmount: '150' },
    { ...details, rules: { ...OPENED.rules, ...rules } },
    amount && { id: 'new', type: 'fee', amount },
  );
}
const after = (...changes) => inOrder(...changes)(STORED);

test('a nickname does not put back what another tab changed', () => {
  const others = [
    tab({ rules: { dailyLoss: '800' }, amount: '99' }),
    editChallenge('a', { status: 'failed' }),
  ];
  expect(after(...others, tab({ nickname: 'Main' }))).toMatchObject({
    challenges: [{ nickname: 'Main', status: 'failed', rules: { dailyLoss: '800' } }],
    ledger: [{ id: 'item', amount: '99' }],
  });
});

test('a cost or a challenge that was deleted meanwhile stays deleted', () => {
  expect(after(tab({ amount: null }), tab({ nickname: 'Main' })).ledger).toEqual([]);
  expect(after(removeChallenge('a'), tab({ nickname: 'Main' })).challenges).toEqual([]);
});

test('a daily limit of $80 does not become 80%', () => {
  const percentage = tab({ rules: { dailyLoss: '2', dailyBasis: 'startOfDayBalance' } });
  expect(after(percentage, tab({ rules: { dailyLoss: '80' } })).challenges[0].rules).toEqual(
    plan({ dailyLoss: '80' }),
  );
});

test('another size brings all its rules', () => {
  const [{ rules }] = after(
    tab({ rules: { maxDrawdown: '2500' } }),
    tab({ rules: { accountSize: '25000' } }),
  ).challenges;
  expect(rules).toEqual({ ...OPENED.rules, accountSize: '25000' });
});

test('a number stays through any edit but a new nickname', () => {
  expect(after(tab({ rules: { accountSize: '25000' }, firmName: 'Other' })).challenges[0].number).toBe(2);
  expect(after(tab({ nickname: 'Main' })).challenges[0].number).toBeUndefined();
});
