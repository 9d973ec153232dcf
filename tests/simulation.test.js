import * as fc from 'fast-check';

import { monthOn, PLAN_IDS } from './simulation/months';
import { play } from './simulation/play';

test.each(PLAN_IDS.map((planId, seed) => [planId, seed]))('the promises hold on %s', (planId, seed) => {
  const property = fc.property(
    monthOn(fc.constant(planId)),
    (month) => Object.keys(play(month).faults).length === 0,
  );
  const { counterexample } = fc.check(property, { seed, numRuns: 2, unbiased: true });
  expect(counterexample && play(counterexample[0]).story).toBeNull();
});

test('a trader who answers every prompt is seldom left at Check', () => {
  const months = fc.sample(monthOn(fc.constantFrom(...PLAN_IDS)), { seed: 1, numRuns: 8, unbiased: true });
  const looks = months.map((month) => play(month).looks);
  const total = (name) => looks.reduce((sum, counts) => sum + counts[name], 0);
  expect(total('checkUpToDate') / total('upToDate')).toBeLessThan(0.02);
});
