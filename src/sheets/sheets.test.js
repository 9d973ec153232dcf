// Worked examples of the log, through the sheets' own reading and saving code. In January 2027 the 4th is a Monday.
import { dayOn, linesOf } from '@/engine';
import { verdictOf } from '@/format/passWords';
import { statusOf } from '@/policy/status';
import { editChallenge, removeLedgerItem, setStatus } from '@/state/changes';
import { putChallengeAndCost } from '@/state/cost';
import { removeIdleSpan } from '@/state/logChanges';
import { checkpoint, entries } from '@tests/support/builders';
import { Sheets } from '@tests/support/sheets';

const FTMO = 'ftmo-2-step-100000-1';
const PIPS = 'fundingpips-2-step-standard-100000-1';
const TOPSTEP = 'topstep-combine-50000-1';
const LIMITED = 'topstep-combine-daily-limit-50000-1';
const INTRADAY = 'apex-intraday-tradovate-50000-1';
const APEX = 'apex-eod-tradovate-50000-1';

const january = (day) => `2027-01-${String(day).padStart(2, '0')}`;
const signed = (amount) => ({
  sign: ['loss', 'none', 'profit'][Math.sign(amount) + 1],
  text: String(Math.abs(amount)),
});
const result = (amount) => ({ result: signed(amount) });
const open = (amount) => ({ openSign: signed(amount).sign, open: signed(amount).text });
const TRADE = { kind: 'trade' };

class App extends Sheets {
  on = (day, time = '15:00Z') => this.setClock(`${january(day)}T${time}`);

  enter(amount, { day, ...fields } = {}, corrected) {
    const sheet = this.logDay(corrected);
    if (day || !sheet.day.date) sheet.pick(day ? january(day) : this.view.firmDate);
    return sheet.type({ sign: signed(amount).sign, amount: signed(amount).text, ...fields });
  }

  log = (...parts) => this.enter(...parts).save();
  match = (balance, fields, saved) =>
    this.matchDashboard(saved?.checkpoint)
      .type({ balance, ...fields })
      .save();

  shows(expected) {
    const { standing, challenge } = this.view;
    const { status, concern } = statusOf(standing);
    const verdict = verdictOf(standing, challenge.rules);
    const figures = JSON.parse(JSON.stringify({ ...standing, days: null }));
    expect({ ...figures, status, concern: concern?.kind, verdict }).toMatchObject(expected);
  }
}

test('a deleted match leaves no trace, and the next one counts an open trade', () => {
  const app = new App(FTMO);
  app.log(-1200);
  const mistyped = app.match('93,800', result(-6200));
  app.log(-100, TRADE);
  app.shows({ status: 'breached' });
  app.delete(mistyped);
  app.shows({ room: '3700', status: 'ok' });
  app.on(5).match('98700', { equity: '94800' });
  app.shows({ room: '1100', concern: undefined });
});

test('the day of two trades and a match in docs/rules.md', () => {
  const app = new App(LIMITED);
  app.log(500);
  app.on(5, '14:40Z').log(-300);
  app.shows({ balance: '50200', floor: '48500', dailyFloor: '49500', room: '700' });
  const match = app.on(5, '16:00Z').match('50150', { floor: '48480', ...result(-330) });
  app.on(5, '19:00Z').shows({ floor: '48480', dailyFloor: '49480', room: '670' });
  for (const [amount, kind, room] of [
    [-150, 'inMatch', '670'],
    [-480, 'total', '520'],
  ]) {
    const { undo } = app.log(amount, { kind });
    app.shows({ room });
    undo();
  }
  app.log(-150, TRADE);
  app.shows({ balance: '50000', room: '520', status: 'ok' });
  app.delete(match);
  app.shows({ room: '550' });
});

