import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { Caption } from '@/components/Text';
import type { Clock } from '@/domain/clock';
import { daysBetween } from '@/domain/dates';
import { calendarDate } from '@/format/dates';
import type { FirmPreset } from '@/presets';

const FRESH_FOR_DAYS = 90;

export function Verification({ firm, clock }: { firm: FirmPreset; clock: Clock }): ReactNode {
  return (
    <>
      <Caption>
        Verified on {calendarDate(firm.verifiedOn)} against {firm.evidence}. Not checked on the firm’s live
        site.
      </Caption>
      {daysBetween(firm.verifiedOn, clock.date) > FRESH_FOR_DAYS && (
        <Notice
          tone="warning"
          icon="clock"
          text={`That is over ${FRESH_FOR_DAYS} days ago: the rules may have changed.`}
        />
      )}
    </>
  );
}
