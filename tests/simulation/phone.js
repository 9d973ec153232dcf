// The app without its screens: the sheets' own reading and saving code, answered from what the trader knows.
import { dayOn, unloggedSpansOf } from '@/engine';
import { verdictOf } from '@/format/passWords';
import { hasJustEnded } from '@/policy/dayChoice';
import { hasEnded, statusOf } from '@/policy/status';

import { Sheets } from '../support/sheets';
import { dayAfter } from './books';

const text = (cents) => (Math.abs(cents) / 100).toFixed(2);
const signOf = (cents) => (cents < 0 ? 'loss' : 'profit');
const signOrNone = (cents) => (cents ? signOf(cents) : 'none');
const cents = (amount) => amount && amount.times(100).toNumber();

export class Refusal extends Error {
  constructor(problems, { isSlip }) {
    super(JSON.stringify(problems));
    this.isSlip = isSlip;
  }
}

/** Answers whatever the sheet will not be saved without, and gives the names of those fields. */
function answer(sheet, answers, said) {
  const asked = [];
  while (!sheet.reading.proposal) {
    const field = Object.keys(sheet.reading.problems).find((name) => answers[name] && !asked.includes(name));
    if (!field) throw new Refusal(sheet.reading.problems, said);
    asked.push(field);
    sheet.type(answers[field]);
  }
  return asked;
}

export class Phone extends Sheets {
  constructor(planId, startDate, zone, note, isJoinedMidway) {
    super(planId, { startDate, zone, isJoinedMidway, holdsOvernight: null });
    this.note = note;
  }

  twin() {
    return Object.assign(Object.create(Phone.prototype), this, { note() {} });
  }

  gauge() {
    const { standing, challenge } = this.view;
    const { status, concern, isPassSafe } = statusOf(standing);
    const figures = ['room', 'balance', 'equity', 'floor', 'buffer', 'stopLevel', 'bestDay'];
    return {
      ...Object.fromEntries(figures.map((name) => [name, cents(standing[name])])),
      status,
      verdict: verdictOf(standing, challenge.rules),
      state: standing.state,
      daysTraded: standing.daysTraded,
      concern: concern?.kind === 'idle' ? undefined : concern?.kind,
      mayBeClosed: concern?.kind === 'idle',
      isSafe: isPassSafe,
    };
  }

  /** The Gauges of this account and of a second like it, after one amount for both. */
  logForTwo(said) {
    const both = this.twin();
    const { challenges, entries, checkpoints, ledger } = this.records;
    const doubled = (list) => [
      ...list,
      ...list.map((each) => ({
        ...each,
        id: `b${each.id}`,
        challengeId: 'b',
        payoutIds: each.payoutIds?.map((id) => `b${id}`),
      })),
    ];
    both.records = {
      ...this.records,
      challenges: [
        { ...challenges[0], alsoLogIds: ['b'] },
        { ...challenges[0], id: 'b' },
      ],
      ...{ entries: doubled(entries), checkpoints: doubled(checkpoints), ledger: doubled(ledger) },
    };
    both.log(said);
    const own = both.gauge();
    // An account that has ended is not on offer.
    if (!hasEnded(this.view.standing)) both.records.challenges.reverse();
    return [both.gauge(), own];
  }

  hasEveryDay() {
    return this.view.standing.days.every(({ matches }) =>
      matches.every(({ unlogged }) => unlogged.length === 0),
    );
  }

