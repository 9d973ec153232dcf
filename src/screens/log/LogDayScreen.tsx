import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo, useReducer, useState } from 'react';

import { Button, IconButton } from '@/components/Button';
import { FormScreen } from '@/components/form/FormScreen';
import { Row } from '@/components/layout';
import { goBack } from '@/components/Screen';
import { Caption } from '@/components/Text';
import { amountDeletion } from '@/editing/deletions';
import { useForm } from '@/editing/useForm';
import { amountsOf, dayOn } from '@/engine';
import { dayName } from '@/format/dates';
import { accountsOnOffer } from '@/policy/copies';
import { nextFreeSession } from '@/policy/dayChoice';
import { offerReview } from '@/policy/reviewPrompt';
import { chosenDayOf, openDaySheet, reduceDaySheet } from '@/sheets/daySheet';
import { readDay } from '@/sheets/readDay';
import { useStore } from '@/state/StoreContext';

import { CopiesCard } from './CopiesCard';
import { DateCard } from './DateCard';
import { DayFields } from './DayFields';
import type { ChallengeProps } from '../shared/forChallenge';
import { swapSheet } from '../shared/navigation';
import { Outlook } from '../shared/Outlook';
import { RoomAfter } from '../shared/SheetParts';
import { useSheetContext } from '../shared/useSheetContext';

/** The date that the sheet opens on, and the instant of the amount that it corrects. */
type Opening = { date?: string; at?: string };

interface DayFormProps {
  view: ChallengeProps;
  opening: Opening;
  /** Going through the sessions that were never logged. */
  isCatchingUp: boolean;
  onReopen(next: Opening): void;
}

function DayForm({ view, opening, isCatchingUp, onReopen }: DayFormProps): ReactNode {
  const { challenge, standing, firmDate, money, clock, name } = view;
  const { store } = useStore();
  const context = useSheetContext(view);
  const [sheet, dispatch] = useReducer(reduceDaySheet, opening, (asked) => openDaySheet(context, asked));
  const { corrected, dateText, pickedOn, alsoIds } = sheet;
  const day = chosenDayOf({ corrected, dateText, pickedOn }, view, clock);
  const { date } = day;
  // The compiler takes `readDay` to change them, and would find them and draw their checkboxes at each keystroke.
  const accounts = useMemo(() => accountsOnOffer(corrected, date, context), [corrected, date, context]);
  const reading = readDay(sheet, date, accounts, context);
  const { draft, problems, copies, alarm, after, proposal } = reading;
  const { refusals, isSaving, submit } = useForm([dateText, sheet.draft]);

  const entry = dayOn(standing, date)?.entry;
  const lastAmount = entry && amountsOf(entry).at(-1);
  const next = (date && !corrected && nextFreeSession(view, date)) || undefined;
  const hasMoreToCatchUp = isCatchingUp && next !== undefined && next <= (standing.lastUnlogged ?? '');
  const laterMatch = standing.days.findLast((each) => each.checkpoint && date && each.date > date);
  const ids = [view, ...copies].map((each) => each.challenge.id);
  const count = ids.length > 1 ? ` for ${ids.length}` : '';
  const isMove = corrected && corrected.entry.date !== dateText;
  const offersAnother = next !== undefined && !entry && !isCatchingUp;
  const more = hasMoreToCatchUp ? ' and next' : count && !offersAnother ? ' accounts' : '';

  function save(continues: boolean): void {
    void submit(view.hasDayTurned() ? null : (proposal ?? null), () => {
      if (draft.kind === 'partlyInMatch' && !corrected && !laterMatch)
        return swapSheet(challenge.id, 'match');
      if (continues) return onReopen({ date: next });
      goBack();
      if (date && !entry && !corrected) offerReview(store, { challengeId: challenge.id, date }, clock);
    });
  }

  const action = corrected ? (
    <IconButton
      label="Delete amount"
      icon="trash-2"
      onPress={() => submit(amountDeletion(ids, corrected.entry.date, corrected.amount, view))}
    />
  ) : (
    lastAmount && (
      <IconButton
        label="Correct the last amount"
        icon="edit-2"
        onPress={() => onReopen({ date, at: String(lastAmount.at) })}
      />
    )
  );
  const footer = (
    <>
      <RoomAfter
        after={after}
        alarm={alarm}
        lacks={draft.amount !== '' && Object.values(problems)[0]}
        money={money}
      />
      <Row>
        {offersAnother ? (
          <Button
            grow={count ? 1.5 : 2}
            kind="soft"
            label="Save and add another"
            onPress={() => save(true)}
          />
        ) : null}
        <Button
          grow={1}
          label={isMove ? 'Move it here' : `Save${count}${more}`}
          onPress={() => save(hasMoreToCatchUp)}
        />
      </Row>
    </>
  );

  return (
    <FormScreen
      kind="sheet"
      title={corrected ? 'Edit day' : 'Log day'}
      subtitle={name.whole}
      symbol={money.symbol}
      {...{ action, footer, refusals, isSaving }}
    >
      <DateCard
        view={view}
        day={day}
        onPick={(picked) => dispatch({ type: 'datePicked', date: picked, today: firmDate })}
      />
      <DayFields
        {...{ context, date, reading, isCatchingUp }}
        type={(changes) => dispatch({ type: 'typed', changes })}
      >
        <CopiesCard
          {...{ challenge, accounts, corrected, alsoIds, alarm }}
          onToggle={(id) => dispatch({ type: 'accountToggled', id })}
        />
        <Outlook view={view} after={after ?? null}>
          {laterMatch && (
            <Caption>The balance matched on {dayName(laterMatch.date, clock)} already has this day.</Caption>
          )}
        </Outlook>
      </DayFields>
    </FormScreen>
  );
}

export function LogDayScreen(view: ChallengeProps): ReactNode {
  const { date, at, catchUp } = useLocalSearchParams<Opening & { catchUp?: string }>();
  const [opening, reopen] = useState<Opening>({ date, at });
  return (
    <DayForm
      key={`${opening.date} ${opening.at}`}
      view={view}
      opening={opening}
      isCatchingUp={Boolean(catchUp)}
      onReopen={reopen}
    />
  );
}
