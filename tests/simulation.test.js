import * as fc from 'fast-check';

import { anyMonth } from './simulation/months';
import { play } from './simulation/play';

// The sheets store merged results, so this finds faults.
test.failing("the app keeps its promises beside a firm's own books", () => {
  const property = fc.property(anyMonth, (month) => {
    const { faults, story } = play(month);
    expect(Object.keys(faults).length > 0 ? story : 'no fault').toBe('no fault');
  });
  fc.assert(property, { seed: 20270107, numRuns: 100, unbiased: true, endOnFailure: true });
});
