/** Short foreground signals for speeding and for entering a closed area. */
export interface WarningFeedback {
  vibrateOnce(): void;
  playSound(): void;
}
