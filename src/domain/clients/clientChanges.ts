import type { Change } from '../changes/change';
import { DEFAULT_CLIENT_FIELDS, type ClientFields } from '../documents/client';
import { buildRateDeletion } from '../rates/rateChanges';
import type { Pricing } from '../revenue/pricing';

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

export function buildClientUpdate(id: string, fields: Partial<ClientFields>): Change {
  return { type: 'update', collection: 'clients', id, fields };
}

/** Deletes the client `id` with its rates. It is refused while the client has projects. */
export function buildClientDeletion(id: string, pricing: Pricing): Change[] {
  return [...buildRateDeletion(pricing, id), { type: 'delete', collection: 'clients', id }];
}
