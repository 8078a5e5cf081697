export type PickResult =
  { status: 'picked'; bytes: Uint8Array } | { status: 'too_large' } | { status: 'cancelled' };

/** The system's open and save dialogs. Both methods reject when the file is inaccessible. */
export interface DocumentExchange {
  /** Refuses a file larger than `maxSizeBytes` without reading it. */
  pickDocument(maxSizeBytes: number): Promise<PickResult>;
  saveDocument(document: {
    fileName: string;
    mimeType: string;
    text: string;
  }): Promise<'saved' | 'cancelled'>;
}
