// Challenges that would read alike are numbered. A number is stored, so that it never moves to another account.
import type { Challenge } from './records';

const titleKey = ({ nickname, firmName, rules }: Challenge): string =>
  JSON.stringify([nickname, firmName, rules.accountSize]);

/** A plan's id ends in its phase, which shows beside the title. */
const nameKey = (challenge: Challenge): string => titleKey(challenge) + (challenge.planId?.at(-1) ?? '');

/** Numbers each challenge that has a namesake and no number, counting on from the highest under its title. */
export function withNumbers(challenges: Challenge[]): Challenge[] {
  const counts = new Map<string, number>();
  const highest = new Map<string, number>();
  for (const challenge of challenges) {
    const [name, title] = [nameKey(challenge), titleKey(challenge)];
    counts.set(name, (counts.get(name) ?? 0) + 1);
    highest.set(title, Math.max(highest.get(title) ?? 0, challenge.number ?? 0));
  }

  const lastGiven = new Map<string, number>();
  return challenges.map((challenge) => {
    const name = nameKey(challenge);
    if (challenge.number || counts.get(name) === 1) return challenge;
    const number = (lastGiven.get(name) ?? highest.get(titleKey(challenge)) ?? 0) + 1;
    lastGiven.set(name, number);
    return { ...challenge, number };
  });
}

/** The number that a challenge brings to another plan, unless a namesake there has it already. */
export function numberIfFree(challenges: Challenge[], challenge: Challenge): number | undefined {
  const { id, number } = challenge;
  const isTaken = challenges.some(
    (other) => other.number === number && other.id !== id && nameKey(other) === nameKey(challenge),
  );
  return isTaken ? undefined : number;
}
