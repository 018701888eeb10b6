// Loaded into the desktop process before the app, so that the product itself carries no test switches.
// The harness sends { clockOffsetMs, freeBytes }; any use of the network beyond loopback is sent back.
const dgram = require('node:dgram');
const fs = require('node:fs/promises');
const net = require('node:net');
const Sqlite = require('better-sqlite3');

const conditions = JSON.parse(process.env.TEST_CONDITIONS);
process.on('message', (changes) => {
  Object.assign(conditions, changes);
  process.send({ applied: true });
});
process.on('disconnect', () => process.exit(1));
process.channel.unref();

function wrap(owner, name, wrapper) {
  const original = owner[name];
  owner[name] = function (...args) {
    return wrapper.call(this, () => original.apply(this, args), ...args);
  };
}

wrap(Date, 'now', (now) => now() + conditions.clockOffsetMs);

wrap(fs, 'statfs', async (statfs) =>
  conditions.freeBytes === null ? statfs() : { bavail: conditions.freeBytes, bsize: 1 },
);

const statement = Object.getPrototypeOf(new Sqlite(':memory:').prepare('SELECT 1'));
for (const method of ['run', 'get', 'all']) {
  wrap(statement, method, function (execute) {
    if (conditions.freeBytes === 0 && !this.readonly)
      throw new Sqlite.SqliteError('database or disk is full', 'SQLITE_FULL');
    return execute();
  });
}

wrap(fs, 'open', async (open) => {
  const handle = await open();
  wrap(handle, 'write', async (write) => {
    if (conditions.freeBytes !== 0) return write();
    throw Object.assign(new Error('ENOSPC: no space left on device, write'), { code: 'ENOSPC' });
  });
  return handle;
});

function refuse(problem) {
  process.send({ problem });
  throw new Error(problem);
}

wrap(net.Socket.prototype, 'connect', (connect, ...args) => {
  const { host } = args.flat()[0];
  return host === '127.0.0.1' ? connect() : refuse(`The desktop process dialled ${host}`);
});
wrap(net.Server.prototype, 'listen', (listen, _port, host) =>
  host === '127.0.0.1' ? listen() : refuse(`The desktop process listened on ${host}`),
);
wrap(dgram, 'createSocket', () => refuse('The desktop process opened a UDP socket'));
