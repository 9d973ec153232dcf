import { checkpoint } from '../support/builders';
import { sceneRecords } from '../support/scenes';
import { expect, test } from './trader';

const open = (trader, name, now) =>
  trader.launch({ stored: sceneRecords([name]), path: `/challenge/${name}`, now });

async function wordsAboveCurve(page) {
  const [top] = /Room left today[^]*Day history/.exec(await page.locator('body').innerText());
  return top.split(/\s+/).filter((word) => /\w/.test(word)).length;
}

for (const name of ['ok', 'bestDay']) {
  test(`the ${name} Gauge has few words, and its curve and verdict on the first screen`, async ({
    trader,
    page,
  }) => {
    await open(trader, name);
    await trader.seesFigures({ status: 'OK' });
    expect(await wordsAboveCurve(page)).toBeLessThanOrEqual(35);
    await expect(trader.figure('verdict')).toBeInViewport({ ratio: 1 });
  });
}

test('unlogged days are a Check, which one tap settles', async ({ trader, page }) => {
  await open(trader, 'unlogged');
  await trader.seesFigures({ status: 'Check', prompt: /4 days not logged/ });
  expect(await wordsAboveCurve(page)).toBeLessThanOrEqual(50);
  await trader.tap("I didn't trade");
  await trader.seesFigures({ status: 'OK' });
});

test('"Log them" goes through the unlogged days, and stops before today', async ({ trader }) => {
  await open(trader, 'unlogged');
  await trader.tap('Log them');
  for (const [date, amount] of Object.entries({ '2027-01-06': -200, '2027-01-07': 0, '2027-01-08': 150 })) {
    await expect(trader.field('Date')).toHaveValue(date);
    await (amount ? trader.enter(amount) : trader.choose('No trades'));
    await trader.tap('Save and next');
  }
  await expect(trader.field('Date')).toHaveValue('2027-01-11');
  await trader.enter(-700);
  await trader.saveAndReturn();
  await trader.seesFigures({ status: 'OK', 'room-today': '$940.00' });
});

test('a prompt shows beside a warning, one at a time', async ({ trader }) => {
  await open(trader, 'bestCase');
  await trader.seesFigures({ status: 'Warning', 'warning-banner': /floor/, prompt: /not logged/ });
  await trader.tap("I didn't trade");
  await trader.tap('Add them');
  await trader.sees('These days have no equity peak');
});

test('a day in the future opens from its prompt', async ({ trader }) => {
  await open(trader, 'future');
  await trader.tap('Open it');
  await trader.tap('Delete amount');
  await trader.answer('Delete');
  await trader.seesFigures({ status: 'OK' });
});

test('an account set up in the evening has no prompt', async ({ trader }) => {
  await trader.launch({ now: '2027-01-12T20:00-05:00' });
  await trader.createPreset('TopStep', ['Trading Combine', '50K']);
  await trader.seesFigures({ status: 'OK' });
});

test("each figure explains itself in the trader's numbers", async ({ trader }) => {
  await open(trader, 'ok');
  for (const [figure, words] of Object.entries({
    'room-today': 'the lower of the $764.50 buffer and the $1,740.00 headroom',
    'stop-level': 'Touching the level is a hit',
    'daily-buffer': '$1,000.00 daily limit − $235.50 lost today',
    headroom: '$51,740.00 balance − $50,000.00 floor',
    balance: '$50,000.00 account size + $1,740.00 logged',
  })) {
    await trader.figure(figure).click();
    await trader.sees(words);
    await trader.answer('Got it');
  }
});

test("today's best day: the floor is tonight's, and the rest must come on another day", async ({
  trader,
}) => {
  await open(trader, 'bestDay');
  await trader.sees('Floor $50,000.00 tonight');
  await trader.sees('71% of profit');
  await trader.sees('Goal raised to $4,000: best day $2,200 ÷ 55%');
  await trader.seesFigures({ 'next-step': /^\$900.00 to go, on another day.*\$1,636.37/ });
});

test('a weekend names the next opening', async ({ trader }) => {
  await open(trader, 'ok', '2027-01-16T15:00Z');
  await trader.sees('Opens Sun 18:00');
});

test('a pass earned in time reads as that', async ({ trader }) => {
  await open(trader, 'earned');
  await trader.seesFigures({ outcome: 'Pass earned', verdict: 'Safe to request pass' });
  await expect(trader.figure('room-today')).toBeHidden();
});

test('a breach gives its figure and level, and opens its day', async ({ trader }) => {
  await open(trader, 'breached');
  await trader.seesFigures({ 'daily-buffer': '$0.00' });
  await trader.text('Equity of $97,200.00 hit the daily loss limit at $97,700.00.').click();
  await expect(trader.field('Date')).toHaveValue('2027-01-06');
});

test('the history shows peaks, lows, open P&L, a pause and the last raise of the floor', async ({
  trader,
}) => {
  const days = [{ closedPnl: '400', equityPeak: '50600', equityLow: '49900', openPnl: '-50' }, '-1000'];
  await trader.openGauge('apex-eod-tradovate-50000-1', '2027-01-07', days);
  await trader.tap('Day history');
  await expect(trader.button(/^Thu 7 Jan/)).toHaveText(
    /Last raised the floorPeak \$50,600.00 · Low \$49,900.00 · Open −\$50.00/,
  );
  await expect(trader.button(/^Fri 8 Jan/)).toHaveText(/Paused/);
});

test('a safe pass is at the top, with Mark passed in it, and is not offered again', async ({ trader }) => {
  await open(trader, 'safe', '2027-01-08T20:00Z');
  await expect(trader.figure('pass-banner')).toBeInViewport();
  await trader.sees('5, minimum met');
  await trader.tap('Mark passed');
  await trader.seesFigures({ outcome: 'Passed', verdict: 'Passed' });
  await expect(trader.text('Safe to request pass')).toBeHidden();
});

test('a warning comes before a safe pass', async ({ trader }) => {
  await trader.openGauge('apex-eod-rithmic-50000-1', '2027-01-11', ['4000', '-800']);
  await expect(trader.figure(/-banner$/)).toHaveText([/Close to the daily/, /Safe to request pass/]);
});

test("a trader who only matches is asked for the dashboard's count once the target is reached", async ({
  trader,
}) => {
  const checkpoints = [checkpoint({ date: '2027-01-12', balance: '53100', floor: '50000' })];
  await trader.openGauge('topstep-combine-50000-1', '2027-01-04', [], { more: { checkpoints } });
  await trader.sees('Unknown, 2 needed');
  await trader.tap('Enter days traded');
  await trader.fill({ 'Best day': '900', 'Days traded': '6' });
  await trader.saveAndReturn();
  await trader.seesFigures({ verdict: 'Safe to request pass' });
});

test('a coming deadline leaves an exact figure its colour', async ({ trader }) => {
  await open(trader, 'lastDays');
  await trader.sees('2 days left');
  await expect(trader.figure('room-today')).toHaveCSS('color', 'rgb(15, 113, 73)');
});

test('a week with no match is one quiet line, which a match removes', async ({ trader }) => {
  await open(trader, 'ok');
  await trader.sees('Weekly match due');
  await trader.match({ Balance: '51740' });
  await trader.saveAndReturn();
  await trader.seesFigures({ status: 'OK', freshness: 'Matched 10:00' });
  await expect(trader.text('Weekly match due')).toBeHidden();
});
