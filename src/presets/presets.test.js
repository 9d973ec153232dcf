import { planSchema } from '@/domain/plan';
import { evaluateChallenge } from '@/engine';
import cases from '@tests/fixtures/engine.json';
import releasedIds from '@tests/fixtures/released-plan-ids.json';
import { entries, START } from '@tests/support/builders';

import { findPlan, firmPresets, plansOf } from '.';
import firms from './firms.json';
import { firmSourceSchema } from './schema';

const plans = firmPresets.flatMap(plansOf);

test.each(firms)('$name fits the schema', (firm) => {
  expect(firmSourceSchema.parse(firm)).toEqual(firm);
});

test('each firm has all its plans, each with an id of its own', () => {
  expect(Object.fromEntries(firmPresets.map((firm) => [firm.id, plansOf(firm).length]))).toEqual({
    apex: 16,
    topstep: 11,
    myfundedfutures: 20,
    ftmo: 20,
    fundednext: 30,
    fundingpips: 75,
    the5ers: 49,
    breakout: 17,
    hyrotrader: 26,
  });
  expect(new Set(plans.map(({ id }) => id)).size).toBe(264);
});

test('every id that a stored challenge may hold still finds its plan', () => {
  expect(releasedIds.filter((id) => !findPlan(id))).toEqual([]);
});

test('every plan is among the guarded ids', () => {
  expect(plans.map(({ id }) => id).filter((id) => !releasedIds.includes(id))).toEqual([]);
});

test('every plan is whole, and one that the form would accept', () => {
  for (const { rules } of plans) expect(planSchema.parse(rules)).toStrictEqual(rules);
});

test('a phase leads to the next one of the same programme and size', () => {
  for (const { nextPlanId, programme, size, phase } of plans.filter((plan) => plan.nextPlanId)) {
    expect(findPlan(nextPlanId)).toMatchObject({ programme, size, phase: phase + 1 });
  }
});

test.each([
  ['apex-intraday-rithmic-50000-1', 'apex-intraday-peak'],
  ['apex-intraday-tradovate-50000-1', 'intraday-give-back'],
  ['apex-eod-rithmic-50000-1', 'time-runs-out'],
  ['topstep-combine-50000-1', 'topstep-trail-and-lock'],
  ['topstep-combine-daily-limit-150000-1', 'topstep-daily-limit-pauses'],
  ['myfundedfutures-rapid-50000-1', 'idle-reminder'],
  ['ftmo-2-step-100000-1', 'day-override'],
  ['ftmo-1-step-100000-1', 'ftmo-one-step-floor'],
  ['ftmo-1-step-earlier-100000-1', 'ftmo-winning-days'],
  ['fundednext-stellar-2-step-100000-1', 'fundednext-daily-loss'],
  ['the5ers-high-stakes-new-25000-1', 'only-profitable-days-count'],
  ['breakout-classic-100000-1', 'breakout-daily-limit'],
  ['hyrotrader-one-step-8-5000-1', 'hyrotrader-day-cap'],
])('%s has the rules of the worked example %s', (planId, caseId) => {
  const { dailyAction, ...rules } = cases.find(({ id }) => id === caseId).rules;
  expect(findPlan(planId).rules).toMatchObject(rules.dailyLoss ? { ...rules, dailyAction } : rules);
});

test('a daily limit only pauses at a futures firm, even one that the trader adds', () => {
  for (const firm of firmPresets.filter(({ market }) => market === 'futures')) {
    const actions = [firm.terms, ...plansOf(firm).map(({ rules }) => rules)].map((each) => each.dailyAction);
    expect(new Set(actions)).toEqual(new Set(['pause']));
  }
});

test.each([
  [
    'the5ers-bootcamp-100000-2',
    { accountSize: '50000', profitTarget: '3000', maxDrawdown: '2500', dailyLoss: null },
  ],
  ['the5ers-high-stakes-classic-50000-2', { profitTarget: '2500', maxDrawdown: '4000', dailyLoss: '4' }],
  ['fundingpips-2-step-flex-95-5000-2', { profitTarget: '400', dailyLoss: '4', minDayProfit: '25' }],
  ['fundingpips-1-step-flex-5000-1', { dailyStart: 'higher', weekends: false }],
  [
    'the5ers-pro-growth-5000-1',
    { dailyStart: 'higher', rollover: { time: '17:00', zone: 'America/New_York' } },
  ],
  ['breakout-pro-5000-1', { dailyStart: 'balance', weekends: true }],
  ['hyrotrader-core-2500-1', { dailyStart: 'equity', weekends: true }],
  ['ftmo-2-step-80000-2', { accountSize: '80000', profitTarget: '4000', maxDrawdown: '8000' }],
  ['ftmo-1-step-12345.67-1', { profitTarget: '1234.57', maxDrawdown: '1234.56', dailyLoss: '370.37' }],
  ['the5ers-high-stakes-new-30000-1', { maxDrawdown: '2400', dailyLoss: '4' }],
  ['myfundedfutures-signature-5000-1', { drawdownType: 'static', lockLevel: null, maxDrawdown: '250' }],
  [
    'topstep-static-25000-1',
    {
      maxDrawdown: '1000',
      drawdownType: 'static',
      dailyLoss: '500',
      dailyAction: 'pause',
      timeLimitDays: 90,
    },
  ],
  [
    'topstep-freedom-250000-1',
    {
      profitTarget: '15000',
      maxDrawdown: '10000',
      lockLevel: '250000',
      dailyLoss: '5000',
      timeLimitDays: 90,
    },
  ],
  ['fundingpips-2-step-standard-10-target-5000-2', { profitTarget: '250', dailyLoss: '5', minDays: 3 }],
  ['fundingpips-1-step-100000-1', { profitTarget: '10000', maxDrawdown: '6000', dailyLoss: '3', minDays: 3 }],
])('%s', (planId, rules) => {
  expect(findPlan(planId).rules).toMatchObject(rules);
});

test('only a programme of percentages takes another size', () => {
  const ids = ['topstep-combine-60000-1', 'apex-eod-rithmic-60000-1', 'the5ers-bootcamp-60000-1'];
  expect(ids.filter(findPlan)).toEqual([]);
});

test.each([
  ['topstep-static-50000-1', ['1500', '1500'], '0.75', '1000'],
  ['fundingpips-2-step-standard-10-target-100000-1', ['3000', '3000', '2139'], '0.8139', '1861'],
])('%s is short of its target where the nearest other plan passes', (planId, days, progress, needed) => {
  const { blockers, targetProgress, profitNeeded } = evaluateChallenge({
    rules: findPlan(planId).rules,
    startDate: START,
    entries: entries(days),
    today: entries(days).at(-1).date,
    warningPct: 25,
  });
  expect([blockers, `${targetProgress}`, `${profitNeeded}`]).toEqual([['target'], progress, needed]);
});
