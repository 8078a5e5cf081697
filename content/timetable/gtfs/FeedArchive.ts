import { posix } from 'node:path';
import { crc32 } from 'node:zlib';

import { type Entry, openPromise, type ZipFile } from 'yauzl';

/** Receives the share of the archive's uncompressed bytes read so far, from 0 to 1. */
export type ProgressListener = (fileName: string, fraction: number) => void;

/** A GTFS zip, whose files are streamed and never unpacked. */
export class FeedArchive {
  private readBytes = 0;

  private constructor(
    private readonly zipFile: ZipFile,
    private readonly entries: Entry[],
    private readonly onProgress?: ProgressListener,
  ) {}

  static async open(path: string, onProgress?: ProgressListener): Promise<FeedArchive> {
    try {
      const zipFile = await openPromise(path, { autoClose: false });
      const entries = [];
      for await (const entry of zipFile.eachEntry()) {
        entries.push(entry);
      }
      return new FeedArchive(zipFile, entries, onProgress);
    } catch (error) {
      throw new Error(`Cannot read ${path} as a zip file: ${(error as Error).message}`);
    }
  }

  hasFile(fileName: string): boolean {
    return this.findEntries(fileName).length > 0;
  }

  /** Yields the file's text in chunks, without its BOM, and verifies the checksum at the end. */
  async *readText(fileName: string): AsyncGenerator<string> {
    const [entry, ...duplicates] = this.findEntries(fileName);
    if (entry === undefined || duplicates.length > 0) {
      throw new Error(`The feed has ${entry ? 'more than one' : 'no'} ${fileName}`);
    }
    const totalBytes = this.entries.reduce(
      (sum, { uncompressedSize }) => sum + uncompressedSize,
      0,
    );
    const decoder = new TextDecoder('utf-8', { fatal: true });
    let checksum = 0;
    try {
      const chunks: AsyncIterable<Buffer> = await this.zipFile.openReadStreamPromise(entry);
      for await (const chunk of chunks) {
        checksum = crc32(chunk, checksum);
        this.readBytes += chunk.length;
        this.onProgress?.(fileName, this.readBytes / totalBytes);
        yield decoder.decode(chunk, { stream: true });
      }
      yield decoder.decode();
    } catch (error) {
      throw new Error(`Cannot read ${fileName}: ${(error as Error).message}`);
    }
    if (checksum !== entry.crc32) {
      throw new Error(`${fileName} is corrupt: its CRC-32 differs from the zip's record`);
    }
  }

  close(): void {
    this.zipFile.close();
  }

  /** Ignores directories, since zipping an unpacked feed again usually adds one. */
  private findEntries(fileName: string): Entry[] {
    return this.entries.filter((entry) => posix.basename(entry.fileName) === fileName);
  }
}
