import type { LocalizedText } from '../../contracts/common';

export const QUANTITIES = ['levelM', 'tempC'] as const;
export type Quantity = (typeof QUANTITIES)[number];

export interface Measurement {
  quantity: Quantity;
  timeMs: number;
  value: number;
}

interface Gauge {
  /** FOEN's station number and parameter name. */
  stationNo: string;
  parameterName: string;
  site: LocalizedText;
  minValue: number;
  maxValue: number;
  /** The largest plausible deviation from the values measured within an hour. */
  maxDeviation: number;
}

/** The lake's record level is 435.25 m. The outflow's gauge also reports a level: the river's. */
export const GAUGES: Record<Quantity, Gauge> = {
  levelM: {
    stationNo: '2207',
    parameterName: 'W',
    site: { en: 'Lucerne lake gauge', de: 'Seepegel Luzern' },
    minValue: 432.5,
    maxValue: 436.5,
    maxDeviation: 0.5,
  },
  tempC: {
    stationNo: '2152',
    parameterName: 'WT',
    site: {
      en: 'Lake outflow: Reuss at Geissmattbrücke, Lucerne',
      de: 'Seeabfluss: Reuss bei der Geissmattbrücke, Luzern',
    },
    minValue: 0.5,
    maxValue: 32,
    maxDeviation: 8,
  },
};
