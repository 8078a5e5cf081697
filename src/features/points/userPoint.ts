import type { LatLon } from '../../../contracts/common';

export const POINT_CATEGORIES = ['anchorage', 'hazard', 'favourite', 'other'] as const;
export type PointCategory = (typeof POINT_CATEGORIES)[number];

export const POINT_LIMITS = { nameLength: 60, noteLength: 2_000, pointCount: 5_000 } as const;

/** The fields that the user chooses. */
export interface PointDraft extends LatLon {
  name: string;
  note: string;
  category: PointCategory;
}

export interface UserPoint extends PointDraft {
  id: string;
  /** ISO timestamps in UTC. */
  createdAt: string;
  updatedAt: string;
}
