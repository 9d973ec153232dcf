import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/components/announce';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/layout';
import { Appear } from '@/components/motion';
import { Caption, Text } from '@/components/Text';
import { useSave } from '@/editing/useSave';
import { dayOn } from '@/engine';
import { dayName } from '@/format/dates';
import { concernWords } from '@/format/statusWords';
import { type Concern, idleDaysMatter, isRoutine } from '@/policy/status';
import { confirmIdle } from '@/state/changes';
import { radii, space, tones } from '@/theme';

import type { ChallengeProps } from '../shared/forChallenge';
import { openPage } from '../shared/navigation';

interface Remedies {
  detail?: string;
  actions: Record<string, () => void>;
}

function remediesFor({ kind, date, count }: Concern, view: ChallengeProps, sayIdle: () => void): Remedies {
  const { id } = view.challenge;
  const day = dayName(date, view.clock);
  const open = (): void => openPage(id, dayOn(view.standing, date)?.entry ? 'log' : 'match', { date });
  const match = (): void => openPage(id, 'match');
  switch (kind) {
    case 'unlogged':
      return {
        detail: count === 1 ? day : `From ${day}`,
        actions: {
          [count === 1 ? 'Log it' : 'Log them']: () => openPage(id, 'log', { date, catchUp: 'yes' }),
          ...(idleDaysMatter(view.challenge.rules, view.standing)
            ? { 'Match instead': match }
            : { "I didn't trade": sayIdle }),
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
    case 'hitAtReset':
      return { detail: 'Close or cut it before then.', actions: { 'Update today': open } };
    case 'idle':
      return { detail: `You had to trade by ${day}.`, actions: { 'It is open: match it': match } };
    case 'passEarned':
    case 'lastDay':
    case 'tradeBy':
      return { actions: {} };
  }
}

/** The most serious concern, with its remedy. One that is part of a trader's routine is only a line. */
export function Prompt({ view, concern }: { view: ChallengeProps; concern: Concern }): ReactNode {
  const { challenge, firmDate, clock } = view;
  const save = useSave();
  const words = concernWords(concern, clock);
  useAnnouncement(words);

  if (isRoutine(concern, challenge.rules, clock)) {
    const day = dayName(concern.date, clock);
    const lines: Partial<Record<Concern['kind'], string>> = {
      unlogged: `${day} is still to log`,
      passEarned: `Ended ${day}. Confirm with the firm.`,
    };
    return (
      <Row gap="xs" style={styles.line}>
        <Icon name="clock" tone="warning" size={15} />
        <Text variant="label" tone="warning">
          {lines[concern.kind] ?? words}
        </Text>
      </Row>
    );
  }

  const { detail, actions } = remediesFor(
    concern,
    view,
    () => void save(confirmIdle(challenge.id, firmDate)),
  );
  return (
    <Appear testID="prompt" style={styles.prompt}>
      <Column>
        <Text variant="strong" tone="warning">
          {words}
        </Text>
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
