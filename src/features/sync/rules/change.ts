import type { Change } from '../../../services/api/types';

export function getChangeKey({ entity, id }: Pick<Change, 'entity' | 'id'>): string {
  return `${entity}/${id}`;
}
