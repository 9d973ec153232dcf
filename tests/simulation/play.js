// Plays one month: the market moves the books, the trader tells the app, and every step is held to the promises.
import { findFirm, findPlan } from '@/presets';

import { Books, dayAfter, openingOf } from './books';
import { Phone, Refusal } from './phone';
import { differences, matchFaults, standingFaults } from './promises';
import { Trader } from './trader';

const MINUTE = 60_000;
const HOURS = { early: 60 * MINUTE, late: 16 * 60 * MINUTE };

class Month {
  faults = {};
  story = [];
  causes = {};
  looks = { all: 0, check: 0, upToDate: 0, checkUpToDate: 0 };
  /** Whether the log holds all that a verdict needs. */
  isWhole = true;

  constructor(month) {
    const { planId, start, zone, habit, risk } = month;
    const firm = findFirm(planId.split('-')[0]);
    Object.assign(this, month);
    this.books = new Books(firm, findPlan(planId).rules);
    this.trader = new Trader(this.books, month.holds && firm.allowsOpenTrades && habit !== 'punctual');
    this.phone = new Phone(
      planId,
      start,
      zone,
      (line) => this.note(line),
      month.joinsMidway && habit === 'late',
    );
    this.books.reset(start);
    this.unit = Math.round((Math.min(this.books.dailyLimit, this.books.drawdown / 2) * risk) / 20);
  }

  note(line) {
    if (Object.keys(this.faults).length === 0) this.story.push(line);
  }

  blame(found) {
    for (const [kind, seen] of Object.entries(found)) {
      if (seen) this.note(`FAULT ${kind}: ${seen}`);
      if (seen) this.faults[kind] ??= seen;
    }
  }

  get mayTrade() {
    const { books } = this;
    return books.isSession(books.today.date) && !books.breachedOn && !books.today.isHit;
  }

  look() {
    const gauge = this.phone.gauge();
    this.blame(standingFaults(gauge, this.books, this.trader));
    if (this.habit === 'punctual') this.blame({ noisy: gauge.concern });
    const [isCheck, isUpToDate] = [gauge.status === 'check', this.hasJustReported];
    this.looks.all += 1;
    this.looks.check += isCheck;
    this.looks.upToDate += isUpToDate;
    this.looks.checkUpToDate += isCheck && isUpToDate && gauge.concern !== undefined;
    const cause = gauge.concern ?? 'a deadline';
    if (isCheck) this.causes[cause] = (this.causes[cause] ?? 0) + 1;
    this.wasSafe ||= gauge.isSafe;
  }

  trade({ move, runUp, dip, dipsFirst }) {
    const { books, unit, phone } = this;
    const pnl = (move + this.edge) * unit - this.fee;
    const swings = [Math.max(0, pnl) + runUp * unit, Math.min(0, pnl) - dip * unit];
    // A firm can be slow to shut an account, and a win that slips through lifts nothing.
    const { state } = phone.gauge();
    const slipsThrough = books.today.isHit && pnl > 0 && this.trader.unlogged.length === 0;
    if (this.mayTrade) books.trade([...(dipsFirst ? swings.reverse() : swings), pnl]);
    else if (slipsThrough && ['breached', 'paused'].includes(state) && books.today.trades.length > 0) {
      books.trade([pnl]);
      this.log([books.today], { way: 'trades' });
      this.blame({ liftedBreach: phone.gauge().state !== state && phone.gauge().state });
      this.isOver = true;
    }
  }

  hold() {
    if (this.mayTrade && this.trader.holds) this.books.hold(this.fee);
  }

  drift({ move }) {
    if (this.mayTrade) this.books.drift(2 * move * this.unit);
  }

  close({ isWhole }) {
    if (this.mayTrade) this.books.close(isWhole);
  }

