const BUILD_TIME_PATTERN = /^(\d{4})(\d{2})(\d{2})(\d{4})\d{2}$/;

/** Formats the build time 20260702143005 as "2026.07.02-1430". Other versions stay as they are. */
export function formatPackVersion(version: number): string {
  return String(version).replace(BUILD_TIME_PATTERN, '$1.$2.$3-$4');
}

export function formatMegabytes(sizeBytes: number): string {
  return `${(sizeBytes / 1_000_000).toFixed(1)}\u00A0MB`;
}
