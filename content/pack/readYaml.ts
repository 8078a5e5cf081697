import { parse } from 'yaml';
import type { z } from 'zod';

import { readDataFile } from './readDataFile';

export function readYaml<Value>(path: string, schema: z.ZodType<Value>): Value {
  return readDataFile(path, parse, schema);
}
