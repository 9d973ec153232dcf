import type { Challenge } from '@/domain/records';
import { findFirm, findPlan, hasPhases, type PresetPlan } from '@/presets';

import { type Money, moneyIn } from './money';
import { dotted } from './words';

const phaseName = (plan?: PresetPlan): string => (plan && hasPhases(plan) ? `Phase\u00a0${plan.phase}` : '');

/** "100K · 2-Step · Phase 1" */
export function planName(accountSize: string, plan: PresetPlan | undefined, money: Money): string {
  return dotted(money.size(accountSize), plan?.programme, phaseName(plan));
}

export interface ChallengeName {
  /** The nickname, else "TopStep 50K". Attempts that would read alike are numbered. */
  title: string;
  /** What the title leaves out, and as much of it as a card has room for. */
  detail: string;
  brief: string;
  /** For the header of any other page: "Main · TopStep 50K". */
  whole: string;
}

export function nameOf(challenge: Challenge): ChallengeName {
  const { nickname, presetId, firmName, planId, rules, currency, number } = challenge;
  const plan = findPlan(planId);
  const account = `${findFirm(presetId)?.shortName ?? firmName} ${moneyIn(currency).size(rules.accountSize)}`;
  const title = (nickname || account) + (number ? `\u00a0#${number}` : '');
  return {
    title,
    detail: dotted(nickname && account, plan?.programme, phaseName(plan)),
    brief: dotted(nickname ? account : plan?.programme, phaseName(plan)),
    whole: dotted(title, nickname && account),
  };
}

/** Its title, with as much more as tells it from the others, such as its phase. */
export function nameAmong(others: Challenge[], challenge: Challenge): string {
  const { title, brief } = nameOf(challenge);
  return others.some((other) => other !== challenge && nameOf(other).title === title)
    ? dotted(title, brief)
    : title;
}
