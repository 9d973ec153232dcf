// Why a sheet refuses an account value.
import type { floorMisfit, Misfit } from '@/engine';

import type { Money } from './money';

export function misfitWords({ figure, bound }: Misfit, money: Money): string {
  if (figure === 'peak') {
    return `The peak is an account value, not a profit${bound ? `: at least ${money.amount(bound)}` : ', and near the balance'}`;
  }
  return bound
    ? `The lowest value cannot be above ${money.amount(bound)}`
    : "Enter the account's value, not the loss";
}

export function floorMisfitWords(
  { kind, level }: NonNullable<ReturnType<typeof floorMisfit>>,
  money: Money,
): string {
  const words = {
    distance: 'That is the distance to the floor. It puts the floor at',
    tooLow: "This plan's floor is never below",
    pastLock: "This plan's floor stops at",
    pastBalance: 'That is too far above the balance of',
  };
  return `${words[kind]} ${money.level(level)}`;
}
