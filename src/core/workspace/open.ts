import { createAudioService } from '../audio/service';
import { BACKUP_METHODS_OPEN_WHILE_LOCKED, createBackupApi } from '../backup/service';
import { toAppError } from '../errors';
import { Pending } from '../jobs/pending';
import { createBrowsing } from '../library/browse';
import { ITEM_METHODS_OPEN_WHILE_LOCKED } from '../library/items';
import { createOrganising } from '../library/organise';
import { createTrashApi } from '../library/trash';
import { createLockApi, LOCK_METHODS_OPEN_WHILE_LOCKED } from '../lock/service';
import { createMediaApi, MEDIA_METHODS_OPEN_WHILE_LOCKED } from '../media/service';
import { createMusicService } from '../music/service';
import type { Ports } from '../ports';
import { createSealService } from '../seal/service';
import { createSettingsService } from '../settings/service';
import { prepareDatabase } from '../storage/schema';
import { createSyncService } from '../sync/service';
import { AppWindow } from './appWindow';
import { LocalDevice } from './localDevice';
import type { Service } from './service';
import type { Connection, Core, Workspace } from './types';

type Topic<Api> = Omit<Service<Api>, 'connect'> & { connect(window: AppWindow): Api };
type Topics = { [Name in keyof Workspace]: Topic<Workspace[Name]> };
type Methods = Record<string, (...args: unknown[]) => Promise<unknown>>;

function createTopics(device: LocalDevice): Topics {
  return {
    library: { connect: (window) => ({ ...createBrowsing(window), ...createOrganising(window) }) },
    items: { connect: ({ items }) => items, openWhileLocked: ITEM_METHODS_OPEN_WHILE_LOCKED },
    trash: { connect: createTrashApi },
    media: { connect: createMediaApi, openWhileLocked: MEDIA_METHODS_OPEN_WHILE_LOCKED },
    lock: { connect: createLockApi, openWhileLocked: LOCK_METHODS_OPEN_WHILE_LOCKED },
    backup: { connect: createBackupApi, openWhileLocked: BACKUP_METHODS_OPEN_WHILE_LOCKED },
    jobs: { connect: ({ jobs }) => ({ cancel: async (jobId) => jobs.cancel(jobId) }) },
    settings: createSettingsService(device),
    audio: createAudioService(device),
    music: createMusicService(),
    seal: createSealService(device),
    sync: createSyncService(device),
  };
}

/** Every method is refused under the app lock unless its topic says otherwise, and fails only with an `AppError`. */
function guard(window: AppWindow, topic: Topic<Methods>, calls: Pending): Methods {
  const guarded = Object.entries(topic.connect(window)).map(([name, method]) => {
    const call = async (args: unknown[]): Promise<unknown> => {
      try {
        if (!topic.openWhileLocked?.includes(name)) window.requireUnlocked();
        return await method(...args);
      } catch (error) {
        throw toAppError(error);
      }
    };
    return [name, (...args: unknown[]) => calls.add(call(args))];
  });
  return Object.fromEntries(guarded) as Methods;
}

export async function openDevice(ports: Ports): Promise<{ core: Core; device: LocalDevice }> {
  try {
    prepareDatabase(ports.database);
  } catch (error) {
    ports.database.close();
    throw toAppError(error);
  }
  const device = new LocalDevice(ports);
  await device.removeAbandonedUploads();
  const created = createTopics(device);
  const topics = Object.entries(created) as unknown as [string, Topic<Methods>][];
  const connections = new Set<Connection>();
  device.recover = created.audio.recover;
  device.resume();

  function connect(): Connection {
    const window = new AppWindow(device, device.password.appLock.get());
    const calls = new Pending();
    const close = async (): Promise<void> => {
      for (const [, topic] of topics) await topic.disconnect?.(window);
      await calls.finished();
      await window.close();
      device.windows.delete(window);
      connections.delete(connection);
      await device.recoverUploads();
      await device.blobs.collect();
    };
    let closing: Promise<void> | undefined;
    const workspace = Object.fromEntries(topics.map(([name, topic]) => [name, guard(window, topic, calls)]));
    const connection: Connection = {
      workspace: workspace as unknown as Workspace,
      subscribe(listener) {
        window.listeners.add(listener);
        return () => void window.listeners.delete(listener);
      },
      close: () => (closing ??= device.underWay.add(close())),
    };
    device.windows.add(window);
    connections.add(connection);
    return connection;
  }

  async function close(): Promise<void> {
    for (const [, topic] of topics) await topic.close?.();
    await Promise.all([...connections].map((connection) => connection.close()));
    await device.finishWork();
    ports.database.close();
  }

  return { core: { connect, close }, device };
}

export async function openCore(ports: Ports): Promise<Core> {
  return (await openDevice(ports)).core;
}