describe('each amount is a point that the account passed through', () => {
  test.each([
    [1500, -1000, '1000'],
    [1200, -1200, '800'],
  ])('so %i and then %i with no peak raise an intraday floor', (first, second, room) => {
    const app = new App(INTRADAY);
    app.log(first);
    app.log(second, TRADE);
    app.shows({ room, status: 'check', concern: 'noPeak' });
  });

  test('a peak is true only until the next trade', () => {
    const app = new App(INTRADAY);
    app.log(300, { peak: '50500' });
    const total = app.log(400, { kind: 'total' });
    app.shows({ room: '1900', status: 'check' });
    app.log(400, { peak: '51500' }, total);
    app.shows({ room: '900', status: 'ok' });
  });

  test('a peak under the opening balance is refused, unless days are missing before it', () => {
    const app = new App(INTRADAY);
    expect(app.enter(-300, { peak: '49900' }).reading.problems.peak).toMatch('at least $50,000.00');
    expect(app.on(6).enter(-300, { peak: '49900' }).reading.problems).toEqual({});
    expect(app.enter(-300, { peak: '400' }).reading.problems.peak).toMatch('an account value');
  });

  test.each([
    [PIPS, [-3000, -2200], 2000, 'breached'],
    [LIMITED, [-1000], 400, 'paused'],
  ])(
    'a later profit lifts no hit on %s, unless the account never got there',
    (planId, [first, ...more], win, status) => {
      const app = new App(planId);
      app.log(first);
      for (const amount of more) app.log(amount, TRADE);
      expect(Object.keys(app.enter(win, TRADE).reading.problems)).toEqual(['wasReal']);
      const { undo } = app.log(win, { ...TRADE, wasReal: true });
      app.shows({ status, room: '0' });
      undo();
      app.log(win, { ...TRADE, wasReal: false });
      app.shows({ status: 'ok' });
    },
  );

  test('the question is not asked where the new amount hits too', () => {
    const app = new App(FTMO);
    app.log(-5200);
    expect(app.enter(-100, TRADE).reading.problems).toEqual({});
  });

  test('a total that mends a mistyped one takes back the floor that it raised', () => {
    const app = new App(INTRADAY);
    app.log(1500);
    const mended = { kind: 'total', peak: '50200' };
    expect(app.enter(150, { ...mended, wasReal: true }).reading.problems.peak).toMatch('at least $51,500.00');
    app.log(150, { ...mended, wasReal: false });
    app.shows({ floor: '48200', status: 'ok' });
  });

  test('a running profit that lifts an intraday floor past the balance is no breach', () => {
    const app = new App(INTRADAY);
    app.match('50000', { floor: '50500', equity: '52500' });
    app.shows({ breach: null });
  });
});

test('a low near the opening is taken, however much the day then made', () => {
  const app = new App(APEX);
  app.log(6500, { low: '49800' });
  app.shows({ balance: '56500', breach: null });
  expect(app.on(5).enter(100, { low: '50000' }).reading.problems).toHaveProperty('low');
});

describe('mending', () => {
  test('a forgotten trade is added to an earlier day', () => {
    const app = new App(TOPSTEP);
    app.log(-900);
    app.on(5, '20:00Z').log(200, { ...TRADE, day: 4 });
    app.shows({ balance: '49300' });
  });

  test('an amount moves alone, and is not a newly logged day', () => {
    const app = new App(TOPSTEP).on(5);
    app.log(-400);
    app.log(250, { day: 4 }, app.log(250, TRADE));
    expect(app.view.standing.days.map(({ closedPnl }) => closedPnl.toFixed())).toEqual(['250', '-400']);
    expect(app.records.settings.loggedDayCount).toBe(1);
  });

  test("correcting a match's balance asks for the day's result again", () => {
    const app = new App(FTMO);
    app.log(-200);
    const saved = app.match('99800');
    const { reading } = app.matchDashboard(saved.checkpoint).type({ balance: '96800' });
    expect([Object.keys(reading.problems), reading.likely.result.toFixed()]).toEqual([
      ['resultSign'],
      '-3200',
    ]);
    app.match('96800', result(-3200), saved);
    app.shows({ room: '1800' });
    expect(app.records.entries).toMatchObject([{ closedPnl: '-200' }]);
  });

  test('a plus typed after tapping Loss is questioned', () => {
    expect(new App(FTMO).enter(-1, { amount: '+300' }).reading.problems.amount).toMatch('You typed +');
  });

  test('a record made after the clock was set back still comes last', () => {
    const app = new App(FTMO).on(4, '18:00Z');
    app.match('99000', result(-1000));
    app.on(4, '12:00Z').log(-500, TRADE);
    app.shows({ room: '3500' });
  });
});

