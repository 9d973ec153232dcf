// One challenge, and the Log day and Match dashboard sheets without their screens.
import { clockAt } from '@/domain/clock';
import { idleProposal } from '@/editing/idleDays';
import { moneyIn } from '@/format/money';
import { accountsOnOffer } from '@/policy/copies';
import { matchBasisOf } from '@/policy/matchBasis';
import { chosenDayOf, openDaySheet, reduceDaySheet } from '@/sheets/daySheet';
import { readDay } from '@/sheets/readDay';
import { openMatchSheet, reduceMatchSheet } from '@/sheets/matchSheet';
import { readMatch } from '@/sheets/readMatch';
import { putLedgerItem } from '@/state/changes';
import { removeAmount, removeCheckpoint } from '@/state/logChanges';
import { viewOf } from '@/state/selectors';
import { undoOf } from '@/state/undo';
import { readsBack } from '@/storage/writeChecks';

import { ledgerItem, records, START } from './builders';
import { presetChallenge } from './scenes';

const clocks = new Map();
let lastId = 0;
const newId = () => String((lastId += 1));

export class Sheets {
  constructor(planId, { zone = 'America/New_York', ...fields } = {}) {
    this.zone = zone;
    this.records = records({ challenges: [presetChallenge(planId, fields)] });
    this.setClock(`${fields.startDate ?? START}T15:00Z`);
  }

  setClock(time) {
    const key = time + this.zone;
    if (!clocks.has(key)) clocks.set(key, clockAt(new Date(time), this.zone));
    this.clock = clocks.get(key);
    return this;
  }

  get view() {
    const { clock } = this;
    return { ...viewOf(this.records, this.records.challenges[0], clock), clock, money: moneyIn('USD') };
  }

  get context() {
    return { view: this.view, records: this.records, decimalSign: '.', newId: newId() };
  }

  /** As the store would. It gives the way to undo it. */
  apply(change) {
    const [before, after] = [this.records, change(this.records)];
    if (!readsBack(before, after)) throw new Error('The store would refuse this change');
    this.records = after;
    return () => this.apply(undoOf(before, after));
  }

  save({ proposal, problems }) {
    if (!proposal) throw new Error(`Not saved: ${JSON.stringify(problems)}`);
    return this.apply(proposal.change);
  }

  /** Opens Log day, afresh or on something that it saved. */
  logDay(saved) {
    const [app, { context }] = [this, this];
    const { view } = context;
    const entryOn = (date) =>
      this.records.entries.find((each) => each.date === date && each.challengeId === 'a');
    let state = openDaySheet(context, { date: saved?.date, at: String(saved?.amount.at) });
    let reading;
    const sheet = {
      day: chosenDayOf(state, view, view.clock),
      get reading() {
        return (reading ??= readDay(state, sheet.day.date, sheet.accounts, context));
      },
      get accounts() {
        return accountsOnOffer(state.corrected, sheet.day.date, context);
      },
      type(changes) {
        [state, reading] = [reduceDaySheet(state, { type: 'typed', changes })];
        return sheet;
      },
      toggle(id) {
        [state, reading] = [reduceDaySheet(state, { type: 'accountToggled', id })];
        return sheet;
      },
      pick(date) {
        [state, reading] = [reduceDaySheet(state, { type: 'datePicked', date, today: view.firmDate })];
        return Object.assign(sheet, { day: chosenDayOf(state, view, view.clock) });
      },
      save() {
        const [undo, { date }] = [app.save(sheet.reading), sheet.day];
        const { amounts } = entryOn(date);
        return { undo, date, amount: amounts.find(({ at }) => at === saved?.amount.at) ?? amounts.at(-1) };
      },
    };
    return sheet;
  }

  /** Opens Match dashboard, afresh or on a checkpoint. */
  matchDashboard(corrected) {
    const [app, { context }] = [this, this];
    let state = openMatchSheet(context.view, '.', corrected);
    let [basis, reading] = [];
    const sheet = {
      get basis() {
        return (basis ??= matchBasisOf(context, state.date, corrected, state.holdsOvernight));
      },
      get reading() {
        return (reading ??= readMatch(state, { ...context, basis: sheet.basis }));
      },
      type({ balance, ...changes }) {
        if (balance) state = reduceMatchSheet(state, { type: 'balanceTyped', balance });
        if ('holdsOvernight' in changes) basis = undefined;
        [state, reading] = [reduceMatchSheet(state, { type: 'typed', changes })];
        return sheet;
      },
      save() {
        const undo = app.save(sheet.reading);
        return {
          undo,
          checkpoint: app.records.checkpoints.find(({ id }) => id === sheet.reading.checkpoint.id),
        };
      },
    };
    return sheet;
  }

  delete({ checkpoint, date, amount }) {
    return this.apply(
      checkpoint ? removeCheckpoint(checkpoint) : removeAmount({ challengeId: 'a', date }, amount),
    );
  }

  didNotTrade() {
    return this.apply(idleProposal([this.view], this.clock).change);
  }

  /** One that has yet to leave the account. */
  recordPayout(amount) {
    const item = ledgerItem({
      id: newId(),
      type: 'payout',
      amount,
      date: this.clock.date,
      leavesAccount: true,
    });
    this.apply(putLedgerItem(item));
    return item;
  }
}
