import { ristretto255, ristretto255_hasher } from '@noble/curves/ed25519.js';
import { bytesToNumberLE } from '@noble/curves/utils.js';
import { sha512 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { AppError } from '../../errors';

const { Point } = ristretto255;
const DOMAIN = 'CPaceRistretto255';

export interface CpaceInput {
  role: 'initiator' | 'responder';
  password: Uint8Array;
  channel: Uint8Array;
  sessionId: Uint8Array;
  /** Little-endian. 64 random bytes reduce to a scalar without bias. */
  scalar: Uint8Array;
  initiatorData: Uint8Array;
  responderData: Uint8Array;
}

export interface Cpace {
  share: Uint8Array;
  /** The session key, which is the same on both sides only if the passwords were. */
  finish(otherShare: Uint8Array): Uint8Array;
}

/** CPace (draft-irtf-cfrg-cpace) over ristretto255 and SHA-512, in its initiator-responder form. */
export function startCpace(input: CpaceInput): Cpace {
  const scalar = Point.Fn.create(bytesToNumberLE(input.scalar));
  const share = generator(input).multiply(scalar).toBytes();
  return {
    share,
    finish(otherShare) {
      const secret = decodeShare(otherShare).multiply(scalar).toBytes();
      const [first, second] = input.role === 'initiator' ? [share, otherShare] : [otherShare, share];
      const transcript = [first, input.initiatorData, second, input.responderData];
      return sha512(withLengths(utf8ToBytes(`${DOMAIN}_ISK`), input.sessionId, secret, ...transcript));
    },
  };
}

function generator({ password, channel, sessionId }: CpaceInput): InstanceType<typeof Point> {
  const domain = utf8ToBytes(DOMAIN);
  const padding = new Uint8Array(sha512.blockLen - 1 - withLengths(domain, password).length);
  const seed = sha512(withLengths(domain, password, padding, channel, sessionId));
  return ristretto255_hasher.deriveToCurve!(seed);
}

function decodeShare(bytes: Uint8Array): InstanceType<typeof Point> {
  let point;
  try {
    point = Point.fromBytes(bytes);
  } catch {
    throw new AppError('sync.badMessage');
  }
  if (point.is0()) throw new AppError('sync.badMessage');
  return point;
}

/** The draft's `lv_cat`. Every field here is under 128 bytes, so its LEB128 length is one byte. */
function withLengths(...fields: Uint8Array[]): Uint8Array {
  return concatBytes(...fields.flatMap((field) => [Uint8Array.of(field.length), field]));
}
