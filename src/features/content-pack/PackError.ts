/**
 * `mismatch`: the file is not the one that the manifest describes, so another download may help.
 * `damaged`: it is that file, but not a valid pack.
 */
export type PackErrorReason = 'newer_format' | 'too_large' | 'mismatch' | 'damaged' | 'network';

/** An expected failure of an update. Any other error from an installation is a storage failure. */
export class PackError extends Error {
  readonly reason: PackErrorReason;

  constructor(reason: PackErrorReason, message: string) {
    super(message);
    this.name = 'PackError';
    this.reason = reason;
  }
}

/** Returns a rejection handler that gives any error the reason `reason`. */
export function rethrowAs(reason: PackErrorReason): (error: unknown) => never {
  return (error) => {
    throw error instanceof PackError ? error : new PackError(reason, String(error));
  };
}
