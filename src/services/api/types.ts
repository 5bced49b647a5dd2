import type { components } from './schema.generated';

type Schemas = components['schemas'];

export type Health = Schemas['Health'];
export type PairRequest = Schemas['PairRequest'];
export type PairResponse = Schemas['PairResponse'];
export type PairingCode = Schemas['PairingCode'];
export type RegisteredDevice = Schemas['Device'];
export type FeedItem = Schemas['FeedItem'];
export type EntitlementCount = Schemas['EntitlementCount'];

/** The schema's union of changes, widened because sync handles the fields of every entity alike. */
export interface Change {
  entity: Schemas['Change']['entity'];
  id: string;
  fields: Record<string, unknown>;
  updatedAt?: Record<string, string>;
}

export type Refusal = Omit<Schemas['Refusal'], 'entity' | 'record'> & {
  entity: Change['entity'];
  record: Change | null;
};
export type ErrorBody = Omit<Schemas['Error'], 'refusals'> & { refusals?: Refusal[] };
export type SyncRequest = Omit<Schemas['SyncRequest'], 'changes'> & { changes: Change[] };
export type SyncResponse = Omit<Schemas['SyncResponse'], 'changes'> & { changes: Change[] };
