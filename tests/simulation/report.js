import * as fc from 'fast-check';

import { anyMonth, PLAN_IDS } from './months';
import { play } from './play';
import { FAULTS } from './promises';

const share = (part, whole) => `${((100 * part) / whole).toFixed(2)}%`;

function add(sums, counts) {
  for (const [name, count] of Object.entries(counts)) sums[name] = (sums[name] ?? 0) + count;
}

/** Plays `count` months, and prints the rate of each kind of fault, with its shortest story. */
export function report(count = 10_000, firstSeed = 1) {
  const stories = Object.fromEntries(Object.keys(FAULTS).map((kind) => [kind, []]));
  const [habits, allCauses] = [{ all: {} }, {}];
  const months = { faulty: 0, breached: 0, safe: 0 };
  for (let seed = firstSeed; seed < firstSeed + count; seed += 1) {
    const [month] = fc.sample(anyMonth, { seed, numRuns: 1, unbiased: true });
    const { faults, story, looks, causes, wasSafe, wasBreached } = play(month);
    Object.keys(faults).forEach((kind, turn) => stories[kind].push(turn === 0 && `Seed ${seed}: ${story}`));
    months.faulty += Object.keys(faults).length > 0;
    months.breached += wasBreached;
    months.safe += Boolean(wasSafe);
    add(habits.all, looks);
    add((habits[month.habit] ??= {}), looks);
    add(allCauses, causes);
  }

  for (const [kind, all] of Object.entries(stories)) {
    const [shortest] = all.filter(Boolean).sort((first, second) => first.length - second.length);
    if (shortest) console.log(`\n${FAULTS[kind]}\n${shortest}`);
  }
  console.log(`\n${count} months on ${PLAN_IDS.length} kinds of plan`, months);
  const rate = ([kind, { length }]) => [FAULTS[kind], { months: length, rate: share(length, count) }];
  console.table(Object.fromEntries(Object.entries(stories).map(rate)));
  const checks = ([habit, { all, check, upToDate, checkUpToDate }]) => [
    habit,
    {
      'Check, at any look': share(check, all),
      'once every prompt is answered, deadlines aside': share(checkUpToDate, upToDate),
    },
  ];
  console.table(Object.fromEntries(Object.entries(habits).sort().map(checks)));
  const byCause = ([cause, looks]) => [cause, { 'Check, at any look': share(looks, habits.all.all) }];
  console.table(Object.fromEntries(Object.entries(allCauses).map(byCause)));
  process.exitCode = Number(months.faulty > 0);
}
