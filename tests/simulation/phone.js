// The app without its screens: the sheets' own reading and saving code, answered from what the trader knows.
import { clockAt } from '@/domain/clock';
import { addDays } from '@/domain/dates';
import { dayOn } from '@/engine';
import { moneyIn } from '@/format/money';
import { verdictOf } from '@/format/words';
import { hasJustEnded } from '@/policy/dayChoice';
import { idleDaysMatter, statusOf } from '@/policy/status';
import { openingPlacing, targetOf } from '@/screens/log/dayTarget';
import { readDay } from '@/screens/log/readDay';
import { matchTargetOf } from '@/screens/match/matchDraft';
import { readMatch } from '@/screens/match/readMatch';
import { confirmIdle, putLedgerItem, removeCheckpoint, removeEntry } from '@/state/changes';
import { viewOf } from '@/state/selectors';

import { ledgerItem, records } from '../support/builders';
import { presetChallenge } from '../support/scenes';

const DEADLINES = ['passEarned', 'idle', 'lastDay', 'tradeBy'];

const text = (cents) => (Math.abs(cents) / 100).toFixed(2);
const signOf = (cents) => (cents < 0 ? 'loss' : 'profit');
const signOrNone = (cents) => (cents ? signOf(cents) : 'none');
const cents = (amount) => amount && amount.times(100).toNumber();

const clocks = new Map();
let lastId = 0;
const newId = () => String((lastId += 1));

export class Refusal extends Error {
  constructor(problems, { isSlip }) {
    super(JSON.stringify(problems));
    this.isSlip = isSlip;
  }
}

/** Types what was volunteered, then answers whatever the sheet will not do without. */
function fillIn(read, volunteered, answers, said) {
  const asked = [];
  let typed = volunteered;
  for (let reading = read(typed); ; reading = read(typed)) {
    if (reading.proposal) return { reading, asked };
    const field = Object.keys(reading.problems).find((name) => answers[name] && !asked.includes(name));
    if (!field) throw new Refusal(reading.problems, said);
    asked.push(field);
    typed = { ...typed, ...answers[field](reading) };
  }
}

export class Phone {
  constructor(planId, startDate, zone, note) {
    Object.assign(this, {
      zone,
      note,
      records: records({ challenges: [presetChallenge(planId, { startDate })] }),
    });
  }

  twin() {
    return Object.assign(Object.create(Phone.prototype), this, { note() {} });
  }

  setClock(time) {
    const key = time + this.zone;
    if (!clocks.has(key)) clocks.set(key, clockAt(new Date(time), this.zone));
    this.clock = clocks.get(key);
  }

  get view() {
    const { clock } = this;
    return { ...viewOf(this.records, this.records.challenges[0], clock), clock, money: moneyIn('USD') };
  }

  save(change, line) {
    this.records = change(this.records);
    this.note(`${this.view.firmDate} ${line}`);
  }

  gauge() {
    const { standing, challenge } = this.view;
    const { status, concern } = statusOf(standing);
    const verdict = verdictOf(standing, challenge.rules);
    const figures = ['room', 'balance', 'equity', 'floor', 'buffer', 'stopLevel', 'bestDay'];
    return {
      ...Object.fromEntries(figures.map((name) => [name, cents(standing[name])])),
      status,
      verdict,
      state: standing.state,
      daysTraded: standing.daysTraded,
      concern: DEADLINES.includes(concern?.kind) ? undefined : concern?.kind,
      mayBeClosed: concern?.kind === 'idle',
      isSafe: verdict === 'Safe to request pass',
    };
  }

  hasEveryDay() {
    return this.records.checkpoints.length === 0;
  }

