import type { Clock } from '@/domain/clock';
import { earlierOf, laterOf } from '@/domain/dates';
import { amountField, currencyField, firmNameField, nicknameField } from '@/domain/fields';
import type { Challenge, Currency } from '@/domain/records';
import { withoutSign } from '@/input/amount';
import { createFieldReader, type Problems } from '@/input/fieldReader';
import type { ChallengeResult } from '@/policy/sequels';
import { findFirm } from '@/presets';
import { firmDateOf } from '@/state/firmClock';

import { customOrigin, type Origin } from './origin';
import { readRules, type RuleProblems, type RulesReading } from './rulesDraft';

export interface ChallengeDraft extends Origin, Pick<Challenge, 'nickname' | 'currency' | 'holdsOvernight'> {
  cost: string;
  costType: 'fee' | 'reset';
  /** Null follows the default. */
  startDate: string | null;
  /** The account has been traded already, so it must be matched. */
  isTrading: boolean;
}

/** A blank form, or one with a challenge's plan, rules and names. */
export function challengeDraftOf(template: Challenge | undefined, decimalSign: string): ChallengeDraft {
  return {
    ...customOrigin(template, decimalSign),
    presetId: template?.presetId ?? null,
    planId: template?.planId ?? null,
    nickname: template?.nickname ?? '',
    currency: template?.currency ?? 'USD',
    holdsOvernight: template?.holdsOvernight,
    cost: '',
    costType: 'fee',
    startDate: null,
    isTrading: false,
  };
}

export function currenciesFor(presetId: string | null): Currency[] {
  const firm = findFirm(presetId);
  return firm ? (firm.currencies ?? ['USD']) : currencyField.options;
}

type DetailProblems = Problems<'firmName' | 'nickname' | 'cost' | 'startDate'>;

export interface ChallengeReading extends RulesReading {
  problems: RuleProblems & DetailProblems;
  /** The start date as the picker holds it, and the latest that it offers. */
  startText: string;
  latestStart: string;
  /** Null while there is any problem. */
  result: ChallengeResult | null;
}

export function readChallenge(
  draft: ChallengeDraft,
  clock: Clock,
  decimalSign: string,
  storedStart = '',
): ChallengeReading {
  const { presetId, planId, currency, holdsOvernight } = draft;
  const rules = readRules(draft.rules, decimalSign, currency);
  const read = createFieldReader<keyof DetailProblems>(decimalSign, currency);

  const todays = [clock.date, firmDateOf({ rollover: rules.parts.rollover ?? null }, clock)] as const;
  const startText = draft.startDate ?? earlierOf(...todays);
  const latestStart = laterOf(laterOf(...todays), storedStart);
  const startDate = read.date('startDate', startText, latestStart);
  const firmName = read.value('firmName', firmNameField, draft.firmName.trim());
  const nickname = read.value('nickname', nicknameField, draft.nickname.trim());
  const amount = read.isNone(draft.cost) ? null : read.amount('cost', amountField, withoutSign(draft.cost));

  const reading = { ...rules, problems: { ...rules.problems, ...read.problems }, startText, latestStart };
  if (!rules.plan || !startDate || !firmName || nickname === undefined || amount === undefined) {
    return { ...reading, result: null };
  }
  const result = {
    details: {
      presetId,
      planId,
      firmName,
      nickname,
      rules: rules.plan,
      startDate,
      currency,
      holdsOvernight,
      ...(draft.isTrading && { isJoinedMidway: true }),
    },
    cost: amount === null ? null : { type: draft.costType, amount },
    isUntraded: !draft.isTrading && startDate >= earlierOf(...todays),
  };
  return { ...reading, result };
}
