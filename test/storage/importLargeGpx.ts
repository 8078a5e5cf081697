// A child process that imports a generated file of the largest accepted size.
import { planImport } from '../../src/features/points/gpx/planImport';

const FILE_SIZE_BYTES = 20_000_000;
const WAYPOINT_TAG = '<wpt lat="46.9" lon="8.6">';

/** The opening markup, the repeated part, and the closing markup. */
const SHAPES = {
  'a track': ['<trk><trkseg>', () => '<trkpt lat="46.9" lon="8.6"/>', '</trkseg></trk>'],
  'waypoints outside the lake area': ['', () => '<wpt lat="1" lon="1"><name>Far</name></wpt>', ''],
  'waypoints beyond the point limit': ['', (n) => `${WAYPOINT_TAG}<name>${n}</name></wpt>`, ''],
  'one note': [`${WAYPOINT_TAG}<desc>`, () => 'Grüezi mitenand ', '</desc></wpt>'],
  'distinct elements in one waypoint': [WAYPOINT_TAG, (n) => `<a${n}>x</a${n}>`, '</wpt>'],
  'nested elements': ['', () => '<a>', ''],
};

function generateFile([opening, createPart, closing]) {
  const bytes = Buffer.alloc(FILE_SIZE_BYTES, ' ');
  let offset = bytes.write(`<gpx>${opening}`);
  for (let index = 0; offset < FILE_SIZE_BYTES - 200; index += 1) {
    offset += bytes.write(createPart(index), offset);
  }
  bytes.write(`${closing}</gpx>`, offset);
  return bytes;
}

planImport(generateFile(SHAPES[process.argv[2]]), {
  existingPoints: [],
  lakeArea: [8, 46, 9, 48],
  defaults: { name: 'Waypoint', timestamp: '2026-07-06T12:00:00.000Z' },
}).then(
  (plan) => console.log(`imported ${plan.newPoints.length}`),
  (error) => console.log(error.problem ?? error),
);
