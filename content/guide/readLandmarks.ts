import { join } from 'node:path';

import { z } from 'zod';

import { localizedTextSchema } from '../../contracts/common';
import { LANDMARK_SCENES } from '../illustrations/landmarks';
import {
  createPhotoSchema,
  createPositionShape,
  createSourcesSchema,
  type GuideContext,
  nameSchema,
  readEntries,
} from './fieldSchemas';

export function readLandmarks(context: GuideContext) {
  const path = join(context.directory, 'landmarks.yaml');
  const schema = z.strictObject({
    name: nameSchema,
    locality: nameSchema,
    ...createPositionShape(context),
    description: localizedTextSchema,
    photo: createPhotoSchema(context),
    sources: createSourcesSchema(context),
  });
  return readEntries(path, schema).map(({ photo, ...landmark }) => {
    const picture = photo ?? LANDMARK_SCENES[landmark.id]?.();
    if (picture === undefined) {
      throw new Error(
        `${path} is invalid: ${landmark.id}.photo is required, because LANDMARK_SCENES has no such id`,
      );
    }
    return { ...landmark, picture };
  });
}
