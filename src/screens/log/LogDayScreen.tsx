import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { Button, IconButton } from '@/components/Button';
import { FormScreen } from '@/components/form/FormScreen';
import { Row } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { goBack } from '@/components/Screen';
import { Caption } from '@/components/Text';
import type { DayEntry } from '@/domain/records';
import { entryDeletion } from '@/editing/deletions';
import { useForm } from '@/editing/useForm';
import { lastDayThat } from '@/engine';
import { dayName } from '@/format/dates';
import { useDecimalSign } from '@/input/decimalSign';
import { nextFreeSession } from '@/policy/dayChoice';
import { offerReview } from '@/policy/reviewPrompt';
import { useStore } from '@/state/StoreContext';

import { DateCard } from './DateCard';
import { DayFields, MoreFields } from './DayFields';
import { readDay } from './readDay';
import { useDaySheet } from './useDaySheet';
import type { ChallengeProps } from '../shared/forChallenge';
import { Outlook } from '../shared/Outlook';

interface Turn {
  date: string | undefined;
  lastSaved?: DayEntry;
}

interface DaySheetProps extends Turn {
  view: ChallengeProps;
  /** Going through the sessions that were never logged. */
  isCatchingUp: boolean;
  onContinue(next: Turn): void;
}

function DaySheet({ view, date: openedDate, lastSaved, isCatchingUp, onContinue }: DaySheetProps): ReactNode {
  const { challenge, standing, money, clock, name } = view;
  const { records, store } = useStore();
  const decimalSign = useDecimalSign();
  const [newId] = useState(() => randomUUID());
  const { placing, typed, target, edit, pickDate, chooseMove } = useDaySheet(view, openedDate);
  const reading = readDay(typed, { view, target, records, decimalSign, newId });
  const { draft, problems, entry, proposal } = reading;
  const { refusals, isSaving, submit } = useForm({ date: placing.dateText, ...draft });

  const { date, shown } = target;
  const next = date && nextFreeSession(view, date);
  const hasMoreToCatchUp =
    isCatchingUp && Boolean(next && standing.lastUnlogged && next <= standing.lastUnlogged);
  const laterMatch = date && lastDayThat(standing.days, (day) => day.checkpoint && day.date > date);

  const save = useLatestCallback((continues: boolean) => {
    void submit(view.hasDayTurned() ? null : proposal, () => {
      if (continues && next && entry) return onContinue({ date: next, lastSaved: entry });
      goBack();
      if (entry && !shown) offerReview(store, entry, clock);
    });
  });

  return (
    <FormScreen
      kind="sheet"
      title={target.isMove ? 'Move day' : shown ? 'Edit day' : 'Log day'}
      subtitle={name.whole}
      action={
        shown && (
          <IconButton label="Delete day" icon="trash-2" onPress={() => submit(entryDeletion(shown, money))} />
        )
      }
      refusals={refusals}
      isSaving={isSaving}
      symbol={money.symbol}
      footer={
        <Row>
          {next && !shown && !isCatchingUp ? (
            <Button grow={2} kind="soft" label="Save and add another" onPress={() => save(true)} />
          ) : null}
          <Button
            grow={1}
            label={hasMoreToCatchUp ? 'Save and next' : 'Save'}
            onPress={() => save(hasMoreToCatchUp)}
          />
        </Row>
      }
    >
      {lastSaved && (
        <Notice
          isNews
          tone="gain"
          icon="check"
          text={`Saved ${money.signed(lastSaved.closedPnl)} for ${dayName(lastSaved.date, clock)}.`}
        />
      )}
      <DateCard view={view} target={target} onPick={pickDate} onMove={chooseMove} />
      <DayFields view={view} target={target} reading={reading} offersNoTrades={isCatchingUp} edit={edit} />
      <Outlook view={view} after={reading.after}>
        {laterMatch ? (
          <Caption>The balance matched on {dayName(laterMatch.date, clock)} already has this day.</Caption>
        ) : null}
      </Outlook>
      <MoreFields
        challenge={challenge}
        low={draft.low}
        note={draft.note}
        countsAsTradingDay={draft.countsAsTradingDay}
        lowProblem={problems.low}
        noteProblem={problems.note}
        edit={edit}
      />
    </FormScreen>
  );
}

export function LogDayScreen(view: ChallengeProps): ReactNode {
  const { date, catchUp } = useLocalSearchParams<{ date?: string; catchUp?: string }>();
  const [turn, setTurn] = useState<Turn>({ date });
  return (
    <DaySheet
      key={turn.lastSaved?.id}
      {...turn}
      view={view}
      isCatchingUp={Boolean(catchUp)}
      onContinue={setTurn}
    />
  );
}
