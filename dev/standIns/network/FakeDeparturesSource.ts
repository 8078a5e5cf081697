import type { DeparturesQuery, DeparturesResponse } from '../../../contracts/departures';
import { utcOffsetsSchema } from '../../../contracts/lakeTime';
import { listDepartures } from '../../../contracts/listDepartures';
import { timetableSchema } from '../../../contracts/timetable';
import { getPacksDirectory } from '../../../src/features/content-pack/contentPack';
import type { Connectivity } from '../../../src/services/DeviceStatus';
import type { FileSystem } from '../../../src/services/FileSystem';
import type { DeparturesSource } from '../../../src/services/NetworkServices';
import { FakeEndpoint } from './FakeEndpoint';

export class FakeDeparturesSource extends FakeEndpoint implements DeparturesSource {
  /** The answer to every query. While it is null, the installed pack's timetable answers. */
  fixedResponse: DeparturesResponse | null = null;
  private readonly fileSystem: FileSystem;

  constructor(connectivity: Connectivity, fileSystem: FileSystem) {
    super(connectivity);
    this.fileSystem = fileSystem;
  }

  async fetchDepartures(query: DeparturesQuery, signal: AbortSignal): Promise<DeparturesResponse> {
    await this.receiveRequest(signal);
    return (
      this.fixedResponse ??
      listDepartures(
        [timetableSchema.parse(await this.readPackFile('timetable.json'))],
        utcOffsetsSchema.parse(await this.readPackFile('utcOffsets.json')),
        query,
      )
    );
  }

  private async readPackFile(fileName: string): Promise<unknown> {
    const packsDirectory = getPacksDirectory(this.fileSystem);
    const [version] = await this.fileSystem.listDirectory(packsDirectory);
    return JSON.parse(await this.fileSystem.readText(`${packsDirectory}/${version}/${fileName}`));
  }
}
