import type { Device, Service } from '../workspace/service';
import type { SealApi } from './types';

export function createSealService(device: Device): Service<SealApi> {
  return { connect: () => ({}) };
}
