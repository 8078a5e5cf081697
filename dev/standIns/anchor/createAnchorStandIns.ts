import type { ManualClock } from '../ManualClock';

export function createAnchorStandIns(_clock: ManualClock) {
  return {};
}
