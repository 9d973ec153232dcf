import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Touch } from '@/components/Button';
import { Figure } from '@/components/Figure';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/layout';
import { Meter } from '@/components/Meter';
import { Pill } from '@/components/Pill';
import { Caption, Text } from '@/components/Text';
import type { Plan } from '@/domain/plan';
import type { Standing } from '@/engine';
import { dayName } from '@/format/dates';
import { money, plainMoney, signedMoney } from '@/format/money';
import { counted, LIMIT_NAMES, statusName } from '@/format/words';
import { radii, space, tones } from '@/theme';

import type { ChallengeProps } from '../shared/forChallenge';
import { openPage } from '../shared/navigation';
import { outcomeTone, STATE_LOOKS } from '../shared/stateLook';
import { BufferTile, HeadroomTile, StatTile, Tiles } from './Tiles';

function roomReason({ state, timeIsUp, limitedBy }: Standing, { touchBreaches }: Plan): string {
  if (state === 'breached') return 'A breach is permanent, so there is no room.';
  if (timeIsUp) return 'The time limit has ended, so there is no room.';
  if (state === 'paused') return 'Set by the daily loss limit, until the day resets.';
  return `Set by the ${LIMIT_NAMES[limitedBy]}.${touchBreaches ? ' Touching it counts as a hit.' : ''}`;
}

function loggedTo({ days }: Standing, now: Date): string {
  const last = days.at(-1);
  return last ? `logged to ${dayName(last.date, now)}` : 'nothing logged yet';
}

function BestCaseLink({ challenge, standing }: ChallengeProps): ReactNode {
  const missing = standing.doubts.filter(({ reason }) => reason === 'noPeak').length;
  return (
    <Touch
      role="link"
      onPress={() => openPage(challenge.id, 'history', { only: 'noPeak' })}
      style={styles.bestCase}
    >
      <Row>
        <Column grow>
          <Caption tone="warning">
            Best case: the equity peak is missing on {counted(missing, 'day')}, so your real floor may be
            higher.
          </Caption>
        </Column>
        <Icon name="chevron-right" tone="warning" size={18} />
      </Row>
    </Touch>
  );
}

export function LiveHero(props: ChallengeProps): ReactNode {
  const { challenge, standing, now } = props;
  const { word, tone } = STATE_LOOKS[standing.state];
  const followsPeak = challenge.rules.drawdownType === 'intradayTrailing' && !standing.floorLocked;

  return (
    <Column gap="sm">
      <Column>
        <Row wrap>
          <Text variant="label" tone="quiet" style={styles.label}>
            Room left today
          </Text>
          {standing.floorIsBestCase && <Pill label="Best case" tone="warning" />}
          <Pill label={word} tone={tone} />
        </Row>
        <Figure variant="hero" tone={tone} testID="room-today">
          {money(standing.room)}
        </Figure>
      </Column>
      <Meter label="Room as a share of its limit" share={standing.roomShare} tone={tone} />
      <Text variant="label">{roomReason(standing, challenge.rules)}</Text>
      <Tiles>
        <BufferTile standing={standing} />
        <HeadroomTile standing={standing} />
      </Tiles>
      <Caption>
        Balance {money(standing.balance)}, {loggedTo(standing, now)}. Closed trades only: subtract any open
        loss.
        {standing.floorLocked && ' The floor has locked.'}
        {followsPeak &&
          " The floor follows the day's highest equity, so open profit that you give back uses room too."}
      </Caption>
      {standing.floorIsBestCase && <BestCaseLink {...props} />}
    </Column>
  );
}

/** A finished challenge has an outcome and final figures, and no room. */
export function FinalHero({ challenge, standing, now }: ChallengeProps): ReactNode {
  return (
    <Column gap="sm">
      <Column>
        <Text variant="label" tone="quiet">
          Outcome
        </Text>
        <Figure variant="hero" tone={outcomeTone(challenge)} testID="outcome">
          {statusName(challenge)}
        </Figure>
      </Column>
      <Tiles>
        <StatTile label="Final balance" value={money(standing.balance)}>
          {signedMoney(standing.net)} on {plainMoney(challenge.rules.accountSize)}
        </StatTile>
        <HeadroomTile standing={standing} />
      </Tiles>
      <Caption>Final figures, {loggedTo(standing, now)}.</Caption>
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { marginRight: 'auto' },
  bestCase: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.tile,
    backgroundColor: tones.warning.wash,
  },
});
