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

// A path, its title, and what to tap there.
const SCREENS = [
  ['/', 'Challenges', 'Archived (1)'],
  ['/firms', 'Firms'],
  ['/firm/the5ers', 'The5%ers'],
  ['/settings', 'Settings'],
  ['/paywall', 'Lifetime unlock'],
  ['/nowhere', 'Not found'],
  ['/new', 'New challenge'],
  ['/new?firm=ftmo&programme=2-Step&size=80000', 'New challenge'],
  ['/new?from=passed&sequel=nextPhase', 'Next phase', 'More rules'],
  ['/new?from=breached&sequel=again', 'Start again'],
  ['/challenge/huge/edit', 'Edit rules'],
  ['/challenge/bestCase/log', 'Log day', 'More', 'Save'],
  ['/challenge/openLoss/log', 'Log day', 'Previous day'],
  ['/challenge/matched/log', 'Log day', 'Save'],
  ['/challenge/huge/log?date=2027-01-04&at=null', 'Edit day'],
  ['/challenge/openLoss/match', 'Match dashboard', 'Save'],
  ['/challenge/matched/match?match=matched-2027-01-12', 'Edit match'],
  ...['breached', 'matched', 'lastDays', 'empty'].map((name) => [
    `/challenge/${name}/history`,
    'Day history',
  ]),
  ['/challenge/ok/ledger', 'Payouts and costs'],
  ['/challenge/ok/ledger-item?type=payout', 'Record payout', 'Save'],
  ['/challenge/ok', 'Equity curve', 'Delete'],
  ...SCENE_NAMES.map((name) => [`/challenge/${name}`, 'Equity curve', 'How this is worked out']),
];

// Contrast cannot be judged halfway through a fade.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

test.describe('at 320 wide', () => {
  test.use({ viewport: { width: 320, height: 3600 } });

  for (const [path, title, ...taps] of SCREENS) {
    test(`${path} ${taps.join(', ')} is accessible and unclipped`, async ({ trader, page }) => {
      await trader.launch({ stored: sceneRecords(SCENE_NAMES, { unlocked: true }), path });
      await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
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
        trader.button('Match dashboard'),
      ]) {
        await expect(part).toBeInViewport({ ratio: 1 });
      }
    });
  }
});
