import { readFileSync } from 'node:fs';

import { z } from 'zod';

/** Reads and validates a text file. Every error names `path`. */
export function readDataFile<Value>(
  path: string,
  parseText: (text: string) => unknown,
  schema: z.ZodType<Value>,
): Value {
  try {
    return schema.parse(parseText(readFileSync(path, 'utf8')));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message;
    throw new Error(`Cannot read ${path}:\n${reason}`, { cause: error });
  }
}
