import isEqual from 'fast-deep-equal';

import type { Records } from '@/domain/records';

import type { Change } from './store';

function revertFields<Fields extends object>(before: Fields, after: Fields, latest: Fields): Fields {
  if (before === after) return latest;
  const reverted = { ...latest };
  for (const key of Object.keys({ ...before, ...after }) as (keyof Fields)[]) {
    if (!(key in before)) delete reverted[key];
    else if (!isEqual(before[key], after[key])) reverted[key] = before[key];
  }
  return reverted;
}

function revertList<Item extends { id: string }>(before: Item[], after: Item[], latest: Item[]): Item[] {
  if (before === after) return latest;
  if (latest === after) return before;
  const byId = (list: Item[]): Map<string, Item> => new Map(list.map((item) => [item.id, item]));
  const [beforeById, afterById, latestById] = [byId(before), byId(after), byId(latest)];
  const reverted = before.flatMap((old) => {
    const [saved, current] = [afterById.get(old.id), latestById.get(old.id)];
    if (!saved) return [current ?? old];
    return current ? [revertFields(old, saved, current)] : [];
  });
  return [...reverted, ...latest.filter(({ id }) => !beforeById.has(id) && !afterById.has(id))];
}

/** Takes back the save that turned `before` into `after`, and leaves whatever else has changed since. */
export function undoOf(before: Records, after: Records): Change {
  return (latest) => ({
    challenges: revertList(before.challenges, after.challenges, latest.challenges),
    entries: revertList(before.entries, after.entries, latest.entries),
    checkpoints: revertList(before.checkpoints, after.checkpoints, latest.checkpoints),
    ledger: revertList(before.ledger, after.ledger, latest.ledger),
    settings: revertFields(before.settings, after.settings, latest.settings),
  });
}
