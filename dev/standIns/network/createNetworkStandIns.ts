import type { Connectivity } from '../../../src/services/DeviceStatus';
import type { ManualClock } from '../ManualClock';
import type { MemoryFileSystem } from '../MemoryFileSystem';

export function createNetworkStandIns(_device: {
  clock: ManualClock;
  connectivity: Connectivity;
  fileSystem: MemoryFileSystem;
}) {
  return {};
}
