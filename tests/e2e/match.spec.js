// Keeping to the real account: matches and trades left open.
import { AMOUNT, expect, OVERNIGHT, test } from './trader';

const TOPSTEP = 'topstep-combine-50000-1';
const LIMITED = 'topstep-combine-daily-limit-50000-1';
const INTRADAY = 'apex-intraday-tradovate-50000-1';
const FTMO = 'ftmo-2-step-100000-1';
const PIPS = 'fundingpips-2-step-standard-100000-1';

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

  await trader.sees('Unknown, 2 needed');
  await trader.tap('Day history');
  await trader.tap(/^10:00 · Matched/);
  await trader.tap('More');
  await trader.fill({ 'Best day': '600', 'Days traded': '8' });
  await trader.saveAndReturn();
  await trader.tap('Back');
  await trader.sees('49% of profit');
  await trader.sees('8, minimum met');

  await trader.tap('Day history');
  await trader.tap(/^10:00 · Matched/);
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
  await trader.tap('More');
  await trader.fill({ 'Best day': '400', 'Days traded': '3' });
  await trader.saveAndReturn();

  await trader.match({ Balance: '49700', Floor: '48400' }, 'Loss');
  await trader.fill({ "The day's result, after fees": '600' });
  await trader.saveAndReturn();
  await trader.seesFigures({ balance: '$49,700.00', 'room-today': '$400.00', 'stop-level': '$49,300.00' });
  await trader.sees('4, minimum met');
  expect(await trader.stored()).toMatchObject({
    entries: [],
    checkpoints: [{ dayPnl: '0', bestDay: '400', daysTraded: 3 }, { dayPnl: '-600' }],
  });
});

test("the day's result is filled in only while the balance is the log's, and otherwise is one tap", async ({
  trader,
}) => {
  await trader.openGauge(LIMITED, '2027-01-12', ['-300']);
  await trader.match({ Balance: '49700', Floor: '48000' });
  await expect(trader.field("The day's result, after fees")).toHaveValue('300');
  await trader.fill({ Balance: '49500' });
  await trader.tap('Save');
  await trader.sees('Choose how the day stands');
  await trader.tap('−$300.00, as logged');
  await trader.seesFigures({ 'room-after': 'Room after: $700' });
  await trader.fill({ Balance: '49400' });
  await trader.tap('Log −$600.00 for Tue 12 Jan');
  await trader.saveAndReturn();
  await trader.seesFigures({ balance: '$49,400.00', 'room-today': '$400.00' });
  expect(await trader.amounts()).toEqual({ '2027-01-12': '-300' });
});

test("in a New York evening, a match files the day's loss under the session that has ended", async ({
  trader,
}) => {
  await trader.openGauge(LIMITED, '2027-01-12', [], { now: '2027-01-12T19:00-05:00' });
  await trader.match({ Balance: '49400', Floor: '48000' });
  await expect(trader.question('Since 18:00')).toBeVisible();
  await expect(trader.text('for Wed 13 Jan')).toBeHidden();
  await trader.text('Log −$600.00 for Tue 12 Jan').click();
  await trader.saveAndReturn();
  await trader.seesFigures({ 'room-today': '$1,000.00', status: 'OK' });
});

test('an intraday trader stays exact with two numbers a day', async ({ trader }) => {
  await trader.openGauge(INTRADAY, '2027-01-12');
  await trader.match({ Balance: '50400', Floor: '48900' });
  await trader.sees('“Drawdown Auto Liq Level” in Tradovate');
  await trader.tap('Log +$400.00 for Tue 12 Jan');
  await trader.saveAndReturn();
  await trader.returnAt('2027-01-14T13:00:00Z');
  await trader.match({ Balance: '50045', Floor: '49420' });
  await trader.text('Log −$355.00 for Wed 13 Jan').click();
  await trader.saveAndReturn();
  await trader.seesFigures({ 'room-today': '$625.00', status: 'OK' });
  await trader.tap('Day history');
  await trader.tap(/^Wed 13 Jan −\$355.00.*From the match of Thu 14 Jan/);
  await expect(trader.field('Balance')).toHaveValue('50045');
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
  await trader.openGauge(FTMO, '2027-01-04', ['-5200']);
  await trader.match({ Balance: '96000' }, 'No trades');
  await expect(trader.field('Floor')).toBeHidden();
  await trader.sees('This match does not lift it');
  await trader.tap('Open Mon 4 Jan');
  await trader.fill({ [AMOUNT]: '4200' });
  await trader.tap('Save');
  await trader.seesFigures({ 'live-card': /\$96,000.00.*Room today\$5,000.00\$5,000.00/ });
});

