import type { CancelTimer, Clock } from '../../src/services/Clock';

interface Timer {
  callback: () => void;
  dueTimeMs: number;
  intervalMs: number | null;
}

/** A clock that moves only when told to. */
export class ManualClock implements Clock {
  private monotonicTimeMs = 0;
  private wallOffsetMs: number;
  private readonly timers = new Set<Timer>();

  constructor(wallTimeMs: number) {
    this.wallOffsetMs = wallTimeMs;
  }

  getWallTimeMs(): number {
    return this.monotonicTimeMs + this.wallOffsetMs;
  }

  getMonotonicTimeMs(): number {
    return this.monotonicTimeMs;
  }

  startTimeout(callback: () => void, delayMs: number): CancelTimer {
    return this.addTimer({ callback, dueTimeMs: this.monotonicTimeMs + delayMs, intervalMs: null });
  }

  startInterval(callback: () => void, intervalMs: number): CancelTimer {
    return this.addTimer({ callback, dueTimeMs: this.monotonicTimeMs + intervalMs, intervalMs });
  }

  /** Makes the wall clock jump. Monotonic time and timers are unaffected. */
  setWallTime(wallTimeMs: number): void {
    this.wallOffsetMs = wallTimeMs - this.monotonicTimeMs;
  }

  /** Moves both clocks, and fires the timers that fall due in their order. */
  advanceTime(durationMs: number): void {
    const endTimeMs = this.monotonicTimeMs + durationMs;
    for (let timer = this.findDueTimer(endTimeMs); timer; timer = this.findDueTimer(endTimeMs)) {
      this.monotonicTimeMs = Math.max(this.monotonicTimeMs, timer.dueTimeMs);
      if (timer.intervalMs === null) {
        this.timers.delete(timer);
      } else {
        timer.dueTimeMs += timer.intervalMs;
      }
      timer.callback();
    }
    this.monotonicTimeMs = endTimeMs;
  }

  private addTimer(timer: Timer): CancelTimer {
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  private findDueTimer(endTimeMs: number): Timer | undefined {
    return [...this.timers]
      .filter((timer) => timer.dueTimeMs <= endTimeMs)
      .sort((first, second) => first.dueTimeMs - second.dueTimeMs)[0];
  }
}
