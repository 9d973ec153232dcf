import { challenge, ledgerItem, records } from '@tests/support/builders';

import { inOrder, putLedgerItem, removeLedgerItem } from './changes';
import { putChallengeAndCost } from './cost';

const BASE = records({ challenges: [challenge()] });

test('the cost is one linked item, whose date follows the start', () => {
  const save = (amount, id, fields) => (data) =>
    putChallengeAndCost({ ...data.challenges[0], ...fields }, amount && { id, type: 'fee', amount })(data);
  const feed = ledgerItem({ amount: '85', note: 'Data feed' });
  const twice = inOrder(
    putLedgerItem(feed),
    save('49', 'first'),
    save('59', 'second', { startDate: '2027-01-02' }),
  )(BASE);
  expect(twice.ledger).toEqual([feed, ledgerItem({ id: 'first', amount: '59', date: '2027-01-02' })]);
  for (const removal of [save(null), removeLedgerItem(twice.ledger[1])]) {
    expect(removal(twice)).toMatchObject({ ledger: [feed], challenges: [{ costItemId: null }] });
  }
});

test('a date set by hand stays when the start moves', () => {
  const own = challenge({ costItemId: 'item' });
  const data = records({ challenges: [own], ledger: [ledgerItem({ date: '2026-12-20' })] });
  const cost = { id: 'unused', type: 'fee', amount: '150' };
  expect(putChallengeAndCost({ ...own, startDate: '2027-01-06' }, cost)(data).ledger).toEqual(data.ledger);
});
