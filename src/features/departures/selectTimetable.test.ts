import { selectTimetable } from './selectTimetable';

const WEEK_MS = 7 * 86_400_000;

function createResponse(headsign, isDateInTimetable = true) {
  return { departures: [{ headsign }], isDateInTimetable, isStationInTimetable: true };
}

test.each([
  [WEEK_MS - 1, 'backend'],
  [WEEK_MS, 'pack'],
])('with an answer %i ms old, the %s applies', (ageMs, expectedSource) => {
  const fetched = { value: createResponse('backend'), fetchedAtMs: 0 };

  const { departures } = selectTimetable(fetched, createResponse('pack'), ageMs);

  expect(departures).toEqual([{ headsign: expectedSource }]);
});

test("the pack's whole day beats the night boats of the backend's last day", () => {
  const fetched = { value: createResponse('backend', false), fetchedAtMs: 0 };

  expect(selectTimetable(fetched, createResponse('pack'), 0).fetchedAtMs).toBeNull();
});
