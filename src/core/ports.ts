/** What the core needs from a platform. `src/platform/phone` and `src/platform/node` each supply a set. */
export interface Ports {
  database: Database;
  files: Files;
  secrets: Secrets;
  crypto: Crypto;
  network: Network;
  clock: Clock;
  scheduler: Scheduler;
  mediaHost: MediaHost;
  /** What paired devices call this one. */
  deviceName: string;
}

export type SqlValue = string | number | Uint8Array | null;

/** One synchronous connection. Adapters keep statements prepared, by their text. */
export interface Database {
  exec(script: string): void;
  run(sql: string, params?: SqlValue[]): void;
  get<Row>(sql: string, params?: SqlValue[]): Row | undefined;
  all<Row>(sql: string, params?: SqlValue[]): Row[];
  close(): void;
}

/** Paths are relative to the data folder and use `/`. Missing parent folders are made on writing. */
export interface Files {
  /** `write` creates the file when it is missing and keeps what it holds. */
  open(path: string, mode: 'read' | 'write'): Promise<FileHandle>;
  /** Null when there is no such file. */
  size(path: string): Promise<number | null>;
  /** Durable when it returns. `to` must not exist. */
  rename(from: string, to: string): Promise<void>;
  /** Removing a missing file is no error. */
  remove(path: string): Promise<void>;
  /** File names in a folder; empty when the folder is missing. */
  list(folder: string): Promise<string[]>;
  freeBytes(): Promise<number>;
}

export interface FileHandle {
  /** Shorter than `length` only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  write(offset: number, bytes: Uint8Array): Promise<void>;
  flush(): Promise<void>;
  close(): Promise<void>;
}

/** The system's secure store. Keys match `[\w.-]+`; values stay under 2 KB. */
export interface Secrets {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** Raw 32-byte X25519 keys. */
export interface KeyPair {
  publicKey: Uint8Array;
  privateKey: Uint8Array;
}

export interface Hasher {
  update(bytes: Uint8Array): void;
  digest(): Uint8Array;
}

export interface ScryptCost {
  N: number;
  r: number;
  p: number;
}

export interface Crypto {
  randomBytes(length: number): Uint8Array;
  createSha256(): Hasher;
  hmacSha256(key: Uint8Array, data: Uint8Array): Uint8Array;
  hkdfSha256(secret: Uint8Array, salt: Uint8Array, info: string, length: number): Uint8Array;
  scrypt(password: Uint8Array, salt: Uint8Array, length: number, cost: ScryptCost): Promise<Uint8Array>;
  /** AES-256-GCM with a 12-byte nonce; the 16-byte tag follows the ciphertext. */
  encrypt(key: Uint8Array, nonce: Uint8Array, plain: Uint8Array, associated?: Uint8Array): Uint8Array;
  /** Throws when the tag does not match. */
  decrypt(key: Uint8Array, nonce: Uint8Array, sealed: Uint8Array, associated?: Uint8Array): Uint8Array;
  /** The pair of a given private key, or a fresh pair. */
  keyPair(privateKey?: Uint8Array): KeyPair;
  /** Throws on a low-order point. */
  sharedSecret(privateKey: Uint8Array, publicKey: Uint8Array): Uint8Array;
}

export interface Address {
  host: string;
  port: number;
}

export interface Socket {
  readonly remoteHost: string;
  /** The next bytes to arrive, or null once the link has ended. Unread input holds the sender back. */
  read(): Promise<Uint8Array | null>;
  /** Settles when the link can take more; rejects once it has ended. */
  write(bytes: Uint8Array): Promise<void>;
  close(): void;
}

export interface Service {
  /** Random: never the device's name. */
  name: string;
  port: number;
  txt: Record<string, string>;
}

export type Stop = () => void;

export interface Network {
  /** Takes any free port when `preferredPort` is 0 or in use. */
  listen(preferredPort: number, onSocket: (socket: Socket) => void): Promise<{ port: number; stop: Stop }>;
  connect(address: Address, timeoutMs: number): Promise<Socket>;
  advertise(service: Service): Stop;
  browse(onFound: (service: Service, hosts: string[]) => void, onError: (error: unknown) => void): Stop;
  /** This device's addresses, for typing on another when discovery is blocked. */
  localHosts(): Promise<string[]>;
}

export interface Clock {
  now(): number;
}

export interface Scheduler {
  /** Lets the interface run. Cheap to call often: it yields only after a few milliseconds of work. */
  breathe(): Promise<void>;
  after(delayMs: number, run: () => void): Stop;
}

/** Bytes that a player, an image or a share sheet reads through a URL. */
export interface Media {
  /** A safe file name with its extension. */
  name: string;
  mime: string;
  /** Null when it is known only at the end; such media is read once, from the start. */
  size: number | null;
  /** Set when these very bytes lie in the data folder, so that a phone needs no copy. */
  path?: string;
  /** Bytes from `start` up to, not including, `end`. */
  stream(start?: number, end?: number): AsyncIterable<Uint8Array>;
}

export interface MediaHost {
  /** The URL holds no user text. */
  publish(media: Media): Promise<string>;
  /** The URL stops working, and any copy made for it is removed. */
  withdraw(url: string): Promise<void>;
}
