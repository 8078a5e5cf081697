import type { TFunction } from 'i18next';

import type { ExchangeResult } from './exchangeGpx';
import type { ImportPlan } from './planImport';

export interface ExchangeReport {
  tone: 'success' | 'warning';
  title: string;
  message: string;
}

function describeImport({ newPoints, ...counts }: ImportPlan, t: TFunction): ExchangeReport {
  const lines = (['alreadyPresentCount', 'outsideAreaCount', 'shortenedCount'] as const)
    .filter((key) => counts[key] > 0)
    .map((key) => t(`points.gpx.${key}`, { count: counts[key] }));
  const hasNewPoints = newPoints.length > 0;
  return {
    tone: hasNewPoints ? 'success' : 'warning',
    title: t('points.gpx.added', { count: newPoints.length }),
    message: lines.join('\n') || t(hasNewPoints ? 'points.gpx.allAdded' : 'points.gpx.noWaypoints'),
  };
}

/** Returns null when the user cancelled. */
export function describeExchange(result: ExchangeResult, t: TFunction): ExchangeReport | null {
  switch (result.status) {
    case 'cancelled':
      return null;
    case 'exported':
      return {
        tone: 'success',
        title: t('points.gpx.exported', { count: result.pointCount }),
        message: t('points.gpx.exportedHint'),
      };
    case 'export_failed':
      return {
        tone: 'warning',
        title: t('points.gpx.exportFailed'),
        message: t('points.gpx.exportFailedHint'),
      };
    case 'imported':
      return describeImport(result.plan, t);
    case 'import_failed':
      return {
        tone: 'warning',
        title: t('points.gpx.importFailed'),
        message: t(`points.gpx.problems.${result.problem}`, { line: result.lineNumber }),
      };
  }
}
