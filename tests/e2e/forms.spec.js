import { records } from '../support/builders';
import { presetChallenge, sceneRecords } from '../support/scenes';
import { AMOUNT, expect, test } from './trader';

test.describe('Log day', () => {
  const open = async (trader, options) => {
    await trader.launch({
      stored: sceneRecords(['ok']),
      path: '/challenge/ok',
      now: '2027-01-13T15:00:00Z',
      ...options,
    });
    await trader.tap('Log day');
  };

  test('needs a sign, takes one that is typed, and shows the effect before saving', async ({ trader }) => {
    await open(trader);
    await trader.fill({ [AMOUNT]: '300' });
    await trader.tap('Save');
    await trader.sees('Choose Profit or Loss');
    await trader.fill({ [AMOUNT]: '($1,740.00)' });
    await expect(trader.option('Loss')).toBeChecked();
    await trader.seesFigures({ 'live-card': /Breach on Wed 13 Jan.*drawdown floor/ });
    await trader.choose('Profit');
    await expect(trader.field(AMOUNT)).toHaveValue('$1,740.00');
    await trader.saveAndReturn();
    await trader.seesFigures({ headroom: '$3,480.00' });
  });

  test('takes 0 with no sign, and refuses a future date and a low above the close', async ({ trader }) => {
    await open(trader);
    await trader.fill({ [AMOUNT]: '0', Date: '2027-01-14' });
    await trader.tap('Save');
    await trader.sees('in the future');
    await trader.tap('More');
    await trader.fill({ Date: '2027-01-13', 'Lowest equity': '52000' });
    await trader.tap('Save');
    await trader.sees('The lowest value cannot be above $51,740.00');
    await trader.fill({ 'Lowest equity': '50700', Note: '<b>flat</b>' });
    await trader.saveAndReturn();
    await trader.seesFigures({ 'pause-banner': /Done for today/ });
    await trader.tap('Day history');
    await trader.sees('<b>flat</b>');
  });

  test('says what a logged date has, opens that to correct, and skips the weekend', async ({ trader }) => {
    await open(trader);
    await trader.tap('Previous day');
    await trader.sees('−$235.50 so far');
    await expect(trader.field('Amount, after fees')).toHaveValue('');
    await trader.tap('Correct the last amount');
    await expect(trader.option('Loss')).toBeChecked();
    await expect(trader.field(AMOUNT)).toHaveValue('235.50');
    await trader.tap('Previous day');
    await trader.tap('Previous day');
    await expect(trader.field('Date')).toHaveValue('2027-01-08');
  });

  test("has the trader pick a day once the firm's next has begun", async ({ trader }) => {
    await open(trader, { now: '2027-01-14T00:00:00Z' });
    await trader.enter(-100);
    await trader.tap('Save');
    await trader.sees('Choose which day');
    await expect(trader.option('Thu 14 Jan · since 18:00')).not.toBeChecked();
    await trader.choose('Wed 13 Jan · until 18:00');
    await trader.saveAndReturn();
    expect(await trader.amounts()).toMatchObject({ '2027-01-13': '-100' });
  });

  test('asks before typed input is lost', async ({ trader }) => {
    await open(trader);
    await trader.enter(75);
    await trader.tap('Close');
    await trader.answer('Keep editing');
    await expect(trader.field(AMOUNT)).toHaveValue('75');
    await trader.tap('Close');
    await trader.answer('Discard');
    await trader.seesFigures({ headroom: '$1,740.00' });
  });
});

