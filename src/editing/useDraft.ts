import { useReducer } from 'react';

export type Edit<Draft> = (changes: Partial<Draft>) => void;

/** What a form holds, and a way to change any part of it. */
export function useDraft<Draft>(initial: () => Draft): [Draft, Edit<Draft>] {
  return useReducer(
    (draft: Draft, changes: Partial<Draft>) => ({ ...draft, ...changes }),
    undefined,
    initial,
  );
}
