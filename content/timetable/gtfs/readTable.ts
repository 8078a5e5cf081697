import type { z } from 'zod';

import type { FeedArchive } from './FeedArchive';
import { parseCsv } from './parseCsv';

export interface Table<Schema extends z.ZodObject> {
  fileName: string;
  /** A column is required unless its schema accepts `undefined`. */
  rowSchema: Schema;
  isOptional?: boolean;
}

/** Selects rows before they are validated or kept, which bounds both time and memory. */
interface RowFilter<Schema extends z.ZodObject> {
  column: keyof z.infer<Schema> & string;
  values: { has: (value: string) => boolean };
}

function checkHeader({ fileName, rowSchema }: Table<z.ZodObject>, header: string[]): void {
  if (header.some((column) => column.includes('\r'))) {
    throw new Error(`${fileName} has CR line ends; expected LF or CRLF`);
  }
  for (const [column, schema] of Object.entries<z.ZodType>(rowSchema.shape)) {
    if (!header.includes(column) && !schema.safeParse(undefined).success) {
      const headerText = JSON.stringify(header.join().slice(0, 120));
      throw new Error(
        `${fileName} has no column ${column}. Expected comma-separated GTFS names; found ${headerText}`,
      );
    }
  }
}

function parseRow<Schema extends z.ZodObject>(
  { fileName, rowSchema }: Table<Schema>,
  record: Record<string, string | undefined>,
  rowNumber: number,
): z.infer<Schema> {
  const result = rowSchema.safeParse(record);
  if (!result.success) {
    const [issue] = result.error.issues;
    const column = String(issue?.path[0]);
    const value = JSON.stringify(record[column]);
    throw new Error(`${fileName} row ${rowNumber}: ${column} is ${value}. ${issue?.message}`);
  }
  // V8 keeps a whole chunk alive for as long as a substring of it lives. The copy releases it.
  return structuredClone(result.data);
}

export async function readTable<Schema extends z.ZodObject>(
  archive: FeedArchive,
  table: Table<Schema>,
  filter?: RowFilter<Schema>,
): Promise<z.infer<Schema>[]> {
  const { fileName, isOptional } = table;
  const rows: z.infer<Schema>[] = [];
  if (isOptional && !archive.hasFile(fileName)) {
    return rows;
  }

  let header: string[] = [];
  let filterIndex = -1;
  await parseCsv(fileName, archive.readText(fileName), (fields, rowNumber) => {
    if (fields.every((field) => field.trim() === '')) {
      return;
    }
    if (header.length === 0) {
      header = fields.map((field) => field.trim());
      checkHeader(table, header);
      filterIndex = filter ? header.indexOf(filter.column) : -1;
    } else if (fields.length !== header.length) {
      throw new Error(
        `${fileName} row ${rowNumber} has ${fields.length} fields; expected ${header.length}`,
      );
    } else if (filter?.values.has(fields[filterIndex]?.trim() ?? '') ?? true) {
      const entries = header.map((column, index) => [column, fields[index]?.trim()] as const);
      rows.push(parseRow(table, Object.fromEntries(entries), rowNumber));
    }
  });
  if (header.length === 0) {
    throw new Error(`${fileName} is empty`);
  }
  return rows;
}
