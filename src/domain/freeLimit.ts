import type { Records } from './records';

/** Whether a challenge may be created or leave the archive. `replacingId` is archived by the same change. */
export function hasFreeSlot({ challenges, settings }: Records, replacingId?: string): boolean {
  return (
    settings.unlocked || challenges.every(({ id, status }) => status === 'archived' || id === replacingId)
  );
}
