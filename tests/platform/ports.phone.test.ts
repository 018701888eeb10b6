import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { bytesToHex, concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { MediaHost, Ports, Socket } from '@/core/ports';
import { createNodePorts } from '@/platform/node';
import { createPhonePorts } from '@/platform/phone';

const bytes = (...values: number[]) => new Uint8Array(values);
const dataDir = fs.mkdtempSync(path.join(os.tmpdir(), 'creative-notes-'));
afterAll(() => fs.rmSync(dataDir, { recursive: true }));

async function readToEnd(socket: Socket) {
  const pieces: Uint8Array[] = [];
  for (let piece = await socket.read(); piece; piece = await socket.read()) pieces.push(piece);
  return concatBytes(...pieces);
}

describe.each([
  ['Node', async () => createNodePorts({ dataDir, loopback: true, mediaHost: {} as MediaHost })],
  ['phone', createPhonePorts],
])('the %s ports', (_, createPorts) => {
  let ports: Ports;
  beforeAll(async () => void (ports = await createPorts()));
  afterAll(() => ports.database.close());

  describe('database', () => {
    beforeAll(() => ports.database.exec('CREATE TABLE sample (id INTEGER PRIMARY KEY, value)'));
    beforeEach(() => ports.database.run('DELETE FROM sample'));

    it.each([['東京 🎨'], [1_800_000_000_000], [0.5], [null]])('keeps the value %p', (value) => {
      ports.database.run('INSERT INTO sample VALUES (?, ?)', [1, value]);
      expect(ports.database.get('SELECT value FROM sample')).toEqual({ value });
    });

    it('stores only the viewed part of a byte array', () => {
      ports.database.run('INSERT INTO sample VALUES (1, ?)', [bytes(1, 2, 3, 4).subarray(1, 3)]);
      expect([...ports.database.get<{ value: Uint8Array }>('SELECT value FROM sample')!.value]).toEqual([
        2, 3,
      ]);
    });

    it('gives no row for no match', () => {
      expect(ports.database.get('SELECT * FROM sample')).toBeUndefined();
      expect(ports.database.all('SELECT * FROM sample')).toEqual([]);
    });

    it('commits after only the first of several rows was asked for', () => {
      ports.database.exec("BEGIN; INSERT INTO sample VALUES (1, 'a'), (2, 'b')");
      expect(ports.database.get("UPDATE sample SET value = 'c' RETURNING value")).toEqual({ value: 'c' });
      ports.database.exec('COMMIT');
      expect(ports.database.all('SELECT value FROM sample')).toEqual([{ value: 'c' }, { value: 'c' }]);
    });

    it('runs a statement again after it failed', () => {
      const insert = (id: number) => ports.database.run('INSERT INTO sample VALUES (?, 0)', [id]);
      insert(1);
      expect(() => insert(1)).toThrow();
      insert(2);
      expect(ports.database.all('SELECT id FROM sample')).toEqual([{ id: 1 }, { id: 2 }]);
    });
  });

  describe('files', () => {
    async function write(name: string, offset: number, content: Uint8Array) {
      const handle = await ports.files.open(name, 'write');
      await handle.write(offset, content);
      await handle.flush();
      await handle.close();
    }

    it('makes folders, keeps what a file holds, and reads short only at its end', async () => {
      await write('deep/er/file.bin', 0, bytes(1, 2, 3, 4));
      await write('deep/er/file.bin', 1, bytes(9));
      const handle = await ports.files.open('deep/er/file.bin', 'read');
      expect([...(await handle.read(1, 10))]).toEqual([9, 3, 4]);
      expect([...(await handle.read(0, 2))]).toEqual([1, 9]);
      expect(await handle.read(4, 2)).toHaveLength(0);
      await handle.close();
    });

    it('renames into a new folder, lists only files, and removes', async () => {
      await write('staged/one', 0, bytes(1, 2));
      await write('kept/inner/other', 0, bytes(1));
      await ports.files.rename('staged/one', 'kept/one.wav');
      await ports.files.rename('kept/inner/other', 'new/other');
      expect([await ports.files.size('staged/one'), await ports.files.size('kept/one.wav')]).toEqual([
        null,
        2,
      ]);
      expect(await ports.files.list('kept')).toEqual(['one.wav']);
      await ports.files.remove('kept/one.wav');
      expect(await ports.files.list('kept')).toEqual([]);
    });

    it('takes a missing file or folder calmly, except when asked to read it', async () => {
      await ports.files.remove('missing/file');
      expect(await ports.files.list('missing')).toEqual([]);
      await expect(ports.files.open('missing/file', 'read')).rejects.toThrow();
    });

    it.each(['../outside', 'a/../../outside', '/absolute', '..\\outside'])(
      'refuses the path %s',
      async (name) => {
        await expect(ports.files.open(name, 'write')).rejects.toThrow('Not a path inside the data folder');
      },
    );

    it('knows the free space', async () => {
      expect(await ports.files.freeBytes()).toBeGreaterThan(0);
    });
  });

  it('sets, replaces and removes a secret', async () => {
    expect(await ports.secrets.get('sync.key-1')).toBeNull();
    await ports.secrets.set('sync.key-1', 'first');
    await ports.secrets.set('sync.key-1', 'second');
    expect(await ports.secrets.get('sync.key-1')).toBe('second');
    await ports.secrets.remove('sync.key-1');
    await ports.secrets.remove('sync.key-1');
    expect(await ports.secrets.get('sync.key-1')).toBeNull();
  });

  describe('crypto', () => {
    it('hashes as FIPS 180, RFC 4231, RFC 5869 and RFC 7914 say', async () => {
      const { crypto } = ports;
      const hasher = crypto.createSha256();
      hasher.update(utf8ToBytes('a'));
      hasher.update(utf8ToBytes('bc'));
      expect(bytesToHex(hasher.digest())).toMatch(/^ba7816bf8f01cfea/);
      const mac = crypto.hmacSha256(utf8ToBytes('Jefe'), utf8ToBytes('what do ya want for nothing?'));
      expect(bytesToHex(mac)).toMatch(/^5bdcc146bf60754e/);
      expect(bytesToHex(crypto.hkdfSha256(new Uint8Array(22).fill(0x0b), bytes(), '', 8))).toBe(
        '8da4e775a563c18f',
      );
      const key = await crypto.scrypt(utf8ToBytes('password'), utf8ToBytes('NaCl'), 8, {
        N: 1024,
        r: 8,
        p: 16,
      });
      expect(bytesToHex(key)).toBe('fdbabe1c9d347200');
    });

    it('decrypts only what was encrypted, whole, with the same associated data', () => {
      const { crypto } = ports;
      const [key, nonce] = [crypto.randomBytes(32), crypto.randomBytes(12)];
      const sealed = crypto.encrypt(key, nonce, bytes(1, 2, 3), bytes(7));
      expect([...crypto.decrypt(key, nonce, sealed, bytes(7))]).toEqual([1, 2, 3]);
      expect(() => crypto.decrypt(key, nonce, sealed, bytes(8))).toThrow();
      expect(() => crypto.decrypt(key, nonce, crypto.encrypt(key, nonce, bytes()).subarray(0, 12))).toThrow();
    });

    it('agrees on keys as RFC 7748 says, and refuses a low-order point', () => {
      const { crypto } = ports;
      const alice = crypto.keyPair(
        hexToBytes('77076d0a7318a57d3c16c17251b26645df4c2f87ebc0992ab177fba51db92c2a'),
      );
      const bob = crypto.keyPair();
      expect(bytesToHex(alice.publicKey)).toMatch(/^8520f0098930a754/);
      expect(crypto.sharedSecret(alice.privateKey, bob.publicKey)).toEqual(
        crypto.sharedSecret(bob.privateKey, alice.publicKey),
      );
      expect(() => crypto.sharedSecret(alice.privateKey, new Uint8Array(32))).toThrow();
    });
  });

  describe('network', () => {
    const dial = (port: number) => ports.network.connect({ host: '127.0.0.1', port }, 30_000);

    async function link() {
      let accept!: (socket: Socket) => void;
      const accepted = new Promise<Socket>((resolve) => (accept = resolve));
      const { port, stop } = await ports.network.listen(0, accept);
      const ends = await Promise.all([dial(port), accepted]);
      stop();
      return ends;
    }

    it('delivers every byte, in order, to a reader that starts late', async () => {
      const [near, far] = await link();
      const sent = ports.crypto.randomBytes(6 * 1024 * 1024);
      const writing = near.write(sent).then(near.close);
      await new Promise((resolve) => setTimeout(resolve, 300));
      expect(Buffer.compare(await readToEnd(far), sent)).toBe(0);
      expect(far.remoteHost).toBe('127.0.0.1');
      await writing;
    });

    it('ends waiting reads and refuses writes once either side closes', async () => {
      const [near, far] = await link();
      const reads = Promise.all([near.read(), far.read()]);
      far.close();
      far.close();
      expect(await reads).toEqual([null, null]);
      await expect(near.write(bytes(1))).rejects.toThrow();
    });

    it('takes another port when the preferred one is in use, and refuses once stopped', async () => {
      const first = await ports.network.listen(0, () => {});
      const second = await ports.network.listen(first.port, () => {});
      expect(second.port).not.toBe(first.port);
      [first, second, second].forEach(({ stop }) => stop());
      await expect(dial(first.port)).rejects.toBeDefined();
    });
  });

  it('lets a timer run during long work, but not a stopped one', async () => {
    const ran: string[] = [];
    ports.scheduler.after(0, () => ran.push('stopped'))();
    ports.scheduler.after(1, () => ran.push('kept'));
    while (ran.length === 0) await ports.scheduler.breathe();
    expect(ran).toEqual(['kept']);
  });
});
