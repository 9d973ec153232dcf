import type { Question } from '@/components/Dialog';
import { Decimal } from '@/domain/money';
import type { Checkpoint } from '@/domain/records';
import { questionAbout } from '@/editing/cautions';
import { openingOn, type Standing } from '@/engine';

import type { ChallengeProps } from '../shared/forChallenge';

/** A slipped digit here would be fatal. A daily limit can hide it from today's room, so the headroom counts too. */
export function roomQuestion(
  { balance, floor }: Checkpoint,
  after: Standing,
  { challenge, standing, money }: ChallengeProps,
): Question | null {
  const bound = Decimal.div(challenge.rules.maxDrawdown, 4);
  const figure = (['room', 'headroom'] as const).find((each) => after[each].minus(standing[each]).gt(bound));
  if (!figure) return null;
  return {
    title: `Add ${money.amount(after[figure].minus(standing[figure]))} of ${figure}?`,
    message: `Check each digit against your dashboard.\n\nBalance ${money.amount(balance)}${floor ? `\nFloor ${money.level(floor)}` : ''}`,
    yes: 'They match',
    no: 'Keep editing',
  };
}

/** A dashboard can take days to show a payout, and until then its balance is too high. */
export function payoutQuestion(
  { balance, dayPnl, date }: Checkpoint,
  payout: string | undefined,
  view: ChallengeProps,
): Question | null {
  const expected = payout && openingOn(view.standing, date).opening.plus(dayPnl).minus(payout);
  if (!expected || expected.gte(balance)) return null;
  return questionAbout({
    balance: `Your log less this payout is ${view.money.amount(expected)}. Has the dashboard taken it off yet?`,
  });
}
