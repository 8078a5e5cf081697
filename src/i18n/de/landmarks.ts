import type { landmarks as english } from '../en/landmarks';

export const landmarks: typeof english = {
  sightCount_one: '{{count}} Ort rund um den See',
  sightCount_other: '{{count}} Orte rund um den See',
};
