// What is asked before a record is lost.
import type { Question } from '@/components/Dialog';
import type { Clock } from '@/domain/clock';
import type { Amount, Checkpoint, IdleSpan, LedgerItem } from '@/domain/records';
import { calendarDate, spanName } from '@/format/dates';
import { amountName, placeName } from '@/format/logWords';
import type { Money } from '@/format/money';
import { LEDGER_NAMES } from '@/format/words';
import { inOrder, removeChallenge, removeLedgerItem } from '@/state/changes';
import { removeAmount, removeCheckpoint, removeIdleSpan } from '@/state/logChanges';
import type { Change } from '@/state/store';

import type { Proposal } from './useSave';

type Formats = { money: Money; clock: Clock };

function deletion(title: string, message: string, change: Change, done: string): Proposal {
  return { change, done, questions: [{ title, message, yes: 'Delete', no: 'Cancel', isDestructive: true }] };
}

export function amountDeletion(
  challengeIds: string[],
  date: string,
  amount: Amount,
  { money, clock }: Formats,
): Proposal {
  const name = `${amountName(amount, money)} from ${placeName(challengeIds.length, date, clock)}`;
  const change = inOrder(...challengeIds.map((challengeId) => removeAmount({ challengeId, date }, amount)));
  return deletion(
    `Delete ${name}?`,
    'Every figure is worked out again without it.',
    change,
    `Deleted ${name}`,
  );
}

export function checkpointDeletion(checkpoint: Checkpoint, { money }: Formats): Proposal {
  const message = 'The balance and the floor go back to what your log gives.';
  return deletion(
    `Delete the match at ${money.amount(checkpoint.balance)}?`,
    message,
    removeCheckpoint(checkpoint),
    'Match deleted',
  );
}

export function idleSpanDeletion(challengeId: string, span: IdleSpan, { clock }: Formats): Proposal {
  const message = `${spanName(span, clock)} will be unlogged again.`;
  return deletion(
    "Delete “I didn't trade”?",
    message,
    removeIdleSpan(challengeId, span),
    "“I didn't trade” deleted",
  );
}

/** A payout's match may go with it, so the questions are put here. Null if the trader cancels. */
export async function itemDeletion(
  item: LedgerItem,
  match: Checkpoint | undefined,
  money: Money,
  ask: (question: Question) => Promise<boolean>,
): Promise<Proposal | null> {
  const message = `The ${money.amount(item.amount)} of ${calendarDate(item.date)} leaves your net.`;
  const choices = { yes: 'Delete', no: 'Cancel', isDestructive: true };
  if (!(await ask({ title: `Delete this ${item.type}?`, message, ...choices }))) return null;
  const title = 'Delete its match too?';
  const takesMatch =
    match &&
    (await ask({
      title,
      message: `It set the balance to ${money.amount(match.balance)}.`,
      ...choices,
      no: 'Keep the match',
    }));
  return {
    change: inOrder(removeLedgerItem(item), takesMatch && removeCheckpoint(match)),
    done: `${LEDGER_NAMES[item.type]}${takesMatch ? ' and its match' : ''} deleted`,
  };
}

export function challengeDeletion(id: string): Proposal {
  const message =
    'Its logged days go with it, and its costs and payouts leave your net too. To keep them, archive it instead.';
  return deletion('Delete this challenge?', message, removeChallenge(id), 'Challenge deleted');
}
