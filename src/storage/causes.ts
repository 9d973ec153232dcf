// What is wrong with a document, in a trader's words.
import type * as z from 'zod';

const RECORD_NAMES: Record<string, string> = {
  challenges: 'Challenge',
  entries: 'Logged day',
  checkpoints: 'Dashboard match',
  ledger: 'Ledger item',
};

const FIELD_NAMES: Record<string, string> = {
  challenges: 'Its list of challenges',
  entries: 'Its list of logged days',
  checkpoints: 'Its list of dashboard matches',
  ledger: 'Its list of payouts and costs',
  settings: 'Its settings',
  exportedAt: 'Its date',
  closedPnl: 'result',
  dayPnl: "day's result",
  openPnl: 'open P&L',
  consistencyPct: 'consistency',
  warningPct: 'warning threshold',
};

/** Takes the place of zod's own wording, wherever a field has no message of its own. */
export function plainProblem({ input }: z.core.$ZodRawIssue): string {
  return input === undefined ? 'Missing' : 'Damaged';
}

function nameOf(key: PropertyKey): string {
  return FIELD_NAMES[String(key)] ?? String(key).replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
}

export function causeOf({ path, input, message }: z.core.$ZodIssue): string {
  const [list, index, ...field] = path;
  const place =
    typeof index === 'number'
      ? [`${RECORD_NAMES[String(list)]} ${index + 1}`, ...field.map(nameOf)]
      : path.map(nameOf);
  const value =
    typeof input === 'string' || typeof input === 'number' ? ` (${String(input).slice(0, 30)})` : '';
  return `${place.join(', ')}${value}: ${message.replace(/\.$/, '')}.`;
}
