import type { Runtime } from '../../../app/runtime';
import { calculateLakeArea } from '../../../geo/bounds';
import { formatGpx } from './formatGpx';
import { GpxError, type GpxProblem } from './GpxError';
import { type ImportPlan, planImport } from './planImport';

const MAX_FILE_SIZE_BYTES = 20_000_000;

type Dependencies = Pick<Runtime, 'services' | 'i18n' | 'packStore' | 'pointStore'>;

export type ExchangeResult =
  | { status: 'cancelled' }
  | { status: 'exported'; pointCount: number }
  | { status: 'export_failed' }
  | { status: 'imported'; plan: ImportPlan }
  | {
      status: 'import_failed';
      problem: GpxProblem | 'too_large' | 'unreadable' | 'storage_failed';
      lineNumber?: number;
    };

export async function exportPoints({
  services,
  pointStore,
}: Dependencies): Promise<ExchangeResult> {
  const { points } = pointStore.getState();
  try {
    const outcome = await services.documentExchange.saveDocument({
      fileName: 'lake-lucerne-points.gpx',
      mimeType: 'application/gpx+xml',
      text: formatGpx(points),
    });
    return outcome === 'saved'
      ? { status: 'exported', pointCount: points.length }
      : { status: 'cancelled' };
  } catch {
    return { status: 'export_failed' };
  }
}

async function importFile(
  { services, i18n, packStore, pointStore }: Dependencies,
  bytes: Uint8Array,
): Promise<ExchangeResult> {
  const plan = await planImport(bytes, {
    existingPoints: pointStore.getState().points,
    lakeArea: calculateLakeArea(packStore.getState().pack.content.lake.bounds),
    defaults: {
      name: i18n.t('points.gpx.unnamedPoint'),
      timestamp: new Date(services.clock.getWallTimeMs()).toISOString(),
    },
  });
  const result = await pointStore.addPoints(plan.newPoints);
  return result === 'saved'
    ? { status: 'imported', plan }
    : { status: 'import_failed', problem: result };
}

/** Lets the user pick a GPX file, and adds all of its new points or none. */
export async function importPoints(dependencies: Dependencies): Promise<ExchangeResult> {
  try {
    const picked = await dependencies.services.documentExchange.pickDocument(MAX_FILE_SIZE_BYTES);
    switch (picked.status) {
      case 'cancelled':
        return { status: 'cancelled' };
      case 'too_large':
        return { status: 'import_failed', problem: 'too_large' };
      case 'picked':
        return await importFile(dependencies, picked.bytes);
    }
  } catch (error) {
    return error instanceof GpxError
      ? { status: 'import_failed', problem: error.problem, lineNumber: error.lineNumber }
      : { status: 'import_failed', problem: 'unreadable' };
  }
}
