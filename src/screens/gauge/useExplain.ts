import { useAsk } from '@/components/Dialog';
import { type Explained, EXPLAINERS } from '@/format/explanations';

import type { ChallengeProps } from '../shared/forChallenge';

/** The props that make a figure explain itself on a tap. */
export function useExplain(
  view: ChallengeProps,
  figure: Explained,
): { accessibilityHint: string; onPress(): void } {
  const ask = useAsk();
  return {
    accessibilityHint: 'Explains this figure',
    onPress() {
      const { title, sums, notes } = EXPLAINERS[figure]({ ...view, rules: view.challenge.rules });
      void ask({ title, message: [...sums, ...notes].join('\n\n'), yes: 'Got it' });
    },
  };
}