  log(said, corrected) {
    const { view, clock } = this;
    const sheet = this.logDay(corrected);
    const usual = sheet.day.date;
    // Just after the reset, a trader who finishes last night's total takes the date that the sheet opens on.
    const isInHurry =
      said.isTotal && dayOn(view.standing, said.date) && hasJustEnded(view.challenge.rules, clock, said.date);
    if (!usual || !isInHurry || dayOn(view.standing, usual)) sheet.pick(said.date);

    const isTotal = said.isTotal && sheet.reading.asks.kinds.includes('total');
    const kind = isTotal ? 'total' : { no: 'trade', yes: 'inMatch', partly: 'partlyInMatch' }[said.inMatch];
    const usualKind = sheet.reading.draft.kind;
    const amount = (usualKind ?? kind) === 'total' ? said.total : said.pnl;
    const onlyOpens =
      said.pnl === 0 && said.open !== null && said.inMatch === 'no' && !said.isSlip && !corrected;
    sheet.type({
      ...{ sign: onlyOpens ? 'none' : signOf(amount), amount: text(amount) },
      ...((said.isThorough || said.givesPeak) && { peak: text(said.peak) }),
      ...(said.isThorough && { low: text(said.low) }),
      ...(said.isThorough &&
        view.challenge.rules.dayCounting === 'opening' &&
        said.beganOpen && { countsAsTradingDay: said.hasOpened }),
    });
    const answers = {
      kind: { kind },
      openSign: { openSign: signOrNone(said.open), open: text(said.open) },
      holdsOvernight: { holdsOvernight: said.holds },
      wasReal: { wasReal: said.wasHit },
    };
    const asked = answer(sheet, answers, said);
    const saved = sheet.save();
    this.note(`${view.firmDate} logs for ${sheet.day.date} ${JSON.stringify(saved.amount)}`);
    return { ...saved, asked: usual ? asked : ['date', ...asked] };
  }

  match(said, { payout, corrected } = {}) {
    if (payout) this.expectPayout(payout);
    const sheet = this.matchDashboard(corrected);
    const result = { sign: signOrNone(said.result), text: text(said.result) };
    const equity = said.equity === said.balance ? null : text(said.equity);
    sheet.type({ balance: text(said.balance), floor: text(said.floor) });
    if (said.isThorough) {
      sheet.type({ result, equity });
      if (sheet.basis.asksDailyFloor || said.holds) sheet.type({ holdsOvernight: said.holds });
      if (sheet.basis.asksDailyFloor)
        sheet.type({ dailyFloor: said.isUsualDay ? null : text(said.dailyFloor) });
      if (said.givesCounts) sheet.type({ bestDay: text(said.bestDay), daysTraded: String(said.daysTraded) });
    }
    const hasLeft = Object.fromEntries(
      this.view.facts.pendingPayouts.map(({ id }) => [id, said.hasPayoutLeft]),
    );
    const answers = {
      resultSign: { result },
      equity: { equity },
      hasLeft: { hasLeft },
      holdsOvernight: { holdsOvernight: said.holds },
      wasReal: { wasReal: said.wasHit },
    };
    answer(sheet, answers, said);
    const [session] = sheet.basis.unlogged;
    const { likely } = sheet.reading;
    if (likely.session && cents(likely.session) === said.resultOn(session))
      sheet.type({ explains: session, result });
    const saved = sheet.save();
    this.note(`${this.view.firmDate} matches ${JSON.stringify(saved.checkpoint)}`);
    return { ...saved, gaveResult: saved.checkpoint.dayPnl !== null };
  }

  expectPayout(amount) {
    this.recordPayout(text(amount));
    this.note(`${this.view.firmDate} records a payout of ${amount}`);
  }

  /** Taps "I didn't trade" where it is offered, and true. */
  sayIdle(wasIdle) {
    const isTrue = ({ from, to }) => from > to || (wasIdle(from) && isTrue({ from: dayAfter(from), to }));
    if (this.gauge().concern !== 'unlogged' || !unloggedSpansOf(this.view.facts).every(isTrue)) return;
    this.didNotTrade();
    this.note(`${this.view.firmDate} didn't trade`);
  }

  mend(how, saved, right) {
    this.note(`${how}s it`);
    if (how === 'undo') saved.undo();
    else if (how === 'delete') this.delete(saved);
    else if (saved.checkpoint) this.match(right, { corrected: saved.checkpoint });
    else this.log(right, saved);
  }
}
