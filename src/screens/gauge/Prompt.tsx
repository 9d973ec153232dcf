import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/components/announce';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/layout';
import { Appear } from '@/components/motion';
import { Caption, Label, Strong } from '@/components/Text';
import { idleProposal } from '@/editing/idleDays';
import { useAskAndSave } from '@/editing/useSave';
import { dayOn } from '@/engine';
import { dayName } from '@/format/dates';
import { concernWords } from '@/format/statusWords';
import { hasJustEnded } from '@/policy/dayChoice';
import type { Concern } from '@/policy/status';
import { radii, space, tones } from '@/theme';

import type { ChallengeProps } from '../shared/forChallenge';
import { openPage, statementHref } from '../shared/navigation';

interface Remedies {
  detail?: string;
  actions: Record<string, () => void>;
}

function remediesFor({ kind, date, count }: Concern, view: ChallengeProps, sayIdle: () => void): Remedies {
  const { id } = view.challenge;
  const day = dayName(date, view.clock);
  const walked = dayOn(view.standing, date);
  const lastWord = walked?.statements.at(-1);
  const open = (): void => lastWord && router.navigate(statementHref(id, date, lastWord));
  const log = (): void => openPage(id, 'log', { date });
  const match = (): void => openPage(id, 'match');
  switch (kind) {
    case 'unlogged':
      return {
        detail: `${count === 1 ? day : `From ${day}`}${walked ? ', after the match' : ''}`,
        actions: {
          [count === 1 ? 'Log it' : 'Log them']: () => openPage(id, 'log', { date, catchUp: 'yes' }),
          "I didn't trade": sayIdle,
        },
      };
    case 'noPeak':
      return {
        actions: {
          ...(count === 1
            ? { 'Add it': open }
            : { 'Add them': () => openPage(id, 'history', { only: 'noPeak' }) }),
          'Match the floor': match,
        },
      };
    case 'noFloor':
    case 'low':
      return { actions: { 'Open it': open, 'Match the floor': match } };
    case 'future':
      return { actions: { 'Open it': open } };
    case 'futureIdle':
      return { detail: 'That is in the future.', actions: { 'Open it': () => openPage(id, 'history') } };
    case 'hitAtReset':
      return { detail: 'Close or cut it before then.', actions: { 'Update today': log } };
    case 'atReset':
      return {
        detail: `Say what was open as ${day} ended.`,
        actions: { 'Log it': log, 'Match instead': match },
      };
    case 'payout':
      return { actions: { 'It has left: match it': match } };
    case 'idle':
      return { detail: `You had to trade by ${day}.`, actions: { 'It is open: match it': match } };
    default:
      return { actions: { 'Match now': match } };
  }
}

/** What is part of a trader's routine is only a line. */
export function Reminder({ words, isQuiet }: { words: string; isQuiet?: boolean }): ReactNode {
  useAnnouncement(isQuiet ? null : words);
  const tone = isQuiet ? 'quiet' : 'warning';
  return (
    <Row gap="xs" style={styles.line}>
      <Icon name="clock" tone={tone} size={15} />
      <Label tone={tone}>{words}</Label>
    </Row>
  );
}

/** The most serious concern, with its remedy. */
export function Prompt({ view, concern }: { view: ChallengeProps; concern: Concern }): ReactNode {
  const { challenge, clock } = view;
  const askAndSave = useAskAndSave();
  const words = concernWords(concern, clock);
  const isRoutine = concern.kind === 'unlogged' && hasJustEnded(challenge.rules, clock, concern.date);
  useAnnouncement(isRoutine ? null : words);
  if (isRoutine) return <Reminder words={`${dayName(concern.date, clock)} is still to log`} />;

  const { detail, actions } = remediesFor(concern, view, () => void askAndSave(idleProposal([view], clock)));
  return (
    <Appear testID="prompt" style={styles.prompt}>
      <Column>
        <Strong tone="warning">{words}</Strong>
        {detail ? <Caption tone="warning">{detail}</Caption> : null}
      </Column>
      <Row wrap>
        {Object.entries(actions).map(([label, onPress]) => (
          <Button key={label} small kind="white" label={label} onPress={onPress} style={styles.action} />
        ))}
      </Row>
    </Appear>
  );
}

const styles = StyleSheet.create({
  line: { marginTop: space.md },
  prompt: {
    marginTop: space.md,
    padding: space.md,
    gap: space.sm,
    borderRadius: radii.card,
    backgroundColor: tones.warning.wash,
  },
  action: { flexGrow: 1, minWidth: '45%' },
});
