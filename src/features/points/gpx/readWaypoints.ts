import { TextDecoder } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';
import { SaxesParser } from 'saxes';
import { z } from 'zod';

import { type LatLon, latitudeSchema, longitudeSchema } from '../../../../contracts/common';
import { GpxError } from './GpxError';

const CHUNK_SIZE_BYTES = 128 * 1_024;
const MAX_DEPTH = 64;

const decimalSchema = z.string().trim().min(1).transform(Number);
const positionSchema = z.object({
  lat: decimalSchema.pipe(latitudeSchema),
  lon: decimalSchema.pipe(longitudeSchema),
});

/** The elements of a waypoint that are read, as paths without namespace prefixes. */
const FIELD_PATHS = [
  'name',
  'desc',
  'cmt',
  'sym',
  'type',
  'time',
  'extensions/pointId',
  'extensions/updatedAt',
] as const;
export type FieldPath = (typeof FIELD_PATHS)[number];

export interface Waypoint extends LatLon {
  fields: Partial<Record<FieldPath, string>>;
  lineNumber: number;
}

function createWaypointParser(onWaypoint: (waypoint: Waypoint) => void): SaxesParser {
  const parser = new SaxesParser();
  const path: string[] = [];
  let waypoint: Waypoint | null = null;

  function appendText(text: string): void {
    if (waypoint !== null && path.length > 2) {
      const elementPath = path.slice(2).join('/');
      const fieldPath = FIELD_PATHS.find((candidate) => candidate === elementPath);
      if (fieldPath !== undefined) {
        waypoint.fields[fieldPath] = (waypoint.fields[fieldPath] ?? '') + text;
      }
    }
  }

  parser.on('opentag', ({ name, attributes }) => {
    path.push(name.slice(name.indexOf(':') + 1));
    if (path[0] !== 'gpx' || path.length > MAX_DEPTH) {
      throw new GpxError('not_gpx', parser.line);
    }
    if (path.length === 2 && path[1] === 'wpt') {
      const position = positionSchema.safeParse(attributes);
      if (!position.success) {
        throw new GpxError('invalid_position', parser.line);
      }
      waypoint = { ...position.data, fields: {}, lineNumber: parser.line };
    }
  });
  parser.on('closetag', () => {
    path.pop();
    if (path.length === 1 && waypoint !== null) {
      onWaypoint(waypoint);
      waypoint = null;
    }
  });
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('error', () => {
    throw new GpxError('malformed', parser.line);
  });
  return parser;
}

/**
 * Streams the waypoints of a GPX 1.0 or 1.1 file to `onWaypoint`, and skips routes and tracks.
 * It yields to the event loop between chunks, so that fixes and alarms are not held up.
 */
export async function readWaypoints(
  bytes: Uint8Array,
  onWaypoint: (waypoint: Waypoint) => void,
): Promise<void> {
  const parser = createWaypointParser(onWaypoint);
  const decoder = new TextDecoder(getEncoding(bytes, { defaultEncoding: 'utf-8' }), {
    fatal: true,
  });

  function decodeChunk(start: number, end: number): string {
    try {
      return decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length });
    } catch {
      throw new GpxError('encoding', parser.line);
    }
  }

  for (let start = 0; start < bytes.length; start += CHUNK_SIZE_BYTES) {
    parser.write(decodeChunk(start, start + CHUNK_SIZE_BYTES));
    await new Promise<void>((resolve) => setTimeout(resolve, 0));
  }
  parser.close();
}
