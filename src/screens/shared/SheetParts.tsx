// What Log day and Match dashboard have in common.
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ChoiceField, YES_OR_NO } from '@/components/form/ChoiceField';
import { Row } from '@/components/layout';
import { Label } from '@/components/Text';
import type { Standing } from '@/engine';
import type { Money } from '@/format/money';
import { STATUS_WORDS } from '@/format/statusWords';
import { dotted, LIMIT_NAMES } from '@/format/words';
import type { Dispute } from '@/policy/asking';
import { statusOf } from '@/policy/status';

import { figureTone } from './tones';

interface YesOrNoProps {
  value: boolean | undefined;
  problem?: string;
  onChoose(value: boolean): void;
}

export function HoldingField(props: YesOrNoProps): ReactNode {
  return <ChoiceField fills label="Do you hold trades overnight?" options={YES_OR_NO} {...props} />;
}

export function DisputeField({
  dispute,
  money,
  ...field
}: YesOrNoProps & { dispute: Dispute; money: Money }): ReactNode {
  const point =
    'hit' in dispute ? `hit the ${LIMIT_NAMES[dispute.hit.rule]}` : `reach ${money.amount(dispute.high)}`;
  return (
    <ChoiceField fills label={`Did the account really ${point} earlier?`} options={YES_OR_NO} {...field} />
  );
}

/** A likely answer, in one tap. */
export function Offer(props: { label: string; onPress(): void }): ReactNode {
  return (
    <Row>
      <Button small kind="soft" {...props} />
    </Row>
  );
}

interface RoomAfterProps {
  after: Standing | null | undefined;
  /** What the sheet still needs, once there is an amount. */
  lacks: string | false | undefined;
  /** What it would do to other accounts. */
  alarm?: string;
  money: Money;
}

/** The result in one line, for the footer: an open keypad hides the rest. */
export function RoomAfter({ after, lacks, alarm, money }: RoomAfterProps): ReactNode {
  const status = after && statusOf(after).status;
  const room = status ? dotted(money.plain(after.room), status !== 'ok' && STATUS_WORDS[status]) : '…';
  return (
    <Label
      tone={alarm && !lacks ? 'loss' : after && !lacks ? figureTone(after) : 'quiet'}
      testID="room-after"
      numberOfLines={1}
      maxFontSizeMultiplier={1.4}
      style={{ textAlign: 'center' }}
    >
      {lacks || dotted(`Room after: ${room}`, alarm)}
    </Label>
  );
}
