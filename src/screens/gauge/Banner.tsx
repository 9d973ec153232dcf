import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { Column, Row } from '@/components/layout';
import { Caption, Text } from '@/components/Text';
import type { Standing } from '@/engine';
import { dayName } from '@/format/dates';
import { money } from '@/format/money';
import { LIMIT_NAMES } from '@/format/words';
import { colours, space, tones } from '@/theme';

import type { ChallengeProps } from '../shared/forChallenge';

interface Message {
  testID: string;
  icon: IconName;
  title: string;
  detail: string;
  colour: string;
  isFinal?: boolean;
}

function messageFor(standing: Standing, now: Date): Message | null {
  const { state, breach, lastDay, warnedBy, buffer, headroom } = standing;
  if (breach) {
    const detail = `The ${LIMIT_NAMES[breach.rule]} was hit on ${dayName(breach.date, now)}.`;
    return {
      testID: 'breach-banner',
      icon: 'x-octagon',
      title: 'Breached',
      detail,
      colour: colours.breach,
      isFinal: true,
    };
  }
  if (state === 'expired' && lastDay) {
    const detail = `The last day was ${dayName(lastDay, now)}.`;
    return {
      testID: 'expired-banner',
      icon: 'clock',
      title: 'Time has run out',
      detail,
      colour: colours.breach,
      isFinal: true,
    };
  }
  if (state === 'paused') {
    const detail = 'You hit the daily loss limit. The account is still open.';
    return {
      testID: 'pause-banner',
      icon: 'pause-circle',
      title: 'Done for today',
      detail,
      colour: tones.warning.text,
    };
  }
  if (state !== 'warning') return null;

  const left = warnedBy.map(
    (limit) => `${money((limit === 'daily' && buffer) || headroom)} to the ${LIMIT_NAMES[limit]}`,
  );
  const [onlyLimit] = warnedBy.length === 1 ? warnedBy : [];
  const title = onlyLimit ? `Close to the ${LIMIT_NAMES[onlyLimit]}` : 'Close to both limits';
  return {
    testID: 'warning-banner',
    icon: 'alert-triangle',
    title,
    detail: `${left.join(', ')}.`,
    colour: tones.loss.text,
  };
}

export function Banner({
  challenge,
  standing,
  now,
  onMarkFailed,
}: ChallengeProps & { onMarkFailed(): void }): ReactNode {
  const isLive = challenge.status === 'active';
  const message = messageFor(standing, now);
  if (!message || !(isLive || message.isFinal)) return null;

  const offersFailing = isLive && message.isFinal;
  return (
    <Row
      gap="md"
      testID={message.testID}
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: message.colour }]}
    >
      <Icon name={message.icon} tone="inverse" size={22} />
      <Column grow>
        <Text variant="strong" tone="inverse">
          {message.title}
        </Text>
        <Caption tone="inverse">{message.detail}</Caption>
      </Column>
      {offersFailing && (
        <Button small kind="white" label="Mark failed" onPress={onMarkFailed} style={styles.button} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: -space.lg,
    marginTop: -space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  button: { maxWidth: '40%', paddingHorizontal: space.md },
});
