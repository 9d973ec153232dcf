import { planSchema } from '@/domain/plan';
import cases from '@tests/fixtures/engine.json';
import releasedIds from '@tests/fixtures/released-plan-ids.json';

import { findPlan, firmPresets, searchFirms } from '.';
import firms from './firms.json';
import { firmSourceSchema } from './schema';

const plans = firmPresets.flatMap((firm) => firm.plans);

test.each(firms)('$name fits the schema', (firm) => {
  expect(firmSourceSchema.parse(firm)).toEqual(firm);
});

test('each firm has all its plans, each with an id of its own', () => {
  expect(Object.fromEntries(firmPresets.map((firm) => [firm.id, firm.plans.length]))).toEqual({
    apex: 16,
    topstep: 6,
    myfundedfutures: 20,
    ftmo: 20,
    fundednext: 30,
    fundingpips: 60,
    the5ers: 49,
    breakout: 17,
    hyrotrader: 26,
  });
  expect(new Set(plans.map(({ id }) => id)).size).toBe(244);
});

test('every id that a stored challenge may hold still finds its plan', () => {
  expect(releasedIds.filter((id) => !findPlan(id))).toEqual([]);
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
  expect(findPlan(planId).rules).toEqual(cases.find(({ id }) => id === caseId).rules);
});

test.each([
  [
    'the5ers-bootcamp-100000-2',
    { accountSize: '50000', profitTarget: '3000', maxDrawdown: '2500', dailyLoss: null },
  ],
  ['the5ers-high-stakes-classic-50000-2', { profitTarget: '2500', maxDrawdown: '4000', dailyLoss: '4' }],
  ['fundingpips-2-step-flex-95-5000-2', { profitTarget: '400', dailyLoss: '4', minDayProfit: '25' }],
  ['myfundedfutures-signature-5000-1', { drawdownType: 'static', lockLevel: null, maxDrawdown: '250' }],
])('%s', (planId, rules) => {
  expect(findPlan(planId).rules).toMatchObject(rules);
});

test.each([
  ['5ers', ['the5ers']],
  [' Top step', ['topstep']],
  ['funded-NEXT', ['fundednext']],
  ['crypto', ['breakout', 'hyrotrader']],
  ['фирма', []],
])('a search for "%s"', (query, ids) => {
  expect(searchFirms(query).map(({ id }) => id)).toEqual(ids);
});
