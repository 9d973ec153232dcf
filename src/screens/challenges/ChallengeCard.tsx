import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Touch } from '@/components/Button';
import { Figure } from '@/components/Figure';
import { Card, Column, Row } from '@/components/layout';
import { Meter } from '@/components/Meter';
import { Caption, Label, Strong } from '@/components/Text';
import { FirmTile } from '@/components/Tile';
import type { Clock } from '@/domain/clock';
import type { Standing } from '@/engine';
import { dayName } from '@/format/dates';
import { type Money, moneyIn } from '@/format/money';
import { nameOf } from '@/format/names';
import { concernWords, freshnessWords, STATUS_WORDS } from '@/format/statusWords';
import { dotted, statusName } from '@/format/words';
import { lastWordOf } from '@/policy/freshness';
import { hasEnded, statusOf } from '@/policy/status';
import type { ChallengeView } from '@/state/selectors';
import { fonts, space, type Tone, tones } from '@/theme';

import { gaugeHref } from '../shared/navigation';
import { figureTone, outcomeTone, STATUS_TONES } from '../shared/tones';

interface Summary {
  label: string;
  amount: string;
  amountTone?: Tone;
  words: string;
  tone: Tone;
  freshness?: string;
  aside: string;
  concerns?: string;
}

/** A buffer must not read as a second answer: not beside a nearer floor, nor once trading has stopped. */
function bufferWords({ buffer, headroom, mayTrade }: Standing, money: Money): string {
  if (!mayTrade) return '';
  if (!buffer) return 'No daily limit';
  return headroom.lt(buffer)
    ? `Floor is nearer than the ${money.plain(buffer)} buffer`
    : `Buffer ${money.amount(buffer)}`;
}

function summaryOf({ challenge, facts, standing }: ChallengeView, clock: Clock): Summary {
  const money = moneyIn(challenge.currency);
  const { status, concern, deadline, isPassSafe } = statusOf(standing);
  const isLive = challenge.status === 'active';
  if (!isLive || deadline?.kind === 'passEarned') {
    return {
      label: 'Final balance',
      amount: money.amount(standing.balance),
      words: isLive ? 'Pass earned' : statusName(challenge),
      tone: isLive ? 'accent' : outcomeTone(challenge),
      aside: `From ${dayName(standing.start, clock)}`,
    };
  }

  const { room, breach } = standing;
  const isSafe = isPassSafe && status !== 'warning';
  const words = isSafe ? 'Safe to pass' : STATUS_WORDS[status];
  return {
    label: 'Room today',
    amount: money.amount(room),
    amountTone: figureTone(standing),
    words: breach ? `${words} ${dayName(breach.date, clock)}` : words,
    tone: isSafe ? 'gain' : STATUS_TONES[status],
    freshness: hasEnded(standing) ? undefined : freshnessWords(lastWordOf(facts), clock),
    aside: bufferWords(standing, money),
    concerns: dotted(concern && concernWords(concern, clock), deadline && concernWords(deadline, clock)),
  };
}

interface ChallengeCardProps {
  view: ChallengeView;
  clock: Clock;
}

export function ChallengeCard({ view, clock }: ChallengeCardProps): ReactNode {
  const { challenge, standing } = view;
  // With large text the figure no longer fits beside the names, and drops below them.
  const { fontScale } = useWindowDimensions();
  const { label, amount, amountTone, words, tone, freshness, aside, concerns } = summaryOf(view, clock);
  const { title, brief } = nameOf(challenge);

  return (
    <Touch testID="challenge-card" onPress={() => router.navigate(gaugeHref(challenge.id))}>
      <Card gap="sm" style={styles.card}>
        <View style={[styles.band, { backgroundColor: tones[tone].fill }]} />
        <Row wrap>
          <FirmTile name={challenge.firmName} />
          <Column style={[styles.names, { flexBasis: 136 * fontScale }]}>
            <Strong numberOfLines={2}>{title}</Strong>
            {brief ? <Caption numberOfLines={2}>{brief}</Caption> : null}
          </Column>
          <Column style={[styles.figure, { flexBasis: 80 * fontScale }]}>
            <Figure variant="heading" tone={amountTone} style={styles.right}>
              {amount}
            </Figure>
            <Caption style={styles.right}>{label}</Caption>
          </Column>
        </Row>
        {amountTone && (
          <Meter isThin label="Room as a share of its limit" share={standing.roomShare} tone={amountTone} />
        )}
        <Row wrap spread>
          <Label tone={tone} style={styles.status}>
            {words}
            {freshness ? <Caption>{` · ${freshness}`}</Caption> : null}
          </Label>
          <Caption>{aside}</Caption>
        </Row>
        {concerns ? (
          <Label tone="warning" style={styles.concerns}>
            {concerns}
          </Label>
        ) : null}
      </Card>
    </Touch>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  band: {
    position: 'absolute',
    left: 0,
    top: space.lg,
    bottom: space.lg,
    width: 5,
    borderTopRightRadius: 4,
    borderBottomRightRadius: 4,
  },
  names: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  figure: { flexGrow: 3, flexShrink: 1, minWidth: 0 },
  right: { textAlign: 'right' },
  concerns: { marginTop: -space.sm },
  status: { fontFamily: fonts.semibold },
});
