import { unzipSync } from 'fflate';

import type { FileSystem, ZipEntry } from '../../src/services/FileSystem';

export type CreateFileUrl = (path: string, bytes: Uint8Array) => string;

/** Directories exist only as the prefixes of file paths. */
export class MemoryFileSystem implements FileSystem {
  readonly files = new Map<string, Uint8Array>();
  private readonly createFileUrl: CreateFileUrl;

  constructor(createFileUrl: CreateFileUrl = (path) => `file://${path}`) {
    this.createFileUrl = createFileUrl;
  }

  writeFile(path: string, bytes: Uint8Array): void {
    this.files.set(path, bytes);
  }

  getDataDirectory(): string {
    return '/data';
  }

  getFileUrl(path: string): string {
    return this.createFileUrl(path, this.files.get(path) ?? new Uint8Array());
  }

  async readText(path: string): Promise<string> {
    return new TextDecoder().decode(this.readFile(path));
  }

  async getFileSize(path: string): Promise<number> {
    return this.readFile(path).length;
  }

  async calculateSha256(path: string): Promise<string> {
    const digest = await crypto.subtle.digest('SHA-256', this.readFile(path).slice());
    return [...new Uint8Array(digest)].map((byte) => byte.toString(16).padStart(2, '0')).join('');
  }

  async createDirectory(): Promise<void> {}

  async listDirectory(path: string): Promise<string[]> {
    const names = [...this.files.keys()]
      .filter((filePath) => filePath.startsWith(`${path}/`))
      .map((filePath) => filePath.slice(path.length + 1).replace(/\/.*/, ''));
    return [...new Set(names)];
  }

  async removePath(path: string): Promise<void> {
    for (const filePath of [...this.files.keys()]) {
      if (filePath === path || filePath.startsWith(`${path}/`)) {
        this.files.delete(filePath);
      }
    }
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    this.writeFile(destinationPath, this.readFile(sourcePath));
    this.files.delete(sourcePath);
  }

  async listZipEntries(zipPath: string): Promise<ZipEntry[]> {
    const entries: ZipEntry[] = [];
    unzipSync(this.readFile(zipPath), {
      filter({ name, originalSize }) {
        entries.push({ path: name, sizeBytes: originalSize });
        return false;
      },
    });
    return entries;
  }

  async extractZip(zipPath: string, outputDirectory: string): Promise<void> {
    for (const [path, bytes] of Object.entries(unzipSync(this.readFile(zipPath)))) {
      this.writeFile(`${outputDirectory}/${path}`, bytes);
    }
  }

  private readFile(path: string): Uint8Array {
    const bytes = this.files.get(path);
    if (bytes === undefined) {
      throw new Error(`ENOENT: no file at ${path}`);
    }
    return bytes;
  }
}
