import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Site } from '@/api/generated';
import { formatCoordinate, parseCoordinate } from '@/features/sites/coordinates';
import { createNameSchema } from '@/features/sites/name-schema';

const MAX_LATITUDE = 90;
const MAX_LONGITUDE = 180;

export const SITE_TYPE_ARTWORK: Record<Site['type'], Site['artwork']> = {
  store: 'store',
  office: 'office',
  condo_common: 'lobby',
  supermarket: 'supermarket',
  parking: 'parking',
  warehouse: 'warehouse',
  hotel: 'hotel',
};

export const SITE_TYPES = Object.keys(SITE_TYPE_ARTWORK) as Site['type'][];

export const DEFAULT_SITE_VALUES = { name: '', type: 'store', timezone: '', lat: '', lng: '' };

export function getSiteValues({
  name,
  type,
  timezone,
  lat,
  lng,
}: Site): typeof DEFAULT_SITE_VALUES {
  return {
    name,
    type,
    timezone,
    lat: lat === null ? '' : formatCoordinate(lat),
    lng: lng === null ? '' : formatCoordinate(lng),
  };
}

function createCoordinateSchema(limit: number, t: TFunction) {
  return z
    .string()
    .trim()
    .transform((text) => (text === '' ? undefined : parseCoordinate(text)))
    .refine(
      (degrees) => degrees === undefined || Math.abs(degrees) <= limit,
      t('sites.form.coordinateRange', { limit }),
    );
}

export function createSiteSchema(t: TFunction) {
  return z
    .object({
      name: createNameSchema(t),
      type: z.string().pipe(z.enum(SITE_TYPES)),
      timezone: z.string().min(1, t('errors.codes.invalid_timezone')),
      lat: createCoordinateSchema(MAX_LATITUDE, t),
      lng: createCoordinateSchema(MAX_LONGITUDE, t),
    })
    .superRefine(({ lat, lng }, context) => {
      if ((lat === undefined) !== (lng === undefined)) {
        context.addIssue({
          code: 'custom',
          path: [lat === undefined ? 'lat' : 'lng'],
          message: t('errors.codes.incomplete_position'),
        });
      }
    });
}
