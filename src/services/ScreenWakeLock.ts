export interface ScreenWakeLock {
  setEnabled(isEnabled: boolean): void;
}
