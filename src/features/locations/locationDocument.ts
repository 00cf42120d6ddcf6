import * as z from 'zod/mini';
import type { DocumentDefinition } from '../storage/persistDocument';
import { gpsFixSchema, locationDraftSchema, savedLocationSchema } from './location';
import { type LocationState, repairActiveLocationId } from './locationStore';

export const locationDocument: DocumentDefinition<LocationState> = {
  key: 'moonward.locations',
  serialize: (state) => state,
  restore(reader, current) {
    const storedLocations = reader.readList('locations', savedLocationSchema);
    // `current` holds locations only when they were added after a failed read.
    const locations = [...storedLocations, ...current.locations];
    return repairActiveLocationId({
      locations: [...new Map(locations.map((location) => [location.id, location])).values()],
      activeLocationId: reader.readField('activeLocationId', z.string(), current.activeLocationId),
      temporaryLocation: reader.readField(
        'temporaryLocation',
        z.nullable(locationDraftSchema),
        null,
      ),
      lastGpsFix:
        current.lastGpsFix ?? reader.readField('lastGpsFix', z.nullable(gpsFixSchema), null),
    });
  },
};
