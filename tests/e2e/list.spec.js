// The morning check, and what five accounts that copy one another cost in taps and keys.
import { entries, records } from '../support/builders';
import { presetChallenge, sceneRecords } from '../support/scenes';
import { expect, test } from './trader';

const NAMES = ['One', 'Two', 'Three', 'Four', 'Five'];
const fiveAccounts = (planId, more) =>
  records({
    challenges: NAMES.map((id) => presetChallenge(planId, { id, nickname: id })),
    settings: { unlocked: true },
    ...more,
  });

/** Counts every tap and key that reaches the page from here on. */
async function startCounting(page) {
  await page.evaluate(() => {
    window.effort = { pointerdown: 0, keydown: 0 };
    for (const type of Object.keys(window.effort))
      window.addEventListener(type, () => (window.effort[type] += 1), true);
  });
  return () => page.evaluate(() => window.effort);
}

test('a week on five intraday accounts takes 34 taps and 40 keys', async ({ trader, page }) => {
  await trader.launch({ stored: fiveAccounts('apex-intraday-rithmic-50000-1'), now: '2027-01-04T21:00Z' });
  const effort = await startCounting(page);
  const week = [
    [320, 50410],
    [-180, 50390],
    [450, 50700],
    [-260, 50640],
    [210, 50600],
  ];
  for (const [day, [amount, peak]] of week.entries()) {
    await trader.returnAt(`2027-01-0${4 + day}T21:00Z`);
    await trader.button(new RegExp(`${NAMES[day]}.*Room today`)).click();
    await trader.tap('Log day');
    await trader.choose(amount < 0 ? 'Loss' : 'Profit');
    await expect(trader.field(/after fees/)).toBeFocused();
    await page.keyboard.type(String(Math.abs(amount)));
    await trader.field('Equity peak').click();
    await page.keyboard.type(String(peak));
    if (day === 0) for (const name of NAMES.slice(1)) await page.getByRole('checkbox', { name }).click();
    await trader.tap('Save for 5 accounts');
    await trader.tap('Back');
  }
  expect(await effort()).toEqual({ pointerdown: 34, keydown: 40 });
  await expect(trader.figure('challenge-card')).toHaveText(
    Array(5).fill(/\$1,840.00Room todayOK · Logged 16:00/),
  );

  await trader.tap('Undo');
  await expect(trader.figure('challenge-card')).toHaveText(Array(5).fill(/\$1,630.00.*Logged Thu/));
});

test('an idle day on five accounts takes 2 taps', async ({ trader, page }) => {
  await trader.launch({ stored: fiveAccounts('apex-eod-rithmic-50000-1'), now: '2027-01-05T14:00Z' });
  const effort = await startCounting(page);
  await trader.tap("I didn't trade");
  await trader.sees(/Mon 4 Jan:\s+One, Two, Three, Four, Five/);
  await trader.answer('No trades');
  await expect(trader.figure('challenge-card')).toHaveText(
    NAMES.map((name) => new RegExp(`${name}.*OK · Confirmed 09:00`)),
  );
  expect(await effort()).toEqual({ pointerdown: 2, keydown: 0 });
});

test('the preview names an account that a shared loss would breach', async ({ trader, page }) => {
  const days = NAMES.flatMap((challengeId) =>
    entries([challengeId === 'Two' ? '-900' : '0', '-900'], { challengeId }),
  );
  const stored = fiveAccounts('apex-eod-rithmic-50000-1', { entries: days });
  await trader.launch({ stored, path: '/challenge/One/log', now: '2027-01-06T18:00Z' });
  await trader.enter(-300);
  await page.getByRole('checkbox', { name: 'Two' }).click();
  await trader.seesFigures({ 'room-after': 'Room after: $700 · Breached: Two' });
});

test('an amount that went to five accounts can be deleted from those that are ticked', async ({
  trader,
  page,
}) => {
  await trader.launch({
    stored: fiveAccounts('apex-eod-rithmic-50000-1'),
    path: '/challenge/One',
    now: '2027-01-04T18:00Z',
  });
  await trader.tap('Log day');
  await trader.enter(300);
  for (const name of NAMES.slice(1)) await page.getByRole('checkbox', { name }).click();
  for (const name of ['Save for 5 accounts', 'Log day', 'Correct the last amount']) await trader.tap(name);
  await page
    .getByRole('group', { name: 'Also change it for' })
    .getByRole('checkbox', { name: 'Two' })
    .click();
  await trader.tap('Delete amount');
  await trader.answer('Delete');
  await trader.seesDone('Deleted +$300.00 from 2 accounts');
  expect((await trader.stored()).entries.map(({ challengeId }) => challengeId)).toEqual(NAMES.slice(2));
});

test('a trader with one challenge is offered neither', async ({ trader }) => {
  await trader.launch({ stored: sceneRecords(['unlogged', 'archived']) });
  await trader.sees('4 days not logged');
  await expect(trader.button("I didn't trade")).toBeHidden();
  await trader.figure('challenge-card').click();
  await trader.openLog();
  await expect(trader.text('Also log for')).toBeHidden();
});

test('a card gives its status, its concern, its deadline and the nearer limit', async ({ trader }) => {
  await trader.launch({
    stored: sceneRecords(['safe', 'bestCase', 'earned', 'lastDays']),
    now: '2027-01-12T15:00Z',
  });
  await expect(trader.figure('challenge-card').first()).toHaveText(
    /\$350.00Room todayWarning · Logged 18 DecNo daily limit15 days not logged · 3 days left$/,
  );
  await expect(trader.button(/Pass earned/)).toHaveText(/\$26,600.00Final balance/);
  await trader.tap("I didn't trade");
  await trader.answer('No trades');
  await expect(trader.button(/HyroTrader/)).toHaveText(/Safe to pass/);
});

for (const [width, height, count] of [
  [390, 844, 4],
  [360, 640, 3],
]) {
  test(`${count} cards fit at ${width}×${height}, in order of danger`, async ({ trader, page }) => {
    await page.setViewportSize({ width, height });
    await trader.launch({ stored: sceneRecords(['warning', 'unlogged', 'ok', 'breached']) });
    const cards = trader.figure('challenge-card');
    await expect(cards).toHaveText([
      /Room todayWarning · Logged todayBuffer \$200.00$/,
      /Main.*Room todayCheck · Logged 5 JanBuffer \$1,000.004 days not logged$/,
      /Room todayOK · Logged todayBuffer \$764.50$/,
      /Room todayBreached Wed 6 Jan$/,
    ]);
    const last = await cards.nth(count - 1).boundingBox();
    expect(last.y + last.height).toBeLessThan((await page.getByRole('tablist').boundingBox()).y);
  });
}
