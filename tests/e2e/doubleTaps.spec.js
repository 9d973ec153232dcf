import { sceneRecords } from '../support/scenes';
import { expect, test } from './trader';

const TWICE = { delay: 60 };

for (const [scene, action] of [
  ['breached', 'Start again'],
  ['passed', 'Start next phase'],
]) {
  test(`a double tap on ${action} opens its form and saves nothing`, async ({ trader, page }) => {
    const stored = sceneRecords([scene]);
    await trader.launch({ stored, path: `/challenge/${scene}` });
    await trader.button(action).dblclick(TWICE);
    await page.clock.runFor(1000);
    await expect(trader.button('Save')).toBeVisible();
    expect((await trader.stored()).challenges).toEqual(stored.challenges);
  });
}

test('a dialog takes no tap where the last one fell, until a moment has passed', async ({ trader, page }) => {
  await trader.launch({ stored: sceneRecords(['ok']), path: '/challenge/ok' });
  await trader.button('Delete').hover();
  const { x, y, width, height } = await trader.button('Delete').boundingBox();
  const viewAt = (top) =>
    page.evaluate((point) => document.elementFromPoint(...point).dataset.testid, [x + width / 2, top]);
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 60_000));
  await trader.tap('Delete');
  await expect(page.getByRole('dialog')).toBeVisible();
  expect(await viewAt(y + height / 2)).toBe('tap-shield');
  expect(await viewAt(y - 200)).toBeUndefined();
  await page.clock.runFor(350);
  await expect(page.getByTestId('tap-shield')).toHaveCount(0);
});
