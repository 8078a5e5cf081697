import { z } from 'zod';

export const PACK_FORMAT_VERSION = 1;

export const PACK_LIMITS = {
  zippedBytes: 100_000_000,
  unpackedBytes: 300_000_000,
  entryCount: 5_000,
} as const;

/** The content of `pack.json`. */
export const packManifestSchema = z.object({
  /** The UTC build time as the integer `YYYYMMDDhhmmss`. */
  version: z.int().positive(),
  formatVersion: z.int().positive(),
  publishedAt: z.iso.datetime(),
  sizeBytes: z.int().positive(),
  sha256: z.hash('sha256'),
  /** The location of the zip, absolute or relative to `pack.json`. */
  url: z.string().min(1),
});
export type PackManifest = z.infer<typeof packManifestSchema>;
