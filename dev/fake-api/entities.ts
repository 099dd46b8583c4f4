import { buildApiError } from './errors';

export const SITE_ID = 'site-0';
export const TIMESTAMP = '2027-01-04T14:02:00+07:00';

let lastIdNumber = 0;

export function generateId(prefix: string): string {
  lastIdNumber += 1;
  return `${prefix}-${lastIdNumber}`;
}

/** Returns the entity with `id`, or fails the request with status 404. */
export function findEntity<Entity extends { id: string }>(entities: Entity[], id: string): Entity {
  const entity = entities.find((candidate) => candidate.id === id);
  if (!entity) {
    throw buildApiError(404, 'not_found');
  }
  return entity;
}

export function insertEntity<Entity>(entities: Entity[], entity: Entity): Entity {
  entities.push(entity);
  return entity;
}
