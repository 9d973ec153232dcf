// A month of a trader who answers truthfully but logs late, in pieces or not at all, beside the firm's own books.
import { addDays } from '@/domain/dates';
import { clockAt } from '@/domain/clock';
import { isSession } from '@/engine';
import { dayName } from '@/format/dates';

import { expect, test } from './trader';

const START = '2027-01-04';
const PLANS = {
  'topstep-combine-daily-limit-50000-1': { dailyLimit: 1000, lock: 50_000, isIntraday: false },
  'apex-intraday-tradovate-50000-1': { dailyLimit: Infinity, lock: Infinity, isIntraday: true },
};
// Seven habits over five sessions a week, so that each falls on every kind of day.
const HABITS = [
  'logs each trade',
  'forgets',
  'logs late',
  'rests',
  'matches late',
  'forgets',
  'skips the peak',
];

class Books {
  balance = 50_000;
  high = 50_000;
  days = new Map();

  constructor(plan) {
    Object.assign(this, plan);
  }

  trade(date, result, runUp) {
    const day = this.days.get(date) ?? { total: 0, peak: 0 };
    const peak = Math.max(day.peak, this.balance + Math.max(0, result) + runUp);
    this.days.set(date, { total: day.total + result, peak });
    this.balance += result;
    if (this.isIntraday) this.high = Math.max(this.high, peak);
  }

  close = () => (this.high = Math.max(this.high, this.balance));
  floor = () => Math.min(this.high - 2000, this.lock);
  room = (date) =>
    Math.min(this.balance - this.floor(), this.dailyLimit + Math.min(0, this.days.get(date)?.total ?? 0));
  peakField = (date) => (this.isIntraday ? { 'Equity peak': String(this.days.get(date).peak) } : {});
  dashboard = () => ({ Balance: String(this.balance), Floor: String(this.floor()) });
}

for (const timezoneId of ['America/New_York', 'Asia/Singapore']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    for (const [planId, plan] of Object.entries(PLANS)) {
      test(`a careless month on ${planId} never shows too much room beside "OK"`, async ({ trader }) => {
        test.slow();
        const books = new Books(plan);
        const shown = async (id) => trader.figure(id).innerText();
        const nameOf = (date) => dayName(date, clockAt(new Date(START)));

        async function check(date) {
          const room = Number((await shown('room-today')).replace(/[$,]/g, ''));
          if ((await shown('status')) !== 'Check') expect(room).toBeLessThanOrEqual(books.room(date));
        }

        async function logDay(date) {
          await trader.enter(books.days.get(date).total, books.peakField(date));
          await trader.saveAndReturn();
        }

        async function match() {
          await trader.match(books.dashboard());
          if (await trader.option('No trades').isVisible()) await trader.choose('No trades');
          await trader.tap('Save');
          await expect(trader.button('They match').or(trader.button('Log day'))).toBeVisible();
          if (await trader.button('They match').isVisible()) await trader.answer('They match');
        }

        await trader.openGauge(planId, START, [], { now: `${START}T13:00Z` });
        const sessions = Array.from({ length: 26 }, (_, day) => addDays(START, day)).filter((date) =>
          isSession({ weekends: false }, date),
        );

        for (const [index, date] of sessions.entries()) {
          const [lastHabit, habit] = [index - 1, index].map((turn) => HABITS[turn % HABITS.length]);
          await trader.returnAt(`${date}T14:00Z`);
          const isUnsure = ['forgets', 'rests', plan.isIntraday && 'skips the peak'].includes(lastHabit);
          await trader.seesFigures({ status: isUnsure ? 'Check' : 'OK' });
          if (lastHabit === 'forgets') await trader.tap('Log it').then(() => logDay(sessions[index - 1]));
          else if (lastHabit === 'rests') await trader.tap("I didn't trade");
          else if (isUnsure) await match();
          await trader.seesFigures({
            status: 'OK',
            'room-today': `$${books.room(date).toLocaleString('en-US')}.00`,
          });

          const results = habit === 'rests' ? [] : [((index * 137) % 500) - 211, ((index * 89) % 400) - 173];
          for (const [turn, result] of results.entries()) {
            books.trade(date, result, (index * 53) % 200);
            if (habit !== 'logs each trade') continue;
            await trader.tap('Log day');
            if (turn > 0) await trader.choose('Another trade');
            await trader.field(/after fees/).fill(result < 0 ? `${result}` : `+${result}`);
            await trader.fill(books.peakField(date));
            await trader.saveAndReturn();
            await check(date);
          }
          if (habit === 'skips the peak')
            await trader.log(books.days.get(date).total).then(() => check(date));

          // 19:00 in New York, and 08:00 next morning in Singapore.
          books.close();
          await trader.returnAt(`${addDays(date, 1)}T00:00Z`);
          if (habit === 'logs late') {
            await trader.tap('Log day');
            if (sessions[index + 1] === addDays(date, 1)) await trader.choose(nameOf(date));
            await logDay(date);
          }
          if (habit === 'matches late') await match();
          if (habit === 'forgets') await trader.seesFigures({ status: 'Check' });
          await check(addDays(date, 1));
        }
      });
    }
  });
}
