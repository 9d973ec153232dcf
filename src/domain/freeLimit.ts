import type { Records } from './records';

/** Whether a challenge may be created or leave the archive. `replacingId` is archived by the same change. */
export function hasFreeSlot({ challenges, settings }: Records, replacingId?: string): boolean {
  return (
    settings.unlocked || challenges.every(({ id, status }) => status === 'archived' || id === replacingId)
  );
}

/** Whether every challenge that a change creates or reopens has a slot. */
export function passesFreeLimit(before: Records, after: Records): boolean {
  if (after.challenges === before.challenges || after.settings.unlocked) return true;
  const wasOpen = new Set(
    before.challenges.filter(({ status }) => status !== 'archived').map(({ id }) => id),
  );
  return after.challenges.every(
    ({ id, status }) => status === 'archived' || wasOpen.has(id) || hasFreeSlot(after, id),
  );
}
