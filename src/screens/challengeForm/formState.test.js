import { findFirm, findPlan } from '@/presets';

import { formReducer } from './formState';
import { openNew } from './openings';

const BLANK = openNew(undefined, {}, '.');
const [TOPSTEP_50, TOPSTEP_100] = [50000, 100000].map((size) => `topstep-combine-${size}-1`);

const run = (opening, ...actions) => actions.flat().reduce(formReducer, opening);
const rules = (changes) => ({ type: 'editRules', changes });
const details = (changes) => ({ type: 'editDetails', changes });
const firm = (id) => ({ type: 'pickFirm', firm: findFirm(id) });
const plan = (id) => ({ type: 'pickPlan', firm: findFirm(id.split('-')[0]), plan: findPlan(id) });
const CUSTOM = { type: 'pickCustom' };

test('a look at a firm changes nothing until a plan is picked', () => {
  const looking = run(BLANK, firm('topstep'));
  expect(looking.draft).toBe(BLANK.draft);
  expect(run(looking, plan(TOPSTEP_50)).draft).toMatchObject({
    firmName: 'TopStep',
    rules: { maxDrawdown: '2000' },
  });
});

test('Custom rules and the details last through a preset', () => {
  const typed = [CUSTOM, rules({ maxDrawdown: '12,' }), details({ firmName: 'Own', nickname: 'Main' })];
  expect(run(BLANK, typed, plan(TOPSTEP_50), CUSTOM).draft).toEqual(run(BLANK, typed).draft);
});

test('another plan takes the edits to rules that it shares, and lists the rest', () => {
  const edited = run(BLANK, plan(TOPSTEP_50), rules({ consistencyPct: '30', maxDrawdown: '1750' }));
  expect(run(edited, plan(TOPSTEP_100))).toMatchObject({
    draft: { rules: { consistencyPct: '30', maxDrawdown: '3000' } },
    editTransfer: {
      applied: [expect.stringContaining('30%')],
      replaced: [expect.stringContaining('$1,750')],
    },
  });
});
