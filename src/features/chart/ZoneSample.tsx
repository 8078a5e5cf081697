import type { ZoneType } from '../../../contracts/zone';

export function ZoneSample(_props: { type: ZoneType }) {
  return null;
}
