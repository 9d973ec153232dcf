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
  await trader.tap('Delete day');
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
    /Peak \$50,600.00Low \$49,900.00Open −\$50.00Last raised the floor/,
  );
  await expect(trader.button(/^Fri 8 Jan/)).toHaveText(/Paused/);
});

for (const [width, height, count] of [
  [390, 844, 4],
  [360, 640, 3],
]) {
  test(`${count} cards fit at ${width}×${height}, each with one status`, async ({ trader, page }) => {
    await page.setViewportSize({ width, height });
    await trader.launch({ stored: sceneRecords(['warning', 'unlogged', 'ok', 'breached']) });
    const cards = trader.figure('challenge-card');
    await expect(cards).toHaveText([
      /Main.*Room today4 days not loggedBuffer \$1,000.00$/,
      /Room todayWarningBuffer \$200.00$/,
      /Room todayOKBuffer \$764.50$/,
      /Room todayBreached Wed 6 Jan$/,
    ]);
    const last = await cards.nth(count - 1).boundingBox();
    expect(last.y + last.height).toBeLessThan((await page.getByRole('tablist').boundingBox()).y);
  });
}
