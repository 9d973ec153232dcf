// Changing a challenge's rules, and starting another from it.
import { findPlan } from '@/presets';

import { ledgerItem, records } from '../support/builders';
import { presetChallenge } from '../support/scenes';
import { expect, test } from './trader';

const FTMO = 'ftmo-2-step-100000-1';

test.describe('editing rules', () => {
  test('takes an added rule to another plan, and lists it', async ({ trader }) => {
    const planId = 'the5ers-hyper-growth-20000-1';
    await trader.openGauge(planId, '2027-01-11', ['900', '200'], {
      rules: { ...findPlan(planId).rules, consistencyPct: '30' },
    });
    await trader.tap('Edit rules');
    await trader.tap('Change plan');
    await trader.choose('10K');
    await expect(trader.text('Your best day may be at most 30%')).toBeInViewport();
    await trader.saveAndReturn();
    await trader.seesFigures({ verdict: 'Not safe: best day exceeds 30%' });
  });

  test('keeps Custom rules through a look at a firm', async ({ trader }) => {
    await trader.launch({ path: '/new' });
    await trader.tap('Custom');
    await trader.fill({ 'Max drawdown': '1234' });
    await trader.tap('Change firm');
    await trader.tap('TopStep');
    await trader.choose('Trading Combine', '50K');
    await trader.tap('Change firm');
    await trader.tap('Custom');
    await expect(trader.field('Max drawdown')).toHaveValue('1234');
  });

  test('shows a breach that would follow, and the figures that no longer fit', async ({ trader }) => {
    await trader.openGauge(FTMO, '2027-01-11', [{ closedPnl: '-3000', equityLow: '96500' }]);
    await trader.tap('Edit rules');
    await trader.tap('Change plan');
    await trader.choose('50K', 'Phase 1');
    await trader.seesFigures({ 'live-card': /Breach on Mon 11 Jan.*The low of Mon 11 Jan/ });
    await trader.saveAndReturn();
    await expect(trader.figure('breach-banner')).toBeInViewport();
  });

  test('leaves another fee alone when a cost is typed', async ({ trader }) => {
    await trader.openGauge(FTMO, '2027-01-12', [], {
      more: { ledger: [ledgerItem({ amount: '85', note: 'Data feed' })] },
    });
    await trader.tap('Edit rules');
    await trader.sees('already recorded: $85');
    await trader.fill({ Cost: '35 EUR' });
    await trader.tap('Save');
    await trader.sees('This account is in USD, not EUR');
    await trader.fill({ Cost: '−$35.00' });
    await trader.saveAndReturn();
    await trader.tap('Back');
    await trader.seesFigures({ 'net-total': '−$120.00' });
  });

  test('asks about a figure that is unlikely, and then allows it', async ({ trader }) => {
    await trader.openGauge('breakout-classic-100000-1', '2027-01-12');
    await trader.tap('Edit rules');
    await trader.choose('Fixed amount');
    await trader.sees('The daily limit is $3, not 3%');
    await trader.tap('Save');
    await trader.answer('Save anyway');
    await trader.seesFigures({ 'room-today': '$3.00' });
  });
});

test('of two archived passes, the other keeps its offer of phase 2', async ({ trader, page }) => {
  const challenges = ['a', 'b'].map((id) =>
    presetChallenge(FTMO, { id, status: 'archived', outcome: 'passed' }),
  );
  await trader.launch({ stored: records({ challenges }), path: '/challenge/a' });
  await trader.tap('Start next phase');
  await trader.saveAndReturn();
  await page.goto('/challenge/b');
  await expect(trader.button('Start next phase')).toBeVisible();
});

test('Edit rules in two tabs saves only what each one changed', async ({ trader, context }) => {
  await trader.openGauge(FTMO, '2027-01-12');
  await trader.tap('Edit rules');
  const other = new trader.constructor(await context.newPage());
  await other.page.goto('/challenge/a/edit');
  await other.fill({ 'Daily loss limit': '4000', Cost: '540' });
  await other.choose('Yes');
  await other.saveAndReturn();

  await trader.fill({ Nickname: 'Main' });
  await trader.saveAndReturn();
  await trader.sees('Rules saved');
  expect(await trader.stored()).toMatchObject({
    challenges: [{ nickname: 'Main', holdsOvernight: true, rules: { dailyLoss: '4000' } }],
    ledger: [{ amount: '540' }],
  });
});

test.describe('the browser', () => {
  test.beforeEach(async ({ trader }) => {
    await trader.launch({ stored: records({ challenges: [presetChallenge(FTMO)] }) });
    await trader.figure('challenge-card').getByText('FTMO 100K').click();
    await trader.tap('Edit rules');
    await trader.fill({ Nickname: 'Main' });
  });

  test('asks before its Back drops what was typed', async ({ trader, page }) => {
    await page.goBack();
    await trader.answer('Keep editing');
    await expect(trader.field('Nickname')).toHaveValue('Main');
    await expect(page).toHaveURL('/challenge/a/edit');
    await page.goBack();
    await trader.answer('Discard');
    await expect(page).toHaveURL('/challenge/a');
    await page.goBack();
    await expect(trader.button('New challenge')).toBeVisible();
  });

  test('asks before a reload does', async ({ trader, page }) => {
    const asked = page.waitForEvent('dialog').then((dialog) => dialog.dismiss().then(() => dialog.type()));
    await page.evaluate(() => location.reload());
    expect(await asked).toBe('beforeunload');
    await trader.saveAndReturn();
    await expect(page).toHaveURL('/challenge/a');
    expect((await trader.stored()).challenges[0].nickname).toBe('Main');
  });
});

test('a passed futures evaluation leads to an account with no target', async ({ trader }) => {
  await trader.openGauge('apex-eod-rithmic-50000-1', '2027-01-04', ['3000'], { status: 'passed' });
  await trader.tap('Track the next account');
  await expect(trader.field('Profit target')).toHaveValue('');
  await trader.tap('Save');
  await expect(trader.text('Choose a drawdown type')).toBeInViewport();
  await trader.choose('Locking');
  await trader.fill({ 'Lock level': '50100' });
  await trader.tap('Save');
  await trader.sees('Drawdown: $2,000, locking');
  await trader.answer('Save without a target');
  await trader.seesFigures({ 'room-today': '$1,000.00', floor: '$48,000.00' });
  await expect(trader.text('Rithmic')).toBeHidden();
  await expect(trader.button('Mark passed')).toBeHidden();
});
