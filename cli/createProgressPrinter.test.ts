import { createProgressPrinter } from './createProgressPrinter';

function printEvents(events) {
  const lines = [];
  let nowMs = 0;
  const printProgress = createProgressPrinter(
    (line) => lines.push(line),
    () => nowMs,
  );
  for (const [timeMs, step, status] of events) {
    nowMs = timeMs;
    printProgress(step, status);
  }
  return lines;
}

test('one step prints at most every 2 s', () => {
  const events = [0, 1_999, 2_000].map((timeMs) => [timeMs, 'Terrain', `${timeMs}`]);
  expect(printEvents(events)).toEqual(['Terrain: 0', 'Terrain: 2000']);
});

test('a new step prints at once', () => {
  const events = ['Terrain', 'Timetable'].map((step) => [0, step, 'started']);
  expect(printEvents(events)).toEqual(['Terrain: started', 'Timetable: started']);
});
