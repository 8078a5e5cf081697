import { PACK_FORMAT_VERSION, type PackManifest } from '../../../contracts/packManifest';
import type { PackSource } from '../../../src/services/NetworkServices';
import { FakeEndpoint } from './FakeEndpoint';

export class FakePackSource extends FakeEndpoint implements PackSource {
  /** By default older than every pack, so the app is up to date. */
  manifest: PackManifest = {
    version: 1,
    formatVersion: PACK_FORMAT_VERSION,
    publishedAt: '2026-01-01T00:00:00Z',
    sizeBytes: 1,
    sha256: '0'.repeat(64),
    url: 'https://backend.invalid/pack-1.zip',
  };

  async fetchManifest(signal: AbortSignal): Promise<PackManifest> {
    await this.receiveRequest(signal);
    return this.manifest;
  }
}
