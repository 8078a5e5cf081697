import type { Call, Pattern, Timetable } from '../../contracts/timetable';
import { STATIONS } from './stations';

interface SampleLine {
  line: string;
  /** The minutes from the first station, by station id, in calling order. */
  minutesByStation: Record<string, number>;
  /** The hours at which a boat leaves either end, at 12 minutes past. */
  hours: number[];
}

/** Invented sailings. The app marks them as sample data, and `content:verify` refuses them. */
const SAMPLE_LINES: SampleLine[] = [
  {
    line: '1',
    minutesByStation: {
      'luzern-bahnhofquai': 0,
      'verkehrshaus-lido': 10,
      hertenstein: 30,
      weggis: 40,
      vitznau: 55,
      beckenried: 75,
      gersau: 90,
      treib: 105,
      brunnen: 115,
      ruetli: 125,
      sisikon: 135,
      bauen: 145,
      flueelen: 165,
    },
    hours: [7, 9, 11, 13, 15, 17, 19],
  },
  {
    line: '2',
    minutesByStation: { 'luzern-bahnhofquai': 0, 'kehrsiten-buergenstock': 25 },
    hours: [8, 10, 12, 14, 16, 18, 20, 22],
  },
  {
    line: '3',
    minutesByStation: {
      'luzern-bahnhofquai': 0,
      kastanienbaum: 20,
      hergiswil: 45,
      stansstad: 55,
      alpnachstad: 80,
    },
    hours: [10, 14],
  },
];

/** Covered without a trip, like half the stations in winter. */
const UNSERVED_STATION_IDS = ['kuessnacht-am-rigi', 'meggenhorn', 'tellsplatte'];
const START_MINUTE = 12;

function getStation(stationId: string) {
  const station = STATIONS.find(({ id }) => id === stationId);
  if (station === undefined) {
    throw new Error(`The sample timetable names the unknown station id "${stationId}"`);
  }
  return station;
}

function createPattern({ line, hours }: SampleLine, stops: [string, number][]): Pattern {
  const firstMinute = stops[0]?.[1] ?? 0;
  const calls = stops.map(([stationId, minute], index): Call => {
    const offsetS = Math.abs(minute - firstMinute) * 60;
    return [
      getStation(stationId).transitStopKey,
      stationId === 'luzern-bahnhofquai' ? line : null,
      index === 0 ? null : offsetS,
      index === stops.length - 1 ? null : offsetS,
    ];
  });
  return {
    line,
    headsign: getStation(stops.at(-1)?.[0] ?? '').name,
    calls,
    trips: hours.map((hour) => [0, (hour * 60 + START_MINUTE) * 60]),
  };
}

export function createSampleTimetable(): Timetable {
  const servedIds = SAMPLE_LINES.flatMap(({ minutesByStation }) => Object.keys(minutesByStation));
  const stations = [...servedIds, ...UNSERVED_STATION_IDS].map(getStation);
  return {
    firstDate: null,
    lastDate: null,
    stationNames: Object.fromEntries(stations.map((stop) => [stop.transitStopKey, stop.name])),
    services: ['1'],
    patterns: SAMPLE_LINES.flatMap((sampleLine) => {
      const stops = Object.entries(sampleLine.minutesByStation);
      return [createPattern(sampleLine, stops), createPattern(sampleLine, stops.toReversed())];
    }),
  };
}
