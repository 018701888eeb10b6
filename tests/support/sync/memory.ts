import type { Files, Scheduler, Secrets } from '@/core/ports';

export function memoryFiles(): Files {
  const files = new Map<string, Buffer>();
  const existing = (path: string) => {
    const bytes = files.get(path);
    if (!bytes) throw new Error(`ENOENT: ${path}`);
    return bytes;
  };
  return {
    async open(path, mode) {
      if (mode === 'write' && !files.has(path)) files.set(path, Buffer.alloc(0));
      let content = existing(path);
      return {
        read: async (offset, length) => new Uint8Array(content.subarray(offset, offset + length)),
        async write(offset, bytes) {
          content = Buffer.concat([content], Math.max(content.length, offset + bytes.length));
          content.set(bytes, offset);
          files.set(path, content);
        },
        flush: async () => {},
        close: async () => {},
      };
    },
    size: async (path) => files.get(path)?.length ?? null,
    async rename(from, to) {
      files.set(to, existing(from));
      files.delete(from);
    },
    remove: async (path) => void files.delete(path),
    list: async (folder) =>
      [...files.keys()]
        .filter((path) => path.startsWith(`${folder}/`))
        .map((path) => path.slice(folder.length + 1)),
    freeBytes: async () => 2 ** 40,
  };
}

export function memorySecrets(): Secrets {
  const secrets = new Map<string, string>();
  return {
    get: async (key) => secrets.get(key) ?? null,
    set: async (key, value) => void secrets.set(key, value),
    remove: async (key) => void secrets.delete(key),
  };
}

const settle = () => new Promise((resume) => setImmediate(resume));

/** Timers that fire only when a test moves time on. */
export class ManualScheduler implements Scheduler {
  private now = 0;
  private readonly timers = new Set<{ at: number; run: () => void }>();

  breathe = async () => {};

  after(delayMs: number, run: () => void) {
    const timer = { at: this.now + delayMs, run };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  async advance(ms: number) {
    const end = this.now + ms;
    for (;;) {
      await settle();
      const [next] = [...this.timers].filter(({ at }) => at <= end).sort((a, b) => a.at - b.at);
      if (!next) break;
      this.timers.delete(next);
      this.now = next.at;
      next.run();
    }
    this.now = end;
  }
}
