// A trader who is late, forgetful and hurried, but types nothing false and finishes any session that they begin to log.
const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);

export class Trader {
  /** For each date, how many of its trades have been logged, and how many its last match held. */
  told = new Map();
  lastMatched = '';
  /** The position's value as last stated, and the date that it was stated for. */
  stated = {};
  /** A payout that is recorded, and not yet matched. */
  payout = null;

  constructor(books, holds) {
    Object.assign(this, { books, holds });
  }

  toldOf({ date }) {
    if (!this.told.has(date)) this.told.set(date, { logged: 0, matched: 0, isBegun: false });
    return this.told.get(date);
  }

  hasNews = (day) => day.trades.length > Math.max(this.toldOf(day).logged, this.toldOf(day).matched);

  /** The days with trades that the app has heard nothing of, not even through a later match. */
  get owed() {
    return this.books.days.filter((day) => day.date >= this.lastMatched && this.hasNews(day));
  }

  get unfinished() {
    return this.books.days.filter((day) => this.toldOf(day).isBegun && this.hasNews(day));
  }

  get unlogged() {
    return this.books.days.filter((day) => day.trades.length > this.toldOf(day).logged);
  }

  /** What they would say of a day's trades from one to before another. The sheet decides which of it is asked. */
  amount(day, from, to, { way, isThorough }) {
    const { matched } = this.toldOf(day);
    return {
      date: day.date,
      pnl: sum(day.trades.slice(from, to)),
      total: sum(day.trades.slice(0, to)),
      isTotal: way === 'totals',
      inMatch: from >= matched ? 'no' : to <= matched ? 'yes' : 'partly',
      peak: day.peak,
      low: day.low,
      open: day.open,
      beganOpen: day.beganOpen,
      hasOpened: Boolean(day.hasOpened),
      wasHit: Boolean(day.isHit),
      holds: this.holds,
      isThorough,
    };
  }

  /** The amounts that bring a day up to date. */
  amountsFor(day, manner) {
    const told = this.toldOf(day);
    const count = day.trades.length;
    const amounts =
      manner.way === 'totals'
        ? [this.amount(day, told.logged, count, manner)]
        : day.trades.map((_, at) => this.amount(day, at, at + 1, manner)).slice(told.logged);
    Object.assign(told, { logged: count, isBegun: true });
    if (day === this.books.today && amounts.at(-1).inMatch === 'no') this.stated = { ...day };
    return amounts;
  }

  /** What the dashboard shows. */
  dashboard(isThorough) {
    const { balance, equity, floor, dailyFloor, bestDay, daysTraded, today, days } = this.books;
    return {
      ...{ balance, equity, floor, bestDay, daysTraded, isThorough },
      // They are asked for once the target is near.
      givesCounts: balance > this.books.size * 1.04,
      result: today.result,
      dailyFloor: Math.ceil(dailyFloor),
      isUsualDay: !today.beganOpen && today.sharedLoss === 0,
      openAtReset: days.at(-2)?.open ?? null,
      resultOn: (date) => days.find((day) => day.date === date).result,
      wasHit: Boolean(today.isHit),
      hasPayoutLeft: Boolean(this.payout?.hasLeft),
      holds: this.holds,
    };
  }

  /** A total states what is open too, even where a match holds a part of it. */
  noteAmounts(saves) {
    const { today } = this.books;
    if (saves.some(({ date, amount }) => date === today.date && amount.openPnl)) this.stated = { ...today };
  }

  noteMatch({ gaveResult }) {
    const { today } = this.books;
    const told = this.toldOf(today);
    told.matched = today.trades.length;
    told.isBegun ||= gaveResult && today.result !== 0;
    this.lastMatched = today.date;
    this.stated = { ...today };
    if (this.payout?.hasLeft) this.payout = null;
  }
}