test('an amount after a match moves nothing if already in it, and leads to a new match if partly in it', async ({
  trader,
}) => {
  await trader.openGauge(FTMO, '2027-01-12');
  await trader.match({ Balance: '99500' });
  await trader.tap('Log −$500.00 for Tue 12 Jan');
  await trader.saveAndReturn();
  await trader.logAs('Already in it', -200);
  await trader.seesFigures({ balance: '$99,500.00', status: 'OK' });
  await trader.tap('Day history');
  await trader.sees('Already in the match');
  await trader.tap('Back');

  await trader.tap('Log day');
  await trader.sees('Matched $99,500 at 10:00');
  await trader.choose('Partly in it');
  await trader.enter(-700);
  await trader.tap('Save');
  await expect(trader.field('Balance')).toHaveValue('');
  await trader.tap('Close');
  await trader.seesFigures({ status: 'Check', prompt: /Needs a new match/ });
  await trader.tap('Match now');
  await trader.fill({ Balance: '99100' });
  await trader.tap('Log −$900.00 for Tue 12 Jan');
  await trader.saveAndReturn();
  await trader.seesFigures({ 'room-today': '$4,100.00', status: 'OK' });
});

test('a sheet left open past the reset asks for the day again', async ({ trader, page }) => {
  await trader.openGauge(LIMITED, '2027-01-04');
  await trader.match({ Balance: '50500', Floor: '48900' }, 'No trades');
  await page.clock.setSystemTime('2027-01-13T15:00:00Z');
  await trader.tap('Save');
  await trader.sees('Wed 13 Jan so far');
  await trader.sees('Choose how the day stands');
  await expect(trader.field('Balance')).toHaveValue('50500');
});

test("a swing trader's mornings, from a day with only an open trade", async ({ trader }) => {
  await trader.openGauge(PIPS, '2027-01-11', [], { holdsOvernight: null, now: '2027-01-11T15:00Z' });
  await trader.tap('Log day');
  await trader.tap('Save');
  await trader.sees('Say whether you hold trades overnight');
  await trader.reply(OVERNIGHT, 'Yes');
  await trader.choose('None closed', 'Winning');
  await trader.fill({ 'Open P&L': '2000' });
  await trader.saveAndReturn();
  await trader.seesDone('Saved +$2,000.00 open for Mon 11 Jan');

  await trader.returnAt('2027-01-13T13:00Z');
  await trader.seesFigures({ status: 'Check', prompt: /Trades open since Mon/ });
  await expect(trader.button("I didn't trade")).toBeHidden();
  await trader.tap('Match now');
  await trader.tap('Still $100,000.00');
  await trader.tap('Save');
  await trader.sees('Enter the equity');
  await trader.fill({ 'Equity now': '101500', 'Daily floor': '96900' });
  await trader.choose('None closed');
  await trader.saveAndReturn();
  await trader.seesFigures({ 'stop-level': '$96,900.00', status: 'OK' });

  await trader.tap('Log day');
  await trader.choose('Since the match');
  await trader.enter(1500);
  await trader.tap('Save');
  await trader.sees('Say whether any trades are still open');
  await trader.choose('Winning');
  await trader.fill({ 'Open P&L': '300' });
  await trader.saveAndReturn();

  await trader.returnAt('2027-01-14T13:00Z');
  await trader.tap('Match now');
  await trader.fill({ Balance: '102000' });
  await trader.tap('Same as balance');
  await trader.choose('None closed');
  await trader.seesFigures({ 'live-card': /Daily floor not matched/ });
  await trader.tap('Nothing was open');
  await trader.saveAndReturn();
  await trader.seesFigures({ 'room-today': '$5,100.00', status: 'OK' });
});

test('a firm that forbids open trades is not asked about them', async ({ trader }) => {
  await trader.openGauge(TOPSTEP, '2027-01-12', [], { holdsOvernight: null });
  await trader.tap('Log day');
  await expect(trader.field(AMOUNT)).toBeVisible();
  await expect(trader.text(OVERNIGHT)).toBeHidden();
  await expect(trader.text('Trades left open')).toBeHidden();
});
