import type { DocumentExchange, PickResult } from '../../src/services/DocumentExchange';

export class FakeDocumentExchange implements DocumentExchange {
  /** The file that the user picks next. Null cancels the dialog. */
  nextFile: Uint8Array | null = null;
  readonly savedDocuments: { fileName: string; text: string }[] = [];

  async pickDocument(maxSizeBytes: number): Promise<PickResult> {
    if (this.nextFile === null) {
      return { status: 'cancelled' };
    }
    return this.nextFile.length > maxSizeBytes
      ? { status: 'too_large' }
      : { status: 'picked', bytes: this.nextFile };
  }

  async saveDocument(document: { fileName: string; text: string }): Promise<'saved'> {
    this.savedDocuments.push(document);
    return 'saved';
  }
}
