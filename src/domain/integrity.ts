import type { Checkpoint, Records } from './records';

function firstRepeat(values: string[]): string | undefined {
  const seen = new Set<string>();
  return values.find((value) => seen.size === seen.add(value).size);
}

/** The first way in which records that are each valid contradict one another, or null. */
export function integrityProblem({ challenges, entries, checkpoints, ledger }: Records): string | null {
  const lists = {
    challenges,
    'logged days': entries,
    'dashboard matches': checkpoints,
    'ledger items': ledger,
  };
  for (const [name, list] of Object.entries(lists)) {
    const repeat = firstRepeat(list.map(({ id }) => id));
    if (repeat !== undefined) return `Two ${name} have the same id, ${repeat}.`;
  }

  const dated: Record<string, Pick<Checkpoint, 'challengeId' | 'date' | 'at'>[]> = {
    entries,
    'dashboard matches': checkpoints,
  };
  for (const [name, list] of Object.entries(dated)) {
    const momentsTaken = new Map(challenges.map(({ id }) => [id, new Set<string>()]));
    for (const { challengeId, date, at } of list) {
      const moments = momentsTaken.get(challengeId);
      const moment = at ? `${date} at ${at}` : date;
      if (!moments) return `One of the ${name} for ${date} belongs to a missing challenge.`;
      if (moments.has(moment)) return `One challenge has two ${name} for ${moment}.`;
      moments.add(moment);
    }
  }

  const ids = new Set(challenges.map(({ id }) => id));
  const orphan = ledger.find(({ challengeId }) => !ids.has(challengeId));
  return orphan ? `The ${orphan.type} of ${orphan.date} belongs to a missing challenge.` : null;
}
