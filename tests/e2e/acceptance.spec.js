import { readFileSync } from 'node:fs';

import { challenge, records } from '../support/builders';
import { sceneRecords } from '../support/scenes';
import { expect, test } from './trader';

test('the main path: TopStep 50K, +500 then −500, also after a restart', async ({ trader, page }) => {
  await trader.launch();
  await trader.createPreset('TopStep', ['Trading Combine', '50K']);
  await trader.logDays('2027-01-11', [500, -500]);
  const figures = { floor: '$48,500.00', 'room-today': '$1,500.00', 'daily-buffer': 'No daily limit' };
  await trader.seesFigures(figures);
  await page.goto('/');
  await trader.text('TopStep').click();
  await trader.seesFigures(figures);
});

test('1. Fresh install', async ({ trader }) => {
  await trader.launch();
  await trader.sees('No challenges yet');
  await expect(trader.button('Create a challenge')).toBeVisible();
  expect(await trader.stored()).toMatchObject({ challenges: [], entries: [], ledger: [] });
});

test('2. Free limit gate', async ({ trader }) => {
  await trader.launch({ stored: records({ challenges: [challenge()] }) });
  await trader.tap('New challenge');
  await trader.sees('Lifetime unlock');
  await expect(trader.button('Buy')).toBeVisible();
  await expect(trader.button('Custom')).toBeHidden();
});

test('3. Static drawdown', async ({ trader }) => {
  await trader.launch();
  await trader.createCustom('Static', { 'Account size': '100000', 'Max drawdown': '10000' });
  await trader.logDays('2027-01-11', [3000, -2000]);
  await trader.seesFigures({ floor: '$90,000.00', headroom: '$11,000.00' });
});

test('4. End-of-day trailing', async ({ trader }) => {
  await trader.launch();
  await trader.createCustom('End-of-day trailing', { 'Max drawdown': '2500' });
  await trader.logDays('2027-01-11', [1000, -500]);
  await trader.seesFigures({ floor: '$48,500.00', headroom: '$2,000.00' });
});

test('5. Locking cap', async ({ trader }) => {
  await trader.launch();
  await trader.createCustom('Locking', { 'Max drawdown': '2500', 'Lock level': '50000' });
  await trader.log(4000, { Date: '2027-01-11' });
  await trader.seesFigures({ floor: '$50,000.00' });
  await trader.log(1500);
  await trader.seesFigures({ floor: '$50,000.00', headroom: '$5,500.00' });
});

test('6. Intraday trailing', async ({ trader }) => {
  await trader.launch();
  await trader.createCustom('Intraday trailing');
  await trader.log(200, { 'Equity peak': '51000' });
  await trader.seesFigures({ floor: '$49,000.00' });
});

test('7. Daily buffer and warning', async ({ trader, page }) => {
  await trader.launch();
  await trader.createCustom('Static', { 'Daily loss limit': '1000' });
  await trader.log(-800);
  await trader.seesFigures({ 'daily-buffer': '$200.00', 'warning-banner': /daily loss limit/ });
  expect((await trader.figure('warning-banner').boundingBox()).width).toBe(page.viewportSize().width);
});

test('8. Consistency', async ({ trader }) => {
  await trader.launch();
  await trader.createCustom('Static', { Consistency: '40', 'Minimum trading days': '3' });
  await trader.logDays('2027-01-10', [1800, 600, 600]);
  await trader.seesFigures({ verdict: 'Not safe: best day exceeds 40%' });
});

test('9. Net', async ({ trader }) => {
  await trader.launch({ stored: records({ settings: { unlocked: true } }) });
  await trader.createCustom('Static', { Nickname: 'A', Cost: '150' });
  await trader.tap('Payouts and costs');
  await trader.tap('Add item');
  await trader.choose('Reset');
  await trader.fill({ Amount: '100' });
  await trader.saveAndReturn();
  await trader.tap('Back');
  await trader.tap('Back');
  await trader.createCustom('Static', { Nickname: 'B' });
  await trader.tap('Record payout');
  await trader.fill({ Amount: '800' });
  await trader.choose('No');
  await trader.saveAndReturn();
  await trader.seesFigures({ headroom: '$2,000.00' });
  await trader.tap('Back');
  await trader.seesFigures({ 'net-total': '$550.00' });
});

test('10. Backup round-trip', async ({ trader, page }) => {
  const stored = sceneRecords(['ok', 'bestCase', 'archived']);
  const gaugeText = async () => {
    await page.goto('/challenge/bestCase');
    await expect(page.locator('svg text').first()).toBeVisible();
    return page.locator('body').innerText();
  };
  await trader.launch({ stored });
  const before = await gaugeText();
  await page.goto('/settings');
  const backup = await trader.exportBackup();

  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await trader.tap('I understand');
  await trader.pickBackup(backup);
  await trader.sees('12 Jan 2027');
  await trader.sees('3 challenges, 14 logged days and 3 ledger items');
  await trader.answer('Replace all data');
  await trader.sees('Backup restored');
  expect(await gaugeText()).toBe(before);
  expect(await trader.stored()).toMatchObject({ ...stored, settings: { warningPct: 25 } });
});

test('11. Bad restore', async ({ trader }) => {
  await trader.launch({ stored: sceneRecords(['ok']), path: '/settings' });
  const before = await trader.storedText();
  await trader.pickBackup(readFileSync(await trader.exportBackup()).subarray(0, -40));
  await trader.sees('Backup unreadable');
  await trader.sees('truncated');
  expect(await trader.storedText()).toBe(before);
});

test('12. Offline use', async ({ trader, context }) => {
  await trader.launch({ stored: records({ challenges: [challenge()] }) });
  await expect(trader.figure('ad-slot')).toBeVisible();
  await context.setOffline(true);
  await trader.text('Own rules').click();
  await trader.log(-300);
  await trader.seesFigures({ 'room-today': '$1,700.00' });
  await trader.tap('Back');
  await trader.sees('$1,700.00');
  expect(await trader.page.getByTestId('ad-slot').evaluate((slot) => slot.offsetHeight)).toBe(0);
});
