// Chart coordinates: the one place where money becomes floating point.
import type { Day, Standing } from '@/engine';
import type { Money } from '@/format/money';

export const CHART_HEIGHT = 150;
const MARGIN = 10;
const MOST_GRID_STEPS = 5;
const LABEL_GLYPH_WIDTH = 6.6;
const PIXELS_PER_BUCKET = 3;
const MARK_WIDTH = 10;

export type MarkKind = 'match' | 'lock' | 'breach';

export interface Chart {
  /** The start, then each walked date. */
  points: Pick<Day, 'balance' | 'floor'>[];
  target: number | undefined;
  marks: { kind: MarkKind; index: number }[];
}

export function chartOf(standing: Standing): Chart {
  const { days, startingBalance, startingFloor, targetBalance, floorLocked, floorRaisedOn, breachHit } =
    standing;
  const marks: Chart['marks'] = [];
  days.forEach(({ date, checkpoint }, at) => {
    if (checkpoint) marks.push({ kind: 'match', index: at + 1 });
    if (floorLocked && date === floorRaisedOn) marks.push({ kind: 'lock', index: at + 1 });
    if (date === breachHit?.loggedOn) marks.push({ kind: 'breach', index: at + 1 });
  });
  return {
    points: [{ balance: startingBalance, floor: startingFloor }, ...days],
    target: targetBalance?.toNumber(),
    marks,
  };
}

export interface Curve {
  left: number;
  right: number;
  x(index: number): number;
  y(amount: number): number;
  indexAt(x: number): number;
  grid: { y: number; label: string }[];
  marks: Chart['marks'];
  balancePath: string;
  fillPath: string;
  floorPath: string;
}

/** The indices to draw: the ends, the marked ones, and each bucket's lowest and highest. */
export function thin(values: number[], buckets: number, marked: number[]): number[] {
  const indices = new Set([0, values.length - 1, ...marked]);
  const size = Math.ceil(values.length / buckets);
  for (let start = 0; start < values.length; start += size) {
    const bucket = values.slice(start, start + size);
    indices.add(start + bucket.indexOf(Math.min(...bucket)));
    indices.add(start + bucket.indexOf(Math.max(...bucket)));
  }
  return [...indices].sort((first, second) => first - second);
}

/** Whole levels, a round step apart. */
function gridLevels(low: number, high: number): number[] {
  let step = 1;
  for (let turn = 0; (high - low) / step > MOST_GRID_STEPS; turn += 1) step *= turn % 3 === 1 ? 2.5 : 2;
  const first = Math.ceil(low / step);
  return Array.from({ length: Math.floor(high / step) - first + 1 }, (_, index) => (first + index) * step);
}

/** The scale always spans the floor and the target, so that a quiet week looks quiet. */
export function layOutCurve({ points, target, marks }: Chart, width: number, money: Money): Curve {
  // Marks of one kind that would cover each other are drawn once.
  const spotOf = ({ kind, index }: Chart['marks'][number]): string =>
    kind + Math.round(((index / points.length) * width) / MARK_WIDTH);
  const drawnMarks = [...new Map(marks.map((mark) => [spotOf(mark), mark])).values()];
  const marked = drawnMarks.map(({ index }) => index);
  const balances = points.map(({ balance }) => balance.toNumber());
  const drawn = thin(balances, Math.max(1, Math.floor(width / PIXELS_PER_BUCKET)), marked).map((index) => ({
    index,
    balance: balances[index] ?? 0,
    floor: points[index]?.floor.toNumber() ?? 0,
  }));

  const levels = [target ?? balances[0] ?? 0, ...drawn.flatMap(({ balance, floor }) => [balance, floor])];
  const [low, high] = [Math.min(...levels), Math.max(...levels)];
  const y = (amount: number): number =>
    MARGIN + ((high - amount) / (high - low)) * (CHART_HEIGHT - 2 * MARGIN);
  const grid = gridLevels(low, high).map((level) => ({ y: y(level), label: money.plain(String(level)) }));

  // Labels have a gutter of their own, so they cover nothing.
  const left = MARGIN;
  const right = width - MARGIN - LABEL_GLYPH_WIDTH * Math.max(0, ...grid.map(({ label }) => label.length));
  const steps = Math.max(1, points.length - 1);
  const x = (index: number): number => left + (index / steps) * (right - left);

  const balanceLine = drawn
    .map(({ index, balance }) => `${x(index).toFixed(1)},${y(balance).toFixed(1)}`)
    .join('L');
  const floorSteps = drawn
    .map(({ index, floor }) => `H${x(index).toFixed(1)}V${y(floor).toFixed(1)}`)
    .join('');
  return {
    left,
    right,
    x,
    y,
    indexAt: (at) =>
      Math.min(points.length - 1, Math.max(0, Math.round(((at - left) / (right - left)) * steps))),
    grid,
    marks: drawnMarks,
    balancePath: `M${balanceLine}H${right}`,
    fillPath: `M${balanceLine}H${right}V${CHART_HEIGHT}H${left}Z`,
    floorPath: `M${left},${y(drawn[0]?.floor ?? low)}${floorSteps}H${right}`,
  };
}
