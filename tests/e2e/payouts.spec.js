import { expect, test } from './trader';

test.beforeEach(async ({ trader }) => {
  await trader.openGauge('topstep-combine-50000-1', '2027-01-11', ['4000']);
  await trader.tap('Record payout');
  await trader.fill({ Amount: '2000' });
});

test('a payout that left the account takes its room with it', async ({ trader }) => {
  await trader.tap('Save');
  await trader.sees('Say whether it has left');
  await trader.choose('Yes');
  await trader.tap('Next');
  await expect(trader.field('Floor')).toHaveValue('50000');
  await trader.fill({ Balance: '54000' });
  await trader.choose('No trades');
  await trader.tap('Save');
  await trader.sees('Your log less this payout is $52,000.00');
  await trader.answer('Keep editing');
  await trader.fill({ Balance: '52000' });
  await trader.saveAndReturn();
  await expect(trader.text('Payout of $2,000.00 recorded')).toBeInViewport();
  await trader.seesFigures({ 'room-today': '$2,000.00' });
  await trader.logAs('Since the match', -2100);
  await trader.seesFigures({ status: 'Breached' });
  await trader.tap('Back');
  await trader.seesFigures({ 'net-total': '$2,000.00' });
});

test('a payout and its match lead to each other, keep their own figures, and can go together', async ({
  trader,
}) => {
  const holds = (amounts, balances) =>
    expect.poll(trader.stored).toMatchObject({
      ledger: amounts.map((amount) => ({ amount })),
      checkpoints: balances.map((balance) => ({ balance })),
    });
  await trader.choose('Yes');
  await trader.tap('Next');
  await trader.fill({ Balance: '52000' });
  await trader.saveAndReturn();

  await trader.tap('Payouts and costs');
  await trader.tap(/^Payout \+/);
  await trader.fill({ Amount: '1800' });
  await trader.saveAndReturn();
  await holds(['1800'], ['52000']);
  await trader.tap(/^Payout \+/);
  await trader.tap('Open its match');
  await trader.tap('Open its $1,800 payout');
  await trader.tap('Open its match');
  await trader.fill({ Balance: '51900' });
  await trader.saveAndReturn();
  await holds(['1800'], ['51900']);

  await trader.swipe('Tue 12 Jan', -120);
  await trader.answer('Delete');
  await trader.answer('Keep the match');
  await trader.seesDone('Payout deleted');
  await holds([], ['51900']);
  await trader.tap('Undo');
  await trader.tap(/^Payout \+/);
  await trader.tap('Delete item');
  await trader.answer('Delete');
  await trader.sees('Delete its match too?');
  await trader.answer('Delete');
  await trader.seesDone('Payout and its match deleted');
  await holds([], []);
  await trader.tap('Undo');
  await holds(['1800'], ['51900']);
});

test('a payout that has yet to leave is a Check until a match after it has', async ({ trader }) => {
  await trader.choose('Not yet');
  await trader.saveAndReturn();
  await trader.seesFigures({ status: 'Check', prompt: /Payout not matched yet/ });
  await trader.match({ Balance: '54000' }, 'Not yet');
  await trader.saveAndReturn();
  await trader.seesFigures({ status: 'Check' });
  await trader.tap('It has left: match it');
  await trader.fill({ Balance: '52000' });
  await trader.reply('Has the $2,000 payout left the account?', 'Yes');
  await trader.saveAndReturn();
  await trader.seesFigures({ status: 'OK', 'room-today': '$2,000.00' });
});
