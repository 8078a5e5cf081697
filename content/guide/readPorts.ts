import { join } from 'node:path';

import { z } from 'zod';

import { FACILITIES, portSchema } from '../../contracts/port';
import { drawPortScene } from '../illustrations/drawPortScene';
import {
  createPhotoSchema,
  createPositionShape,
  createSourcesSchema,
  type GuideContext,
  readEntries,
} from './fieldSchemas';

function createPortSchema(context: GuideContext) {
  const { shape } = portSchema;
  return z.strictObject({
    name: shape.name,
    type: shape.type,
    ...createPositionShape(context),
    isPositionApproximate: z.boolean().default(false),
    mooringCount: shape.mooringCount.default(null),
    guestBerths: shape.guestBerths.default(null),
    hasGuestBerths: shape.hasGuestBerths.default(null),
    depthM: shape.depthM.default(null),
    facilities: shape.facilities.default([]),
    unconfirmedFacilities: shape.unconfirmedFacilities.default([]),
    phone: shape.phone.default(null),
    website: shape.website.default(null),
    unconfirmedFields: shape.unconfirmedFields.default([]),
    note: shape.note.default(null),
    photo: createPhotoSchema(context),
    sources: createSourcesSchema(context),
  });
}

export function readPorts(context: GuideContext) {
  const schema = createPortSchema(context).refine(
    ({ guestBerths, hasGuestBerths }) => guestBerths === null || hasGuestBerths === guestBerths > 0,
    { path: ['hasGuestBerths'], error: 'Expected a value that agrees with guestBerths' },
  );
  return readEntries(join(context.directory, 'ports.yaml'), schema).map(({ photo, ...port }) => {
    const listedFacilities = [...port.facilities, ...port.unconfirmedFacilities];
    const facilities = FACILITIES.filter((facility) => listedFacilities.includes(facility));
    return { ...port, facilities, picture: photo ?? drawPortScene({ ...port, facilities }) };
  });
}
