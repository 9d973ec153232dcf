import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Touch } from '@/components/Button';
import { Figure } from '@/components/Figure';
import { Row } from '@/components/layout';
import { Caption } from '@/components/Text';
import { addDays } from '@/domain/dates';
import { isSession, type Limit, stepSession } from '@/engine';
import { weekdayAndTime } from '@/format/dates';
import type { Explained } from '@/format/explanations';
import { opensAt } from '@/state/firmClock';
import { colours, radii, shadows, space, type Tone, tones } from '@/theme';

import { useExplain } from './useExplain';
import type { ChallengeProps } from '../shared/forChallenge';

export function Tiles({ children }: { children: ReactNode }): ReactNode {
  return <Row style={styles.tiles}>{children}</Row>;
}

interface StatTileProps {
  view: ChallengeProps;
  figure: Explained;
  label: string;
  value: string;
  tone?: Tone;
  setsRoom?: boolean;
  testID?: string;
  children: ReactNode;
}

export function StatTile({
  view,
  figure,
  label,
  value,
  tone,
  setsRoom,
  testID,
  children,
}: StatTileProps): ReactNode {
  return (
    <Touch {...useExplain(view, figure)} style={[styles.tile, setsRoom && styles.marked]}>
      {setsRoom && <Row role="img" aria-label="Sets the room" style={styles.pointer} />}
      <Caption>{label}</Caption>
      <Figure variant="heading" tone={tone} testID={testID}>
        {value}
      </Figure>
      <Caption>{children}</Caption>
    </Touch>
  );
}

/** Grey once trading has stopped, so that a leftover figure does not read as room. */
function lookOf(
  { challenge, standing }: ChallengeProps,
  limit: Limit,
): Pick<StatTileProps, 'tone' | 'setsRoom'> {
  if (!standing.mayTrade || challenge.status !== 'active') return { tone: 'quiet' };
  return {
    tone: standing.warnedBy.includes(limit) ? 'warning' : undefined,
    setsRoom: standing.limitedBy === limit,
  };
}

/** When the next session opens, on the phone's clock. Across a weekend it names the day. */
function nextSessionWords({ challenge: { rules }, standing, firmDate, clock }: ChallengeProps): string {
  const next = stepSession(rules, firmDate, 1);
  const [weekday, time] = weekdayAndTime(opensAt(rules, clock, next), clock);
  if (!isSession(rules, firmDate)) return `Opens ${weekday}\u00a0${time}`;
  const when = next === addDays(firmDate, 1) ? time : `${weekday}\u00a0${time}`;
  return `${standing.buffer ? 'Resets' : 'New day'} ${when}`;
}

export function BufferTile({ view }: { view: ChallengeProps }): ReactNode {
  const { buffer, breach, timeIsUp, room } = view.standing;
  const hasStopped = breach !== null || timeIsUp;
  return (
    <StatTile
      view={view}
      figure="buffer"
      label="Today's buffer"
      value={buffer ? view.money.amount(hasStopped && buffer.isPositive() ? room : buffer) : 'No daily limit'}
      {...(buffer ? lookOf(view, 'daily') : { tone: 'quiet' })}
      testID="daily-buffer"
    >
      {hasStopped ? 'Trading has stopped' : nextSessionWords(view)}
    </StatTile>
  );
}

export function HeadroomTile({ view }: { view: ChallengeProps }): ReactNode {
  const { challenge, standing, money } = view;
  const isTonights = challenge.status === 'active' && standing.floorUntilTonight;
  return (
    <StatTile
      view={view}
      figure="headroom"
      label="Drawdown headroom"
      value={money.amount(standing.headroom)}
      {...lookOf(view, 'drawdown')}
      testID="headroom"
    >
      Floor <Caption testID="floor">{money.level(standing.floor)}</Caption>
      {isTonights ? ' tonight' : ''}
    </StatTile>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    flex: 1,
    justifyContent: 'flex-start',
    paddingHorizontal: space.md - 2,
    paddingVertical: space.sm,
    borderRadius: radii.tile,
    borderWidth: 2,
    borderColor: colours.white,
    backgroundColor: colours.white,
    boxShadow: shadows.card,
  },
  marked: { borderColor: tones.accent.fill },
  // A notch that points up at the room, so that the mark is a shape as well as a colour.
  pointer: {
    position: 'absolute',
    top: -7,
    left: space.xl,
    width: 11,
    height: 11,
    borderTopWidth: 2,
    borderLeftWidth: 2,
    borderTopLeftRadius: 3,
    borderColor: tones.accent.fill,
    backgroundColor: colours.white,
    transform: [{ rotate: '45deg' }],
  },
});
