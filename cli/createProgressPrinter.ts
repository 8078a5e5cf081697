const PRINT_INTERVAL_MS = 2_000;

/** Prints the start of each step at once, and its progress at intervals, so that logs stay short. */
export function createProgressPrinter(printLine: (line: string) => void, getTimeMs: () => number) {
  let previous = { step: '', timeMs: 0 };
  return (step: string, status: string): void => {
    const timeMs = getTimeMs();
    if (step !== previous.step || timeMs - previous.timeMs >= PRINT_INTERVAL_MS) {
      printLine(`${step}: ${status}`);
      previous = { step, timeMs };
    }
  };
}
