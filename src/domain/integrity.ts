import type { Records } from './records';

function firstRepeat(values: string[]): string | undefined {
  const seen = new Set<string>();
  return values.find((value) => seen.size === seen.add(value).size);
}

/** The first way in which records that are each valid contradict one another, or null. */
export function integrityProblem({ challenges, entries, ledger }: Records): string | null {
  const lists = { challenges, 'logged days': entries, 'ledger items': ledger };
  for (const [name, list] of Object.entries(lists)) {
    const repeat = firstRepeat(list.map(({ id }) => id));
    if (repeat !== undefined) return `Two ${name} have the same id, ${repeat}.`;
  }

  const datesLogged = new Map(challenges.map(({ id }) => [id, new Set<string>()]));
  for (const { challengeId, date } of entries) {
    const dates = datesLogged.get(challengeId);
    if (!dates) return `The day logged for ${date} belongs to a missing challenge.`;
    if (dates.has(date)) return `One challenge has two entries for ${date}.`;
    dates.add(date);
  }

  const orphan = ledger.find(({ challengeId }) => !datesLogged.has(challengeId));
  return orphan ? `The ${orphan.type} of ${orphan.date} belongs to a missing challenge.` : null;
}
