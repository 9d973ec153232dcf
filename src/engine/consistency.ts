import { Decimal, ZERO } from '@/domain/money';

import type { Rules } from './rules';
import type { Standing } from './types';

type Profit = Pick<
  Standing,
  'countedProfit' | 'bestDay' | 'bestDayLimit' | 'consistencyOk' | 'profitNeeded' | 'dayCap'
>;

interface Inputs {
  share: Decimal;
  target: Decimal;
  net: Decimal;
  bestDay: Decimal;
  winningDays: Decimal[];
}

/** The best day may be at most a share of `base`, which grows one for one with further profit. */
function shareOf(base: Decimal, { share, target, net, bestDay }: Inputs): Profit {
  const bestDayLimit = Decimal.max(ZERO, share.times(base));
  const toTarget = target.minus(net);
  return {
    countedProfit: net,
    bestDay,
    bestDayLimit,
    consistencyOk: bestDay.lte(bestDayLimit),
    profitNeeded: Decimal.max(toTarget, bestDay.div(share).minus(base)),
    dayCap: Decimal.max(bestDay, share.times(base.plus(toTarget))),
  };
}

/** Whatever a day makes above a share of the target does not count. */
function cappedDays({ share, target, net, bestDay, winningDays }: Inputs): Profit {
  const cap = share.times(target);
  const countedProfit = winningDays.reduce((sum, day) => (day.gt(cap) ? sum.minus(day).plus(cap) : sum), net);
  return {
    countedProfit,
    bestDay,
    bestDayLimit: cap,
    consistencyOk: countedProfit.gte(Decimal.min(net, target)),
    profitNeeded: target.minus(countedProfit),
    dayCap: cap,
  };
}

function exactProfit(rules: Rules, net: Decimal, winningDays: Decimal[]): Profit {
  const { consistency: share, profitTarget: target } = rules;
  const bestDay = winningDays.reduce((best, day) => (day.gt(best) ? day : best), ZERO);
  if (share === null) {
    const profitNeeded = target.minus(net);
    return {
      countedProfit: net,
      bestDay,
      bestDayLimit: null,
      consistencyOk: null,
      profitNeeded,
      dayCap: null,
    };
  }

  const inputs = { share, target, net, bestDay, winningDays };
  switch (rules.plan.consistencyBasis) {
    case 'netProfit':
      return shareOf(net, inputs);
    case 'winningDays': {
      const wins = winningDays.reduce((sum, day) => sum.plus(day), ZERO);
      return shareOf(wins, inputs);
    }
    case 'targetCap':
      return cappedDays(inputs);
  }
}

/** Profit against the target and the consistency rule. Both goals round to the cent against the trader. */
export function assessProfit(rules: Rules, net: Decimal, winningDays: Decimal[]): Profit {
  const profit = exactProfit(rules, net, winningDays);
  return {
    ...profit,
    profitNeeded: Decimal.max(ZERO, profit.profitNeeded).toDecimalPlaces(2, Decimal.ROUND_CEIL),
    dayCap: profit.dayCap && profit.dayCap.toDecimalPlaces(2, Decimal.ROUND_FLOOR),
  };
}
