// Every way in which the records change, each a pure function of the latest records.
import { addDays, laterOf } from '@/domain/dates';
import {
  type Challenge,
  type Checkpoint,
  type DayEntry,
  type LedgerItem,
  outcomeOf,
  type Records,
  type Settings,
} from '@/domain/records';

import type { Change } from './store';

type Dated = Pick<DayEntry, 'challengeId' | 'date'>;

const isSameDay = (first: Dated, second: Dated): boolean =>
  first.date === second.date && first.challengeId === second.challengeId;

function upsert<Item extends { id: string }>(list: Item[], item: Item): Item[] {
  return list.some(({ id }) => id === item.id)
    ? list.map((old) => (old.id === item.id ? item : old))
    : [...list, item];
}

/** A record of a missing challenge would make the whole document unreadable. */
function whileExists(
  challengeId: string,
  change: (records: Records, challenge: Challenge) => Records,
): Change {
  return (records) => {
    const challenge = records.challenges.find(({ id }) => id === challengeId);
    return challenge ? change(records, challenge) : records;
  };
}

export function inOrder(...changes: (Change | false | null | undefined)[]): Change {
  return (records) => changes.reduce((latest, change) => (change ? change(latest) : latest), records);
}

export function putChallenge(challenge: Challenge): Change {
  return (records) => ({ ...records, challenges: upsert(records.challenges, challenge) });
}

export function editChallenge(challengeId: string, fields: Partial<Challenge>): Change {
  return whileExists(challengeId, (records, challenge) => putChallenge({ ...challenge, ...fields })(records));
}

export function setStatus(challengeId: string, status: Challenge['status']): Change {
  return whileExists(challengeId, (records, challenge) => {
    const outcome = outcomeOf(status === 'archived' ? challenge : { ...challenge, status });
    return putChallenge({ ...challenge, status, outcome })(records);
  });
}

/** The trader says that no session before `today` without an entry had a trade. */
export function confirmIdle(challengeId: string, today: string): Change {
  return editChallenge(challengeId, { confirmedTo: addDays(today, -1) });
}

export function removeChallenge(id: string): Change {
  const isOthers = ({ challengeId }: { challengeId: string }): boolean => challengeId !== id;
  return (records) => ({
    ...records,
    challenges: records.challenges.filter((challenge) => challenge.id !== id),
    entries: records.entries.filter(isOthers),
    checkpoints: records.checkpoints.filter(isOthers),
    ledger: records.ledger.filter(isOthers),
  });
}

/** Replaces the checkpoint with the same date. */
export function putCheckpoint(checkpoint: Checkpoint): Change {
  return whileExists(checkpoint.challengeId, (records) => ({
    ...records,
    checkpoints: [...records.checkpoints.filter((old) => !isSameDay(old, checkpoint)), checkpoint],
  }));
}

/** The sessions that it covered were never confirmed as idle, whatever was confirmed after it. */
export function removeCheckpoint({ id, challengeId, date }: Checkpoint): Change {
  return whileExists(challengeId, (records, { confirmedTo }) => {
    const rest = { ...records, checkpoints: records.checkpoints.filter((each) => each.id !== id) };
    return confirmedTo && confirmedTo >= date
      ? editChallenge(challengeId, { confirmedTo: null })(rest)
      : rest;
  });
}

/** Its date is unlogged again: the trader never said that it had no trade. */
export function removeEntry({ id, challengeId, date }: DayEntry): Change {
  return whileExists(challengeId, (records, { confirmedTo, startDate }) => {
    const rest = { ...records, entries: records.entries.filter((each) => each.id !== id) };
    const isFirst = (): boolean =>
      ![...rest.entries, ...rest.checkpoints].some(
        (each) => each.challengeId === challengeId && each.date <= date,
      );
    if (!confirmedTo || date > confirmedTo || (date < startDate && isFirst())) return rest;
    return confirmIdle(challengeId, date)(rest);
  });
}

/** Replaces the entry with the same date, and moves the one with the same id. Only a new day counts as logged. */
export function putEntry(entry: DayEntry): Change {
  return whileExists(entry.challengeId, (records) => {
    const old = records.entries.filter((each) => each.id === entry.id || isSameDay(each, entry));
    const replaced = old.find(({ date }) => date === entry.date);
    const moved = old.find((each) => each !== replaced);
    // A checkpoint whose entry has gone includes none of the next one.
    const stranded = replaced ? undefined : records.checkpoints.find((each) => isSameDay(each, entry));
    return inOrder(
      moved && removeEntry(moved),
      stranded && putCheckpoint({ ...stranded, dayPnl: '0' }),
      old.length === 0 && changeSettings({ loggedDayCount: records.settings.loggedDayCount + 1 }),
      (latest) => ({ ...latest, entries: [...latest.entries.filter((each) => each !== replaced), entry] }),
    )(records);
  });
}

export function putLedgerItem(item: LedgerItem): Change {
  return whileExists(item.challengeId, (records) => ({ ...records, ledger: upsert(records.ledger, item) }));
}

export function removeLedgerItem({ id, challengeId }: LedgerItem): Change {
  return whileExists(challengeId, (records, { costItemId }) => {
    const rest = { ...records, ledger: records.ledger.filter((item) => item.id !== id) };
    return costItemId === id ? editChallenge(challengeId, { costItemId: null })(rest) : rest;
  });
}

export function changeSettings(settings: Partial<Settings>): Change {
  return (records) => ({ ...records, settings: { ...records.settings, ...settings } });
}

/** The unlock and the disclaimer belong to this phone, and a restore never brings a review prompt forward. */
export function restoreFrom(backup: Records): Change {
  return ({ settings: { unlocked, disclaimerAcceptedAt, lastReviewPromptAt: promptedHere } }) => {
    const lastReviewPromptAt = laterOf(promptedHere ?? '', backup.settings.lastReviewPromptAt ?? '') || null;
    return changeSettings({ unlocked, disclaimerAcceptedAt, lastReviewPromptAt })(backup);
  };
}
