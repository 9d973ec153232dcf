// What the worked examples and the simulated trader do not reach. In January 2027 the 4th is a Monday.
import { statusOf } from '@/policy/status';
import { challenge, entry } from '@tests/support/builders';
import { Sheets } from '@tests/support/sheets';

import { chosenDayOf, openDaySheet } from './daySheet';
import { openMatchSheet, reduceMatchSheet } from './matchSheet';

const PLANS = {
  static: 'ftmo-2-step-100000-1',
  fromHigher: 'fundingpips-2-step-standard-100000-1',
  locking: 'topstep-combine-50000-1',
  intraday: 'apex-intraday-tradovate-50000-1',
};
const [MONDAY, TUESDAY, WEDNESDAY] = ['2027-01-04', '2027-01-05', '2027-01-06'];
const NO_TRADES = { sign: 'none', text: '' };

const start = (kind, fields) => new Sheets(PLANS[kind], fields);
const on = (app, date) => app.setClock(`${date}T15:00Z`);
const won = (amount, fields) => ({ sign: 'profit', amount, ...fields });
const lost = (amount, fields) => ({ sign: 'loss', amount, ...fields });
const down = (text) => ({ sign: 'loss', text });
const log = (app, fields, saved) => app.logDay(saved).type(fields).save();
const match = (app, fields, saved) => app.matchDashboard(saved?.checkpoint).type(fields).save();
const lacking = (sheet, fields) => Object.keys(sheet.type(fields).reading.problems);

function gauge({ view: { standing } }) {
  const { status, concern } = statusOf(standing);
  return `${standing.room} ${concern?.kind ?? status}`;
}

describe('Log day', () => {
  test('takes no amount without its sign, and a typed minus only once', () => {
    expect(lacking(start('static').logDay(), { amount: '900' })).toEqual(['sign']);
    expect(log(start('static'), lost('-900')).amount.pnl).toBe('-900');
  });

  test('asks about holding overnight, unless the log has had a trade open', () => {
    const app = start('static', { holdsOvernight: null });
    expect(lacking(app.logDay(), won('100'))).toEqual(['holdsOvernight']);
    app.apply((records) => ({ ...records, entries: [entry({ openPnl: '-50' })] }));
    expect(app.logDay().reading.draft.holdsOvernight).toBe(true);
  });

  test('asks again what an amount is when its date changes', () => {
    const app = start('static');
    log(app, lost('900'));
    log(on(app, TUESDAY), lost('100'));
    const sheet = app.logDay().type(lost('200', { kind: 'total' }));
    expect(lacking(sheet.pick(MONDAY), {})).toEqual(['kind']);
  });

  test('asks which day is meant when the reset passes while it is open', () => {
    const app = start('static');
    const sheet = openDaySheet(app.context, {});
    const { view, clock } = on(app, TUESDAY);
    expect(chosenDayOf(sheet, view, clock)).toMatchObject({ dateText: null, choices: [MONDAY, TUESDAY] });
  });

  test("keeps the day's note and mark under another trade", () => {
    const app = start('static');
    log(app, won('100', { note: 'News day', countsAsTradingDay: false }));
    log(app, won('50', { kind: 'trade' }));
    expect(app.records.entries).toMatchObject([{ note: 'News day', countsAsTradingDay: false }]);
  });

  test("leaves another challenge's entry of that date alone", () => {
    const app = start('static');
    const other = entry({ challengeId: 'b', closedPnl: '700' });
    app.apply((records) => ({
      ...records,
      challenges: [...records.challenges, challenge({ id: 'b' })],
      entries: [other],
    }));
    log(app, lost('900'));
    expect(app.records.entries).toMatchObject([other, { challengeId: 'a', closedPnl: '-900' }]);
  });

  test('wants a peak for a day that only opened a trade', () => {
    const app = start('intraday');
    log(app, { sign: 'none', openSign: 'loss', open: '100' });
    expect(gauge(app)).toBe('1900 noPeak');
  });
});

describe('a correction', () => {
  test('keeps the low that it did not touch', () => {
    const app = start('static');
    log(app, { amount: '410' }, log(app, lost('400', { low: '94900' })));
    expect(gauge(app)).toBe('0 breached');
  });

  test('of “No trades” to an amount adds it to the day', () => {
    const app = start('static');
    log(app, lost('3000'));
    log(app, lost('500'), log(app, { sign: 'none' }));
    expect(gauge(app)).toBe('1500 ok');
  });

  test('keeps “it never got there”, until the figure that it denied is retyped', () => {
    const app = start('static');
    const mistyped = log(app, lost('5900'));
    log(app, { amount: '590' }, log(app, lost('500', { kind: 'total', wasReal: false })));
    expect(gauge(app)).toBe('4410 ok');
    log(app, { amount: '5100' }, mistyped);
    expect(gauge(app)).toBe('0 breached');
  });

  test("keeps a match's equity", () => {
    const app = start('static');
    match(app, { daysTraded: '1' }, match(app, { balance: '100000', equity: '97000' }));
    expect(gauge(app)).toBe('2000 ok');
  });

  test('that takes the result from under a total asks for a new match', () => {
    const app = start('locking');
    const saved = match(app, { balance: '49700', floor: '48000', result: down('300') });
    log(app, won('200', { kind: 'total' }));
    match(app, { balance: '49600' }, saved);
    expect(gauge(app)).toMatch('partlyMatched');
  });
});

