import type { BackgroundService } from '../../../src/services/AnchorServices';

export class FakeBackgroundService implements BackgroundService {
  isRunning = false;
  isRefused = false;
  startCount = 0;
  /** A start settles only after this promise, which simulates a slow system. */
  startDelay: Promise<void> = Promise.resolve();

  async startService(): Promise<void> {
    this.startCount += 1;
    this.isRunning = !this.isRefused;
    await this.startDelay;
    if (this.isRefused) {
      throw new Error('ForegroundServiceStartNotAllowedException');
    }
  }

  async stopService(): Promise<void> {
    this.isRunning = false;
  }
}