describe('a match', () => {
  test('withdraws a breach measured from a day that was only partly matched', () => {
    const app = new App(FTMO);
    app.match('99900', result(-100));
    app.on(5).log(-3000, { day: 4, kind: 'partlyInMatch' });
    app.log(-2000, { low: '94800' });
    app.shows({ status: 'breached', concern: 'partlyMatched' });
    app.match('95000', result(-2000));
    app.shows({ status: 'ok', room: '3000' });
  });

  test.each([true, false])(
    'asks again for an equity that was typed as the balance too, holding: %s',
    (holdsOvernight) => {
      const app = new App(FTMO, { holdsOvernight });
      const slipped = app.match('99000', { equity: '99000', ...result(-200) });
      const sheet = app.matchDashboard(slipped.checkpoint).type({ balance: '99800' }).type(result(-200));
      expect(sheet.reading.problems).toEqual({ equity: 'Enter the equity, or tap Same as balance' });
      sheet.type({ equity: '99000' }).save();
      app.shows({ room: '4000' });
    },
  );

  describe("and a day's peak that was given with its first trade", () => {
    const PEAK = { peak: '52700' };
    const matched = (app) => app.on(6).match('52600', { floor: '50700', ...result(0) });

    test.each([
      [4, 5],
      [5, 4],
    ])('makes no breach when the days are filled in later, %s before %s', (...days) => {
      const app = new App(INTRADAY);
      matched(app);
      for (const day of days) {
        if (day === 4) app.log(100, { day, peak: '50100' });
        else [{}, TRADE].forEach((kind, turn) => app.log([300, 2200][turn], { day, ...PEAK, ...kind }));
      }
      app.shows({ status: 'ok', room: '1900' });
    });

    test.each([
      ['during its session', 5, 300],
      ['for a trade that hit the floor the day began with', 6, -2000],
    ])('leaves a breach that was given %s', (_, saidOn, first) => {
      const app = new App(INTRADAY);
      app.log(100, { peak: '50100' });
      app.on(saidOn).log(first, { day: 5, ...PEAK });
      app.log(2500 - first, { day: 5, ...PEAK, ...TRADE, wasReal: true });
      matched(app);
      app.shows({ status: 'breached' });
    });
  });

  test.each([undefined, -200])("gives the dashboard's room, with a result of %s", (said) => {
    const app = new App(TOPSTEP);
    [400, 300, 250, 350, -200].forEach((amount, day) => app.on(4 + day).log(amount));
    const sheet = app
      .matchDashboard()
      .type({ balance: '51062.80', floor: '49270.24', ...(said && result(said)) });
    expect(sheet.reading.likely.result).toBeNull();
    sheet.save();
    app.shows({ room: '1792.56', status: 'ok' });
  });

  test.each([undefined, 0])(
    'on joining after the close, with a result of %s, counts that day once',
    (said) => {
      const app = new App(TOPSTEP).on(12, '22:00Z');
      app.match('51240.50', { floor: '49860', ...(said === 0 && result(0)) });
      const { asks, problems } = app.enter(400).reading;
      expect([asks.kinds, Object.keys(problems)]).toEqual([['trade', 'inMatch', 'partlyInMatch'], ['kind']]);
      app.log(400, { kind: 'inMatch' });
      app.shows({ room: '1380.5', status: 'ok' });
    },
  );

  test('that holds part of an amount needs another', () => {
    const app = new App(LIMITED);
    app.match('49800', { floor: '48000', ...result(-200) });
    app.log(-500, { kind: 'partlyInMatch' });
    app.shows({ status: 'check', concern: 'partlyMatched' });
    app.match('49500', { floor: '48000', ...result(-500) });
    app.shows({ status: 'ok', room: '500' });
    const lines = linesOf(dayOn(app.view.standing, january(4)));
    expect(lines.map(({ overtakenBy }) => overtakenBy)).toEqual(['match', 'match', null]);
  });

  test.each([4, 20])(
    'makes no breach of a few days filled in before it, from a start on the %ith',
    (start) => {
      const app = new App(TOPSTEP, { startDate: january(start) }).on(20);
      app.match('50900', { floor: '50000' });
      [-1200, -900, 1500].forEach((amount, day) => app.log(amount, { day: 13 + day }));
      app.shows({ room: '900', status: 'ok' });
    },
  );

  test("gives one unlogged session's result, which follows a correction and goes with a deletion", () => {
    const app = new App(TOPSTEP).on(5);
    const saved = app.match('50600', { floor: '48600', explains: january(4), ...result(0) });
    app.shows({ bestDay: '600', daysTraded: 1 });
    app.match('50500', { floor: '48500', ...result(0) }, saved);
    app.shows({ bestDay: '500', daysTraded: 1 });
    app.delete(saved);
    app.shows({ balance: '50000', unloggedDays: 1 });
  });

  test('is awaited by an account that was already being traded', () => {
    const app = new App(TOPSTEP, { isJoinedMidway: true });
    app.shows({ status: 'check', concern: 'unmatched' });
    app.match('50500', { floor: '48500' });
    app.shows({ status: 'ok' });
  });

  test('is awaited by a payout, until the trader says that it has left', () => {
    const app = new App(TOPSTEP);
    app.log(4000);
    const payout = app.on(5).recordPayout('2000');
    const matchAt = (balance, hasLeft) => app.match(balance, { hasLeft: { [payout.id]: hasLeft } });
    matchAt('54000', false);
    app.shows({ status: 'check', concern: 'payout' });
    matchAt('52000', true);
    app.shows({ status: 'ok', room: '2000' });
    app.apply(removeLedgerItem(payout));
    app.shows({ status: 'ok', room: '2000' });
  });
});

