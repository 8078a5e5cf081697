/** Passes a number, link or text to another app. */
export interface ExternalApps {
  /** False on a device without telephony, such as most tablets. Rejects if the check fails. */
  canPlaceCalls(): Promise<boolean>;
  /** Resolves to false if the dialler did not open. */
  placeCall(phoneNumber: string): Promise<boolean>;
  /** Resolves to false if no browser opened. */
  openWebsite(url: string): Promise<boolean>;
  copyText(text: string): void;
}
