// The ways in which challenges, the ledger and the settings change, each a pure function of the latest records.
import { laterOf } from '@/domain/dates';
import { type Challenge, type LedgerItem, outcomeOf, type Records, type Settings } from '@/domain/records';

import type { Change } from './store';

export function upsert<Item extends { id: string }>(list: Item[], item: Item): Item[] {
  return list.some(({ id }) => id === item.id)
    ? list.map((old) => (old.id === item.id ? item : old))
    : [...list, item];
}

/** A record of a missing challenge would make the whole document unreadable. */
export function whileExists(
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