describe('open trades', () => {
  test('a hit that awaits the reset does not hide the question about an earlier point', () => {
    const app = new App(FTMO, { holdsOvernight: true });
    app.log(-150, open(-5100));
    app.log(450, { ...TRADE, ...open(-5100), wasReal: false });
    app.shows({ breach: null, room: '200', concern: 'hitAtReset' });
  });

  test('go stale overnight, and a match settles them and the idle days', () => {
    const app = new App(FTMO, { holdsOvernight: true });
    app.log(0, open(-800));
    app.shows({ room: '4200', status: 'ok' });
    app.on(8).shows({ status: 'check', concern: 'staleOpen' });
    expect(
      app.matchDashboard().type({ balance: '100000', ...result(0) }).reading.problems.equity,
    ).toBeDefined();
    app.match('100000', { equity: '96100', ...result(0) });
    app.shows({ room: '1100', concern: undefined });
  });

  test('at the reset set a daily floor that only the dashboard knows', () => {
    const app = new App(PIPS, { holdsOvernight: null });
    const fields = { holdsOvernight: true, equity: '107000', ...result(0) };
    const saved = app.match('105000', fields);
    app.shows({ status: 'check', concern: 'noDailyFloor' });
    expect(
      app.matchDashboard(saved.checkpoint).type({ dailyFloor: '5350' }).reading.problems.dailyFloor,
    ).toBeDefined();
    app.match('105000', { ...fields, dailyFloor: '101650' }, saved);
    app.shows({ stopLevel: '101650', room: '5350', status: 'ok' });
  });

  test('are never closed by a blank, even for a trader who does not hold overnight', () => {
    const app = new App(FTMO);
    app.log(100, open(-800));
    expect(Object.keys(app.enter(50, TRADE).reading.problems)).toEqual(['openSign']);
  });

  test('prove a hit at the reset only if given after it, and it outlasts Mark failed', () => {
    const app = new App(FTMO, { holdsOvernight: true });
    app.log(2000, open(-6000));
    app.shows({ concern: 'hitAtReset' });
    app.on(5).shows({ status: 'check', breach: null });
    app.log(0, { day: 4, ...open(-5500) });
    app.apply(setStatus('a', 'failed'));
    app.on(20).shows({ breach: { date: january(5), rule: 'daily' } });
  });
});

test("in Singapore, the morning after a session that was logged at 23:30, the day is the trader's to pick", () => {
  const app = new App(TOPSTEP, { zone: 'Asia/Singapore' }).on(4, '23:30+08:00');
  app.log(500);
  expect(app.on(5, '08:00+08:00').logDay().day).toMatchObject({
    dateText: null,
    choices: [january(4), january(5)],
  });
  app.log(600, { day: 4, kind: 'total' });
  app.shows({ balance: '50600' });
});

describe("“I didn't trade”", () => {
  test('covers only what was unlogged, whatever is edited later, and can be deleted', () => {
    const app = new App(FTMO).on(6);
    const logged = app.log(100);
    app.on(11).didNotTrade();
    const [challenge] = app.records.challenges;
    expect(challenge.idleSpans).toMatchObject(
      [
        [4, 5],
        [7, 8],
      ].map(([from, to]) => ({ from: january(from), to: january(to) })),
    );
    app.apply(putChallengeAndCost({ ...challenge, startDate: '2026-12-31' }, null));
    app.shows({ unloggedDays: 2, lastUnlogged: january(1) });
    app.apply(editChallenge('a', { startDate: january(4) }));
    app.delete(logged);
    app.shows({ unloggedDays: 1, firstUnlogged: january(6) });
    app.apply(removeIdleSpan('a', challenge.idleSpans[0]));
    app.shows({ unloggedDays: 3 });
  });

  test('hides nothing if it was tapped under a fast clock', () => {
    const app = new App(FTMO);
    app.on(26).didNotTrade();
    app.on(8).shows({ status: 'check', concern: 'futureIdle', unloggedDays: 4 });
  });
});

