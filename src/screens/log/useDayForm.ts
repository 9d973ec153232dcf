import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';

import { laterOf } from '@/domain/dates';
import type { DayEntry } from '@/domain/records';
import { phoneDecimalSign } from '@/format/device';
import { createFieldReader } from '@/format/fieldReader';
import { askForReview } from '@/services/storeReview';
import { changeSettings, putEntry } from '@/state/changes';
import { isReviewDue } from '@/state/reviewPrompt';
import { todayFor } from '@/state/selectors';
import { useStore } from '@/state/StoreContext';

import type { ChallengeProps } from '../shared/forChallenge';
import { useDeleteEntry } from '../shared/useDeleteEntry';
import { useForm } from '../shared/useForm';
import { type DayContext, type DayDraft, type DayProblems, type DayReading, readDay } from './dayDraft';
import { type DayShortcuts, dayShortcuts } from './dayShortcuts';

export interface DayForm extends Pick<DayReading, 'outlook'> {
  shortcuts: DayShortcuts;
  /** As the picker holds it; null until one of two todays is chosen. */
  dateText: string | null;
  /** The same, once it is a date that can be logged. */
  date: string | undefined;
  setDate(date: string): void;
  draft: DayDraft;
  edit(changes: Partial<DayDraft>): void;
  problems: DayProblems;
  refusals: number;
  /** The stored entry that saving replaces, or moves to this date. */
  stored: DayEntry | undefined;
  lastSaved: DayEntry | null;
  save(): Promise<void>;
  /** Null when there is no later day to move on to. */
  saveAndContinue: (() => Promise<void>) | null;
  remove(): Promise<void>;
}

/** Reading runs the engine over the whole history, so it waits for a change in the figures. */
function useDayReading(typed: Partial<DayDraft>, context: DayContext): DayReading {
  const { challenge, entries, stored, date, today, warningPct, decimalSign } = context;
  return useMemo(
    () => readDay(typed, { challenge, entries, stored, date, today, warningPct, decimalSign }),
    [typed, challenge, entries, stored, date, today, warningPct, decimalSign],
  );
}

/** `openedDate` names the entry that the form was opened on. Giving that entry a free date moves it. */
export function useDayForm(
  { challenge, entries: liveEntries, now }: ChallengeProps,
  openedDate: string | undefined,
): DayForm {
  const { records, store } = useStore();
  const deleteEntry = useDeleteEntry();
  const shortcuts = dayShortcuts(challenge, now);
  // Held from Save on, so that a closing sheet does not turn into an edit of the day just saved.
  const [heldEntries, holdEntries] = useState<DayEntry[] | null>(null);
  const entries = heldEntries ?? liveEntries;
  const entryOn = (day: string | null | undefined): DayEntry | undefined =>
    entries.find((entry) => entry.date === day);

  const [openedId] = useState(() => entryOn(openedDate)?.id);
  const [dateText, setDate] = useState(
    entryOn(openedDate)?.date ?? (shortcuts.todays.length === 1 ? shortcuts.todays[0] : null),
  );
  // Only what was typed is held, so picking a date loses none of it and fills the rest from that day's entry.
  const [typed, setTyped] = useState<Partial<DayDraft>>({});
  const [lastSaved, setLastSaved] = useState<DayEntry | null>(null);
  const form = useForm(Object.values(typed).some((value) => value !== ''));

  const decimalSign = phoneDecimalSign();
  const dates = createFieldReader<'date'>(decimalSign);
  const date =
    dateText === null
      ? dates.refuse('date', 'Choose which day you are logging')
      : dates.date('date', dateText, laterOf(shortcuts.latest, entryOn(dateText)?.date ?? ''));

  const stored = entryOn(date) ?? entries.find(({ id }) => id === openedId);
  const { draft, problems, day, outlook } = useDayReading(typed, {
    challenge,
    entries,
    stored,
    date,
    today: todayFor(challenge, now),
    warningPct: records.settings.warningPct,
    decimalSign,
  });
  const nextDate = date && !openedId ? shortcuts.next(date) : null;

  async function submit(): Promise<DayEntry | null> {
    const entry = day && { id: stored?.id ?? randomUUID(), challengeId: challenge.id, ...day };
    return (await form.submit(entry && putEntry(entry))) ? entry : null;
  }

  function offerReview(logged: DayEntry): void {
    if (!isReviewDue(store.snapshot()?.records ?? records, logged, now)) return;
    void store.remember(changeSettings({ lastReviewPromptAt: new Date().toISOString() })).then(askForReview);
  }

  async function save(): Promise<void> {
    holdEntries(entries);
    const saved = await submit();
    if (!saved) return holdEntries(null);
    form.leave();
    if (!stored) offerReview(saved);
  }

  async function saveAndGoTo(next: string): Promise<void> {
    const saved = await submit();
    if (!saved) return;
    setLastSaved(saved);
    setTyped({});
    setDate(next);
  }

  return {
    shortcuts,
    dateText,
    date,
    setDate,
    draft,
    edit: (changes) => setTyped((earlier) => ({ ...earlier, ...changes })),
    problems: { ...problems, ...dates.problems },
    refusals: form.refusals,
    outlook,
    stored,
    lastSaved,
    save,
    saveAndContinue: nextDate ? () => saveAndGoTo(nextDate) : null,
    async remove() {
      if (stored && (await deleteEntry(stored))) form.leave();
    },
  };
}
