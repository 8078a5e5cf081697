import { Readable } from 'node:stream';

import Papa from 'papaparse';

/** After an unclosed quote, the parser would otherwise buffer the rest of the file. */
const MAX_ROW_LENGTH = 1_000_000;

/** Calls `onRow` for each row, numbered from 1. In a CRLF file the last field may end with CR. */
export function parseCsv(
  fileName: string,
  textChunks: AsyncIterable<string>,
  onRow: (fields: string[], rowNumber: number) => void,
): Promise<void> {
  const input = Readable.from(textChunks);
  let rowCount = 0;
  let receivedLength = 0;
  input.on('data', (text: string) => {
    receivedLength += text.length;
  });

  function handleChunk({ data: rows, errors, meta }: Papa.ParseResult<string[]>): void {
    // An error beyond `rows` concerns a row that is cut by the chunk's end and is parsed again.
    const [error] = errors.filter(({ row = 0 }) => row < rows.length);
    if (error !== undefined) {
      throw new Error(`${fileName} row ${rowCount + (error.row ?? 0) + 1}: ${error.message}`);
    }
    for (const fields of rows) {
      rowCount += 1;
      onRow(fields, rowCount);
    }
    if (receivedLength - meta.cursor > MAX_ROW_LENGTH) {
      throw new Error(
        `${fileName} row ${rowCount + 1} exceeds ${MAX_ROW_LENGTH} characters; check its quotes`,
      );
    }
  }

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(input, {
      delimiter: ',',
      newline: '\n',
      chunk: handleChunk,
      complete: () => resolve(),
      error: (error) => {
        input.on('error', reject).destroy();
        reject(error);
      },
    });
  });
}
