import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Touch } from '@/components/Button';
import { Figure } from '@/components/Figure';
import { Column, Row } from '@/components/layout';
import { Meter } from '@/components/Meter';
import { Pill } from '@/components/Pill';
import { Caption, Label, Strong, Text } from '@/components/Text';
import { dayName } from '@/format/dates';
import { concernWords, freshnessWords, STATUS_WORDS } from '@/format/statusWords';
import { statusName } from '@/format/words';
import { isMatchDue, lastWordOf } from '@/policy/freshness';
import { statusOf } from '@/policy/status';
import { fonts, space, type Tone } from '@/theme';

import { Prompt, Reminder } from './Prompt';
import { BufferTile, HeadroomTile, StatTile, Tiles } from './Tiles';
import { useExplain } from './useExplain';
import type { ChallengeProps } from '../shared/forChallenge';
import { amountTone, figureTone, outcomeTone, STATUS_TONES } from '../shared/tones';

function Pair({
  label,
  value,
  tone,
  testID,
}: {
  label: string;
  value: string;
  tone?: Tone;
  testID?: string;
}): ReactNode {
  return (
    <Label tone="quiet">
      {label}{' '}
      <Label tone={tone} testID={testID} style={{ fontFamily: fonts.semibold }}>
        {value}
      </Label>
    </Label>
  );
}

function BalanceLine({ view }: { view: ChallengeProps }): ReactNode {
  const { standing, money } = view;
  const { balance, todayPnl, openPnl } = standing;
  return (
    <Touch {...useExplain(view, 'balance')} style={styles.balance}>
      <Row wrap spread>
        <Pair label="Balance" value={money.amount(balance)} testID="balance" />
        {todayPnl && <Pair label="Today" value={money.signed(todayPnl)} tone={amountTone(todayPnl)} />}
        {openPnl && <Pair label="Open" value={money.signed(openPnl)} tone={amountTone(openPnl)} />}
      </Row>
    </Touch>
  );
}

function StopLevel({ view }: { view: ChallengeProps }): ReactNode {
  return (
    <Touch {...useExplain(view, 'stopLevel')} style={styles.level}>
      <Text>
        Keep equity above <Strong testID="stop-level">{view.money.level(view.standing.stopLevel)}</Strong>
      </Text>
    </Touch>
  );
}

export function LiveHero({ view }: { view: ChallengeProps }): ReactNode {
  const { facts, standing, money, clock } = view;
  const { status, concern, deadline } = statusOf(standing);
  const isEarned = deadline?.kind === 'passEarned';

  return (
    <Column>
      <Touch {...useExplain(view, 'room')} style={styles.room}>
        <Row wrap spread>
          <Label tone="quiet">{isEarned ? 'Time is up' : 'Room left today'}</Label>
          <Caption testID="freshness" style={styles.freshness}>
            {freshnessWords(lastWordOf(facts), clock)}
          </Caption>
          <Pill label={STATUS_WORDS[status]} tone={STATUS_TONES[status]} testID="status" />
        </Row>
        {isEarned ? (
          <Figure variant="hero" tone="accent" testID="outcome">
            Pass earned
          </Figure>
        ) : (
          <Figure variant="hero" tone={figureTone(standing)} testID="room-today">
            {money.amount(standing.room)}
          </Figure>
        )}
      </Touch>
      {!isEarned && (
        <Meter label="Room as a share of its limit" share={standing.roomShare} tone={figureTone(standing)} />
      )}
      {concern && <Prompt key={concern.kind} view={view} concern={concern} />}
      {deadline && (
        <Reminder
          words={
            isEarned
              ? `Ended ${dayName(deadline.date, clock)}. Confirm with the firm.`
              : concernWords(deadline, clock)
          }
        />
      )}
      {status === 'ok' && isMatchDue(facts) && <Reminder isQuiet words="Weekly match due" />}
      {standing.mayTrade ? <StopLevel view={view} /> : <Column style={styles.gap} />}
      <Tiles>
        <BufferTile view={view} />
        <HeadroomTile view={view} />
      </Tiles>
      <BalanceLine view={view} />
    </Column>
  );
}

/** A finished challenge has an outcome and final figures, and no room. */
export function FinalHero({ view }: { view: ChallengeProps }): ReactNode {
  const { challenge, standing, money } = view;
  return (
    <Column gap="sm">
      <Column>
        <Label tone="quiet">Outcome</Label>
        <Figure variant="hero" tone={outcomeTone(challenge)} testID="outcome">
          {statusName(challenge)}
        </Figure>
      </Column>
      <Tiles>
        <StatTile view={view} figure="balance" label="Final balance" value={money.amount(standing.balance)}>
          {money.signed(standing.profit)} on {money.plain(standing.startingBalance)}
        </StatTile>
        <HeadroomTile view={view} />
      </Tiles>
    </Column>
  );
}

const styles = StyleSheet.create({
  room: { marginBottom: space.xs },
  freshness: { marginLeft: 'auto' },
  level: { paddingVertical: space.sm },
  gap: { height: space.md },
  // Its target for a thumb already holds the gap to the curve.
  balance: { paddingHorizontal: space.xs, paddingVertical: space.sm, marginBottom: -space.md },
});
