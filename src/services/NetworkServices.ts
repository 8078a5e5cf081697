import type { Conditions } from '../../contracts/conditions';
import type { DeparturesQuery, DeparturesResponse } from '../../contracts/departures';
import type { PackManifest } from '../../contracts/packManifest';

export interface DeparturesSource {
  fetchDepartures(query: DeparturesQuery, signal: AbortSignal): Promise<DeparturesResponse>;
}

export interface ConditionsSource {
  fetchConditions(signal: AbortSignal): Promise<Conditions>;
}

export interface PackSource {
  /** The manifest's `url` is absolute. */
  fetchManifest(signal: AbortSignal): Promise<PackManifest>;
}

export interface DownloadRequest {
  id: string;
  url: string;
  destinationPath: string;
  isMeteredAllowed: boolean;
  onProgress(receivedBytes: number): void;
}

/** The system's downloads, which continue while the app is suspended or terminated. */
export interface Downloader {
  /**
   * Starts the download, or continues the one with the same `id`. Resolves once the file is at
   * `destinationPath`. A cancelled download never settles.
   */
  downloadFile(request: DownloadRequest): Promise<void>;
  cancelDownloads(): Promise<void>;
}

/** Each source rejects on a network error, an HTTP error and an invalid or oversized response. */
export interface Backend {
  departuresSource: DeparturesSource;
  conditionsSource: ConditionsSource;
  packSource: PackSource;
  downloader: Downloader;
}

export interface NetworkServices {
  /** Null in a build without a backend address. */
  backend: Backend | null;
}
