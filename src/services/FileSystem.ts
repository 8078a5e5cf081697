export interface ZipEntry {
  path: string;
  /** The uncompressed size that the archive declares. */
  sizeBytes: number;
}

export interface FileSystem {
  /** A private, persistent directory that is excluded from cloud backups. */
  getDataDirectory(): string;
  /** Returns a percent-encoded URL from which an image or a map can load the file. */
  getFileUrl(path: string): string;
  readText(path: string): Promise<string>;
  getFileSize(path: string): Promise<number>;
  /** Returns the digest in lower-case hexadecimal. */
  calculateSha256(path: string): Promise<string>;
  /** Creates missing parents too. Succeeds if the directory exists. */
  createDirectory(path: string): Promise<void>;
  /** Returns the names of the directory's direct children. */
  listDirectory(path: string): Promise<string[]>;
  /** Removes a file or a directory tree. Succeeds if `path` does not exist. */
  removePath(path: string): Promise<void>;
  /** Not atomic on every platform. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  listZipEntries(zipPath: string): Promise<ZipEntry[]>;
  extractZip(zipPath: string, outputDirectory: string): Promise<void>;
}
