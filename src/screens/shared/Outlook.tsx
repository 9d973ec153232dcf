import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Figure } from '@/components/Figure';
import { Card, Column, Row } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { Pill } from '@/components/Pill';
import { Caption, Label } from '@/components/Text';
import type { Standing } from '@/engine';
import { dayName } from '@/format/dates';
import { hitSentence, statusInWords } from '@/format/statusWords';
import { statusOf } from '@/policy/status';
import { fonts, type Tone } from '@/theme';

import type { ChallengeProps } from './forChallenge';
import { figureTone, STATUS_TONES } from './tones';

function Cell({ text, tone, isAfter }: { text: string; tone?: Tone; isAfter?: boolean }): ReactNode {
  return (
    <Column grow>
      <Figure
        variant={isAfter ? 'strong' : 'label'}
        tone={tone}
        style={isAfter ? styles.right : styles.before}
      >
        {text}
      </Figure>
    </Column>
  );
}

function Line({
  label,
  now,
  after,
  tone,
}: {
  label: string;
  now: string;
  after: string | null;
  tone?: Tone;
}): ReactNode {
  return (
    <Row accessible>
      <Label style={styles.label}>{label}</Label>
      <Cell text={now} tone="quiet" />
      <Cell isAfter text={after ?? '…'} tone={after ? tone : 'quiet'} />
    </Row>
  );
}

function Headings(): ReactNode {
  return (
    <Row>
      <Column style={styles.label} />
      {['Now', 'After'].map((heading) => (
        <Column grow key={heading}>
          <Caption style={styles.right}>{heading}</Caption>
        </Column>
      ))}
    </Row>
  );
}

interface OutlookProps {
  view: Pick<ChallengeProps, 'challenge' | 'standing' | 'money' | 'clock'>;
  /** Null until the form's figures are sound. */
  after: Standing | null;
  children?: ReactNode;
}

/** A form's result, shown before it is saved. */
export function Outlook({ view, after, children }: OutlookProps): ReactNode {
  const { challenge, standing, money, clock } = view;
  const isLive = challenge.status === 'active';
  const { status, concern, deadline } = statusOf(after ?? standing);
  const hit = after?.breachHit;
  return (
    <Card gap="sm" testID="live-card">
      <Headings />
      <Line
        label="Balance"
        now={money.amount(standing.balance)}
        after={after && money.amount(after.balance)}
      />
      <Line label="Floor" now={money.level(standing.floor)} after={after && money.level(after.floor)} />
      {isLive && (
        <Line
          label="Room today"
          now={money.amount(standing.room)}
          after={after && money.amount(after.room)}
          tone={figureTone(after ?? standing)}
        />
      )}
      {after && isLive && !hit && status !== 'ok' && (
        <Row style={styles.status}>
          <Pill label={statusInWords(status, concern ?? deadline, clock)} tone={STATUS_TONES[status]} />
        </Row>
      )}
      {hit && (
        <Notice
          tone="loss"
          icon="x-octagon"
          text={`Breach on ${dayName(hit.date, clock)}. ${hitSentence(hit, money)}`}
        />
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { width: '28%' },
  right: { textAlign: 'right' },
  before: { textAlign: 'right', fontFamily: fonts.regular },
  status: { justifyContent: 'flex-end' },
});
