// Keeping to the real account: matches, payouts and trades left open.
import { checkpoint } from '../support/builders';
import { AMOUNT, expect, test } from './trader';

const TOPSTEP = 'topstep-combine-50000-1';
const LIMITED = 'topstep-combine-daily-limit-50000-1';
const INTRADAY = 'apex-intraday-tradovate-50000-1';

test('joining TopStep midway, also after a restart; the match can be traced, edited and deleted', async ({
  trader,
  page,
}) => {
  await trader.launch();
  await trader.createPreset('TopStep', ['Trading Combine', '50K']);
  await trader.match({ Balance: '51,240.50', Floor: '49,860' }, 'No trades');
  await trader.sees('“MLL” in TopstepX');
  await trader.seesFigures({ 'live-card': /Room today\$2,000.00\$1,380.50/ });
  await trader.saveAndReturn();
  await page.reload();
  await trader.seesFigures({ 'room-today': '$1,380.50', status: 'OK', 'curve-reading': /Matched/ });
  await trader.tap('How this is worked out');
  await trader.sees('$51,240.50 matched on Tue 12 Jan');

  await trader.tap('Enter best day');
  await trader.fill({ 'Best day': '600', 'Days traded': '8' });
  await trader.saveAndReturn();
  await trader.sees('49% of profit');
  await trader.sees('8 of 2');

  await trader.tap('Day history');
  await trader.text('Matched Tue 12 Jan').click();
  await trader.tap('Delete match');
  await trader.answer('Delete');
  await trader.sees('No days logged');
});

test('the day so far is asked, counts once, and a second match keeps what the first was told', async ({
  trader,
}) => {
  await trader.openGauge(LIMITED, '2027-01-04');
  await trader.match({ Balance: '50300', Floor: '48400' });
  await trader.tap('Save');
  await trader.sees('Choose how the day stands');
  await trader.choose('No trades');
  await trader.tap('Best day and days traded');
  await trader.fill({ 'Best day': '400', 'Days traded': '3' });
  await trader.saveAndReturn();

  await trader.match({ Balance: '49700', Floor: '48400' }, 'Loss');
  await trader.fill({ "The day's result, after fees": '600' });
  await trader.saveAndReturn();
  await trader.seesFigures({ balance: '$49,700.00', 'room-today': '$400.00', 'stop-level': '$49,300.00' });
  expect(await trader.stored()).toMatchObject({
    entries: [{ closedPnl: '-600' }],
    checkpoints: [{ dayPnl: '-600', bestDay: '400', daysTraded: 4 }],
  });
});

test("a shortfall on a day with trades is today's loss unless the trader says otherwise; a surplus is asked", async ({
  trader,
}) => {
  await trader.openGauge(LIMITED, '2027-01-12', ['-300']);
  await trader.match({ Balance: '49800', Floor: '48000' });
  await trader.tap('Save');
  await trader.sees('Choose where it came from');
  await trader.fill({ Balance: '49500' });
  await trader.seesFigures({ 'live-card': /Room today\$700.00\$500.00/ });
  await trader.choose('Not from that day');
  await trader.saveAndReturn();
  await trader.seesFigures({ balance: '$49,500.00', 'room-today': '$700.00' });
});

test("a match asks before it replaces today's entry, and its correction keeps the entry", async ({
  trader,
}) => {
  await trader.openGauge(LIMITED, '2027-01-12', ['-300']);
  await trader.match({ Balance: '49700', Floor: '48000' }, 'No trades');
  await trader.tap('Save');
  await trader.sees('Its −$300.00 becomes $0.00');
  await trader.answer('Cancel');
  await trader.choose('Loss');
  await trader.saveAndReturn();

  await trader.tap('Day history');
  await trader.text('Matched Tue 12 Jan').click();
  await trader.choose('No trades');
  await trader.saveAndReturn();
  await trader.sees('Balance $49,400.00');
});

test('an intraday trader stays exact with two numbers a day', async ({ trader }) => {
  await trader.openGauge(INTRADAY, '2027-01-12');
  await trader.match({ Balance: '50400', Floor: '48900' });
  await trader.sees('“Drawdown Auto Liq Level” in Tradovate');
  await trader.tap('Log +$400.00 for Tue 12 Jan');
  await trader.saveAndReturn();
  await trader.returnAt('2027-01-14T13:00:00Z');
  await trader.match({ Balance: '50045', Floor: '49420' }, 'Log −$355.00 for Wed 13 Jan');
  await trader.saveAndReturn();
  await trader.seesFigures({ 'room-today': '$625.00', status: 'OK' });
  expect(await trader.amounts()).toEqual({ '2027-01-12': '400', '2027-01-13': '-355' });
});

