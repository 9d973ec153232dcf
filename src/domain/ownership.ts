type Owned = { challengeId: string };

const groupings = new WeakMap<Owned[], Map<string, Owned[]>>();

/** One challenge's part of a list, which is sorted into challenges only once. */
export function ownedBy<Item extends Owned>(list: Item[], challengeId: string): Item[] {
  let groups = groupings.get(list);
  if (!groups) {
    groups = new Map();
    for (const item of list) {
      const group = groups.get(item.challengeId);
      if (group) group.push(item);
      else groups.set(item.challengeId, [item]);
    }
    groupings.set(list, groups);
  }
  return (groups.get(challengeId) ?? []) as Item[];
}
