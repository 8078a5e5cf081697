export type PackErrorReason = 'newer_format' | 'too_large' | 'damaged';

/** A pack that the app refuses. Any other error from an installation is a storage failure. */
export class PackError extends Error {
  readonly reason: PackErrorReason;

  constructor(reason: PackErrorReason, message: string) {
    super(message);
    this.name = 'PackError';
    this.reason = reason;
  }
}
