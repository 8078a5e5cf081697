import type { PackContent } from '../../contracts/packContent';

/** What one section of the builder contributes to the pack. */
export interface PackPart<Key extends keyof PackContent = never> {
  content: Pick<PackContent, Key>;
  /** Images and other files, by their path in the pack. */
  files: Record<string, Uint8Array>;
}
