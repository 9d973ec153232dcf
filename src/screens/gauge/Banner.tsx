import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/components/announce';
import { Button, Touch } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { Column, Row } from '@/components/layout';
import { Caption, Strong } from '@/components/Text';
import { dayName } from '@/format/dates';
import { hitSentence } from '@/format/statusWords';
import { LIMIT_NAMES } from '@/format/words';
import { hasEnded, statusOf } from '@/policy/status';
import { colours, space, tones } from '@/theme';

import type { Action } from './useActions';
import type { ChallengeProps } from '../shared/forChallenge';
import { openPage, statementHref } from '../shared/navigation';

interface Message {
  testID: string;
  icon: IconName;
  title: string;
  detail?: string;
  colour: string;
  isLight?: boolean;
  /** Opens its cause. */
  trace?(): void;
}

function warningFor({ standing, money }: ChallengeProps): Pick<Message, 'title' | 'detail'> {
  const { warnedBy, buffer, headroom } = standing;
  const amounts = warnedBy.map((limit) =>
    limit === 'daily' && buffer
      ? `${money.amount(buffer)} of buffer`
      : `${money.amount(headroom)} of headroom`,
  );
  const limits = warnedBy.map((limit) => `the ${LIMIT_NAMES[limit]}`);
  return { title: `Close to ${limits.join(' and ')}`, detail: `Only ${amounts.join(' and ')} left.` };
}

function messageFor(view: ChallengeProps): Message | null {
  const { challenge, standing, money, clock } = view;
  const { state, breachHit, start, lastDay } = standing;
  if (breachHit) {
    return {
      title: `Breached ${dayName(breachHit.date, clock)}`,
      detail: hitSentence(breachHit, money),
      trace: () => router.navigate(statementHref(challenge.id, breachHit.loggedOn, breachHit.statement)),
      testID: 'breach-banner',
      icon: 'x-octagon',
      colour: colours.breach,
    };
  }
  if (state === 'expired' && lastDay) {
    return {
      title: 'Time has run out',
      detail: `It ran from ${dayName(start, clock)} to ${dayName(lastDay, clock)}.`,
      trace: () => openPage(challenge.id, 'history'),
      testID: 'expired-banner',
      icon: 'clock',
      colour: colours.breach,
    };
  }
  if (challenge.status !== 'active') return null;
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
  if (statusOf(standing).status !== 'warning') return null;
  return { ...warningFor(view), testID: 'warning-banner', icon: 'alert-triangle', colour: tones.loss.text };
}

const PASS: Message = {
  title: 'Safe to request pass',
  testID: 'pass-banner',
  icon: 'check-circle',
  colour: tones.gain.text,
};

function Banner({ message, action }: { message: Message; action: Action | false }): ReactNode {
  useAnnouncement([message.title, message.detail].join('. '));
  const ink = message.isLight ? 'dark' : 'inverse';
  const words = (
    <Row gap="md">
      <Icon name={message.icon} tone={ink} size={22} />
      <Column grow>
        <Strong tone={ink}>{message.title}</Strong>
        {message.detail ? <Caption tone={ink}>{message.detail}</Caption> : null}
      </Column>
      {message.trace && <Icon name="chevron-right" tone={ink} />}
    </Row>
  );
  return (
    <Column
      gap="sm"
      testID={message.testID}
      role="alert"
      style={[styles.banner, { backgroundColor: message.colour }]}
    >
      {message.trace ? <Touch onPress={message.trace}>{words}</Touch> : words}
      {action && (
        <Button small kind="white" label={action.label} onPress={action.onPress} style={styles.button} />
      )}
    </Column>
  );
}

/** A danger comes first, then a pass that is safe. */
export function Banners({
  view,
  pass,
  fail,
}: {
  view: ChallengeProps;
  pass: Action | false;
  fail: Action;
}): ReactNode {
  const message = messageFor(view);
  return (
    <>
      {message && (
        <Banner
          message={message}
          action={view.challenge.status === 'active' && hasEnded(view.standing) && fail}
        />
      )}
      {pass && <Banner message={PASS} action={pass} />}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: -space.lg,
    marginTop: -space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  button: { alignSelf: 'flex-start', marginLeft: 34, marginBottom: space.xs },
});
