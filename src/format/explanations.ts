// Each of the Gauge's figures, in the trader's own numbers.
import type { Clock } from '@/domain/clock';
import type { Plan } from '@/domain/plan';
import type { Standing } from '@/engine';

import { dayName } from './dates';
import { type Money, percent } from './money';
import { DAILY_BASE_NAMES } from './planSentences';

export type Explained = 'balance' | 'headroom' | 'buffer' | 'stopLevel' | 'room';

export interface Explanation {
  title: string;
  sums: string[];
  /** What the sums do not show. */
  notes: string[];
}

interface Facts {
  rules: Plan;
  standing: Standing;
  money: Money;
  clock: Clock;
}

const lines = (...all: (string | false | null | undefined)[]): string[] =>
  all.filter((line) => typeof line === 'string');

function balance({ standing, money, clock }: Facts): Explanation {
  const { days, startingBalance, openPnl, equity } = standing;
  const matched = days.findLast(({ checkpoint }) => checkpoint)?.checkpoint;
  const from = matched?.balance ?? startingBalance;
  const source = matched ? `matched on ${dayName(matched.date, clock)}` : 'account size';
  const term = (signed: string): string => signed.replace(/^[+−]?/, (sign) => `${sign || '+'} `);
  const logged = `${term(money.signed(standing.balance.minus(from)))} logged${matched ? ' since' : ''}`;
  return {
    title: 'Balance',
    sums: lines(
      `Balance: ${money.amount(from)} ${source} ${logged} = ${money.amount(standing.balance)}.`,
      openPnl && `Equity: the balance ${term(money.signed(openPnl))} left open = ${money.amount(equity)}.`,
    ),
    notes: ['If the firm shows another balance, tap Match dashboard.'],
  };
}

function headroom({ rules, standing, money }: Facts): Explanation {
  const { floor, floorLocked, floorUntilTonight, highWater, openPnl, equity } = standing;
  const top =
    rules.drawdownType === 'static'
      ? `${money.amount(rules.accountSize)} account size`
      : `${money.amount(highWater)} high`;
  const value = openPnl?.isNegative()
    ? `${money.amount(equity)} equity`
    : `${money.amount(standing.balance)} balance`;
  return {
    title: 'Drawdown headroom',
    sums: [
      floorLocked
        ? `Floor: locked at ${money.level(floor)}.`
        : `Floor: ${top} − ${money.amount(rules.maxDrawdown)} max drawdown = ${money.level(floor)}.`,
      `Headroom: ${value} − ${money.level(floor)} floor = ${money.amount(standing.headroom)}.`,
    ],
    notes: lines(
      floorUntilTonight &&
        `Today's profit raises the floor tonight. Until then your dashboard shows ${money.level(floorUntilTonight)}.`,
      rules.drawdownType === 'intradayTrailing' &&
        !floorLocked &&
        'The floor follows your highest equity, so open profit that you give back uses headroom too.',
    ),
  };
}

function buffer({ rules, standing, money }: Facts): Explanation {
  const { dailyBase, dailyLimit, dailyUsed } = standing;
  const title = "Today's buffer";
  if (!dailyBase || !dailyLimit || !dailyUsed || !standing.buffer || !rules.dailyLoss) {
    return { title, sums: [], notes: ['This plan has no daily loss limit, so only the floor applies.'] };
  }
  return {
    title,
    sums: lines(
      rules.dailyBasis !== 'fixed' &&
        `Daily limit: ${percent(rules.dailyLoss)} of ${money.amount(dailyBase)} (the ${DAILY_BASE_NAMES[rules.dailyStart]}) = ${money.amount(dailyLimit)}.`,
      `Buffer: ${money.amount(dailyLimit)} daily limit − ${money.amount(dailyUsed)} lost today = ${money.amount(standing.buffer)}.`,
    ),
    notes: ["Today's profit adds no buffer here. Firms add it, so this errs on the safe side."],
  };
}

function stopLevel({ rules, standing: { floor, dailyFloor }, money }: Facts): Explanation {
  const level = dailyFloor
    ? `the higher of the ${money.level(floor)} floor and the daily limit's ${money.level(dailyFloor)}`
    : `the ${money.level(floor)} floor`;
  return {
    title: 'Level to stay above',
    sums: [`Stay above ${level}.`],
    notes: [
      `Open trades count. ${rules.touchBreaches ? 'Touching the level is a hit.' : 'Touching the level is allowed; going below it is a hit.'}`,
    ],
  };
}

function room({ standing, money }: Facts): Explanation {
  const source = standing.buffer
    ? `the lower of the ${money.amount(standing.buffer)} buffer and the ${money.amount(standing.headroom)} headroom`
    : `the ${money.amount(standing.headroom)} headroom, as there is no daily limit`;
  return {
    title: 'Room left today',
    sums: [`Room: ${standing.mayTrade ? source : 'none, because trading has stopped'}.`],
    notes: lines(
      standing.mayTrade &&
        (standing.openPnl
          ? 'Open trades count as you last logged them: subtract whatever they have lost since.'
          : 'Closed trades only: subtract any open loss.'),
    ),
  };
}

export const EXPLAINERS: Record<Explained, (facts: Facts) => Explanation> = {
  balance,
  headroom,
  buffer,
  stopLevel,
  room,
};
