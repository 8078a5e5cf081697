import { readFileSync } from 'node:fs';

import { parse } from 'yaml';
import { z } from 'zod';

export function readYaml<Value>(path: string, schema: z.ZodType<Value>): Value {
  const result = schema.safeParse(parse(readFileSync(path, 'utf8')));
  if (!result.success) {
    throw new Error(`${path} is invalid:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
