// Ordinary slips, none of which may add room or lose a day.
import { findPlan } from '@/presets';

import { AMOUNT, expect, test, TRADE } from './trader';

const TOPSTEP = 'topstep-combine-50000-1';
const FTMO = 'ftmo-2-step-100000-1';

test.describe('a second amount for the same day', () => {
  test('is another trade or the total, as the trader says', async ({ trader }) => {
    await trader.openGauge(FTMO, '2027-01-12', ['-1800'], {
      rules: { ...findPlan(FTMO).rules, dailyLoss: '4000' },
    });
    await trader.tap('Log day');
    await trader.enter(-1450);
    await trader.tap('Save');
    await trader.sees('Choose what this amount is');
    await trader.choose("Whole day's total");
    await trader.seesFigures({ 'room-after': 'Room after: $2,550' });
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
    await trader.fill({ 'Amount, after fees': '200' });
    await trader.choose('Another trade');
    await trader.tap('Save');
    await trader.sees('Choose Profit or Loss');
    await trader.choose('Loss');
    await expect(trader.field('Equity peak')).toHaveValue('');
    await trader.seesFigures({ 'room-after': 'Room after: $1,400 · Check' });
    await trader.tap('Still $50,900.00');
    await trader.saveAndReturn();
    await trader.seesFigures({ 'room-today': '$1,400.00', status: 'OK' });
  });
});

test('a plus typed after tapping Loss is questioned, not obeyed', async ({ trader }) => {
  await trader.openGauge(FTMO, '2027-01-12');
  await trader.tap('Log day');
  await trader.choose('Loss');
  await trader.fill({ [AMOUNT]: '+300' });
  await trader.tap('Save');
  await trader.sees('You typed + for a loss');
  await expect(trader.option('Loss')).toBeChecked();
  await trader.choose('Loss');
  await trader.saveAndReturn();
  expect(await trader.amounts()).toEqual({ '2027-01-12': '-300' });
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
      if (weekday !== 'Fri') await trader.choose(`${weekday} ${index + 4} Jan · until 07:00`);
      await trader.enter(amount);
      await trader.saveAndReturn();
    }
    await trader.seesFigures({ headroom: '$1,050.00', status: 'OK' });
    expect(Object.keys(await trader.amounts())).toEqual([4, 5, 6, 7, 8].map((day) => `2027-01-0${day}`));
  });

  test('the morning after, the two days are named by the clock and by what they hold', async ({ trader }) => {
    await trader.openGauge(TOPSTEP, '2027-01-05', [], { now: '2027-01-05T23:30+08:00' });
    await trader.log(500);
    await trader.returnAt('2027-01-06T08:00+08:00');
    await trader.tap('Log day');
    const days = ['Tue 5 Jan · until 07:00 · has +$500', 'Wed 6 Jan · since 07:00'];
    await expect(trader.question('Which day').getByRole('radio', { checked: false })).toHaveText(days);
    await trader.choose(days[0], "Whole day's total");
    await trader.enter(600);
    await trader.saveAndReturn();
    expect(await trader.amounts()).toEqual({ '2027-01-05': '600' });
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
  await trader.choose('Wed 13 Jan · since Tue 18:00');
  await trader.saveAndReturn();
  expect(await trader.amounts()).toEqual({ '2027-01-12': '-1800', '2027-01-13': '-500' });
});

test('Save and add another skips the weekend and logged days', async ({ trader }) => {
  await trader.openGauge(FTMO, '2027-01-11', ['100']);
  await trader.logDays('2027-01-08', [200, 300]);
  expect(await trader.amounts()).toEqual({ '2027-01-08': '200', '2027-01-11': '100', '2027-01-12': '300' });
});

test.describe('a new date', () => {
  test('keeps a loss a loss, and asks what it is to a day that has a result', async ({ trader }) => {
    await trader.openGauge(TOPSTEP, '2027-01-11', ['350', '-800']);
    await trader.tap('Log day');
    await trader.choose("Whole day's total");
    await trader.enter(-820);
    await trader.tap('Previous day');
    await trader.tap('Save');
    await trader.sees('+$350.00 so far');
    await trader.sees('Choose what this amount is');
    await trader.choose('Another trade');
    await trader.saveAndReturn();
    expect(await trader.amounts()).toEqual({ '2027-01-11': '-470', '2027-01-12': '-800' });
  });

  test('moves only the amount that is being corrected', async ({ trader }) => {
    await trader.openGauge(TOPSTEP, '2027-01-12', ['-400']);
    await trader.logAs('Another trade', -150);
    await trader.tap('Log day');
    await trader.tap('Correct the last amount');
    await expect(trader.field(TRADE)).toHaveValue('150');
    await trader.tap('Previous day');
    await trader.tap('Move it here');
    await expect.poll(trader.amounts).toEqual({ '2027-01-11': '-150', '2027-01-12': '-400' });
  });

  test('gives back the time that a misdated day took', async ({ trader }) => {
    await trader.openGauge('apex-eod-tradovate-50000-1', '2026-12-07', [], { now: '2026-12-09T15:00Z' });
    await trader.log(300, { Date: '2026-11-09' });
    await trader.text('Time has run out').click();
    await trader.text('+$300.00').click();
    await trader.fill({ Date: '2026-12-09' });
    await trader.tap('Move it here');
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
