import { clockAt } from '@/domain/clock';
import { findFirm, findPlan } from '@/presets';
import { ledgerItem } from '@tests/support/builders';
import { NOW, presetChallenge } from '@tests/support/scenes';

import { readChallenge } from './challengeDraft';
import { formReducer } from './formState';
import { openEdit, openNew, openSequel } from './openings';
import { readRules } from './rulesDraft';
import { saveQuestions } from './saveQuestions';

const BLANK = openNew(undefined, {}, '.');
const [TOPSTEP_50, TOPSTEP_100] = [50000, 100000].map((size) => `topstep-combine-${size}-1`);
const FTMO = 'ftmo-2-step-100000-1';

const run = (opening, ...actions) => actions.flat().reduce(formReducer, opening);
const rules = (changes) => ({ type: 'editRules', changes });
const details = (changes) => ({ type: 'editDetails', changes });
const firm = (id) => ({ type: 'pickFirm', firm: findFirm(id) });
const plan = (id) => ({ type: 'narrowPlan', firm: findFirm(id.split('-')[0]), selection: findPlan(id) });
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

test('another size and back loses no edit, and takes those made meanwhile', () => {
  const edited = run(BLANK, plan(TOPSTEP_50), rules({ maxDrawdown: '1750' }));
  expect(run(edited, plan(TOPSTEP_100), plan(TOPSTEP_50)).draft).toEqual(edited.draft);
  expect(run(edited, plan(FTMO), plan('apex-eod-rithmic-50000-1'), plan(TOPSTEP_50)).draft).toEqual(
    edited.draft,
  );
  expect(run(edited, plan(TOPSTEP_100), rules({ minDays: '5' }), plan(TOPSTEP_50)).draft.rules).toMatchObject(
    { maxDrawdown: '1750', minDays: '5' },
  );
});

test("another firm leaves stored amounts in their currency, and a new challenge takes the firm's", () => {
  const stored = openEdit(presetChallenge(FTMO, { currency: 'EUR' }), [], '.');
  expect(run(stored, plan(TOPSTEP_50)).draft.currency).toBe('EUR');
  expect(run(BLANK, plan(FTMO), details({ currency: 'EUR' }), plan(TOPSTEP_50)).draft.currency).toBe('USD');
});

describe('Back', () => {
  const EDITING = openEdit(presetChallenge(TOPSTEP_50), [], '.');
  const [CHANGE_FIRM, CHANGE_PLAN] = [{ type: 'changeFirm' }, { type: 'changePlan' }];
  const pathOut = (state) => [
    state.steps[0].name,
    ...(state.steps.length > 1 ? pathOut(run(state, { type: 'stepBack' })) : []),
  ];

  test.each([
    ['rules plan firm', BLANK, [firm('topstep'), plan(TOPSTEP_50)]],
    ['rules plan firm', BLANK, [firm('topstep'), plan(TOPSTEP_50), CHANGE_PLAN, plan(TOPSTEP_100)]],
    ['rules firm', BLANK, [CUSTOM]],
    ['plan firm', BLANK, [firm('topstep'), CHANGE_FIRM, firm('ftmo')]],
    ['rules plan', openNew('topstep', {}, '.'), [plan(TOPSTEP_50)]],
    ['plan firm rules', EDITING, [CHANGE_FIRM, firm('ftmo')]],
    ['rules', EDITING, [CHANGE_FIRM, firm('topstep')]],
    ['rules', EDITING, [CHANGE_PLAN, plan(TOPSTEP_100)]],
  ])('goes through %s', (path, opening, actions) => {
    expect(pathOut(run(opening, actions)).join(' ')).toBe(path);
  });
});

describe('the account size', () => {
  const cautionsOf = ({ draft }) => readRules(draft.rules, '.', 'USD').cautions;
  const mended = (state) =>
    run(state, { type: 'acceptRemedy', texts: cautionsOf(state).accountSize.remedy.texts });
  const AMOUNTS = {
    maxDrawdown: '2000',
    drawdownType: 'locking',
    lockLevel: '50100',
    profitTarget: '6%',
    dailyLoss: '1000',
  };
  const resized = (from, to) =>
    run(BLANK, CUSTOM, rules({ accountSize: from }), rules(AMOUNTS), rules({ accountSize: to }));

  test('of 80 on a preset becomes the 80K plan', () => {
    expect(mended(run(BLANK, plan('ftmo-2-step-80-2'))).draft).toMatchObject({
      planId: 'ftmo-2-step-80000-2',
      rules: { accountSize: '80000', maxDrawdown: '8000' },
    });
  });

  test('once changed, offers to scale the amounts that were not typed again', () => {
    const state = run(resized('50K', '100000'), rules({ dailyLoss: '1500' }));
    expect(cautionsOf(state).accountSize.message).toMatch(/did not: max drawdown, lock level\.$/);
    expect(mended(state).draft.rules).toMatchObject({
      maxDrawdown: '4000',
      lockLevel: '100100',
      profitTarget: '6%',
      dailyLoss: '1500',
    });
    expect(cautionsOf(mended(state))).toEqual({});
  });

  test.each(['', '50', '5000', '500000', '50K'])(
    'corrected from "%s" to suit the amounts draws no caution',
    (typo) => {
      expect(cautionsOf(resized(typo, '50000'))).toEqual({});
    },
  );
});

function opened(kind, planId, ledger = []) {
  const source = presetChallenge(planId);
  return openSequel({ kind, source, basis: source }, ledger, '.');
}

test('only a duplicate opens with the fee of its source', () => {
  const ledger = [ledgerItem({ amount: '540' })];
  expect(['duplicate', 'nextPhase'].map((kind) => opened(kind, FTMO, ledger).draft.cost)).toEqual([
    '540',
    '',
  ]);
});

test("the next account's drawdown type has no default at a futures firm", () => {
  expect(opened('nextAccount', TOPSTEP_50).draft.rules).toMatchObject({
    drawdownType: undefined,
    lockLevel: '',
  });
  expect(opened('nextAccount', FTMO).draft.rules.drawdownType).toBe('static');
});

test('a blank target is asked about once', () => {
  function asked(opening, changes) {
    const state = run(opening, rules(changes));
    return saveQuestions(state, opening, readRules(state.draft.rules, '.', 'USD')).flatMap(
      (each) => each?.title ?? [],
    );
  }
  const evaluation = presetChallenge(FTMO);
  const funded = { ...evaluation, rules: { ...evaluation.rules, profitTarget: null } };
  expect(asked(opened('nextAccount', FTMO), {})).toEqual(['No profit target?']);
  expect(asked(openEdit(evaluation, [], '.'), { profitTarget: ' ' })).toEqual(['No profit target?']);
  expect(asked(openEdit(funded, [], '.'), { dailyLoss: '4000' })).toEqual([]);
});

test('a sequel keeps the answer about overnight trades, and is joined midway only if the trader says so', () => {
  const source = presetChallenge(FTMO, { holdsOvernight: true, isJoinedMidway: true });
  const opening = openSequel({ kind: 'nextPhase', source, basis: source }, [], '.');
  const saved = ({ draft }) => readChallenge(draft, clockAt(new Date(NOW)), '.').result.details;
  expect(saved(opening).holdsOvernight).toBe(true);
  expect(saved(opening)).not.toHaveProperty('isJoinedMidway');
  expect(saved(run(opening, details({ isTrading: true }))).isJoinedMidway).toBe(true);
});
