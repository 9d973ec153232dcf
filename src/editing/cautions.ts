import type { Question } from '@/components/Dialog';
import type { Problems } from '@/input/fieldReader';

/** Save is pinned, so a caution may be out of sight when it is tapped. */
export function questionAbout(cautions: Problems<string> | string[]): Question | null {
  const message = Object.values(cautions).filter(Boolean).join('\n\n');
  return message ? { title: 'Is this right?', message, yes: 'Save anyway', no: 'Keep editing' } : null;
}
