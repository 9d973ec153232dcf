import { addDays } from '@/domain/dates';

import { START } from '../support/builders';
import { expect, test } from './trader';

const PASS = { verdict: 'Safe to request pass' };
const breach = (rule) => ({ 'breach-banner': new RegExp(rule), 'room-today': '$0.00' });

const JOURNEYS = [
  ['Apex Trader Funding (4.0)', ['EOD, Tradovate', '50K'], [900, -950, -950, -100], breach('drawdown floor')],
  ['TopStep', ['Trading Combine', '50K'], [1800, 1200, 272.73], PASS],
  ['MyFundedFutures', ['Rapid EOD', '25K'], [400, 400, 400, 300], PASS],
  ['FTMO', ['1-Step', '100K'], [4000, -3000, -3000.01], breach('daily loss limit')],
  ['FundedNext', ['Stellar 1-Step', '6K'], [450, 150], PASS],
  ['FundingPips', ['2 Step Pro', '10K', 'Phase 1'], [-200, -294], breach('daily loss limit')],
  ['The5%ers', ['High Stakes New', '25K', 'Phase 2'], [1000, 125, 125], PASS],
  ['Breakout', ['1-Step Turbo', '100K'], [-1500, -1500], breach('drawdown floor')],
  ['HyroTrader', ['One-Step, 8% max loss', '5K'], [320, 200, 100], PASS],
];

for (const [firm, choices, days, ending] of JOURNEYS) {
  test(`${firm} from creation to a ${ending === PASS ? 'pass' : 'breach'}`, async ({ trader }) => {
    const lastDay = addDays(START, days.length - 1);
    await trader.launch({ now: `${lastDay}T15:00:00Z` });
    await trader.createPreset(firm, choices);
    await trader.logDays(START, days.slice(0, -1));
    await trader.seesFigures({ verdict: /^Not yet: (profit target|minimum)|^Not safe: best day/ });
    await trader.log(days.at(-1));
    // It counts a day only after its reset.
    if (firm === 'The5%ers') await trader.returnAt(`${lastDay}T22:01:00Z`);
    await trader.seesFigures(ending);
    expect((await trader.stored()).challenges[0].status).toBe('active');
  });
}

test('the directory finds a firm, explains it and starts a challenge with it', async ({ trader }) => {
  await trader.launch({ path: '/firms' });
  await trader.fill({ 'Search firms': '5ers' });
  await expect(trader.text('FTMO')).toBeHidden();
  await trader.text('The5%ers').click();
  await trader.sees('Verified on 27 Nov 2026 against');
  await trader.choose('High Stakes New', '100K', 'Phase 2');
  await trader.sees('Your floor is fixed at $92,000');
  await expect(trader.text('may have changed')).toBeHidden();
  await trader.returnAt('2027-02-26T15:00:00Z');
  await trader.sees('the rules may have changed');

  await expect(trader.option('Hyper Growth')).toHaveText(/Target 10%Daily limit 3%Drawdown 6%, static/);
  await trader.choose('Bootcamp 100K', '100K', 'Phase 2');
  await trader.tap('Start challenge with this firm');
  await trader.saveAndReturn();
  await trader.seesFigures({ floor: '$47,500.00' });
});

test("Apex's two Intraday programmes say where the floor stops", async ({ trader }) => {
  await trader.launch({ path: '/firm/apex' });
  await expect(trader.option('Intraday, Tradovate')).toHaveText(/never stops/);
  await expect(trader.option('Intraday, Rithmic or WealthCharts')).toHaveText(/stops at the target balance/);
});

test("a programme's rules open in sight", async ({ trader }) => {
  await trader.launch({ path: '/firm/apex' });
  for (const programme of [
    'EOD, Rithmic or WealthCharts',
    'Intraday, Rithmic or WealthCharts',
    'EOD, Tradovate',
  ]) {
    await trader.choose(programme);
    await expect(trader.option('50K')).toBeInViewport({ ratio: 1 });
    await trader.choose('50K');
    for (const sentence of ['You start with', 'A holiday that closes']) {
      await expect(trader.text(sentence)).toBeInViewport({ ratio: 1 });
    }
  }
});