  log(said) {
    const { view, clock } = this;
    const { rules } = view.challenge;
    // Just after the reset, a trader who finishes last night's total takes the date that the sheet opens on.
    const usual = openingPlacing(view, clock, undefined);
    const takesDefault =
      said.isTotal && dayOn(view.standing, said.date) && hasJustEnded(rules, clock, said.date);
    const target = targetOf(
      openingPlacing(view, clock, (takesDefault && usual.dateText) || said.date),
      view,
      clock,
    );
    const isTrade = target.mayAddTrade ? !said.isTotal && said.inMatch === 'no' : undefined;
    const amount = isTrade ? said.pnl : said.total;
    const peak = rules.drawdownType === 'intradayTrailing' && { peak: text(said.peak) };
    const open = { openSign: signOrNone(said.open), open: text(said.open) };
    const { reading, asked } = fillIn(
      (typed) => readDay(typed, { view, target, records: this.records, decimalSign: '.', newId: newId() }),
      {
        ...{ isTrade, sign: signOf(amount), amount: text(amount) },
        ...((said.isThorough || said.givesPeak) && peak),
        ...(said.isThorough && { low: text(said.low) }),
        ...(said.holds && open),
      },
      {
        wasMatched: () => ({ wasMatched: said.inMatch === 'yes' }),
        peak: ({ draft }) => (draft.peak ? { peak: '' } : peak),
        low: () => ({ low: '' }),
      },
      said,
    );
    this.save(reading.proposal.change, `logs ${JSON.stringify(reading.entry)}`);
    return {
      asked: usual.dateText ? asked : ['date', ...asked],
      entry: reading.entry,
      replaced: target.replaced,
    };
  }

  match(said, { payout, editedDate } = {}) {
    const { view } = this;
    const target = matchTargetOf(view, editedDate);
    const context = { view, target, records: this.records, decimalSign: '.', payout: payout && text(payout) };
    const open = said.equity - said.balance;
    const result = { daySign: signOrNone(said.result), day: text(said.result) };
    const { reading } = fillIn(
      (typed) => readMatch(typed, { ...context, newIds: [newId(), newId()] }),
      {
        ...{ balance: text(said.balance), floor: text(said.floor) },
        ...(said.isThorough && {
          ...result,
          bestDay: text(said.bestDay),
          daysTraded: String(said.daysTraded),
        }),
      },
      {
        daySign: () => result,
        isResult: ({ difference }) => ({
          isResult: cents(difference.result) === said.resultOn(difference.session),
        }),
        carriedSign: () => ({ carriedSign: signOrNone(said.openAtReset), carried: text(said.openAtReset) }),
        openSign: () => ({ openSign: signOrNone(open), open: text(open) }),
      },
      said,
    );
    if (payout) this.expectPayout(payout);
    this.save(reading.proposal.change, `matches ${JSON.stringify(reading.checkpoint)}`);
    return { gaveResult: true, checkpoint: reading.checkpoint };
  }

  expectPayout(amount) {
    const item = ledgerItem({ id: newId(), type: 'payout', amount: text(amount), date: this.clock.date });
    this.save(putLedgerItem(item), `records a payout of ${amount}`);
  }

  /** Taps "I didn't trade" where it is offered, and true. */
  sayIdle(wasIdle) {
    const { standing, challenge, firmDate } = this.view;
    if (!standing.firstUnlogged || idleDaysMatter(challenge.rules, standing)) return;
    for (let date = standing.firstUnlogged; date < firmDate; date = addDays(date, 1))
      if (!wasIdle(date)) return;
    this.save(confirmIdle(challenge.id, firmDate), "didn't trade");
  }

  mend(how, { entry, replaced, checkpoint }, right, total) {
    if (checkpoint && how === 'correct')
      this.match({ ...right, isThorough: false }, { editedDate: checkpoint.date });
    else if (checkpoint) this.save(removeCheckpoint(checkpoint), 'deletes the match');
    else if (replaced || total !== 0 || how === 'correct') this.log({ ...right, total, isTotal: true });
    else this.save(removeEntry(entry), 'deletes the day');
  }
}
