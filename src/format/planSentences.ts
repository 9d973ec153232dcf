import type { Plan } from '@/domain/plan';
import { firstDayOf } from '@/engine';

import { zoneName } from './dates';
import { type Money, percent } from './money';
import { counted } from './words';

export const DAILY_BASE_NAMES: Record<Plan['dailyStart'], string> = {
  balance: 'opening balance',
  equity: 'opening equity',
  higher: 'opening balance or equity, whichever is higher',
};

function floorSentence(plan: Plan, money: Money): string {
  const gap = money.plain(plan.maxDrawdown);
  if (plan.drawdownType === 'static') {
    return `Your floor is fixed at ${money.plain(firstDayOf(plan).floor)}, ${gap} below the account size.`;
  }
  const high =
    plan.drawdownType === 'intradayTrailing'
      ? 'highest equity, open trades included'
      : 'best closing balance';
  const end = plan.lockLevel ? `stops at ${money.plain(plan.lockLevel)}` : 'never stops rising with it';
  return `Your floor follows your ${high}, ${gap} below it, and ${end}.`;
}

function dailySentence({ dailyLoss, dailyBasis, dailyAction, dailyStart }: Plan, money: Money): string {
  if (dailyLoss === null) return 'There is no daily loss limit.';
  const base = `the day's ${DAILY_BASE_NAMES[dailyStart]}`;
  const limit =
    dailyBasis === 'fixed'
      ? money.plain(dailyLoss) + (dailyStart === 'balance' ? '' : `, from ${base}`)
      : `${percent(dailyLoss)} of ${base}`;
  const result = dailyAction === 'pause' ? 'ends your day, not the account' : 'fails the account';
  return `Your daily loss limit is ${limit}. Hitting it ${result}.`;
}

function dayCountSentence({ minDayProfit, dayCounting }: Plan, money: Money): string | null {
  const conditions = [
    dayCounting === 'opening' && 'if you open a position on it',
    minDayProfit && `if it makes ${money.plain(minDayProfit)} or more`,
    dayCounting === 'reset' && 'once it has ended',
  ].filter(Boolean);
  return conditions.length > 0 ? `A day counts only ${conditions.join(', and only ')}.` : null;
}

function consistencySentence({ consistencyPct, consistencyBasis }: Plan): string {
  if (consistencyPct === null) return 'There is no consistency rule.';
  const share = percent(consistencyPct);
  return {
    netProfit: `Your best day may be at most ${share} of your net profit.`,
    winningDays: `Your best day may be at most ${share} of your winning days' total.`,
    targetCap: `One day's profit counts only up to ${share} of the target.`,
  }[consistencyBasis];
}

function passSentences(plan: Plan, money: Money): (string | null)[] {
  const { profitTarget, minDays } = plan;
  if (!profitTarget) return ['There is no profit target.'];
  const target = `To pass, make ${money.plain(profitTarget)}`;
  const targetAndDays =
    minDays === 0
      ? [`${target}. There is no minimum number of days.`]
      : [`${target} and trade on at least ${counted(minDays, 'day')}.`, dayCountSentence(plan, money)];
  return [...targetAndDays, consistencySentence(plan)];
}

/** Any plan in plain sentences. The directory, the form and the Gauge all use it, so words follow numbers. */
export function describePlan(plan: Plan, money: Money): string[] {
  const { dailyLoss, touchBreaches, timeLimitDays, inactivityDays, rollover, weekends, holidays } = plan;
  return [
    floorSentence(plan, money),
    dailySentence(plan, money),
    dailyLoss &&
      holidays === 'futuresJoined' &&
      "A loss on a short holiday session also counts against the next session's daily limit.",
    touchBreaches
      ? 'Landing exactly on a limit counts as hitting it.'
      : 'A limit is hit only when you go past it.',
    ...passSentences(plan, money),
    timeLimitDays && `You have ${counted(timeLimitDays, 'calendar day')}, and the start date is day 1.`,
    inactivityDays &&
      `The firm may close the account after ${counted(inactivityDays, 'day')} without a trade.`,
    rollover
      ? `The trading day resets at ${rollover.time} ${zoneName(rollover.zone)} time.`
      : 'The trading day resets at midnight on your phone.',
    weekends && 'Saturday and Sunday are trading days too.',
    holidays !== 'none' && 'A holiday that closes the futures market is not a trading day.',
  ].filter((sentence) => typeof sentence === 'string');
}

/** The sentences in which a plan differs from another. */
export function differingSentences(plan: Plan, other: Plan, money: Money): string[] {
  const shared = describePlan(other, money);
  return describePlan(plan, money).filter((sentence) => !shared.includes(sentence));
}
