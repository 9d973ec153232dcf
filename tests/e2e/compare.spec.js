import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './trader';

test('one tap shows which 50K futures plan has the most room, and a row starts it', async ({ trader }) => {
  await trader.launch({ path: '/firms' });
  await trader.choose('50K');
  const rows = trader.figure('comparison-row');
  await expect(rows.first()).toHaveText(
    /TopStepTrading Combine.*\$2,000Drawdown\$2,000DailyNoneTarget\$3,000Consistency55%Days2\+Locking, stops at \$50,000/,
  );
  await expect(rows.nth(2)).toBeInViewport({ ratio: 1 });
  await expect(rows.filter({ hasText: 'HyroTrader' })).toHaveCount(0);

  await rows.nth(1).click();
  await trader.saveAndReturn();
  await trader.seesFigures({ 'room-today': '$2,000.00' });
  expect((await trader.stored()).challenges[0].planId).toBe('myfundedfutures-rapid-50000-1');
});

test('the list scrolls to its last plan', async ({ trader, page }) => {
  await trader.launch({ path: '/firms' });
  await trader.choose('100K');
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(trader.text('1 Step (no longer sold)')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

test('a size can be typed, and a chip then replaces it', async ({ trader }) => {
  await trader.launch({ path: '/firms' });
  const rows = trader.figure('comparison-row');
  await trader.fill({ 'Search firms': 'apex 80k' });
  await trader.sees('No 80K plan matches');
  await trader.choose('150K');
  await expect(trader.field('Search firms')).toHaveValue('apex');
  await expect(rows).toHaveText([/never stops/, /stops at \$159,000/, /stops at \$159,000/, /never stops/]);
  await trader.choose('All');
  await trader.sees('Verified on 22 Nov 2026');

  await trader.field('Search firms').clear();
  await trader.field('Search firms').pressSequentially('ftmo 80k');
  await expect(rows.first()).toHaveText(/2-Step.*Phase 1 of 2 · Not a listed size/);
  await rows.first().click();
  await trader.seesFigures({ 'key-numbers': /Target\$8,000Daily limit\$4,000/ });
});

for (const width of [360, 390]) {
  test(`the columns line up at ${width} wide, and are accessible`, async ({ trader, page }) => {
    await page.setViewportSize({ width, height: 1600 });
    await trader.launch({ path: '/firms' });
    await trader.fill({ 'Search firms': '200k' });
    const rows = trader.figure('comparison-row');
    await expect(rows.nth(8)).toBeVisible();
    for (const label of ['Daily', 'Target', 'Consistency', 'Days']) {
      const lefts = await rows
        .getByText(label, { exact: true })
        .evaluateAll((nodes) => nodes.map((node) => node.getBoundingClientRect().left));
      expect(new Set(lefts).size).toBe(1);
    }
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual([]);
  });
}
