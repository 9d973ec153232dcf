import { sceneRecords } from '../support/scenes';
import { expect, test } from './trader';

test('Reanimated first runs when a swipe row is drawn, not at launch', async ({ trader, page }) => {
  // gesture-handler loads Reanimated, which sets this global.
  const hasRun = () => page.evaluate(() => '_WORKLET' in globalThis);
  await trader.launch({ stored: sceneRecords(['ok']), path: '/challenge/ok' });
  await expect(trader.button('Day history')).toBeVisible();
  expect(await hasRun()).toBe(false);
  await trader.tap('Day history');
  await expect.poll(hasRun).toBe(true);
});
