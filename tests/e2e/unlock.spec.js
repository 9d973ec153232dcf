import { sceneRecords } from '../support/scenes';
import { expect, test } from './trader';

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
  await page.goto('/new?after=ok');
  await expect(trader.button('Buy')).toBeVisible();

  await page.goto('/challenge/archived');
  await trader.tap('Edit rules');
  await trader.saveAndReturn();
  await trader.tap('Reopen');
  await trader.tap('Buy');
  await trader.tap('Reopen');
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
