import type { ReactNode } from 'react';

import { Row } from '@/components/layout';
import { Pill } from '@/components/Pill';
import { Caption, Text } from '@/components/Text';
import type { Checkpoint, DayEntry } from '@/domain/records';
import type { Day, Doubt } from '@/engine';
import { dayName } from '@/format/dates';
import { LIMIT_NAMES } from '@/format/words';
import type { Tone } from '@/theme';

import type { ChallengeProps } from '../shared/forChallenge';
import { amountTone } from '../shared/tones';

const DOUBT_NAMES: Record<Doubt['reason'], string> = {
  noFloor: 'No floor',
  noPeak: 'No equity peak',
  low: 'Low hit the raised floor',
  future: 'In the future',
};

interface LineProps {
  view: ChallengeProps;
  day: Day;
}

function Marks({ view: { standing }, day: { date, hit, doubt } }: LineProps): ReactNode {
  const { breachHit, floorRaisedOn, floorLocked } = standing;
  const marks: [string, Tone][] = [];
  if (breachHit?.loggedOn === date) marks.push([`Breach: ${LIMIT_NAMES[breachHit.rule]}`, 'loss']);
  if (hit?.isPause) marks.push([hit.source === 'reset' ? 'Next day paused' : 'Paused', 'warning']);
  if (doubt) marks.push([DOUBT_NAMES[doubt], 'warning']);
  if (floorRaisedOn === date)
    marks.push([floorLocked ? 'Raised the floor to its lock' : 'Last raised the floor', 'accent']);
  if (marks.length === 0) return null;
  return (
    <Row wrap gap="xs">
      {marks.map(([label, tone]) => (
        <Pill key={label} label={label} tone={tone} />
      ))}
    </Row>
  );
}

function Headline({ title, amount, tone }: { title: string; amount: string; tone: Tone }): ReactNode {
  return (
    <Row wrap spread>
      <Text variant="strong">{title}</Text>
      <Text variant="strong" tone={tone}>
        {amount}
      </Text>
    </Row>
  );
}

function Figures({ figures }: { figures: Record<string, string | null> }): ReactNode {
  const given = Object.entries(figures).filter(([, value]) => value);
  if (given.length === 0) return null;
  return (
    <Row wrap spread>
      {given.map(([label, value]) => (
        <Caption key={label}>{`${label} ${value}`}</Caption>
      ))}
    </Row>
  );
}

export function EntryLine({ view, day, entry }: LineProps & { entry: DayEntry }): ReactNode {
  const { money, clock } = view;
  return (
    <>
      <Headline
        title={dayName(day.date, clock)}
        amount={money.signed(day.closedPnl)}
        tone={amountTone(day.closedPnl)}
      />
      <Figures figures={{ Balance: money.amount(day.balance), Floor: money.level(day.floor) }} />
      <Figures
        figures={{
          Peak: entry.equityPeak && money.amount(entry.equityPeak),
          Low: entry.equityLow && money.amount(entry.equityLow),
          Open: day.openPnl && money.signed(day.openPnl),
        }}
      />
      <Marks view={view} day={day} />
      {entry.note ? <Caption numberOfLines={2}>{entry.note}</Caption> : null}
    </>
  );
}

export function CheckpointLine({ view, day, checkpoint }: LineProps & { checkpoint: Checkpoint }): ReactNode {
  const { money, clock } = view;
  return (
    <>
      <Headline
        title={`Matched ${dayName(day.date, clock)}`}
        amount={day.movedBy ? money.signed(day.movedBy) : 'As logged'}
        tone="accent"
      />
      <Figures
        figures={{
          Balance: money.amount(checkpoint.balance),
          Floor: checkpoint.floor && money.level(checkpoint.floor),
        }}
      />
      {!day.entry && <Marks view={view} day={day} />}
    </>
  );
}
