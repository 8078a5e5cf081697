/** The content pack inside the app's package. */
export interface BundledPack {
  /** Returns the text of `pack.json`. */
  readManifest(): Promise<string>;
  copyZip(fileName: string, destinationPath: string): Promise<void>;
}
