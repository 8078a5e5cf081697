import { readFileSync } from 'node:fs';

import { type InfoRecord, parse } from 'csv-parse/sync';

import type { RawFix } from '../../src/services/LocationSource';

const DEFAULT_ACCURACY_M = 5;
const MISSING_VALUE = -1;
const COLUMNS = ['timestamp_ms', 'lat', 'lon', 'speed_mps', 'heading_deg', 'accuracy_m'] as const;
type Column = (typeof COLUMNS)[number];

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
// A timestamp in seconds, or one that a spreadsheet has shortened, would distort every timeout.
const TIMESTAMP_PATTERN = /^\d{12,13}(\.0+)?$/;

function parseHeader(header: string[]): string[] {
  const names = header.map((name) => name.toLowerCase());
  if (!COLUMNS.every((column) => names.filter((name) => name === column).length === 1)) {
    throw new Error(`The header is "${header.join()}", expected "${COLUMNS.join()}"`);
  }
  return names;
}

function parseRow(row: Record<Column, string>, { lines: lineNumber, error }: InfoRecord): RawFix {
  if (error) {
    throw new Error(`Line ${lineNumber}: expected one field per column, with decimal points`);
  }
  function parseCell(column: Column, defaultValue?: number): number {
    const text = row[column];
    if (text === '' && defaultValue !== undefined) {
      return defaultValue;
    }
    const [pattern, expected] =
      column === 'timestamp_ms'
        ? [TIMESTAMP_PATTERN, 'whole milliseconds since 1970']
        : [DECIMAL_PATTERN, 'a number such as 46.98'];
    if (!pattern.test(text)) {
      throw new Error(`Line ${lineNumber}: ${column} is "${text}", expected ${expected}`);
    }
    return Number(text);
  }
  return {
    timestampMs: parseCell('timestamp_ms'),
    lat: parseCell('lat'),
    lon: parseCell('lon'),
    speedMps: parseCell('speed_mps', MISSING_VALUE),
    headingDeg: parseCell('heading_deg', MISSING_VALUE),
    accuracyM: parseCell('accuracy_m', DEFAULT_ACCURACY_M),
  };
}

/**
 * Reads a CSV track, one fix per data row. An empty accuracy is 5 m, and an empty speed or heading
 * is -1. Throws an error that names the line and value of malformed input.
 */
export function readTrack(trackPath: string): RawFix[] {
  const fixes = parse<RawFix, Record<Column, string>>(readFileSync(trackPath), {
    bom: true,
    delimiter: [',', ';', '\t'],
    record_delimiter: ['\r\n', '\n', '\r'],
    trim: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    columns: parseHeader,
    // Passes a wrong field count, which decimal commas cause, to `parseRow` as `error`.
    relax_column_count: true,
    on_record: parseRow,
  });
  if (fixes.length === 0) {
    throw new Error('The track has no data rows');
  }
  return fixes;
}
