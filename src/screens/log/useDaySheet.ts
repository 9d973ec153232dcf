import { useCallback, useMemo, useState } from 'react';

import type { Edit } from '@/editing/useDraft';
import { signOf } from '@/input/fieldReader';

import type { DayDraft } from './dayDraft';
import { type DayTarget, openingPlacing, type Placing, targetOf } from './dayTarget';
import type { ChallengeProps } from '../shared/forChallenge';

interface Held {
  placing: Placing;
  /** Only what was typed is held, so a new date loses none of it and fills the rest from that day's entry. */
  typed: Partial<DayDraft>;
}

interface DaySheet extends Held {
  target: DayTarget;
  edit: Edit<DayDraft>;
  pickDate(dateText: string): void;
  chooseMove(isMove: boolean): void;
}

/** What the Log day sheet holds, and the ways in which the trader changes it. */
export function useDaySheet(view: ChallengeProps, date: string | undefined): DaySheet {
  const [{ placing, typed }, hold] = useState<Held>(() => ({
    placing: openingPlacing(view, view.clock, date),
    typed: {},
  }));
  const target = useMemo(() => targetOf(placing, view, view.clock), [placing, view]);

  const edit = useCallback<Edit<DayDraft>>(
    (changes) => hold((held) => ({ ...held, typed: { ...held.typed, ...changes } })),
    [],
  );
  const chooseMove = useCallback(
    (isMove: boolean) => hold((held) => ({ ...held, placing: { ...held.placing, isMove } })),
    [],
  );

  const pickDate = useCallback(
    (dateText: string) =>
      hold((held) => {
        if (dateText === target.date) return held;
        // These two answers were about the date that is being left.
        const { isTrade, wasMatched: _, ...figures } = held.typed;
        // An amount keeps the sign that it was typed under, and never takes that of the next date's entry.
        const sign = figures.amount !== undefined && {
          sign: isTrade ? undefined : signOf(target.shown?.closedPnl),
        };
        const leftDate =
          held.placing.leftDate ?? (target.isFromElsewhere ? undefined : target.shown?.date) ?? null;
        const isCarried = Object.keys(figures).length > 0;
        return {
          placing: { ...held.placing, dateText, datedOn: view.firmDate, leftDate, isCarried },
          typed: { ...sign, ...figures },
        };
      }),
    [target, view],
  );

  return { placing, typed, target, edit, pickDate, chooseMove };
}
