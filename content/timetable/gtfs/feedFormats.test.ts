import { FEED_FILES, writeGtfsFeed } from '../../../test/support/backend/gtfsFeed';
import { parseCsv } from './parseCsv';
import { readGtfsTimetable } from './readGtfsTimetable';

function mapRows(text: string, transformFields: (fields: string[]) => string[]): string {
  return text
    .split('\n')
    .map((row) => transformFields(row.split(',')).join())
    .join('\n');
}

const quoteFields = (text: string) => mapRows(text, (row) => row.map((field) => `"${field}"`));

const FORMATS: Record<string, (text: string) => string> = {
  'a BOM and quoted fields': (text) => `\uFEFF${quoteFields(text)}\n`,
  'CRLF line ends': (text) => `${text.replaceAll('\n', '\r\n')}\r\n`,
  'quoted fields and CRLF': (text) => `${quoteFields(text).replaceAll('\n', '\r\n')}\r\n`,
  'mixed line ends': (text) => text.replace('\n', '\r\n'),
  'reversed columns': (text) => mapRows(text, (row) => row.toReversed()),
  'reversed rows': (text) => {
    const [header, ...rows] = text.split('\n');
    return [header, ...rows.toReversed()].join('\n');
  },
  'spaces around fields': (text) => text.replaceAll(',', ' , '),
  'empty rows': (text) => `\n${text.replaceAll('\n', '\n\n')}\n,,\n`,
  'one-digit hours': (text) => text.replaceAll(',09:', ',9:'),
  'an extra column with a line break': (text) => mapRows(text, (row) => [...row, '"a,\n""b"""']),
};

async function expectSameTimetable(feedPath: string): Promise<void> {
  expect(await readGtfsTimetable(feedPath)).toEqual(await readGtfsTimetable(writeGtfsFeed()));
}

test.each(Object.keys(FORMATS))('a feed with %s gives the same timetable', async (name) => {
  const files = Object.entries(FEED_FILES).map(([fileName, text]) => [
    fileName,
    FORMATS[name](text),
  ]);
  await expectSameTimetable(writeGtfsFeed(Object.fromEntries(files)));
});

test('a feed that macOS zipped with its directory gives the same timetable', async () => {
  const files = Object.entries(FEED_FILES).flatMap(([fileName, text]) => [
    [fileName, null],
    [`gtfs/${fileName}`, text],
    [`__MACOSX/gtfs/._${fileName}`, 'resource fork'],
  ]);
  await expectSameTimetable(writeGtfsFeed(Object.fromEntries(files)));
});

test('the rows do not depend on where a chunk ends', async () => {
  const text = '"a","b"\r\n"c ""d""","e,\nf"\r\ng,h\n';
  for (let splitIndex = 0; splitIndex <= text.length; splitIndex += 1) {
    async function* generateChunks() {
      yield* [text.slice(0, splitIndex), text.slice(splitIndex)];
    }
    const rows: string[][] = [];
    await parseCsv('test.txt', generateChunks(), (fields) => rows.push(fields));
    expect(rows.filter((fields) => fields.length > 1)).toEqual([
      ['a', 'b'],
      ['c "d"', 'e,\nf'],
      ['g', 'h'],
    ]);
  }
});