describe('a pass is safe', () => {
  test('once the dashboard says whether a day of exactly 0 had a trade', () => {
    const app = new App(FTMO);
    [4000, 0, 3000, 3000].forEach((amount, day) => app.on(4 + day).log(amount, { sign: 'profit' }));
    app.shows({ daysTraded: 3, verdict: 'Not yet: trading days unknown' });
    app.match('110000', { daysTraded: '4' });
    app.shows({ verdict: 'Safe to request pass' });
  });

  const SAFE = 'Safe to request pass';

  test('only once every trade is closed', () => {
    const app = new App('fundingpips-2-step-pro-100000-1');
    app.log(6500, open(300));
    app.shows({ verdict: 'Not yet: close your open trades' });
    app.log(300, { ...TRADE, ...open(0) });
    app.shows({ verdict: SAFE });
  });

  test('at FTMO only by the days on which a position was opened', () => {
    const app = new App(FTMO, { holdsOvernight: true });
    app.log(0, open(3000));
    const parts = [5, 6, 7].map((day) => app.on(day).log(3500, open(day < 7 ? 3000 : 0)));
    app.shows({ daysTraded: 1, verdict: 'Not yet: trading days unknown' });
    for (const part of parts) app.log(3500, { countsAsTradingDay: false }, part);
    app.shows({ daysTraded: 1, verdict: 'Not yet: minimum trading days not met' });
    for (const part of parts) app.log(3500, { countsAsTradingDay: true }, part);
    app.shows({ daysTraded: 4, verdict: SAFE });
  });

  test('at The5%ers only once the third profitable day has ended', () => {
    const app = new App('the5ers-high-stakes-classic-100000-1');
    for (const day of [4, 5, 6]) app.on(day).log(3000);
    app.shows({ daysTraded: 2, verdict: 'Not yet: today counts once it has ended' });
    app.on(6, '22:00Z').shows({ daysTraded: 3, verdict: SAFE });
  });

  test("for a trader who only matches, once they give the dashboard's count and best day", () => {
    const app = new App(TOPSTEP).on(14);
    const saved = app.match('53100', { floor: '50000' });
    app.shows({ verdict: 'Not yet: trading days unknown' });
    app.match('53100', { daysTraded: '7', bestDay: '900' }, saved);
    app.shows({ verdict: SAFE });
  });

  test('only while no session is missing', () => {
    const app = new App(APEX);
    app.log(3000);
    app.on(6).shows({ verdict: 'Not yet: log the missing days' });
    app.didNotTrade();
    app.shows({ verdict: SAFE });
  });
});

describe('futures holidays', () => {
  const onHoliday = (planId) => new App(planId, { startDate: january(18) });

  test.each([
    [APEX, -700, { room: '300' }],
    [APEX, -1000, { room: '0', status: 'paused' }],
    [APEX, 700, { room: '1000' }],
    [LIMITED, -700, { room: '1000' }],
  ])('on %s, %i on a short session', (planId, amount, next) => {
    const app = onHoliday(planId);
    app.log(amount);
    app.on(19).shows(next);
    app.on(20).shows({ buffer: '1000' });
  });

  test("a match cannot tell what an unlogged short session lost, but the dashboard's daily floor can", () => {
    const app = onHoliday(APEX).on(19);
    const saved = app.match('49300', { floor: '48000', ...result(0) });
    app.shows({ concern: 'noDailyFloor' });
    app.match('49300', { dailyFloor: '49000', ...result(0) }, saved);
    app.shows({ room: '300', status: 'ok' });
  });

  test.each([
    [APEX, '2027-03-26', 0],
    [FTMO, '2027-03-26', 1],
    [APEX, '2029-03-30', 1],
  ])('on %s, Good Friday %s leaves %i day to log', (planId, startDate, unloggedDays) => {
    new App(planId, { startDate })
      .setClock(Date.parse(`${startDate}T15:00Z`) + 3 * 86_400_000)
      .shows({ unloggedDays });
  });

  test('a Saturday is no trading day', () => {
    const app = new App(TOPSTEP).on(11);
    app.log(300, { day: 9 });
    app.shows({ daysTraded: 0, balance: '50300' });
  });
});

