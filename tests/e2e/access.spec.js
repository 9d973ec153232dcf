import { AxeBuilder } from '@axe-core/playwright';

import { SCENE_NAMES, sceneRecords } from '../support/scenes';
import { expect, test } from './trader';

/** Runs in the page: controls too small for a thumb, and text that is cut off or leaves the screen. */
function layoutFaults() {
  const shown = (selector) => [...document.querySelectorAll(selector)].filter((node) => node.offsetParent);
  const small = shown('button, input, textarea, [role=radio], [role=tab], [role=link]').filter(
    (node) => node.offsetWidth < 44 || node.offsetHeight < 44,
  );
  const clipped = shown('[dir=auto]:not(input, textarea)').filter(
    (node) =>
      !node.closest('[aria-hidden=true]') &&
      (node.scrollWidth > node.clientWidth + 1 || node.getBoundingClientRect().right > innerWidth),
  );
  return [...small, ...clipped].map((node) => node.getAttribute('aria-label') ?? node.textContent);
}

async function expectUsable(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
  expect(await page.evaluate(layoutFaults)).toEqual([]);
}

const SCREENS = [
  ['/', 'Archived (1)'],
  ['/firms'],
  ['/firm/the5ers'],
  ['/settings'],
  ['/paywall'],
  ['/nowhere'],
  ['/new'],
  ['/new?firm=the5ers'],
  ['/new?after=passed', 'More rules'],
  ['/challenge/huge/edit'],
  ['/challenge/bestCase/log', 'More', 'Previous day', 'Save'],
  ['/challenge/huge/log?date=2027-01-04'],
  ['/challenge/breached/history'],
  ['/challenge/empty/history'],
  ['/challenge/ok/ledger'],
  ['/challenge/ok/ledger-item', 'Save'],
  ['/challenge/ok', 'Delete'],
  ...SCENE_NAMES.map((name) => [`/challenge/${name}`, 'How this is worked out']),
];

test.describe('at 320 wide', () => {
  test.use({ viewport: { width: 320, height: 2400 } });

  for (const [path, ...taps] of SCREENS) {
    test(`${path} ${taps.join(', ')} is accessible and unclipped`, async ({ trader, page }) => {
      await trader.launch({ stored: sceneRecords(SCENE_NAMES, { unlocked: true }), path });
      await expect(page.getByRole('heading').first()).toBeVisible();
      for (const name of taps) await trader.tap(name);
      await expectUsable(page);
    });
  }

  test('the disclaimer is accessible and unclipped', async ({ trader, page }) => {
    await page.goto('/');
    await trader.sees('not affiliated');
    await expectUsable(page);
  });
});

test.describe('at 360×640', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  for (const name of ['bestCase', 'breached', 'paused']) {
    test(`the ${name} Gauge answers without scrolling`, async ({ trader }) => {
      await trader.launch({ stored: sceneRecords([name]), path: `/challenge/${name}` });
      for (const part of [
        trader.figure(/-banner$/),
        trader.figure('floor'),
        trader.text('Closed trades only'),
        trader.button('Log day'),
      ]) {
        await expect(part).toBeInViewport({ ratio: 1 });
      }
    });
  }
});
