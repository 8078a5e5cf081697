import type { Downloader, DownloadRequest } from '../../../src/services/NetworkServices';
import type { MemoryFileSystem } from '../MemoryFileSystem';

interface Download extends DownloadRequest {
  resolve(): void;
  reject(error: Error): void;
}

/** Like the system's downloader, it keeps a running download when the app restarts. */
export class FakeDownloader implements Downloader {
  /** The body of every download. */
  responseBytes: Uint8Array = new Uint8Array();
  /** Holds each download halfway, until `finishDownload` or `interruptDownload`. */
  isStalled = false;
  /** Excludes the requests that reattached to a running download. */
  readonly startedRequests: DownloadRequest[] = [];
  runningDownload: Download | null = null;
  private readonly fileSystem: MemoryFileSystem;

  constructor(fileSystem: MemoryFileSystem) {
    this.fileSystem = fileSystem;
  }

  downloadFile(request: DownloadRequest): Promise<void> {
    if (this.runningDownload?.id !== request.id) {
      this.startedRequests.push(request);
    }
    return new Promise((resolve, reject) => {
      this.runningDownload = { ...request, resolve, reject };
      const firstHalf = this.responseBytes.subarray(0, this.responseBytes.length / 2);
      this.fileSystem.writeFile(request.destinationPath, firstHalf);
      request.onProgress(firstHalf.length);
      if (!this.isStalled) {
        this.finishDownload();
      }
    });
  }

  async cancelDownloads(): Promise<void> {
    this.runningDownload = null;
  }

  finishDownload(): void {
    if (this.runningDownload !== null) {
      this.fileSystem.writeFile(this.runningDownload.destinationPath, this.responseBytes);
      this.runningDownload.resolve();
      this.runningDownload = null;
    }
  }

  interruptDownload(): void {
    this.runningDownload?.reject(new Error('The network connection was lost'));
    this.runningDownload = null;
  }
}
