import type { ReadinessCheck } from '../rules/readiness';
import type { LiveWatch } from '../useLiveWatch';
import type { ArmingFlow } from './useArmingFlow';
import type { RingEditor } from './useRingEditor';

export type SheetName = 'adjust' | 'readiness';

/** What the parts of the anchor watch screen share. */
export interface ScreenModel {
  watch: LiveWatch;
  checks: ReadinessCheck[];
  editor: RingEditor;
  arming: ArmingFlow;
  sheet: SheetName | null;
  setSheet(sheet: SheetName | null): void;
}