test('a floor that cannot be is refused, a distance is named, and one too low is explained', async ({
  trader,
}) => {
  await trader.openGauge(TOPSTEP, '2027-01-04');
  await trader.match({ Balance: '51240.50', Floor: '50100' }, 'No trades');
  await trader.sees("This plan's floor stops at $50,000.00");
  await trader.fill({ Floor: '47000' });
  await trader.tap('Save');
  await trader.sees("This plan's floor is never below $48,000.00");
  await trader.fill({ Floor: '48200' });
  await trader.sees('this balance puts it at $49,240.50');
  await trader.fill({ Floor: '1380.50' });
  await trader.sees('That is the distance to the floor');
  await trader.tap('Use $49,860.00');
  await trader.saveAndReturn();
  await trader.seesFigures({ 'room-today': '$1,380.50' });
});

test('a match lifts the breach of a forgotten win, after asking once', async ({ trader }) => {
  await trader.openGauge(TOPSTEP, '2027-01-04', ['-1200', '-900']);
  await trader.match({ Balance: '49400', Floor: '48300' }, 'No trades');
  await trader.tap('Save');
  await trader.sees('Add $1,100.00 of room?');
  await trader.answer('They match');
  await trader.seesFigures({ 'room-today': '$1,100.00', status: 'OK' });
});

test('a daily breach stands, and the sheet links to its day', async ({ trader }) => {
  await trader.openGauge('ftmo-2-step-100000-1', '2027-01-04', ['-5200']);
  await trader.match({ Balance: '96000' }, 'No trades');
  await expect(trader.field('Floor')).toBeHidden();
  await trader.sees('a match cannot lift it');
  await trader.tap('Open Mon 4 Jan');
  await trader.fill({ [AMOUNT]: '4200' });
  await trader.tap('Save');
  await trader.seesFigures({ 'live-card': /\$96,000.00.*Room today\$5,000.00\$5,000.00/ });
});

test('a new total for a matched day asks whether the balance had it', async ({ trader }) => {
  const checkpoints = [checkpoint({ date: '2027-01-11', balance: '50500', dayPnl: '200', floor: '48600' })];
  await trader.openGauge(TOPSTEP, '2027-01-11', ['200'], { more: { checkpoints } });
  await trader.tap('Log day');
  await trader.tap('Previous day');
  await trader.fill({ [AMOUNT]: '260' });
  await trader.tap('Save');
  await trader.sees('Choose Yes or No');
  await trader.choose('Yes');
  await trader.saveAndReturn();
  await trader.seesFigures({ balance: '$50,500.00' });
});

test('a sheet left open past the reset asks for the day again', async ({ trader, page }) => {
  await trader.openGauge(TOPSTEP, '2027-01-04');
  await trader.match({ Balance: '50500', Floor: '48900' }, 'No trades');
  await page.clock.setSystemTime('2027-01-13T15:00:00Z');
  await trader.tap('Save');
  await trader.sees('Wed 13 Jan so far');
  await trader.sees('Choose how the day stands');
  await expect(trader.field('Balance')).toHaveValue('50500');
});

test('a payout that left the account takes its room with it', async ({ trader }) => {
  await trader.openGauge(TOPSTEP, '2027-01-11', ['4000']);
  await trader.tap('Record payout');
  await trader.fill({ Amount: '2000' });
  await trader.tap('Save');
  await trader.sees('Choose Yes or No');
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
  await trader.log(-2100);
  await trader.seesFigures({ status: 'Breached' });
  await trader.tap('Back');
  await trader.seesFigures({ 'net-total': '$2,000.00' });
});

test('an open profit raises the level to stay above, and a blank never closes it', async ({ trader }) => {
  await trader.openGauge('fundingpips-2-step-standard-100000-1', '2027-01-12');
  await trader.tap('Log day');
  await trader.choose('Winning');
  await trader.enter(5000, { 'Open P&L': '2000' });
  await trader.saveAndReturn();
  await trader.returnAt('2027-01-13T13:00:00Z');
  await trader.seesFigures({ 'stop-level': '$101,650.00' });

  await trader.match({ Balance: '105000' }, 'No trades');
  await trader.tap('Save');
  await trader.sees('Say whether any were open');
  await trader.choose('Winning');
  await trader.fill({ 'Open P&L then': '2000' });
  await trader.saveAndReturn();

  await trader.tap('Log day');
  await trader.enter(1500);
  await trader.tap('Save');
  await trader.sees('Say whether any are still open');
  await trader.choose('None');
  await trader.saveAndReturn();
  await trader.seesFigures({ 'room-today': '$4,850.00' });
});

test('days that held an open trade cannot be waved through where it moves the daily limit', async ({
  trader,
}) => {
  await trader.openGauge('fundingpips-2-step-standard-100000-1', '2027-01-07', [{ openPnl: '2000' }]);
  await expect(trader.button('Match instead')).toBeVisible();
  await expect(trader.button("I didn't trade")).toBeHidden();
});

test('a firm that forbids open trades is not asked about them', async ({ trader }) => {
  await trader.openGauge(TOPSTEP, '2027-01-12');
  await trader.openLog();
  await expect(trader.text('Trades left open')).toBeHidden();
});
