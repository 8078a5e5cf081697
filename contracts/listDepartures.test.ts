import { departuresResponseSchema } from './departures';
import { listDepartures } from './listDepartures';
import type { Call, Timetable } from './timetable';

const [ORIGIN, MIDDLE, TERMINUS, UNCOVERED] = ['1000001', '1000002', '1000003', '1000009'];
const UTC_OFFSETS = [
  { startMs: 0, offsetMinutes: 60 },
  { startMs: Date.parse('2026-03-29T01:00:00Z'), offsetMinutes: 120 },
  { startMs: Date.parse('2026-10-25T01:00:00Z'), offsetMinutes: 60 },
];
const CALLS: Call[] = [
  [ORIGIN, '2', null, 0],
  [MIDDLE, null, 600, 660],
  [TERMINUS, null, 1_200, null],
];

function createPattern(startTimes: string[], calls = CALLS) {
  const trips = startTimes.map((time): [number, number] => {
    const [hours, minutes] = time.split(':').map(Number);
    return [0, hours * 3_600 + minutes * 60];
  });
  return { line: '3600', headsign: 'Terminus', calls, trips };
}

/** A timetable whose only service date is `date`. */
function createTimetable(date: string, ...patterns: Timetable['patterns']): Timetable {
  const stationNames = { [ORIGIN]: 'Origin', [MIDDLE]: 'Middle', [TERMINUS]: 'Terminus' };
  return { firstDate: date, lastDate: date, stationNames, services: ['1'], patterns };
}

function queryTimetable(timetable: Timetable, station: string, date = '2026-07-15') {
  return listDepartures([timetable], UTC_OFFSETS, { station, date });
}

function listTimes(timetables: Timetable[], date: string, station = ORIGIN): string[] {
  const { departures } = listDepartures(timetables, UTC_OFFSETS, { station, date });
  return departures.map((departure) => departure.departureTime);
}

const summerDay = createTimetable('2026-07-15', createPattern(['09:00']));

test('a departure has its time, line, headsign, pier and following calls', () => {
  expect(departuresResponseSchema.parse(queryTimetable(summerDay, ORIGIN)).departures).toEqual([
    {
      departureTime: '2026-07-15T09:00:00+02:00',
      line: '3600',
      headsign: 'Terminus',
      pier: '2',
      followingCalls: [
        { stationKey: MIDDLE, stationName: 'Middle', arrivalTime: '2026-07-15T09:10:00+02:00' },
        { stationKey: TERMINUS, stationName: 'Terminus', arrivalTime: '2026-07-15T09:20:00+02:00' },
      ],
    },
  ]);
});

test('departures are in chronological order', () => {
  const timetable = createTimetable('2026-01-12', createPattern(['15:00', '08:00']));
  expect(listTimes([timetable], '2026-01-12')).toEqual([
    '2026-01-12T08:00:00+01:00',
    '2026-01-12T15:00:00+01:00',
  ]);
});

test('a final call is not a departure', () => {
  expect(listTimes([summerDay], '2026-07-15', TERMINUS)).toEqual([]);
});

test('a call without drop-off is not a following call', () => {
  const calls: Call[] = [CALLS[0], [MIDDLE, null, null, 660], CALLS[2]];
  const timetable = createTimetable('2026-07-15', createPattern(['09:00'], calls));
  const [{ followingCalls }] = queryTimetable(timetable, ORIGIN).departures;
  expect(followingCalls.map((call) => call.stationKey)).toEqual([TERMINUS]);
});

test('a trip that passes a station twice departs from it twice', () => {
  const calls: Call[] = [CALLS[0], [ORIGIN, null, 900, 900], [ORIGIN, null, 1_800, null]];
  const timetable = createTimetable('2026-07-15', createPattern(['09:00'], calls));
  expect(listTimes([timetable], '2026-07-15')).toEqual([
    '2026-07-15T09:00:00+02:00',
    '2026-07-15T09:15:00+02:00',
  ]);
});

test('a sailing that is listed twice appears once', () => {
  const timetable = createTimetable('2026-07-15', createPattern(['09:00', '09:00']));
  expect(listTimes([timetable], '2026-07-15')).toHaveLength(1);
});

test('two boats that leave together for different calls both appear', () => {
  const direct = createPattern(['09:00'], [CALLS[0], CALLS[2]]);
  const timetable = createTimetable('2026-07-15', createPattern(['09:00']), direct);
  expect(listTimes([timetable], '2026-07-15')).toHaveLength(2);
});

test.each([
  ['2026-07-15', '23:59', '2026-07-15T23:59:00+02:00'],
  ['2026-07-15', '24:00', '2026-07-16T00:00:00+02:00'],
  ['2026-07-15', '48:00', '2026-07-17T00:00:00+02:00'],
  ['2026-03-28', '26:30', '2026-03-29T03:30:00+02:00'],
  ['2026-03-29', '00:30', '2026-03-28T23:30:00+01:00'],
  ['2026-03-29', '09:00', '2026-03-29T09:00:00+02:00'],
  ['2026-10-24', '26:30', '2026-10-25T02:30:00+02:00'],
  ['2026-10-25', '00:30', '2026-10-25T01:30:00+02:00'],
  ['2026-10-25', '02:30', '2026-10-25T02:30:00+01:00'],
  ['2026-10-25', '23:30', '2026-10-25T23:30:00+01:00'],
])('on service date %s, %s is %s and is listed on that day only', (date, time, expected) => {
  const timetable = createTimetable(date, createPattern([time]));
  const dates = [...new Set([date, expected.slice(0, 10)])];
  expect(listTimes([timetable], expected.slice(0, 10))).toEqual([expected]);
  expect(dates.flatMap((queryDate) => listTimes([timetable], queryDate))).toHaveLength(1);
});

test('a day without service is in the timetable and has no departures', () => {
  expect(queryTimetable({ ...summerDay, services: ['0'] }, ORIGIN)).toEqual({
    departures: [],
    isDateInTimetable: true,
    isStationInTimetable: true,
  });
});

test.each(['2026-07-14', '2026-07-16'])('%s is outside the timetable', (date) => {
  expect(queryTimetable(summerDay, ORIGIN, date).isDateInTimetable).toBe(false);
});

test('a station that the timetable does not cover never reads as "no boats"', () => {
  expect(queryTimetable(summerDay, UNCOVERED)).toEqual({
    departures: [],
    isDateInTimetable: false,
    isStationInTimetable: false,
  });
});

test('a timetable without dates runs on any day', () => {
  const timetable = { ...summerDay, firstDate: null, lastDate: null };
  expect(listTimes([timetable], '2031-01-05')).toEqual(['2031-01-05T09:00:00+01:00']);
});

test("the old year's last boat appears on the new year's first day", () => {
  const oldYear = createTimetable('2026-12-12', createPattern(['24:10']));
  const newYear = createTimetable('2026-12-13', createPattern(['09:00']));
  expect(listTimes([newYear, oldYear], '2026-12-13')).toEqual([
    '2026-12-13T00:10:00+01:00',
    '2026-12-13T09:00:00+01:00',
  ]);
});

test('the first of two timetables applies to a date that both cover', () => {
  const newer = createTimetable('2026-07-15', createPattern(['10:00']));
  expect(listTimes([newer, summerDay], '2026-07-15')).toEqual(['2026-07-15T10:00:00+02:00']);
});
