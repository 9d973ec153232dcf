// Every way in which the records change, each a pure function of the latest records.
import { laterOf } from '@/domain/dates';
import { costItemOf } from '@/domain/ledger';
import {
  type Challenge,
  type DayEntry,
  type LedgerItem,
  outcomeOf,
  type Records,
  type Settings,
} from '@/domain/records';

import type { Change } from './store';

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

export function inOrder(...changes: Change[]): Change {
  return (records) => changes.reduce((latest, change) => change(latest), records);
}

export function putChallenge(challenge: Challenge): Change {
  return (records) => ({ ...records, challenges: upsert(records.challenges, challenge) });
}

export function setStatus(challengeId: string, status: Challenge['status']): Change {
  return whileExists(challengeId, (records, challenge) => {
    const outcome = outcomeOf(status === 'archived' ? challenge : { ...challenge, status });
    return putChallenge({ ...challenge, status, outcome })(records);
  });
}

export function removeChallenge(challengeId: string): Change {
  return (records) => ({
    ...records,
    challenges: records.challenges.filter(({ id }) => id !== challengeId),
    entries: records.entries.filter((entry) => entry.challengeId !== challengeId),
    ledger: records.ledger.filter((item) => item.challengeId !== challengeId),
  });
}

/** Replaces the entry with the same id or the same date. Only a new day counts as logged. */
export function putEntry(entry: DayEntry): Change {
  return whileExists(entry.challengeId, (records, challenge) => {
    const others = records.entries.filter(
      (old) => old.id !== entry.id && (old.date !== entry.date || old.challengeId !== entry.challengeId),
    );
    const loggedDayCount = records.settings.loggedDayCount + Number(others.length === records.entries.length);
    const next = {
      ...records,
      entries: [...others, entry],
      settings: { ...records.settings, loggedDayCount },
    };
    return entry.date < challenge.startDate
      ? putChallenge({ ...challenge, startDate: entry.date })(next)
      : next;
  });
}

export function removeEntry(entryId: string): Change {
  return (records) => ({ ...records, entries: records.entries.filter(({ id }) => id !== entryId) });
}

export function putLedgerItem(item: LedgerItem): Change {
  return whileExists(item.challengeId, (records) => ({ ...records, ledger: upsert(records.ledger, item) }));
}

export function removeLedgerItem(itemId: string): Change {
  return (records) => ({ ...records, ledger: records.ledger.filter(({ id }) => id !== itemId) });
}

/** Adds, changes or removes the one fee that is the challenge's cost. */
export function setCost(challengeId: string, amount: string | null, newItemId: string): Change {
  return whileExists(challengeId, (records, { startDate }) => {
    const fee = costItemOf(records.ledger, challengeId);
    if (amount === null) return fee ? removeLedgerItem(fee.id)(records) : records;
    return putLedgerItem({
      id: newItemId,
      challengeId,
      type: 'fee',
      date: startDate,
      note: '',
      ...fee,
      amount,
    })(records);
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
