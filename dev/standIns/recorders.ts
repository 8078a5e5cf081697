import type { CrashReporter, ErrorCode } from '../../src/services/CrashReporter';
import type { ExternalApps } from '../../src/services/ExternalApps';
import type { ScreenWakeLock } from '../../src/services/ScreenWakeLock';
import type { WarningFeedback } from '../../src/services/WarningFeedback';

export class CrashRecorder implements CrashReporter {
  readonly errorCodes: ErrorCode[] = [];

  reportError(code: ErrorCode): void {
    this.errorCodes.push(code);
  }
}

export class WarningFeedbackRecorder implements WarningFeedback {
  vibrationCount = 0;
  soundCount = 0;

  vibrateOnce(): void {
    this.vibrationCount += 1;
  }

  playSound(): void {
    this.soundCount += 1;
  }
}

export class WakeLockRecorder implements ScreenWakeLock {
  isEnabled = false;

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
  }
}

export class ExternalAppsRecorder implements ExternalApps {
  hasTelephony = true;
  readonly calledNumbers: string[] = [];
  readonly openedUrls: string[] = [];
  clipboardText: string | null = null;

  async canPlaceCalls(): Promise<boolean> {
    return this.hasTelephony;
  }

  async placeCall(phoneNumber: string): Promise<boolean> {
    if (this.hasTelephony) {
      this.calledNumbers.push(phoneNumber);
    }
    return this.hasTelephony;
  }

  async openWebsite(url: string): Promise<boolean> {
    this.openedUrls.push(url);
    return true;
  }

  copyText(text: string): void {
    this.clipboardText = text;
  }
}
