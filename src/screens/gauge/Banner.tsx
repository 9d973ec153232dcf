import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/Text';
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
  isLight?: boolean;
  /** The challenge cannot go on. */
  isFinal?: boolean;
}

function warningFor({ warnedBy, buffer, headroom }: Standing): Pick<Message, 'title' | 'detail'> {
  const left = warnedBy.map((limit) =>
    limit === 'daily' && buffer ? `${money(buffer)} of buffer` : `${money(headroom)} of headroom`,
  );
  const limits = warnedBy.map((limit) => `the ${LIMIT_NAMES[limit]}`);
  return { title: `Close to ${limits.join(' and ')}`, detail: `Only ${left.join(' and ')} left.` };
}

function messageFor(standing: Standing, now: Date): Message | null {
  const { state, breach, lastDay } = standing;
  if (breach) {
    const words = {
      title: `Breached ${dayName(breach.date, now)}`,
      detail: `You hit the ${LIMIT_NAMES[breach.rule]}.`,
    };
    return { ...words, testID: 'breach-banner', icon: 'x-octagon', colour: colours.breach, isFinal: true };
  }
  if (state === 'expired' && lastDay) {
    const words = { title: 'Time has run out', detail: `It ended ${dayName(lastDay, now)}.` };
    return { ...words, testID: 'expired-banner', icon: 'clock', colour: colours.breach, isFinal: true };
  }
  if (state === 'paused') {
    const words = { title: 'Done for today', detail: 'You hit the daily loss limit.' };
    return {
      ...words,
      testID: 'pause-banner',
      icon: 'pause-circle',
      colour: tones.warning.fill,
      isLight: true,
    };
  }
  if (state !== 'warning') return null;
  return {
    ...warningFor(standing),
    testID: 'warning-banner',
    icon: 'alert-triangle',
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

  const ink = message.isLight ? undefined : 'inverse';
  const offersFailing = isLive && message.isFinal;
  return (
    <Row
      gap="md"
      testID={message.testID}
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: message.colour }]}
    >
      <Icon name={message.icon} tone={ink} size={22} />
      <Column grow>
        <Text variant="strong" tone={ink}>
          {message.title}
        </Text>
        <Text variant="caption" tone={ink}>
          {message.detail}
        </Text>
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
