import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { Edit } from '@/editing/useDraft';
import { useDecimalSign } from '@/input/decimalSign';
import { useStore } from '@/state/StoreContext';

import { type MatchDraft, type MatchTarget, matchTargetOf } from './matchDraft';
import { type MatchReading, readMatch } from './readMatch';
import type { ChallengeProps } from '../shared/forChallenge';

export interface Match extends MatchReading {
  target: MatchTarget;
  edit: Edit<MatchDraft>;
}

type Held = { date: string; typed: Partial<MatchDraft> };

const UNDATED = ['balance', 'floor', 'bestDay', 'daysTraded'];

/** Past the firm's reset, what was said of the day is about another day, so it is asked again. */
function typedFor(date: string, held: Held): Partial<MatchDraft> {
  if (held.date === date) return held.typed;
  return Object.fromEntries(Object.entries(held.typed).filter(([field]) => UNDATED.includes(field)));
}

/** The dashboard's figures, for the Match dashboard sheet and for a payout. */
export function useMatch(
  view: ChallengeProps,
  { editedDate, payout }: { editedDate?: string; payout?: string },
): Match {
  const { records } = useStore();
  const decimalSign = useDecimalSign();
  const [newIds] = useState<[string, string]>(() => [randomUUID(), randomUUID()]);
  const target = matchTargetOf(view, editedDate);
  const { date } = target;
  const [held, hold] = useState<Held>({ date, typed: {} });
  const edit: Edit<MatchDraft> = (changes) =>
    hold((last) => ({ date, typed: { ...typedFor(date, last), ...changes } }));
  return {
    ...readMatch(typedFor(date, held), { view, target, records, decimalSign, newIds, payout }),
    target,
    edit,
  };
}
