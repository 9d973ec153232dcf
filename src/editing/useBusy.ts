import { useRef, useState } from 'react';

/** Runs one slow task at a time, and names the one that is running. */
export function useBusy<Name extends string>(): [
  Name | null,
  (name: Name, task: () => Promise<unknown>) => Promise<void>,
] {
  const [running, setRunning] = useState<Name | null>(null);
  // State alone would let a second tap through before the next render.
  const isRunning = useRef(false);

  async function run(name: Name, task: () => Promise<unknown>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setRunning(name);
    await task().finally(() => {
      isRunning.current = false;
      setRunning(null);
    });
  }
  return [running, run];
}
