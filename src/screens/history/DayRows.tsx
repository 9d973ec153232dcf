import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Divider, Row } from '@/components/layout';
import { Pill } from '@/components/Pill';
import { SwipeRow } from '@/components/SwipeRow';
import { Caption, Label, Strong } from '@/components/Text';
import { nonZero } from '@/domain/money';
import type { Amount } from '@/domain/records';
import { amountDeletion, checkpointDeletion } from '@/editing/deletions';
import { useAskAndSave } from '@/editing/useSave';
import { type Day, type Doubt, isCheckpoint, type Line, linesOf, type Statement } from '@/engine';
import { dayName, momentName } from '@/format/dates';
import { KIND_NAMES } from '@/format/logWords';
import { dotted, LIMIT_NAMES } from '@/format/words';
import { colours, radii, space, type Tone } from '@/theme';

import type { ChallengeProps } from '../shared/forChallenge';
import { statementHref } from '../shared/navigation';
import { amountTone } from '../shared/tones';

const DOUBT_NAMES: Partial<Record<Doubt['reason'], string>> = {
  noFloor: 'No floor',
  noPeak: 'No equity peak',
  low: 'Low hit the raised floor',
  noDailyFloor: 'No daily floor',
  atReset: 'May have hit the limit at the reset',
  partlyMatched: 'Needs a new match',
  future: 'In the future',
};

const OVERTAKEN = { match: 'Overtaken by a later match', total: 'Overtaken by a later total' };
/** These were logged after the match that they are listed above. */
const IN_MATCH: Partial<Record<Amount['kind'], string>> = {
  inMatch: 'Already in the match',
  partlyInMatch: 'Partly in the match',
};

interface DayProps {
  view: ChallengeProps;
  day: Day;
}

function DayHeading({ view: { standing, money, clock }, day }: DayProps): ReactNode {
  const { date, closedPnl, hit, doubt, entry } = day;
  const { breachHit, floorRaisedOn, floorLocked } = standing;
  const marks: [string | false | null | undefined, Tone][] = [
    [breachHit?.loggedOn === date && `Breach: ${LIMIT_NAMES[breachHit.rule]}`, 'loss'],
    [hit?.isPause && (hit.source === 'reset' ? 'Next day paused' : 'Paused'), 'warning'],
    [doubt && DOUBT_NAMES[doubt], 'warning'],
    [
      floorRaisedOn === date && (floorLocked ? 'Raised the floor to its lock' : 'Last raised the floor'),
      'accent',
    ],
  ];
  const pills = marks.flatMap(([label, tone]) =>
    label ? <Pill key={label} label={label} tone={tone} /> : [],
  );
  return (
    <>
      <Row wrap spread>
        <Strong>{dayName(date, clock)}</Strong>
        {day.isLogged && day.isResultKnown && (
          <Strong tone={amountTone(closedPnl)}>{money.signed(closedPnl)}</Strong>
        )}
      </Row>
      <Row wrap spread>
        <Caption>Balance {money.amount(day.balance)}</Caption>
        <Caption>Floor {money.level(day.floor)}</Caption>
      </Row>
      {pills.length > 0 && (
        <Row wrap gap="xs">
          {pills}
        </Row>
      )}
      {entry?.note ? <Caption numberOfLines={2}>{entry.note}</Caption> : null}
    </>
  );
}

/** What a line is, its figure, and whatever else was said with it. */
function wordsOf(
  { statement, change, overtakenBy }: Line,
  date: string,
  { money, clock }: ChallengeProps,
): [string, string, string] {
  const overtaken = overtakenBy && OVERTAKEN[overtakenBy];
  const time = statement.at && momentName(statement.at, clock, date);
  if (isCheckpoint(statement)) {
    const { balance, floor, equity, payoutIds } = statement;
    const difference = change.isZero() ? 'As logged' : `${money.signed(change)} on the log`;
    const levels = [
      floor && `Floor ${money.level(floor)}`,
      equity && equity !== balance && `Equity ${money.amount(equity)}`,
    ];
    return [
      dotted(time, payoutIds ? 'Matched after a payout' : 'Matched'),
      money.amount(balance),
      dotted(difference, ...levels, overtaken),
    ];
  }
  const { kind, pnl, peak, low, openPnl, explainedBy } = statement;
  const open = nonZero(openPnl);
  return [
    explainedBy ? `From the match of ${dayName(explainedBy.date, clock)}` : dotted(time, KIND_NAMES[kind]),
    money.signed(pnl),
    dotted(
      peak && `Peak ${money.amount(peak)}`,
      low && `Low ${money.amount(low)}`,
      open && `Open ${money.signed(open)}`,
      (overtakenBy === 'match' && IN_MATCH[kind]) || overtaken,
    ),
  ];
}

/** A date, over each trade and match of it. One that was logged in a single amount is a single row. */
export function DayRows({ view, day }: DayProps): ReactNode {
  const { id: challengeId } = view.challenge;
  const { date } = day;
  const askAndSave = useAskAndSave();
  const isSingle = day.statements.length === 1 && !day.checkpoint;

  function remove(statement: Statement): void {
    if (isCheckpoint(statement)) void askAndSave(checkpointDeletion(statement, view));
    else if (statement.explainedBy) remove(statement.explainedBy);
    else void askAndSave(amountDeletion([challengeId], date, statement, view));
  }

  const rows = linesOf(day).map((line) => {
    const { statement, overtakenBy } = line;
    const [name, figure, details] = wordsOf(line, date, view);
    const caption = dotted(isSingle && statement.at && name, details);
    const tone = overtakenBy ? 'quiet' : isCheckpoint(statement) ? 'accent' : amountTone(statement.pnl);
    return (
      <Column key={String(statement.at)}>
        {!isSingle && <Divider />}
        <SwipeRow
          onEdit={() => router.navigate(statementHref(challengeId, date, statement))}
          onDelete={() => remove(statement)}
        >
          {isSingle ? (
            <DayHeading view={view} day={day} />
          ) : (
            <Row wrap spread>
              <Label>{name}</Label>
              <Label tone={tone}>{figure}</Label>
            </Row>
          )}
          {caption ? <Caption>{caption}</Caption> : null}
        </SwipeRow>
      </Column>
    );
  });

  return (
    <Column style={styles.day}>
      {!isSingle && (
        <Column accessible gap="xs" style={styles.heading}>
          <DayHeading view={view} day={day} />
        </Column>
      )}
      {rows}
    </Column>
  );
}

const styles = StyleSheet.create({
  day: { borderRadius: radii.tile, backgroundColor: colours.white },
  heading: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
