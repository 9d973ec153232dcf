// Ordinary slips, none of which may add room or lose a day.
import { findPlan } from '@/presets';

import { AMOUNT, expect, test } from './trader';

const TOPSTEP = 'topstep-combine-50000-1';
const FTMO = 'ftmo-2-step-100000-1';

test.describe('a second amount for the same day', () => {
  test('is another trade or the total, as the trader says', async ({ trader }) => {
    await trader.openGauge(FTMO, '2027-01-12', ['-1800'], {
      rules: { ...findPlan(FTMO).rules, dailyLoss: '4000' },
    });
    await trader.tap('Log day');
    await trader.fill({ [AMOUNT]: '1800+' });
    await expect(trader.option('Loss')).toBeChecked();
    await trader.fill({ [AMOUNT]: '1450' });
    await trader.tap('Save');
    await trader.sees('Choose what this amount is');
    await trader.choose('Another trade');
    await trader.sees('−$3,250.00');
    await trader.saveAndReturn();
    await trader.seesFigures({ 'room-today': '$750.00' });
  });

  test('is not taken for a profit, and asks for the peak again', async ({ trader }) => {
    await trader.openGauge('apex-intraday-tradovate-50000-1', '2027-01-12', [
      { closedPnl: '500', equityPeak: '50900' },
    ]);
    await trader.tap('Log day');
    await trader.fill({ [AMOUNT]: '200' });
    await trader.choose('Another trade');
    await trader.tap('Save');
    await trader.sees('Choose Profit or Loss');
    await trader.sees("Enter the day's peak again");
    await trader.choose('Loss');
    await trader.tap('Still $50,900.00');
    await trader.saveAndReturn();
    await trader.seesFigures({ 'room-today': '$1,400.00', status: 'OK' });
  });
});

test.describe('in Singapore', () => {
  test.use({ timezoneId: 'Asia/Singapore' });

  test("last night's session, each morning of a week", async ({ trader }) => {
    await trader.openGauge(TOPSTEP, '2027-01-04', [], { now: '2027-01-04T20:00+08:00' });
    const week = { Mon: 400, Tue: -1000, Wed: 500, Thu: -700, Fri: 250 };
    for (const [index, [weekday, amount]] of Object.entries(week).entries()) {
      await trader.returnAt(`2027-01-0${index + 5}T08:00+08:00`);
      await trader.sees(`${weekday} ${index + 4} Jan is still to log`);
      await expect(trader.figure('prompt')).toBeHidden();
      await trader.tap('Log day');
      if (weekday !== 'Fri') await trader.choose(`${weekday} ${index + 4} Jan`);
      await trader.enter(amount);
      await trader.saveAndReturn();
    }
    await trader.seesFigures({ headroom: '$1,050.00', status: 'OK' });
    expect(Object.keys(await trader.amounts())).toEqual([4, 5, 6, 7, 8].map((day) => `2027-01-0${day}`));
  });
});

test("a sheet left open past the firm's reset asks again", async ({ trader, page }) => {
  await trader.openGauge(FTMO, '2027-01-12', ['-1800']);
  await trader.tap('Log day');
  await trader.enter(-500);
  await trader.choose("Whole day's total");
  await page.clock.setSystemTime('2027-01-13T15:00:00Z');
  await trader.tap('Save');
  await trader.sees('Choose which day');
  await trader.choose('Wed 13 Jan');
  await trader.saveAndReturn();
  expect(await trader.amounts()).toEqual({ '2027-01-12': '-1800', '2027-01-13': '-500' });
});

test('Save and add another skips the weekend and logged days', async ({ trader }) => {
  await trader.openGauge(FTMO, '2027-01-11', ['100']);
  await trader.logDays('2027-01-08', [200, 300]);
  expect(await trader.amounts()).toEqual({ '2027-01-08': '200', '2027-01-11': '100', '2027-01-12': '300' });
});

test.describe('a new date', () => {
  test('keeps a loss a loss, and asks before it replaces a day', async ({ trader }) => {
    await trader.openGauge(TOPSTEP, '2027-01-11', ['350', '-800']);
    await trader.tap('Log day');
    await trader.fill({ [AMOUNT]: '820' });
    await trader.tap('Previous day');
    await trader.tap('Save');
    await trader.sees('Its +$350.00 becomes −$820.00. Tue 12 Jan keeps its −$800.00.');
    await trader.answer('Cancel');
    expect(await trader.amounts()).toEqual({ '2027-01-11': '350', '2027-01-12': '-800' });
  });

  test('moves an entry or logs another day, as the trader says', async ({ trader }) => {
    await trader.openGauge(TOPSTEP, '2027-01-12', ['-400']);
    await trader.tap('Log day');
    await trader.enter(-400, { Date: '2027-01-11' });
    await trader.tap('Save');
    await trader.sees('Choose whether it moves');
    await trader.choose('Move it here');
    await trader.sees('Move day');
    await trader.saveAndReturn();
    expect(await trader.amounts()).toEqual({ '2027-01-11': '-400' });
  });

  test('gives back the time that a misdated day took', async ({ trader }) => {
    await trader.openGauge('apex-eod-tradovate-50000-1', '2026-12-07', [], { now: '2026-12-09T15:00Z' });
    await trader.log(300, { Date: '2026-11-09' });
    await trader.text('Time has run out').click();
    await trader.text('+$300.00').click();
    await trader.fill({ Date: '2026-12-09' });
    await trader.choose('Move it here');
    await trader.saveAndReturn();
    await trader.tap('Back');
    await trader.seesFigures({ 'room-today': '$1,000.00' });
  });
});

test('a loss typed as the lowest equity is refused, and a balance typed as a profit is questioned', async ({
  trader,
}) => {
  await trader.openGauge(FTMO, '2027-01-12');
  await trader.tap('Log day');
  await trader.tap('More');
  await trader.enter(-300, { 'Lowest equity': '800' });
  await trader.sees("Enter the account's value, not the loss");
  await trader.enter(100300, { 'Lowest equity': '' });
  await trader.tap('Save');
  await trader.answer('Keep editing');
  await trader.sees('is a very large day');
});

test('Mark passed asks when the verdict is not safe', async ({ trader }) => {
  await trader.openGauge(FTMO, '2027-01-12');
  await trader.tap('Mark passed');
  await trader.answer('Mark passed');
  await trader.seesFigures({ outcome: 'Passed' });
  await expect(trader.figure('outcome')).toBeInViewport();
});

for (const [form, change, exit] of [
  ['Log day', (trader) => trader.tap('Previous day'), 'Close'],
  ['Match dashboard', (trader) => trader.choose('No trades'), 'Close'],
  ['Record payout', (trader) => trader.choose('Refund'), 'Close'],
  ['Edit rules', (trader) => trader.tap('Change plan').then(() => trader.choose('100K')), 'Back'],
]) {
  test(`${form} carries the nickname, and asks only before it drops a change`, async ({ trader }) => {
    await trader.openGauge(TOPSTEP, '2027-01-12', [], { nickname: 'Main' });
    await trader.tap(form);
    await trader.sees('Main · TopStep 50K');
    await trader.tap(exit);
    await trader.tap(form);
    await change(trader);
    await trader.tap(exit);
    await trader.sees('Discard your changes?');
  });
}

test('a double tap on Save does not press the button under it', async ({ trader }) => {
  await trader.openGauge(TOPSTEP, '2027-01-12');
  await trader.tap('Log day');
  await trader.enter(-300);
  await trader.button('Save').dblclick({ delay: 60, position: { x: 300, y: 25 } });
  await trader.tap('Day history');
  await trader.sees('Balance $49,700.00');
});
