import { z } from 'zod';
import { metaValue } from '../storage/meta';
import type { Device, Service } from '../workspace/service';
import type { Settings, SettingsApi } from './types';

const choice = z.string().max(40).nullable();
const schema = z.object({ theme: choice, typeface: choice, language: choice, firstLaunchDone: z.boolean() });
const DEFAULTS: Settings = { theme: null, typeface: null, language: null, firstLaunchDone: false };

export function createSettingsService(device: Device): Service<SettingsApi> {
  const stored = metaValue(device.ports.database, 'settings', DEFAULTS);
  return {
    openWhileLocked: ['get'],
    connect: () => ({
      get: async () => stored.get(),
      async update(changes) {
        stored.set(schema.parse({ ...stored.get(), ...changes }));
        device.emit({ type: 'settings' });
      },
    }),
  };
}
