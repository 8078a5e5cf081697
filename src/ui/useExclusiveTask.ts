import { useRef, useState } from 'react';

/**
 * Runs one task at a time, and drops a task that starts during another. Disabling the button is
 * not enough: a busy JavaScript thread receives both taps of a double tap before it renders.
 */
export function useExclusiveTask() {
  const isLocked = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runTask(task: () => Promise<unknown>): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsRunning(true);
    try {
      await task();
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runTask };
}
