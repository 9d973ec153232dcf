import type { Clock } from '@/domain/clock';
import { earlierOf, laterOf } from '@/domain/dates';
import { amountField, currencyField, firmNameField, nicknameField } from '@/domain/fields';
import type { Challenge, Currency } from '@/domain/records';
import { withoutSign } from '@/input/amount';
import { createFieldReader, type Problems } from '@/input/fieldReader';
import type { ChallengeResult } from '@/policy/sequels';
import { findFirm } from '@/presets';
import { firmDateOf } from '@/state/firmClock';

import { readRules, type RuleProblems, type RulesDraft, type RulesReading } from './rulesDraft';

/** What steps 1 and 2 decide. */
export type Origin = Pick<Challenge, 'presetId' | 'planId' | 'firmName'> & { rules: RulesDraft };

export interface ChallengeDraft extends Origin, Pick<Challenge, 'nickname' | 'currency' | 'holdsOvernight'> {
  cost: string;
  costType: 'fee' | 'reset';
  /** Null follows the default. */
  startDate: string | null;
  /** The account has been traded already, so it must be matched. */
  isTrading: boolean;
}

export function currenciesFor(presetId: string | null, stored: Currency | undefined): Currency[] {
  const firm = findFirm(presetId);
  const sold = firm?.currencies ?? ['USD'];
  return currencyField.options.filter((code) => !firm || sold.includes(code) || code === stored);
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
  const names = { presetId, planId, firmName, nickname };
  const joining = draft.isTrading && { isJoinedMidway: true };
  const result = {
    details: { ...names, ...joining, rules: rules.plan, startDate, currency, holdsOvernight },
    cost: amount === null ? null : { type: draft.costType, amount },
    isUntraded: !draft.isTrading && startDate >= earlierOf(...todays),
  };
  return { ...reading, result };
}
