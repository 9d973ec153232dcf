import type { Records } from './records';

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

  for (const [name, list] of Object.entries({ entries, 'dashboard matches': checkpoints })) {
    const datesTaken = new Map(challenges.map(({ id }) => [id, new Set<string>()]));
    for (const { challengeId, date } of list) {
      const dates = datesTaken.get(challengeId);
      if (!dates) return `One of the ${name} for ${date} belongs to a missing challenge.`;
      if (dates.has(date)) return `One challenge has two ${name} for ${date}.`;
      dates.add(date);
    }
  }

  const ids = new Set(challenges.map(({ id }) => id));
  const orphan = ledger.find(({ challengeId }) => !ids.has(challengeId));
  return orphan ? `The ${orphan.type} of ${orphan.date} belongs to a missing challenge.` : null;
}
