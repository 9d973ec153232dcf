import { sceneRecords } from '../support/scenes';
import { expect, test } from './trader';

test('step 3 opens on the numbers and the date, and "Already trading it?" awaits a match', async ({
  trader,
  page,
}) => {
  await trader.launch({ path: '/new' });
  await trader.tap('Apex Trader Funding (4.0)');
  await trader.choose('EOD, Rithmic or WealthCharts', '50K');
  await trader.seesFigures({ 'key-numbers': /Target\$3,000Daily limit\$1,000Drawdown\$2,000, locking/ });
  for (const label of ['Purchase date', 'Nickname', 'Cost', 'Already trading it?']) {
    await expect(trader.field(label)).toBeInViewport({ ratio: 1 });
  }
  await trader.choose('Yes');
  await trader.tap('Save');
  await trader.answer('Change the date');
  await trader.fill({ 'Purchase date': '2027-01-04' });
  await trader.tap('Save');
  await trader.sees('“Auto Liquidate Threshold Value” in Rithmic');
  await trader.tap('Close');
  await trader.seesFigures({ status: 'Check', prompt: /Not matched yet/ });
  await page.reload();
  await expect(trader.button('Match now')).toBeVisible();
  await expect(trader.button("I didn't trade")).toBeHidden();
  await trader.tap('Match now');
  await trader.fill({ Balance: '49300', Floor: '48600' });
  await trader.choose('No trades');
  await trader.saveAndReturn();
  await trader.seesFigures({ status: 'OK', 'room-today': '$700.00' });
});

test("Custom rules keep an evening's loss past the phone's midnight", async ({ trader }) => {
  await trader.launch({ path: '/new', now: '2027-01-12T20:30-05:00' });
  await trader.tap('Custom');
  await trader.choose('Static', 'New York');
  await trader.fill({
    'Firm name': 'Own',
    'Account size': '50K',
    'Max drawdown': '4%',
    'Profit target': '3000',
    'Daily loss limit': '1000',
    'Reset time': '18',
    Cost: '0',
  });
  await trader.saveAndReturn();
  await trader.log(-700);
  await trader.returnAt('2027-01-13T09:30-05:00');
  await trader.tap('Log day');
  await trader.sees('−$700.00 so far');
  await trader.seesFigures({ 'live-card': /Room today\$300.00/ });
});

test('an FTMO 80,000 EUR account, into its next phase, with a net for each currency', async ({ trader }) => {
  await trader.launch({ stored: sceneRecords(['archived']), path: '/new' });
  await trader.tap('FTMO');
  await trader.sees('Older plans');
  await trader.choose('2-Step', 'Other size');
  await trader.fill({ 'Your account size': '80,000' });
  await trader.tap('Use this size');
  await trader.choose('Phase 1', 'EUR');
  await trader.fill({ Cost: '439' });
  await trader.saveAndReturn();
  await trader.seesFigures({ 'room-today': '€4,000.00', floor: '€72,000.00' });
  await trader.tap('How this is worked out');
  await expect(trader.text('$')).toBeHidden();

  await trader.tap('Mark passed');
  await trader.answer('Mark passed');
  await trader.tap('Start next phase');
  await trader.saveAndReturn();
  await trader.seesFigures({ 'next-step': '€4,000.00 to go' });
  await trader.tap('Back');
  await trader.seesFigures({ 'net-total': '−$49.00−€439.00' });
});

test('Start again takes four taps and a number, without the unlock', async ({ trader }) => {
  await trader.launch({ stored: sceneRecords(['breached']), path: '/challenge/breached' });
  await trader.tap('Start again');
  await trader.choose('A reset');
  await trader.fill({ Cost: '80' });
  await trader.saveAndReturn();
  await trader.seesFigures({ 'room-today': '$5,000.00', status: 'OK' });
  expect(await trader.stored()).toMatchObject({
    challenges: [
      { status: 'archived', outcome: 'failed' },
      { startDate: '2027-01-12', followsId: 'breached' },
    ],
    ledger: [{ type: 'fee' }, { type: 'reset', amount: '80' }],
  });
  await trader.tap('Back');
  await trader.seesFigures({ 'challenge-card': /FTMO 100K\s#2/ });
});

test('Duplicate archives nothing, and costs the same', async ({ trader }) => {
  await trader.launch({ stored: sceneRecords(['ok'], { unlocked: true }), path: '/challenge/ok' });
  await trader.tap('Duplicate');
  await trader.saveAndReturn();
  const [first, second] = (await trader.stored()).challenges;
  expect([first.status, second.rules]).toEqual(['active', first.rules]);
  await trader.tap('Back');
  await trader.seesFigures({ 'net-total': '−$98.00' });
});

test('a slip is mended in one tap, without leaving the field', async ({ trader }) => {
  await trader.launch({ path: '/new' });
  await trader.tap('Custom');
  await trader.choose('Static', 'New York');
  await trader.fill({
    'Firm name': 'Own',
    'Account size': '50000',
    'Profit target': '3000',
    'Max drawdown': '10',
  });
  await trader.tap('Use $5,000 (10%)');
  await trader.fill({ 'Reset time': '6:00' });
  await trader.tap('Use 18:00');
  await trader.fill({ 'Account size': '100000' });
  await trader.tap('Scale to 100K');
  await trader.saveAndReturn();
  expect((await trader.stored()).challenges[0].rules).toMatchObject({
    maxDrawdown: '10000',
    profitTarget: '6000',
    rollover: { time: '18:00' },
  });
});

test("Back, the app's or the browser's, goes up a step and loses nothing", async ({ trader, page }) => {
  await trader.launch();
  await trader.tap('New challenge');
  await trader.tap('TopStep');
  await trader.choose('Trading Combine', '50K');
  await trader.fill({ 'Max drawdown': '1750' });
  await trader.tap('Back');
  await trader.choose('100K');
  await page.goBack();
  await trader.sees('Pick your plan');
  await trader.tap('Back');
  await trader.tap('TopStep');
  await trader.choose('Trading Combine', '50K');
  await trader.saveAndReturn();
  await trader.seesFigures({ floor: '$48,250.00' });
  await page.goBack();
  await expect(trader.button('New challenge')).toBeVisible();
});