  /** A session that was begun is finished first. A twin phone takes the others in the opposite order. */
  log(days, manner) {
    const begun = days.slice(0, -1).filter((day) => this.trader.unfinished.includes(day));
    if (begun.length > 0) {
      for (const day of begun) this.log([day], manner);
      return this.log(
        days.filter((day) => !begun.includes(day)),
        manner,
      );
    }
    const amounts = days.map((day) => this.trader.amountsFor(day, manner));
    const twin = days.length > 1 && this.phone.twin();
    if (manner.isCopied && amounts[0])
      this.blame({ copying: differences(...this.phone.logForTwo(amounts[0][0])) });
    const saves = amounts.flat().map((amount) => this.phone.log(amount));
    const asked = saves.flatMap((saved) => saved.asked);
    this.trader.noteAmounts(saves);
    if (amounts.flat().some(({ inMatch }) => inMatch !== 'no')) this.isWhole = false;
    if (!manner.isThorough && days.some(({ beganOpen }) => beganOpen)) this.isWhole = false;
    if (!twin) return;
    asked.push(
      ...amounts
        .reverse()
        .flat()
        .flatMap((amount) => twin.log(amount).asked),
    );
    // That answer is one more statement, which the other phone may not have been given.
    this.blame({ order: !asked.includes('wasReal') && differences(twin.gauge(), this.phone.gauge()) });
  }

  match(isThorough, payout) {
    const { books, trader, phone } = this;
    trader.noteMatch(phone.match(trader.dashboard(isThorough), { payout }));
    if (isThorough) this.blame(matchFaults(phone.gauge(), books, trader));
    const twin = phone.twin();
    twin.match(trader.dashboard(isThorough));
    this.blame({ order: differences(twin.gauge(), phone.gauge()) });
    this.log(trader.unfinished, { way: 'trades', isThorough });
  }

  report({ way: whim, isThorough, skips }) {
    const { books, trader, phone, habit } = this;
    if (habit === 'punctual' || (habit === 'late' && skips > 1)) return;
    const way = ['late', 'mixed'].includes(habit) ? whim : habit;
    // A closed account has no dashboard from the next day on.
    const canMatch = (books.breachedOn ?? books.today.date) === books.today.date;
    if (way === 'match' && canMatch) this.match(isThorough);
    else {
      this.log(trader.owed, { way, isThorough, isCopied: skips === 0 });
      phone.sayIdle((date) => !trader.hasNews(books.days.find((day) => day.date === date)));
      if (isThorough && canMatch && phone.gauge().concern) this.match(true);
    }
    // A payout that has yet to leave is one thing that no answer settles.
    this.hasJustReported = isThorough && !trader.payout;
    this.judgePass();
  }

  /** Some of the days that a match has already covered. */
  fillIn({ way, isThorough, skips }) {
    const { unlogged, lastMatched } = this.trader;
    const days = unlogged
      .filter(({ date }) => date < lastMatched)
      .filter((_, at) => !((skips >> (at % 3)) & 1));
    this.log(days, { way, isThorough });
  }

  judgePass() {
    const { books, trader } = this;
    const gauge = this.phone.gauge();
    // What a position was worth at a reset is known only to the firm.
    const hangsOnResets = books.rules.minDayProfit && books.days.some(({ beganOpen }) => beganOpen);
    const isComplete = this.isWhole && trader.unlogged.length === 0 && !gauge.concern && !gauge.mayBeClosed;
    // A 0 does not tell a trade that broke even from none, so there the app must ask for the count.
    const brokeEven = books.days.some(({ hasOpened, result }) => hasOpened && result === 0);
    const isAsked = brokeEven && gauge.verdict === 'Not yet: trading days unknown';
    const isMissed = isComplete && !hangsOnResets && !isAsked && books.isPassed && !gauge.isSafe;
    this.blame({ missedPass: isMissed && this.phone.hasEveryDay() && gauge.verdict });
  }

  payout({ isLate, isThorough }) {
    const { books, trader, phone } = this;
    const amount =
      trader.payout?.amount ?? Math.floor(Math.min(books.balance - books.size, books.safeRoom) / 2);
    if (this.habit === 'punctual' || amount <= 0 || amount >= books.safeRoom || trader.payout?.hasLeft)
      return;
    const isNew = !trader.payout;
    this.isWhole = false;
    trader.payout = { amount, hasLeft: !(isNew && isLate) };
    if (!trader.payout.hasLeft) return phone.expectPayout(amount);
    books.payOut(amount);
    if (isNew) this.match(isThorough, amount);
  }

