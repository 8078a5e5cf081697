export type GpxProblem =
  'encoding' | 'malformed' | 'not_gpx' | 'invalid_position' | 'limit_reached';

/** A file that the import refuses. It holds no text from the file. */
export class GpxError extends Error {
  readonly problem: GpxProblem;
  readonly lineNumber: number;

  constructor(problem: GpxProblem, lineNumber: number) {
    super(`GPX import refused at line ${lineNumber}: ${problem}`);
    this.problem = problem;
    this.lineNumber = lineNumber;
  }
}
