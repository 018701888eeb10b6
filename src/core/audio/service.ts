import type { Device, Service } from '../workspace/service';
import type { AudioApi } from './types';

export function createAudioService(device: Device): Service<AudioApi> {
  return { connect: () => ({}) };
}
