import { viewOf } from '@/state/selectors';
import { entries } from '@tests/support/builders';
import { presetChallenge } from '@tests/support/scenes';
import { Sheets } from '@tests/support/sheets';

const INTRADAY = 'apex-intraday-tradovate-50000-1';

/** Tuesday, with each account's Monday and perhaps its Tuesday logged. The first account is the one that is open. */
function appWith(accounts) {
  const app = new Sheets(INTRADAY).setClock('2027-01-05T18:00Z');
  const all = Object.entries(accounts);
  app.records = {
    ...app.records,
    challenges: all.map(([id, { planId = INTRADAY, days: _, ...fields }]) =>
      presetChallenge(planId, { id, nickname: id, ...fields }),
    ),
    entries: all.flatMap(([challengeId, { days = ['0'] }]) => entries(days, { challengeId })),
  };
  return app;
}

const idsOf = (views) => views.map(({ challenge }) => challenge.id);

test('only live accounts with the same reset, currency and day so far are offered', () => {
  const app = appWith({
    a: {},
    sameInstantInChicago: { planId: 'topstep-combine-50000-1' },
    otherReset: { planId: 'breakout-pro-50000-1' },
    otherCurrency: { currency: 'EUR' },
    traded: { days: ['0', '-50'] },
    breached: { days: ['-2500'] },
    archived: { status: 'archived' },
  });
  expect(idsOf(app.logDay().accounts)).toEqual(['sameInstantInChicago']);
});

test('each account gets its own entry and peak, the preview names those in danger, and one Undo takes all back', () => {
  const app = appWith({ a: {}, b: { days: ['-1200'] }, c: { planId: 'apex-eod-tradovate-25000-1' }, d: {} });
  const before = app.records;
  const sheet = app
    .logDay()
    .type({ sign: 'loss', amount: '500', peak: '50100', note: 'Mine' })
    .toggle('b')
    .toggle('c');
  expect(sheet.reading.alarm).toBe('Paused: c · Warning: b');
  const { undo } = sheet.save();
  expect(app.records.entries.slice(4)).toMatchObject([
    { challengeId: 'a', closedPnl: '-500', equityPeak: '50100', note: 'Mine' },
    { challengeId: 'b', closedPnl: '-500', equityPeak: '48900', note: '' },
    { challengeId: 'c', closedPnl: '-500' },
  ]);
  expect(app.records.challenges.map(({ alsoLogIds }) => alsoLogIds)).toEqual([
    ['b', 'c'],
    ['a', 'c'],
    ['a', 'b'],
    undefined,
  ]);
  undo();
  expect(app.records).toEqual(before);
});

test('a slip that went to several accounts is corrected in those that are ticked, and in no other', () => {
  const app = appWith({ a: { alsoLogIds: ['b', 'c'] }, b: { days: ['-500'] }, c: {}, d: {} });
  const slip = app.logDay().type({ sign: 'profit', amount: '900', peak: '50950' }).save();
  const sheet = app.logDay(slip);
  expect([sheet.accounts, sheet.reading.copies].map(idsOf)).toEqual([['b', 'c'], []]);
  const { challenges } = app.records;
  sheet.type({ amount: '90', peak: '50095' }).toggle('b').save();
  expect(app.records.entries.slice(4).map(({ amounts }) => amounts)).toMatchObject([
    [{ pnl: '90', peak: '50095' }],
    [{ pnl: '90', peak: '49595' }],
    [{ pnl: '900' }],
  ]);
  expect(app.records.challenges).toEqual(challenges);
});

test('the choice is remembered, and an account that is unticked leaves the group', () => {
  const app = appWith({
    a: { alsoLogIds: ['b', 'c'] },
    b: { alsoLogIds: ['a', 'c'] },
    c: { alsoLogIds: ['a', 'b'] },
  });
  expect(idsOf(app.logDay().reading.copies)).toEqual(['b', 'c']);
  app.logDay().type({ sign: 'profit', amount: '10' }).toggle('c').save();
  expect(app.records.challenges.map(({ alsoLogIds }) => alsoLogIds)).toEqual([['b'], ['a'], []]);
});

test("a peak is not passed on from an opening that this account's log may have wrong", () => {
  const app = appWith({ a: { days: [] }, b: { days: [{ closedPnl: '-900', equityPeak: '50000' }] } });
  app.logDay().pick('2027-01-05').type({ sign: 'profit', amount: '100', peak: '50600' }).toggle('b').save();
  expect(viewOf(app.records, app.records.challenges[1], app.clock).standing.doubts).toMatchObject([
    { reason: 'noPeak' },
  ]);
});

test('an answer on whether the day counts changes in the accounts that shared it, and no other', () => {
  const days = (countsAsTradingDay) => ['0', { closedPnl: '50', countsAsTradingDay }];
  const app = appWith({
    a: { days: days(true), alsoLogIds: ['b', 'c'] },
    b: { days: days(true) },
    c: { days: days(false) },
  });
  app.logDay().type({ kind: 'trade', sign: 'loss', amount: '5', countsAsTradingDay: null }).save();
  const answers = app.records.entries.filter(({ amounts }) => amounts).map((each) => each.countsAsTradingDay);
  expect(answers).toEqual([undefined, undefined, false]);
});
