import type { departures as english } from '../en/departures';

export const departures: typeof english = {};
