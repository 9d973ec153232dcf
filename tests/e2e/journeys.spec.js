// Whole stretches of a trader's life, with the clock moving.
import { addDays } from '@/domain/dates';
import { isSession } from '@/engine';

import { sceneRecords } from '../support/scenes';
import { AMOUNT, expect, test } from './trader';

test('a month on Apex Intraday', async ({ trader }) => {
  await trader.launch({ now: '2027-01-04T14:00:00Z' });
  await trader.tap('New challenge');
  await trader.tap('Apex Trader Funding (4.0)');
  await trader.choose('Intraday, Tradovate', '50K');
  await expect(trader.field('Purchase date')).toHaveValue('2027-01-04');
  await trader.sees('Last day: Tue 2 Feb');
  await trader.saveAndReturn();

  let balance = 50_000;
  for (let date = '2027-01-04'; date <= '2027-02-01'; date = addDays(date, 1)) {
    if (!isSession({ weekends: false }, date)) continue;
    await trader.returnAt(`${date}T21:30:00Z`);
    balance += 100;
    await trader.log(100, date === '2027-01-06' ? {} : { 'Equity peak': String(balance + 250) });
  }
  await trader.seesFigures({ floor: '$50,350.00', 'room-today': '$1,750.00' });

  await trader.seesFigures({ status: 'Check', prompt: /Peak missing on Wed 6 Jan/ });
  await trader.tap('Add it');
  await trader.fill({ 'Equity peak': '400' });
  await trader.tap('Save');
  await trader.sees('not a profit: at least $50,300.00');
  await trader.fill({ 'Equity peak': '50,700' });
  await trader.saveAndReturn();
  await trader.sees('2 days left');
  await expect(trader.figure('prompt')).toBeHidden();

  await trader.returnAt('2027-02-02T23:00:00Z');
  await trader.seesFigures({
    'expired-banner': /Time has run out/,
    'room-today': '$0.00',
    verdict: 'Not safe: time limit has passed',
  });
});

test('FTMO through both phases, without the unlock', async ({ trader }) => {
  await trader.launch();
  await trader.createPreset('FTMO', ['2-Step', '100K', 'Phase 1'], {
    'Daily loss limit': '4000',
    Cost: '540',
  });
  await trader.logDays('2027-01-06', [3000, 3000, 2000, 2000]);
  await trader.seesFigures({ verdict: 'Safe to request pass' });
  await trader.tap('Mark passed');
  await trader.seesFigures({ outcome: 'Passed' });
  await expect(trader.figure('room-today')).toBeHidden();

  await trader.returnAt('2027-01-18T15:00:00Z');
  await trader.tap('Start next phase');
  await trader.sees('Your daily loss limit is $4,000');
  await expect(trader.field('Cost')).toHaveValue('');
  await expect(trader.field('Start date')).toHaveValue('2027-01-18');
  await trader.saveAndReturn();
  await trader.seesFigures({ 'room-today': '$4,000.00', headroom: '$10,000.00' });

  await trader.returnAt('2027-01-22T15:00:00Z');
  await trader.logDays('2027-01-18', [2000, 1000, 1000, 1000]);
  await trader.seesFigures({ verdict: 'Safe to request pass' });
  await trader.tap('Mark passed');
  await expect(trader.button('Start next phase')).toBeHidden();
  await trader.tap('Back');
  await trader.tap('Archived (1)');
  await trader.sees('Passed · Archived');
  await trader.seesFigures({ 'net-total': '−$540.00' });
});

test('a TopStep reset', async ({ trader }) => {
  await trader.launch();
  await trader.createPreset('TopStep', ['Trading Combine', '50K'], { Cost: '49' });
  await trader.log(-2000);
  await trader.figure('breach-banner').getByRole('button', { name: 'Mark failed' }).click();
  await trader.tap('Payouts and costs');
  await trader.tap('Add item');
  await trader.choose('Reset');
  await trader.fill({ Amount: '49' });
  await trader.saveAndReturn();
  await trader.tap('Back');
  await trader.tap('Archive');
  await trader.seesFigures({ outcome: 'Failed · Archived' });
  await trader.tap('Back');
  await trader.createPreset('TopStep', ['Trading Combine', '50K']);
  await trader.seesFigures({ 'room-today': '$2,000.00' });
  await trader.tap('Back');
  await trader.seesFigures({ 'net-total': '−$98.00' });
});

test('a mistyped day, corrected a week later', async ({ trader }) => {
  await trader.launch();
  await trader.createPreset('TopStep', ['Trading Combine', '50K']);
  await trader.logDays('2027-01-11', [3000, -500]);
  await trader.seesFigures({ floor: '$50,000.00', 'room-today': '$2,500.00' });

  await trader.returnAt('2027-01-19T15:00:00Z');
  await trader.tap('Day history');
  await trader.text('+$3,000.00').click();
  await expect(trader.field(AMOUNT)).toHaveValue('3000');
  await trader.fill({ [AMOUNT]: '300' });
  await trader.saveAndReturn();
  await trader.sees('Balance $49,800.00');
  await trader.tap('Back');
  await trader.seesFigures({ floor: '$48,300.00', 'room-today': '$1,500.00' });
});

test("the buffer comes back at the moment that the firm's day resets", async ({ trader, page }) => {
  await trader.launch({
    stored: sceneRecords(['warning']),
    path: '/challenge/warning',
    now: '2027-01-12T22:50:00Z',
  });
  await trader.sees('Resets 18:00');
  await page.clock.pauseAt('2027-01-12T22:59:58Z');
  await trader.seesFigures({ 'room-today': '$200.00' });
  await page.clock.runFor(2000);
  await trader.seesFigures({ 'room-today': '$1,000.00' });
  await expect(trader.figure('warning-banner')).toBeHidden();
});

test.describe('a German phone in Tokyo', () => {
  test.use({ locale: 'de-DE', timezoneId: 'Asia/Tokyo' });

  test("takes comma decimals, and logs to the firm's day", async ({ trader }) => {
    await trader.launch({ now: '2027-01-12T22:00:00Z' });
    await trader.createPreset('TopStep', ['Trading Combine with daily limit', '50K']);
    await trader.sees('Resets 08:00');
    await trader.tap('Log day');
    await trader.sees('Tue 12 Jan runs Tue 08:00 to Wed 08:00');
    await trader.fill({ [AMOUNT]: '+1,250' });
    await trader.tap('Save');
    await trader.sees('at most 2 decimals');
    await trader.fill({ [AMOUNT]: '+1.250,50' });
    await trader.saveAndReturn();
    await trader.seesFigures({ floor: '$49,250.50' });
    await trader.tap('Log day');
    await trader.tap('Correct the last amount');
    await expect(trader.field(AMOUNT)).toHaveValue('1250,50');
  });

  test('takes over from an old phone by backup', async ({ trader }) => {
    await trader.launch({ path: '/settings' });
    await trader.restore('tests/fixtures/backup-v1.zip');
    await trader.openTab('Challenges');
    await trader.text('Trading Combine with daily limit').click();
    await trader.seesFigures({ 'room-today': '$764.50', floor: '$50,000.00' });
  });
});