test.describe('Day history', () => {
  test.beforeEach(({ trader }) =>
    trader.launch({ stored: sceneRecords(['paused']), path: '/challenge/paused/history' }),
  );

  test('swipes left to delete, after asking, and right to edit', async ({ trader }) => {
    await trader.swipe('Tue 12 Jan', -120);
    await trader.answer('Delete');
    await expect.poll(() => trader.amounts()).toEqual({ '2027-01-11': '400' });
    await trader.swipe('Mon 11 Jan', 120);
    await expect(trader.field(AMOUNT)).toHaveValue('400');
  });

  test('a row still opens on a tap after a swipe that was cancelled', async ({ trader, page }) => {
    await trader.swipe('Tue 12 Jan', -120);
    await trader.answer('Cancel');
    await page.clock.runFor(2000);
    await trader.text('Tue 12 Jan').click();
    await expect(trader.field(AMOUNT)).toHaveValue('1000');
  });

  test('a tap can delete, or move a day to a free date', async ({ trader }) => {
    await trader.text('Mon 11 Jan').click();
    await trader.tap('Previous day');
    await trader.sees('before your start date');
    await trader.tap('Move it here');
    await trader.seesDone('Moved +$400.00 to Fri 8 Jan');
    await trader.text('Tue 12 Jan').click();
    await trader.tap('Delete amount');
    await trader.answer('Delete');
    await expect.poll(() => trader.amounts()).toEqual({ '2027-01-08': '400' });
  });
});

test.describe('the challenge form', () => {
  test('shows each error beside its field, and scrolls to the first', async ({ trader }) => {
    await trader.launch({ path: '/new' });
    await trader.tap('Custom');
    await trader.fill({ 'Account size': '50000', 'Max drawdown': '50000', Consistency: '0', Cost: '1e3' });
    await trader.tap('Save');
    await expect(trader.text("Enter the firm's name")).toBeInViewport();
    for (const error of [
      'smaller than the account size',
      'Choose a drawdown type',
      'Must be more than 0',
      'Enter one amount',
      "Choose when the firm's day resets",
    ]) {
      await trader.sees(error);
    }
    expect((await trader.stored()).challenges).toEqual([]);
  });

  test('editing recomputes everything and keeps one fee', async ({ trader }) => {
    await trader.launch({ stored: sceneRecords(['breached']), path: '/challenge/breached' });
    await trader.tap('Edit rules');
    await expect(trader.field('Cost')).toHaveValue('49');
    await trader.fill({ 'Daily loss limit': '6000', Cost: '59' });
    await trader.saveAndReturn();
    await trader.seesFigures({ 'room-today': '$6,000.00' });
    await trader.tap('Back');
    await trader.seesFigures({ 'net-total': '−$59.00' });
  });
});

test('a ledger item can be edited and deleted', async ({ trader }) => {
  await trader.launch({ stored: sceneRecords(['ok']), path: '/challenge/ok/ledger' });
  await trader.text('Fee').click();
  await trader.choose('Refund');
  await trader.saveAndReturn();
  await trader.seesDone('Refund of $49.00 saved');
  await trader.text('+$49.00').click();
  await trader.tap('Delete item');
  await trader.answer('Delete');
  await trader.sees('Nothing recorded');
  await trader.seesDone('Refund deleted');
});

test('the warning threshold moves the banner', async ({ trader }) => {
  await trader.launch({ stored: sceneRecords(['ok']), path: '/settings' });
  await trader.fill({ 'Warning threshold': '101' });
  await trader.sees('whole number from 0 to 100');
  await trader.fill({ 'Warning threshold': '80' });
  await trader.saveAndReturn();
  await trader.openTab('Challenges');
  await trader.text('TopStep').click();
  await trader.seesFigures({ 'warning-banner': /\$764.50 of buffer/ });
});

test('touching the curve reads that day', async ({ trader, page }) => {
  await trader.launch({ stored: sceneRecords(['ok']), path: '/challenge/ok' });
  await expect(page.locator('svg text').first()).toBeVisible();
  await page
    .getByRole('img', { name: /Equity curve over 9 logged days/ })
    .click({ position: { x: 42, y: 80 } });
  await trader.seesFigures({ 'curve-reading': /Mon 4 Jan.*\$50,640.00.*\$48,640.00/ });
});

test('a stored challenge keeps its own rules, whatever its preset says now', async ({ trader }) => {
  const old = presetChallenge('topstep-combine-50000-1');
  await trader.launch({
    stored: records({ challenges: [{ ...old, rules: { ...old.rules, maxDrawdown: '1750' } }] }),
    path: '/challenge/a',
  });
  await trader.tap('Edit rules');
  await trader.saveAndReturn();
  await trader.seesFigures({ floor: '$48,250.00' });
});
