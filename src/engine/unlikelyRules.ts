import { Decimal, fractionOf, percentOf } from '@/domain/money';
import { type Plan, startingFloorOf } from '@/domain/plan';

/** The amounts that go with the account's size. */
export const SIZED_RULES = ['maxDrawdown', 'lockLevel', 'dailyLoss', 'profitTarget', 'minDayProfit'] as const;
export type SizedRules = Partial<Record<(typeof SIZED_RULES)[number], string>>;

export interface Slip {
  kind: 'percentage' | 'low' | 'high' | 'morning';
  /** The likelier value, where one suggests itself. */
  meant?: string;
}

type Figure = string | null | undefined;
type Range = [least: Decimal | number, most: Decimal | number];

const SMALLEST_ACCOUNT = 1000;

/** Outside its range, a figure is read in the first way that fits: one of `readings`, or a zero more or less. */
function outside([least, most]: Range, figure: Figure, readings: (typed: Decimal) => Decimal[]): Slip | null {
  const fits = (value: Decimal): boolean => value.gte(least) && value.lte(most) && value.dp() <= 2;
  const typed = figure && new Decimal(figure);
  if (!typed || fits(typed)) return null;
  const meant = [...readings(typed), typed.div(10), typed.times(10)].find(fits);
  return { kind: typed.lt(least) ? 'low' : 'high', meant: meant?.toFixed() };
}

/** No firm's day turns in the American morning. */
function morningReset(rollover: Partial<Plan>['rollover']): Slip | null {
  const [hour = 0] = rollover?.time.split(':').map(Number) ?? [];
  const isMorning = rollover?.zone.startsWith('America/') && hour > 0 && hour < 12;
  return isMorning ? { kind: 'morning', meant: `${hour + 12}${rollover?.time.slice(2)}` } : null;
}

/** Rules that are possible, but more likely a slip. The ranges are well wide of every preset. */
export function unlikelyRules(parts: Partial<Plan>): Partial<Record<keyof Plan, Slip | null>> {
  const { accountSize, maxDrawdown, profitTarget, dailyLoss, lockLevel } = parts;
  const asFraction = (typed: Decimal): Decimal[] => [typed.times(100)];
  const slips = {
    accountSize: outside([SMALLEST_ACCOUNT, Infinity], accountSize, (typed) => [typed.times(1000)]),
    consistencyPct: outside([10, 100], parts.consistencyPct, asFraction),
    rollover: morningReset(parts.rollover),
  };
  if (!accountSize || slips.accountSize) return slips;

  const size = new Decimal(accountSize);
  const share = (percent: number): Decimal => size.times(fractionOf(percent));
  /** It may be a percentage, or a floor or a balance in place of the distance to it. */
  const amount = (figure: Figure, kind: 'limit' | 'goal', range: Range): Slip | null =>
    figure && Decimal.min(25, share(0.5)).gte(figure)
      ? { kind: 'percentage', meant: percentOf(accountSize, figure, kind) }
      : outside(range, figure, (typed) => [kind === 'limit' ? size.minus(typed) : typed.minus(size)]);
  const drawdown = new Decimal(maxDrawdown ?? size);
  const floor = startingFloorOf({ accountSize, maxDrawdown: drawdown });
  return {
    maxDrawdown: amount(maxDrawdown, 'limit', [share(0.5), share(16)]),
    lockLevel: outside([floor, share(115)], lockLevel, (typed) => [typed.times(10), size.plus(typed)]),
    dailyLoss:
      parts.dailyBasis === 'fixed'
        ? amount(dailyLoss, 'limit', [0, drawdown])
        : outside([0.25, drawdown.div(share(1))], dailyLoss, asFraction),
    profitTarget: amount(profitTarget, 'goal', [share(1), share(25)]),
    ...slips,
  };
}

/** The amounts that suited the size for which they were set, in proportion to the size now. */
export function rescaledRules(parts: Partial<Plan>, sizeWhenSet: SizedRules): SizedRules {
  const { accountSize, dailyBasis } = parts;
  function wasMistyped(size: string): boolean {
    const slips = unlikelyRules({ ...parts, accountSize: size });
    return SIZED_RULES.some((rule) => slips.accountSize || (slips[rule] && sizeWhenSet[rule] === size));
  }
  const rescaled: SizedRules = {};
  for (const rule of SIZED_RULES) {
    const [figure, oldSize] = [parts[rule], sizeWhenSet[rule]];
    if (!accountSize || !figure || !oldSize || oldSize === accountSize) continue;
    if (wasMistyped(oldSize) || (rule === 'dailyLoss' && dailyBasis !== 'fixed')) continue;
    // A floor that stops $100 above the account size does so at every size.
    const margin = Decimal.sub(figure, oldSize);
    const keepsMargin = rule === 'lockLevel' && margin.abs().lte(100);
    const scaled = keepsMargin ? margin.plus(accountSize) : Decimal.mul(figure, accountSize).div(oldSize);
    rescaled[rule] = scaled.toDecimalPlaces(2, Decimal.ROUND_DOWN).toFixed();
  }
  return rescaled;
}

/** Stored plans may have such a limit, so the schema allows it. */
export function isWholeAccount(dailyLimit: string, accountSize: string): boolean {
  return new Decimal(dailyLimit).gte(accountSize);
}
