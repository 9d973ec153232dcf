// What is asked before a record is lost.
import type { Question } from '@/components/Dialog';
import type { Clock } from '@/domain/clock';
import type { Checkpoint, DayEntry, LedgerItem } from '@/domain/records';
import { calendarDate, dayName } from '@/format/dates';
import type { Money } from '@/format/money';
import { removeChallenge, removeCheckpoint, removeEntry, removeLedgerItem } from '@/state/changes';
import type { Change } from '@/state/store';

import type { Proposal } from './useSave';

function deletion(title: string, message: string, change: Change): Proposal {
  return { change, questions: [{ title, message, yes: 'Delete', no: 'Cancel', isDestructive: true }] };
}

export function entryDeletion(entry: DayEntry, money: Money): Proposal {
  const message = `Its ${money.signed(entry.closedPnl)} is removed and every figure is worked out again.`;
  return deletion(`Delete ${calendarDate(entry.date)}?`, message, removeEntry(entry));
}

export function checkpointDeletion(checkpoint: Checkpoint): Proposal {
  const message = 'The balance and the floor go back to what your log gives.';
  return deletion(
    `Delete the match of ${calendarDate(checkpoint.date)}?`,
    message,
    removeCheckpoint(checkpoint),
  );
}

export function itemDeletion(item: LedgerItem, money: Money): Proposal {
  const message = `The ${money.amount(item.amount)} of ${calendarDate(item.date)} leaves your net.`;
  return deletion(`Delete this ${item.type}?`, message, removeLedgerItem(item));
}

export function challengeDeletion(id: string): Proposal {
  const message =
    'Its logged days go with it, and its costs and payouts leave your net too. To keep them, archive it instead.';
  return deletion('Delete this challenge?', message, removeChallenge(id));
}

export function replacementQuestion(
  old: DayEntry,
  entry: DayEntry,
  { money, clock }: { money: Money; clock: Clock },
  more = '',
): Question {
  return {
    title: `Replace ${dayName(old.date, clock)}?`,
    message: `Its ${money.signed(old.closedPnl)} becomes ${money.signed(entry.closedPnl)}.${more}`,
    yes: 'Replace',
    no: 'Cancel',
    isDestructive: true,
  };
}
