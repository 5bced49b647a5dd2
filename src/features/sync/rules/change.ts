import type { Change } from '../../../services/api/types';

export type { Change };

export function getChangeKey({ entity, id }: Pick<Change, 'entity' | 'id'>): string {
  return `${entity}/${id}`;
}
