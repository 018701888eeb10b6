import type { Device, Service } from '../workspace/service';
import type { SyncApi } from './types';

export function createSyncService(device: Device): Service<SyncApi> {
  return { connect: () => ({}) };
}
