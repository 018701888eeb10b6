import type { Workspace } from '@/core/workspace/types';
import { memoize } from './memoize';

export type Call = (topic: string, method: string, args: unknown[]) => Promise<unknown>;

/** An object whose every property is made on first use. It is no thenable, so it can be awaited. */
function lazyObject<Value>(create: (name: string) => Value): object {
  const property = memoize(create);
  return new Proxy(
    {},
    { get: (_, name) => (typeof name === 'string' && name !== 'then' ? property(name) : undefined) },
  );
}

/** A `Workspace` that exists before the core is reached, and hands every call to `call`. */
export function createWorkspaceProxy(call: Call): Workspace {
  return lazyObject((topic) =>
    lazyObject(
      (method) =>
        (...args: unknown[]) =>
          call(topic, method, args),
    ),
  ) as Workspace;
}

/** The other end of the proxy. Only the workspace's own methods can be named. */
export async function callWorkspace(
  workspace: Workspace,
  topic: string,
  method: string,
  args: unknown[],
): Promise<unknown> {
  const api = ownProperty(workspace, topic);
  const target = api && ownProperty(api, method);
  if (typeof target !== 'function') throw new Error(`The workspace has no ${topic}.${method}`);
  return target.apply(api, args);
}

function ownProperty(owner: object, name: string): object | undefined {
  return Object.hasOwn(owner, name) ? Reflect.get(owner, name) : undefined;
}
