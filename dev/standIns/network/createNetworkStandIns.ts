import type { Clock } from '../../../src/services/Clock';
import type { Connectivity } from '../../../src/services/DeviceStatus';
import type { MemoryFileSystem } from '../MemoryFileSystem';
import { FakeConditionsSource } from './FakeConditionsSource';
import { FakeDeparturesSource } from './FakeDeparturesSource';
import { FakeDownloader } from './FakeDownloader';
import { FakePackSource } from './FakePackSource';

interface Device {
  clock: Clock;
  connectivity: Connectivity;
  fileSystem: MemoryFileSystem;
}

export function createNetworkStandIns({ clock, connectivity, fileSystem }: Device) {
  return {
    backend: {
      departuresSource: new FakeDeparturesSource(connectivity, fileSystem),
      conditionsSource: new FakeConditionsSource(connectivity, clock),
      packSource: new FakePackSource(connectivity),
      downloader: new FakeDownloader(fileSystem),
    },
  };
}
