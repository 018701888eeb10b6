import { utf8ToBytes } from '@noble/hashes/utils.js';
import { AppError, toAppError } from '../../errors';
import { messageSchema, stopCause, stopMessage, type Message, type MessageOf } from '../messages';
import { TAG_BYTES, type CipherPair } from './cipher';
import { ByteReader, join, viewOf } from './reader';
import { MAX_FRAME_BYTES, type Wire } from './wire';

/** The largest payload fits, however it is escaped. */
export const MAX_MESSAGE_BYTES = 64 << 20;
const MAX_PLAIN_BYTES = MAX_FRAME_BYTES - TAG_BYTES;
const HEADER_BYTES = 4;
/** Set in the header of raw bytes; the other 31 bits are the length. */
const CHUNK_FLAG = 0x8000_0000;
const FAREWELL_MS = 2_000;

/** JSON messages and chunks of bytes, as one encrypted stream. An empty frame only says that the sender is alive. */
export class Channel {
  /** The size of everything received so far. */
  receivedBytes = 0;
  private readonly frame = new Uint8Array(MAX_FRAME_BYTES);
  private readonly input = new ByteReader(async () =>
    this.ciphers.receiving.decrypt(await this.wire.read(MAX_FRAME_BYTES, this.frame)),
  );
  private queued: Uint8Array[] = [];

  constructor(
    private readonly wire: Wire,
    private readonly ciphers: CipherPair,
  ) {
    // A failed write closes the wire, and so reaches whoever is waiting on it.
    wire.onTick = () => void wire.write([ciphers.sending.encrypt(new Uint8Array(0))]).catch(() => {});
  }

  get remoteHost(): string {
    return this.wire.remoteHost;
  }

  /** Holds a message back until the next send, so that small ones share frames. Returns its size. */
  queue(message: Message): number {
    const body = utf8ToBytes(JSON.stringify(message));
    this.queued.push(header(body.length), body);
    return body.length;
  }

  queueChunk(chunk: Uint8Array): number {
    this.queued.push(header(CHUNK_FLAG + chunk.length), chunk);
    return chunk.length;
  }

  send(message: Message): Promise<void> {
    this.queue(message);
    return this.flush();
  }

  sendChunk(chunk: Uint8Array): Promise<void> {
    this.queued.push(header(CHUNK_FLAG + chunk.length));
    return this.flush(chunk);
  }

  /** Fails with the other side's cause when it has stopped, and on any message but the expected ones. */
  async receive<Type extends Message['type']>(...expected: Type[]): Promise<MessageOf<Type>> {
    const message = await this.next();
    if (message instanceof Uint8Array || !expected.includes(message.type as Type)) {
      throw new AppError('sync.badMessage');
    }
    return message as MessageOf<Type>;
  }

  async receiveChunk(limit: number, scratch?: Uint8Array): Promise<Uint8Array> {
    const chunk = await this.next(scratch);
    if (chunk instanceof Uint8Array && chunk.length > 0 && chunk.length <= limit) return chunk;
    throw new AppError('sync.badMessage');
  }

  /** Runs a conversation, and stops the link with its cause if it fails. */
  async guard<Result>(conversation: () => Promise<Result>): Promise<Result> {
    try {
      return await conversation();
    } catch (error) {
      await this.stop(toAppError(error));
      throw error;
    }
  }

  /** Tells the other side why, as far as the link still allows, and hangs up. */
  async stop(cause: AppError): Promise<void> {
    this.queued = [];
    const farewell = this.send(stopMessage(cause)).catch(() => {});
    await Promise.all([farewell, this.wire.hangUp(cause, FAREWELL_MS)]);
  }

  /** For the side that spoke last: the other side's hanging up acknowledges it. */
  finish(): Promise<void> {
    return this.wire.hangUp(new AppError('sync.dropped'), FAREWELL_MS);
  }

  close(): void {
    this.wire.close();
  }

  private flush(chunk: Uint8Array = new Uint8Array(0)): Promise<void> {
    const frames: Uint8Array[] = [];
    for (const plain of [join(this.queued.splice(0)), chunk]) {
      for (let offset = 0; offset < plain.length; offset += MAX_PLAIN_BYTES) {
        frames.push(this.ciphers.sending.encrypt(plain.subarray(offset, offset + MAX_PLAIN_BYTES)));
      }
    }
    return this.wire.write(frames);
  }

  private async next(scratch?: Uint8Array): Promise<Message | Uint8Array> {
    const head = viewOf(await this.input.read(HEADER_BYTES)).getUint32(0);
    const length = head % CHUNK_FLAG;
    if (length > MAX_MESSAGE_BYTES) throw new AppError('sync.badMessage');
    const body = await this.input.read(length, scratch);
    this.receivedBytes += length;
    if (head >= CHUNK_FLAG) return body;
    const message = parse(body);
    if (message.type !== 'stop') return message;
    const cause = stopCause(message);
    this.wire.close(cause);
    throw cause;
  }
}

function header(value: number): Uint8Array {
  const bytes = new Uint8Array(HEADER_BYTES);
  viewOf(bytes).setUint32(0, value);
  return bytes;
}

function parse(body: Uint8Array): Message {
  try {
    return messageSchema.parse(JSON.parse(new TextDecoder().decode(body)));
  } catch {
    throw new AppError('sync.badMessage');
  }
}
