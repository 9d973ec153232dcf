import { sceneRecords } from '../support/scenes';
import { expect, failOnce, test } from './trader';

const setStore = (page, mode) =>
  page.evaluate((value) => localStorage.setItem('billing-stand-in:mode', value), mode);

test('the paywall handles a failure, a cancel and a purchase', async ({ trader, page }) => {
  await trader.launch({ stored: sceneRecords(['ok']) });
  await trader.tap('New challenge');
  await trader.sees('charges nothing');
  await trader.sees('Archiving a finished challenge frees the slot');
  await setStore(page, 'fail');
  await trader.tap('Buy');
  await trader.sees('Store unavailable, try later');
  await trader.answer('OK');

  await setStore(page, 'cancel');
  await trader.tap('Buy');
  await trader.tap('New challenge');
  await setStore(page, 'succeed');
  await trader.tap('Buy');
  await trader.sees('Pick your firm');
  expect((await trader.stored()).settings.unlocked).toBe(true);
});

test('every way of creating or reopening is gated; viewing and editing are not', async ({ trader, page }) => {
  await trader.launch({ stored: sceneRecords(['ok', 'archived']), path: '/firm/ftmo' });
  await trader.tap('Start challenge with this firm');
  await expect(trader.button('Buy')).toBeVisible();
  await page.goto('/new?from=ok&sequel=again');
  await expect(trader.button('Buy')).toBeVisible();
  await page.goto('/challenge/ok');
  await trader.tap('Duplicate');
  await expect(trader.button('Buy')).toBeVisible();

  await page.goto('/challenge/archived');
  await trader.tap('Edit rules');
  await trader.saveAndReturn();
  await trader.tap('Reopen');
  await trader.tap('Buy');
  await trader.seesFigures({ 'room-today': '$0.00' });
});

test('an unreachable store keeps the cached unlock', async ({ trader, page }) => {
  await trader.launch({ stored: sceneRecords(['ok'], { unlocked: true }), path: '/settings' });
  await setStore(page, 'fail');
  await trader.tap('Restore purchase');
  await trader.sees('Store unavailable, try later');
  expect((await trader.stored()).settings.unlocked).toBe(true);
});

test('a purchase is restored after the data is lost', async ({ trader, page }) => {
  await trader.launch({ stored: sceneRecords(['ok']), path: '/new' });
  await trader.tap('Buy');
  await trader.sees('Pick your firm');
  await page.evaluate(() => localStorage.removeItem('challenge-tracker:document'));
  await page.goto('/settings');
  await trader.tap('I understand');
  await trader.tap('Restore purchase');
  await trader.answer('OK');
  await trader.sees('Unlocked: any number');
});

test('with no price there is no Buy, until Retry brings one', async ({ trader, page }) => {
  await trader.launch({ stored: sceneRecords(['ok']) });
  await setStore(page, 'fail');
  await trader.tap('New challenge');
  await trader.sees('Store unavailable');
  await expect(trader.button('Buy')).toBeHidden();
  await setStore(page, 'succeed');
  await trader.tap('Retry');
  await trader.sees('$14.99');
  await expect(trader.text('Store unavailable')).toBeHidden();
});

test('a store that never answers holds up nothing', async ({ trader, page }) => {
  await trader.launch({ stored: sceneRecords(['ok']), path: '/new' });
  await trader.sees('$14.99');
  await setStore(page, 'silent');
  for (const name of ['Buy', 'Restore']) {
    await trader.tap(name);
    await page.clock.fastForward(60_000);
    await trader.sees('Store unavailable');
    await trader.answer('OK');
  }
  await page.reload();
  await expect(trader.button('Buy')).toBeDisabled();
  await page.clock.fastForward(10_000);
  await expect(trader.button('Retry')).toBeVisible();
});

test('a purchase that cannot be written is reported, and is kept', async ({ trader, page }) => {
  await trader.launch({ stored: sceneRecords(['ok']), path: '/new' });
  await page.evaluate(failOnce, 'setItem');
  await trader.tap('Buy');
  await trader.sees('Unlocked, but not saved yet');
  await trader.answer('OK');
  await trader.tap('TopStep');
  await trader.choose('Trading Combine', '50K');
  await trader.saveAndReturn();
  expect((await trader.stored()).settings.unlocked).toBe(true);
});

test('a double tap on Buy picks no firm', async ({ trader, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await trader.launch({ stored: sceneRecords(['ok']), path: '/new' });
  await trader.button('Buy').dblclick({ delay: 40 });
  await trader.tap('Breakout');
  await expect(trader.option('1-Step Turbo')).toBeVisible();
});
