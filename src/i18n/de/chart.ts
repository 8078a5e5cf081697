import type { chart as english } from '../en/chart';

export const chart: typeof english = {
  baseMap: 'Grundkarte',
  lakeChart: 'Seekarte',
  googleMap: 'Google-Karte',
  googleMapHint: 'Die Google-Karte braucht eine Verbindung. Die Seekarte geht immer auch offline.',
  googleMapTimeout: 'Die Google-Karte wurde nicht geladen. Du siehst die Seekarte.',
  pin: 'Stecknadel. Halte und ziehe sie, um sie zu verschieben.',
};
