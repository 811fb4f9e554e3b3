import type { Change } from '../changes/change';
import { DEFAULT_CLIENT_FIELDS, type ClientFields } from '../documents/client';

export function buildClientCreation(
  id: string,
  fields: Pick<ClientFields, 'name'> & Partial<ClientFields>,
): Change {
  return {
    type: 'create',
    collection: 'clients',
    id,
    fields: { ...DEFAULT_CLIENT_FIELDS, ...fields },
  };
}
