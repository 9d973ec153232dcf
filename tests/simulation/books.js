// A firm's own books, tick by tick and in whole cents. They share no code with the engine.
const DAY = 86_400_000;
const CLOSED = ['2027-03-26', '2027-12-24'];
const SHORT = ['2027-01-18', '2027-02-15', '2027-11-25', '2027-11-26'];

const cents = (amount) => (amount === null ? null : Math.round(amount * 100));
export const dayAfter = (date, days = 1) =>
  new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);

const openings = new Map();

/** The instant at which a firm's date begins. */
export function openingOf(date, { time, zone }) {
  const key = date + time + zone;
  if (!openings.has(key)) {
    const wall = Date.parse(`${time < '12:00' ? date : dayAfter(date, -1)}T${time}Z`);
    const offsetAt = (at) => Date.parse(`${new Date(at).toLocaleString('sv', { timeZone: zone })}Z`) - at;
    openings.set(key, wall - offsetAt(wall - offsetAt(wall)));
  }
  return openings.get(key);
}

export class Books {
  /** The P&L of the position that is held, or null with none. */
  open = null;
  days = [];
  breachedOn = null;

  constructor(firm, rules) {
    Object.assign(this, { firm, rules, size: cents(rules.accountSize), drawdown: cents(rules.maxDrawdown) });
    this.balance = this.high = this.size;
  }

  get today() {
    return this.days.at(-1);
  }

  get equity() {
    return this.balance + (this.open ?? 0);
  }

  isSession(date) {
    if (this.firm.market === 'crypto') return true;
    return new Date(date).getUTCDay() % 6 !== 0 && !(this.firm.market === 'futures' && CLOSED.includes(date));
  }

  floorUnder(high) {
    if (this.rules.drawdownType === 'static') return this.size - this.drawdown;
    return Math.min(Math.max(high, this.high) - this.drawdown, cents(this.rules.lockLevel) ?? Infinity);
  }

  get floor() {
    return this.floorUnder(this.high);
  }

  get dailyLimit() {
    const { dailyLoss, dailyBasis } = this.rules;
    if (dailyLoss === null) return Infinity;
    return dailyBasis === 'fixed' ? cents(dailyLoss) : (this.today.base * dailyLoss) / 100;
  }

  get dailyFloor() {
    return this.today.base - this.dailyLimit;
  }

  reset(date) {
    const last = this.today;
    this.high = Math.max(this.high, this.balance);
    let sharedLoss = 0;
    if (last && this.firm.id === 'apex' && (SHORT.includes(last.date) || !this.isSession(last.date))) {
      sharedLoss = Math.max(0, last.sharedLoss - last.result);
    }
    const { balance, equity, open } = this;
    const base = { balance, equity, higher: Math.max(balance, equity) }[this.rules.dailyStart] + sharedLoss;
    const beganOpen = open !== null;
    this.days.push({
      date,
      base,
      sharedLoss,
      beganOpen,
      open,
      trades: [],
      result: 0,
      peak: equity,
      low: equity,
    });
    this.tick();
  }

  /** Moves equity by a running trade's P&L. At a limit the firm closes everything, and this gives false. */
  tick(running) {
    const { today, rules } = this;
    const hits = (value, level) => value < level || (rules.touchBreaches && value === level);
    const level = Math.max(this.floor, this.dailyFloor);
    const wasHit = today.isHit;
    let equity = this.equity + (running ?? 0);
    const isHit = !wasHit && (hits(equity, level) || (this.open !== null && hits(this.balance, this.floor)));
    if (isHit) {
      if (running !== undefined) equity = Math.max(equity, Math.floor(level) - (rules.touchBreaches ? 0 : 1));
      const isFatal = hits(Math.min(equity, this.balance), this.floor) || rules.dailyAction === 'breach';
      if (isFatal) this.breachedOn ??= today.date;
      this.wasClosedByBalance = !hits(equity, level);
      today.isHit = true;
      const wasOpen = this.open !== null;
      this.open = null;
      if (wasOpen || running !== undefined) this.book(equity - this.balance);
    }
    today.open = this.open;
    today.peak = Math.max(today.peak, equity);
    today.low = Math.min(today.low, equity);
    if (rules.drawdownType === 'intradayTrailing') this.high = Math.max(this.high, equity);
    return !isHit;
  }

  book(pnl) {
    this.balance += pnl;
    this.today.result += pnl;
    this.today.trades.push(pnl);
  }

  /** A trade that is opened, passes through each P&L and is closed at the last. */
  trade(path) {
    this.today.hasOpened = true;
    if (path.every((pnl) => this.tick(pnl))) this.book(path.at(-1));
    this.tick();
  }

  hold(fee) {
    this.today.hasOpened = true;
    this.open ??= -1;
    this.book(0 - fee);
    this.tick();
  }

  drift(by) {
    if (this.open === null) return;
    this.open = this.open + by || -1;
    this.tick();
  }

  close(isWhole) {
    if (this.open === null) return;
    const pnl = isWhole ? this.open : Math.trunc(this.open / 2);
    this.open = isWhole ? null : this.open - pnl;
    this.book(pnl);
    this.tick();
  }

  /** A withdrawal is no loss, so the daily limit moves with it. */
  payOut(amount) {
    this.balance -= amount;
    this.today.base -= amount;
    this.tick();
  }

  /** What can still be lost, with the position at some value. */
  room(open = this.open) {
    if (this.breachedOn || this.today.isHit) return 0;
    const equity = this.balance + (open ?? 0);
    return Math.max(0, Math.min(Math.min(equity, this.balance) - this.floor, equity - this.dailyFloor));
  }

  /** The same, but today's profit adds no buffer and an end-of-day floor has risen already. */
  get safeRoom() {
    const headroom = Math.min(this.equity, this.balance) - this.floorUnder(this.balance);
    return Math.max(0, Math.min(this.room(), this.dailyLimit, headroom));
  }

  get isClosedAboveLimits() {
    return this.wasClosedByBalance && this.balance > this.floor;
  }

  get bestDay() {
    return Math.max(0, ...this.days.map(({ result }) => result));
  }

  get daysTraded() {
    const least = cents(this.rules.minDayProfit);
    return this.days.filter((day) => {
      if (['ftmo', 'fundednext'].includes(this.firm.id)) return day.hasOpened;
      if (this.firm.id === 'the5ers' && day === this.today) return false;
      return least === null ? day.result !== 0 : day.result + Math.min(0, day.open ?? 0) >= least;
    }).length;
  }

  get isPassed() {
    const { profitTarget, minDays, consistencyPct: share, consistencyBasis } = this.rules;
    const [net, target] = [this.balance - this.size, cents(profitTarget)];
    if (this.breachedOn || this.open !== null || net < target || this.daysTraded < minDays) return false;
    const sumAbove = (cap) => this.days.reduce((sum, { result }) => sum + Math.max(0, result - cap), 0);
    if (share === null) return true;
    if (consistencyBasis === 'targetCap') return net - sumAbove((share * target) / 100) >= target;
    return this.bestDay * 100 <= share * (consistencyBasis === 'netProfit' ? net : sumAbove(0));
  }
}
