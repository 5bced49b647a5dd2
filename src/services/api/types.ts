import type { DeviceRole, FeedKind } from '../../constants/enums';
import type { SyncedEntity } from '../../db/schema';

export interface Change {
  entity: SyncedEntity;
  id: string;
  fields: Record<string, unknown>;
  updatedAt?: Record<string, string>;
}
export interface Refusal {
  entity: SyncedEntity;
  id: string;
  code: string;
  message: string;
  record: Change | null;
}
export interface ErrorBody {
  code: string;
  message: string;
  serverTime: string;
  refusals?: Refusal[];
}
export interface Health {
  service: string;
  protocolVersion: number;
  shopId: string | null;
  serverTime: string;
}
export interface PairRequest {
  code: string;
  deviceName: string;
  shopId?: string;
  installationId?: string;
  role?: DeviceRole;
}
export interface PairResponse {
  deviceId: string;
  token: string;
  role: DeviceRole;
  shopId: string;
}
export interface SyncRequest {
  since: string | null;
  changes: Change[];
}
export interface SyncResponse {
  changes: Change[];
  serverTime: string;
  cursor: string;
  hasMore: boolean;
  remainingCount: number;
}
export interface PairingCode {
  code: string;
  expiresAt: string;
  serverTime: string;
}
export interface RegisteredDevice {
  id: string;
  name: string;
  role: DeviceRole;
  pairedAt: string;
  lastSyncAt: string | null;
  active: boolean;
}
export interface FeedItem {
  id: string;
  kind: FeedKind;
  title: string;
  body: string;
  imageUrl: string | null;
  publishedAt: string;
}
