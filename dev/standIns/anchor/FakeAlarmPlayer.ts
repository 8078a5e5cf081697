import type { AlarmPlayer } from '../../../src/services/AnchorServices';

export class FakeAlarmPlayer implements AlarmPlayer {
  isSounding = false;
  isSoundMissing = false;
  /** Null simulates Android. */
  volume: number | null = 1;

  async loadSound(): Promise<void> {
    if (this.isSoundMissing) {
      throw new Error('resource not found');
    }
  }

  startAlarm(): void {
    this.isSounding = true;
  }

  stopAlarm(): void {
    this.isSounding = false;
  }

  async getVolume(): Promise<number | null> {
    return this.volume;
  }
}
