import { equalBytes } from '@noble/curves/utils.js';
import { bytesToHex, concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { AppError, hasCode } from '../../errors';
import type { Crypto, KeyPair } from '../../ports';
import { Channel } from './channel';
import { startCpace, type Cpace } from './cpace';
import { Handshake, type Pattern } from './noise';
import type { Wire } from './wire';

/** The first frame. It never changes, so that any two versions get far enough to name the mismatch. */
const GREETINGS = { pair: utf8ToBytes('CNP'), sync: utf8ToBytes('CNS') };
const MAX_HANDSHAKE_BYTES = 128;
const SESSION_ID_BYTES = 16;

export interface Endpoint {
  crypto: Crypto;
  identity: KeyPair;
  wire: Wire;
}

export interface Link {
  channel: Channel;
  /** The other device's public key, in hex. */
  peerId: string;
}

export async function readPurpose(wire: Wire): Promise<keyof typeof GREETINGS> {
  const greeting = await wire.read(GREETINGS.sync.length);
  if (equalBytes(greeting, GREETINGS.sync)) return 'sync';
  if (equalBytes(greeting, GREETINGS.pair)) return 'pair';
  throw new AppError('sync.badMessage');
}

export async function dialSession(end: Endpoint, peerId: string): Promise<Link> {
  const handshake = sessionHandshake(end, peerId, true);
  handshake.read(await ask(end.wire, [GREETINGS.sync, handshake.write()], 'sync.unknownKey'));
  return linkOf(end, handshake);
}

/** The caller does not say who it is, so each paired key is tried. A stranger is sent nothing. */
export async function answerSession(end: Endpoint, peerIds: string[]): Promise<Link> {
  const message = await end.wire.read(MAX_HANDSHAKE_BYTES);
  for (const peerId of peerIds) {
    const handshake = sessionHandshake(end, peerId, false);
    try {
      handshake.read(message);
    } catch {
      continue;
    }
    await end.wire.write([handshake.write()]);
    return linkOf(end, handshake);
  }
  throw new AppError('sync.unknownKey');
}

/** Fails with `sync.noCode` only while the code is still unspent, and may be tried elsewhere. */
export async function dialPairing(end: Endpoint, code: string): Promise<Link> {
  const sessionId = end.crypto.randomBytes(SESSION_ID_BYTES);
  const cpace = codeExchange(end, 'initiator', code, sessionId);
  const answer = await ask(end.wire, [GREETINGS.pair, concatBytes(sessionId, cpace.share)], 'sync.noCode');
  const handshake = pairingHandshake(end, cpace.finish(answer), true);
  handshake.read(await ask(end.wire, [handshake.write()], 'sync.dropped'));
  await end.wire.write([handshake.write()]);
  return linkOf(end, handshake);
}

/** `spendCode` is called once the caller has committed to a guess, and throws when no code is on offer. */
export async function answerPairing(end: Endpoint, spendCode: () => string): Promise<Link> {
  const opening = await end.wire.read(MAX_HANDSHAKE_BYTES);
  const cpace = codeExchange(end, 'responder', spendCode(), opening.subarray(0, SESSION_ID_BYTES));
  const handshake = pairingHandshake(end, cpace.finish(opening.subarray(SESSION_ID_BYTES)), false);
  handshake.read(await ask(end.wire, [cpace.share], 'sync.dropped'));
  const proof = await ask(end.wire, [handshake.write()], 'sync.dropped');
  try {
    handshake.read(proof);
  } catch {
    throw new AppError('sync.wrongCode');
  }
  return linkOf(end, handshake);
}

async function ask(wire: Wire, frames: Uint8Array[], hangUpMeans: AppError['code']): Promise<Uint8Array> {
  try {
    await wire.write(frames);
    return await wire.read(MAX_HANDSHAKE_BYTES);
  } catch (error) {
    throw hasCode(error, 'sync.dropped') ? new AppError(hangUpMeans) : error;
  }
}

function codeExchange(
  { crypto }: Endpoint,
  role: 'initiator' | 'responder',
  code: string,
  sessionId: Uint8Array,
): Cpace {
  return startCpace({
    role,
    password: utf8ToBytes(code),
    channel: utf8ToBytes('creative-notes pairing'),
    sessionId,
    scalar: crypto.randomBytes(64),
    initiatorData: utf8ToBytes('types the code'),
    responderData: utf8ToBytes('shows the code'),
  });
}

function startHandshake({ crypto, identity }: Endpoint, initiator: boolean, pattern: Pattern): Handshake {
  const prologue = pattern.pattern === 'KK' ? GREETINGS.sync : GREETINGS.pair;
  return new Handshake(crypto, {
    ...pattern,
    initiator,
    prologue,
    staticKeys: identity,
    ephemeralKeys: crypto.keyPair(),
  });
}

function sessionHandshake(end: Endpoint, peerId: string, initiator: boolean): Handshake {
  return startHandshake(end, initiator, { pattern: 'KK', remoteStatic: hexToBytes(peerId) });
}

function pairingHandshake(end: Endpoint, key: Uint8Array, initiator: boolean): Handshake {
  return startHandshake(end, initiator, { pattern: 'XXpsk3', psk: key.subarray(0, 32) });
}

function linkOf({ wire }: Endpoint, handshake: Handshake): Link {
  return { channel: new Channel(wire, handshake.split()), peerId: bytesToHex(handshake.remoteStatic) };
}
