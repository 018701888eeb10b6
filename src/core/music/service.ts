import type { Device, Service } from '../workspace/service';
import type { MusicApi } from './types';

export function createMusicService(device: Device): Service<MusicApi> {
  return { connect: () => ({}) };
}
