/** File contents by their path in the pack. */
export type PackFiles = Record<string, Uint8Array>;
