import * as fc from 'fast-check';

import { evaluateChallenge } from '@/engine';
import { moneyIn } from '@/format/money';
import { SEEDED } from '@tests/support/arbitraries';
import { entries, plan, START } from '@tests/support/builders';

import { CHART_HEIGHT, layOutCurve, thin } from './curveLayout';

test('thinning keeps a low beside every dip, and each marked day', () => {
  const series = fc.array(fc.integer({ min: -999, max: 999 }), { minLength: 1, maxLength: 300, size: 'max' });
  const property = fc.property(series, fc.nat(), (values, pick) => {
    const marked = pick % values.length;
    const kept = thin(values, 20, [marked]);
    const reach = Math.ceil(values.length / 20);
    expect(kept).toEqual(expect.arrayContaining([0, marked, values.length - 1]));
    expect(kept.length).toBeLessThanOrEqual(43);
    expect(
      values.every((value, at) => kept.some((near) => Math.abs(near - at) < reach && values[near] <= value)),
    ).toBe(true);
  });
  fc.assert(property, SEEDED);
});

test.each([1, 2, 31, 2500])('%i points stay inside the chart, with a grid', (count) => {
  const logged = entries(Array.from({ length: count }, (_, index) => String(((index * 37) % 400) - 190)));
  const { days } = evaluateChallenge({
    rules: plan({ drawdownType: 'eodTrailing' }),
    startDate: START,
    entries: logged,
    today: START,
    warningPct: 25,
  });
  const curve = layOutCurve({ points: days, target: 53000, marks: [] }, 320, moneyIn('USD'));
  const heights = days
    .flatMap(({ balance, floor }) => [balance, floor])
    .map((level) => curve.y(level.toNumber()));
  expect(heights.every((height) => height >= 0 && height <= CHART_HEIGHT)).toBe(true);
  expect(curve.grid.length).toBeGreaterThanOrEqual(2);
  expect([curve.indexAt(-50), curve.indexAt(999)]).toEqual([0, count - 1]);
});