describe('no room or pass rests on a guess', () => {
  test.each([
    [{}, { status: 'check', concern: 'noDailyFloor' }],
    [result(0), { status: 'ok', room: '1000' }],
  ])('a result that the sheet filled in is only as good as the log: %j', (given, expected) => {
    const app = new App(LIMITED);
    app.match('50100', { floor: '48000', ...result(100) });
    app.on(5).match('50100', { floor: '48400', ...given });
    app.shows({ status: 'ok' });
    app.log(300, { day: 4, ...TRADE });
    app.shows(expected);
  });

  test('after joining midway, whatever is logged before the first match', () => {
    const app = new App(FTMO, { isJoinedMidway: true });
    app.log(-500, { low: '93400' });
    app.shows({ concern: 'unmatched' });
    app.match('93500', result(-500));
    app.shows({ room: '3500', status: 'ok' });
  });

  test('after a match from version 2 is corrected', () => {
    const app = new App(FTMO);
    const old = checkpoint({ balance: '99800', dayPnl: '-200' });
    app.records = { ...app.records, entries: entries(['-200']), checkpoints: [old] };
    app.match('96800', result(-3200), { checkpoint: old });
    app.shows({ room: '1800' });
  });

  test('when “No trades” turns out to hold a loss', () => {
    const app = new App(FTMO);
    app.match('97000', result(0));
    app.log(-3000, { kind: 'inMatch' });
    app.shows({ room: '2000' });
  });

  test('when a trade may have been opened between the last record and the reset', () => {
    const app = new App(PIPS, { holdsOvernight: true });
    app.log(500, open(0));
    expect(app.on(5).matchDashboard().basis.asksDailyFloor).toBe('openTrades');
    app.match('100500', { equity: '100700' });
    app.shows({ concern: 'noDailyFloor' });
  });

  test.each(['trade', 'inMatch'])('when the match that an amount of kind %s leans on is deleted', (kind) => {
    const app = new App(FTMO);
    const saved = app.match('97000', result(-3000));
    app.log(-100, { kind });
    app.delete(saved);
    app.shows({ status: 'check' });
    app.log(-3100, { kind: 'total' });
    app.shows({ status: 'ok', room: '1900' });
  });

  test("when a dashboard's floor lags the close", () => {
    const app = new App(TOPSTEP);
    app.log(1500);
    app.on(4, '23:30Z').match('51495', { floor: '48000' });
    app.log(-1000, TRADE);
    app.shows({ room: '1000' });
  });

  test("when a day's second match finds a fee and skips the daily floor", () => {
    const app = new App(PIPS, { holdsOvernight: true });
    app.match('105000', { equity: null, dailyFloor: '101650', ...result(0) });
    app.match('104495', { equity: null, ...result(-500) });
    app.shows({ room: '2845' });
  });

  test('when a match shows trading after the last day', () => {
    const app = new App(APEX, { startDate: '2026-12-05' }).on(4);
    app.match('53100', { floor: '50500', ...result(600) });
    app.shows({ status: 'expired' });
  });

  test("when a match with no result gives yesterday's best day", () => {
    const app = new App(TOPSTEP);
    app.log(600);
    app.on(5).log(2500);
    app.match('53095', { floor: '48600', bestDay: '600' });
    app.shows({ verdict: 'Not safe: best day exceeds 55%' });
  });

  test.each([
    ['', 'ok'],
    ['94500', 'breached'],
  ])('when a logged day is given again as already in its match, with a low of "%s"', (low, status) => {
    const app = new App(FTMO, { holdsOvernight: true });
    app.log(-3000, open(0));
    app.match('97000', { equity: null });
    app.log(-3000, { kind: 'inMatch', low });
    app.shows({ status });
  });
});

test('a note moves only with the last amount of its day, and replaces no other', () => {
  const app = new App(TOPSTEP).on(6);
  const [first, second] = [app.log(100, { note: 'News' }), app.log(200, TRADE)];
  const notes = () => app.view.standing.days.map(({ entry }) => entry.note);
  app.log(50, { day: 4, note: 'Slow' });
  app.log(200, { day: 5 }, second);
  expect(notes()).toEqual(['Slow', '', 'News']);
  app.log(100, { day: 4, ...TRADE }, first);
  expect(notes()).toEqual(['Slow\nNews', '']);
});