  /** A mistyped figure that is then mended, beside a twin phone that never saw it. */
  slip({ sheet, mend, error, misdates, tradesBetween, isThorough, ...market }) {
    const { books, trader, phone } = this;
    if (this.habit === 'punctual' || !this.mayTrade || trader.owed.length > 0 || trader.payout) return;
    const twin = phone.twin();
    const { today } = books;
    const tell = () => (trader.hasNews(today) ? trader.amountsFor(today, { way: 'trades' }) : []);
    const tellBoth = (amounts) =>
      amounts.forEach((amount) => [phone, twin].forEach((each) => each.log(amount)));

    let right = sheet === 'log' ? trader.amount(today, Infinity, Infinity, {}) : trader.dashboard(isThorough);
    if (mend === 'correct' && sheet === 'log') {
      this.trade(market);
      const amounts = tell();
      right = amounts.pop();
      tellBoth(amounts);
    }
    const by = error * this.unit;
    const wrong =
      misdates && sheet === 'log' && !tradesBetween
        ? { ...right, date: dayAfter(today.date, -1) }
        : { ...right, pnl: right.pnl + by, total: right.total + by, balance: right.balance + by };
    const saved = phone[sheet]({
      ...wrong,
      equity: right.equity + (books.open === null ? by : 0),
      isSlip: true,
    });
    if (mend === 'correct' && sheet === 'log') twin.log(right);
    if (mend === 'correct' && sheet === 'match') trader.noteMatch(twin.match(right));
    if (tradesBetween && mend !== 'undo' && this.mayTrade && !trader.unlogged.includes(today)) {
      this.trade(market);
      tellBoth(tell());
    }
    phone.mend(mend, saved, right);
    this.blame({ mending: differences(phone.gauge(), twin.gauge()) });
  }

  logPunctually() {
    const { books, trader, phone } = this;
    if (!books.isSession(books.today.date)) return;
    const isFirst = books.today.date === this.start;
    const { asked } = phone.log({ ...trader.amountsFor(books.today, { way: 'totals' })[0], givesPeak: true });
    this.blame({ noisy: !isFirst && asked.join() });
    this.hasJustReported = true;
    this.judgePass();
    this.look();
  }

  playDay(day) {
    const { books, phone } = this;
    const { today } = books;
    for (const [part, sinceReset] of Object.entries(HOURS)) {
      const from = openingOf(today.date, books.rules.rollover) + sinceReset;
      phone.setClock(from);
      this.hasJustReported = false;
      if (part === 'late' && this.trader.payout) this.payout({});
      if (part === 'late') this.look();
      for (const [turn, { action, ...details }] of day[part].entries()) {
        const was = [books.balance, books.open].join();
        phone.setClock(from + turn * 30 * MINUTE);
        this.hasJustReported = false;
        this[action](details);
        // A dip of the balance under an open profit, which is then closed, shows in no total and on no dashboard.
        if (books.isClosedAboveLimits) return void (this.isOver = true);
        if (was !== [books.balance, books.open].join())
          this.note(
            `${today.date} after a ${action}: balance ${books.balance}, open ${books.open}, floor ${books.floor}`,
          );
        this.look();
        if (this.isOver) return;
      }
    }
    if (this.habit === 'punctual') this.logPunctually();
  }

  play() {
    const { books } = this;
    for (const day of this.days) {
      this.playDay(day);
      const { date, beganOpen } = books.today;
      // One more day, to log the breach. But one measured from a position's value at the reset is not in any log.
      const isUntraceable = beganOpen && books.rules.dailyStart !== 'balance';
      if (this.isOver || (books.breachedOn && (books.breachedOn < date || isUntraceable))) return;
      books.reset(dayAfter(date));
    }
  }
}

/** Gives the faults by kind, the story up to the first, with amounts in cents, and how often the status was Check. */
export function play(setup) {
  const month = new Month(setup);
  try {
    month.play();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    month.blame({ refused: !error.isSlip && error.message });
  }
  const { planId, zone, habit, start } = setup;
  const story = [`${planId} from ${start}, in ${zone}, habit: ${habit}`, ...month.story].join('\n');
  const { faults, looks, causes, wasSafe, books } = month;
  return { faults, story, looks, causes, wasSafe, wasBreached: Boolean(books.breachedOn) };
}
