// Writes assets/sounds. Run it with `npx tsx scripts/synthesizeSounds.ts`.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { WaveFile } from 'wavefile';

const SAMPLE_RATE_HZ = 22_050;
const PEAK_AMPLITUDE = 32_000;
const FADE_DURATION_S = 0.005;
/** iOS plays a notification's sound once, and only if it is shorter than 30 s. */
const ALARM_CYCLE_COUNT = 12;

function createSilence(durationS: number): number[] {
  return new Array<number>(Math.round(durationS * SAMPLE_RATE_HZ)).fill(0);
}

/** Returns a tone that glides between two pitches. A higher `drive` makes it squarer and louder. */
function createTone(startHz: number, endHz: number, durationS: number, drive: number): number[] {
  return createSilence(durationS).map((_, sampleIndex) => {
    const timeS = sampleIndex / SAMPLE_RATE_HZ;
    const cycleCount = startHz * timeS + ((endHz - startHz) * timeS ** 2) / (2 * durationS);
    const envelope = Math.min(1, timeS / FADE_DURATION_S, (durationS - timeS) / FADE_DURATION_S);
    const level = Math.tanh(drive * Math.sin(2 * Math.PI * cycleCount)) / Math.tanh(drive);
    return Math.round(PEAK_AMPLITUDE * envelope * level);
  });
}

function repeatSamples(samples: number[], repeatCount: number): number[] {
  return Array.from({ length: repeatCount }, () => samples).flat();
}

function writeSound(fileName: string, samples: number[]): void {
  const wave = new WaveFile();
  wave.fromScratch(1, SAMPLE_RATE_HZ, '16', samples);
  writeFileSync(join(__dirname, '../assets/sounds', fileName), wave.toBuffer());
}

// Low square pulses carry to ears that have lost the high range. The sweeps cover the range in
// which a phone's speaker is loudest.
const alarmCycle = [
  ...repeatSamples([...createTone(520, 520, 0.25, 6), ...createSilence(0.05)], 3),
  ...repeatSamples([...createTone(1_400, 3_000, 0.3, 3), ...createSilence(0.05)], 3),
  ...createSilence(0.05),
];
writeSound('anchor_alarm.wav', repeatSamples(alarmCycle, ALARM_CYCLE_COUNT));

writeSound('speed_warning.wav', [
  ...createTone(1_320, 1_320, 0.16, 1.5),
  ...createSilence(0.06),
  ...createTone(990, 990, 0.28, 1.5),
]);
