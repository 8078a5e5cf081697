import { addCalendarDays } from '../../../contracts/lakeTime';

const SATURDAY = 6;

export interface SourceUrls {
  lakes: string;
  /** Holds the placeholders `{z}`, `{x}` and `{y}`. */
  terrainTile: string;
  /** Holds the placeholder `{year}`. */
  gtfs: string;
}

const LAKES_QUERY = new URLSearchParams({
  geometryType: 'esriGeometryEnvelope',
  geometry: '8.15,46.85,8.66,47.34',
  geometryFormat: 'geojson',
  imageDisplay: '1600,900,96',
  mapExtent: '8.15,46.85,8.66,47.34',
  tolerance: '0',
  layers: 'all:ch.bafu.vec25-seen',
  returnGeometry: 'true',
  limit: '200',
  sr: '4326',
});

export const OFFICIAL_SOURCE_URLS: SourceUrls = {
  lakes: `https://api3.geo.admin.ch/rest/services/ech/MapServer/identify?${LAKES_QUERY}`,
  terrainTile: 'https://s3.amazonaws.com/elevation-tiles-prod/terrarium/{z}/{x}/{y}.png',
  gtfs: 'https://data.opentransportdata.swiss/en/dataset/timetable-{year}-gtfs2020/permalink',
};

/** A timetable year ends on the second Saturday of December. `date` is `YYYY-MM-DD`. */
export function getTimetableYear(date: string): number {
  const year = Number(date.slice(0, 4));
  const earliestLastDate = `${year}-12-08`;
  const daysToSaturday = SATURDAY - new Date(earliestLastDate).getUTCDay();
  return date > addCalendarDays(earliestLastDate, daysToSaturday) ? year + 1 : year;
}