describe('after a match', () => {
  test('that gave no result, no total is offered', () => {
    const app = start('locking');
    log(app, lost('300'));
    match(app, { balance: '49200', floor: '48000' });
    expect(app.logDay().reading.asks.kinds).toEqual(['trade', 'inMatch', 'partlyInMatch']);
  });

  test("an amount that is already in it is in the day's last one, and needs no peak", () => {
    const app = start('intraday');
    match(app, { balance: '49000', floor: '48000' });
    match(app, { balance: '49400', floor: '48000' });
    const sheet = app.logDay().type(won('400', { kind: 'inMatch' }));
    expect(sheet.reading.asks.peak).toBe(false);
    const { amount } = sheet.save();
    expect(amount.matchAt).toBe(app.records.checkpoints[1].at);
  });
});

describe('Match dashboard', () => {
  const UNCHANGED = { balance: '100000' };

  test('fills in no result while a session is unlogged', () => {
    expect(lacking(on(start('static'), TUESDAY).matchDashboard(), UNCHANGED)).toEqual(['resultSign']);
  });

  test('fills in no result for an account that was already being traded', () => {
    expect(lacking(start('static', { isJoinedMidway: true }).matchDashboard(), UNCHANGED)).toEqual([
      'resultSign',
    ]);
  });

  test('fills in no result that an earlier match of the day left unsaid', () => {
    const app = start('locking');
    const dashboard = { balance: '49200', floor: '48000' };
    match(app, dashboard);
    expect(app.matchDashboard().type(dashboard).reading.result.sign).toBeUndefined();
  });

  test('forgets the result when the reset passes while it is open', () => {
    const sheet = { ...openMatchSheet(start('static').view, '.'), result: down('300') };
    expect(reduceMatchSheet(sheet, { type: 'dayTurned', date: TUESDAY }).result).toBeUndefined();
  });

  test.each([{}, { floor: '1200' }, { floor: '50100' }])('takes no trailing floor from %j', (fields) => {
    expect(lacking(start('locking').matchDashboard(), { balance: '50500', ...fields })).toEqual(['floor']);
  });

  test('asks for the daily floor of a day that began with a trade open', () => {
    const app = start('fromHigher', { holdsOvernight: true });
    log(app, { sign: 'none', openSign: 'profit', open: '2000' });
    expect(on(app, TUESDAY).matchDashboard().basis.asksDailyFloor).toBe('openTrades');
  });

  test('questions a leap in the headroom, and no fall', () => {
    const questionAt = (balance) =>
      start('static').matchDashboard().type({ balance, result: NO_TRADES }).reading.proposal.questions[0];
    expect(questionAt('109000').title).toBe('Add $9,000.00 of headroom?');
    expect(questionAt('96000')).toBeNull();
  });
});

describe('a payout', () => {
  function awaitingPayout(kind, profit, amount) {
    const app = start(kind);
    log(app, won(profit));
    return [app, { [on(app, TUESDAY).recordPayout(amount).id]: true }];
  }

  test('is questioned while the balance still holds it', () => {
    const [app, hasLeft] = awaitingPayout('locking', '4000', '2000');
    const { questions } = app.matchDashboard().type({ balance: '54000', hasLeft }).reading.proposal;
    expect(questions[0].message).toMatch('Has the dashboard taken it off yet?');
  });

  test('stays settled when its match is corrected', () => {
    const [app, hasLeft] = awaitingPayout('locking', '4000', '2000');
    match(app, { balance: '51990' }, match(app, { balance: '52000', floor: '50000', hasLeft }));
    expect(gauge(app)).toBe('1990 ok');
  });

  test('makes no breach of a low that was logged after it left', () => {
    const [app, hasLeft] = awaitingPayout('static', '8000', '6000');
    log(app, lost('100', { low: '101800' }));
    match(on(app, WEDNESDAY), { balance: '101900', result: NO_TRADES, hasLeft });
    expect(gauge(app)).toBe('5000 ok');
  });

  test('ends a daily floor that was matched before it left', () => {
    const [app, hasLeft] = awaitingPayout('fromHigher', '8000', '6000');
    const [id] = Object.keys(hasLeft);
    match(app, { balance: '108000', dailyFloor: '103000', hasLeft: { [id]: false } });
    match(app, { balance: '102000', result: NO_TRADES, hasLeft });
    expect(gauge(app)).toBe('5100 ok');
  });
});

describe('unlogged sessions', () => {
  test('stay idle when later ones are called idle too', () => {
    const app = start('static');
    on(app, TUESDAY).didNotTrade();
    on(app, WEDNESDAY).didNotTrade();
    expect(gauge(app)).toBe('5000 ok');
  });

  test('are not hidden by an idle span that reaches today', () => {
    const app = start('static');
    on(app, WEDNESDAY).didNotTrade();
    expect(on(app, TUESDAY).view.standing.firstUnlogged).toBe(MONDAY);
  });

  test('take no result from a match once they are logged', () => {
    const app = on(start('locking'), TUESDAY);
    match(app, { balance: '50600', floor: '48600', result: NO_TRADES, explains: MONDAY });
    app.logDay().pick(MONDAY).type(won('900')).save();
    expect(app.view.standing.bestDay.toFixed()).toBe('900');
  });
});

test("a later loss takes a profitable day back out of the dashboard's count", () => {
  const app = start('static', { rules: { ...start('static').view.challenge.rules, minDayProfit: '500' } });
  log(app, won('600'));
  match(app, { balance: '100600', daysTraded: '1' });
  log(app, lost('300', { kind: 'trade' }));
  expect(app.view.standing.daysTraded).toBe(0);
});
