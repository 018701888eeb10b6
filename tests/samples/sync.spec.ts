import nodeCrypto from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { startCpace } from '@/core/sync/link/cpace';
import { Handshake } from '@/core/sync/link/noise';
import { createCrypto } from '@/platform/shared/crypto';

const crypto = createCrypto(nodeCrypto);
const bytes = (text: string) => new Uint8Array(Buffer.from(text, 'hex'));
const vectors = (name: string) =>
  JSON.parse(fs.readFileSync(path.join(process.env.SAMPLES_DIR!, 'vectors', name), 'utf8'));

function cpaceSide(role: 'initiator' | 'responder', scalar: string) {
  const { PRS, CI, sid, ADa, ADb } = vectors('cpace-ristretto255.json').G_Coffee25519;
  return startCpace({
    role,
    scalar: bytes(scalar),
    password: bytes(PRS),
    channel: bytes(CI),
    sessionId: bytes(sid),
    initiatorData: bytes(ADa),
    responderData: bytes(ADb),
  });
}

test('CPace reproduces the shares and the key of the draft', () => {
  const { ya, yb, Ya, Yb, ISK_IR } = vectors('cpace-ristretto255.json').G_Coffee25519;
  const [a, b] = [cpaceSide('initiator', ya), cpaceSide('responder', yb)];
  expect([a.share, b.share]).toEqual([bytes(Ya), bytes(Yb)]);
  expect([a.finish(b.share), b.finish(a.share)]).toEqual([bytes(ISK_IR), bytes(ISK_IR)]);
});

test('CPace takes the valid point and refuses the invalid ones', () => {
  const points = vectors('cpace-ristretto255.json').G_Coffee25519_points;
  const side = cpaceSide('initiator', points.Valid.s);
  expect(side.finish(bytes(points.Valid.X))).toHaveLength(64);
  expect(() => side.finish(bytes(points['Invalid Y1']))).toThrow('sync.badMessage');
  expect(() => side.finish(bytes(points['Invalid Y2']))).toThrow('sync.badMessage');
});

for (const [pattern, handshakeLength] of [
  ['KK', 2],
  ['XXpsk3', 3],
] as const) {
  test(`Noise ${pattern} reproduces the handshake and the transport messages`, () => {
    const vector = vectors('noise.json').vectors.find(
      ({ protocol_name }: { protocol_name: string }) =>
        protocol_name === `Noise_${pattern}_25519_AESGCM_SHA256`,
    );
    const sides = ['init', 'resp'].map((side) => {
      const field = (name: string) => bytes(String(vector[`${side}_${name}`]));
      return new Handshake(crypto, {
        initiator: side === 'init',
        prologue: field('prologue'),
        staticKeys: crypto.keyPair(field('static')),
        ephemeralKeys: crypto.keyPair(field('ephemeral')),
        ...(pattern === 'KK'
          ? { pattern, remoteStatic: field('remote_static') }
          : { pattern, psk: field('psks') }),
      });
    });
    const messages: { payload: string; ciphertext: string }[] = vector.messages;

    messages.slice(0, handshakeLength).forEach(({ payload, ciphertext }, index) => {
      expect(sides[index % 2]!.write(bytes(payload))).toEqual(bytes(ciphertext));
      expect(sides[1 - (index % 2)]!.read(bytes(ciphertext))).toEqual(bytes(payload));
    });
    expect(sides.map(({ hash }) => hash)).toEqual([
      bytes(vector.handshake_hash),
      bytes(vector.handshake_hash),
    ]);

    const ciphers = sides.map((side) => side.split());
    expect(messages.length).toBeGreaterThan(handshakeLength);
    messages.slice(handshakeLength).forEach(({ payload, ciphertext }, index) => {
      const sender = (handshakeLength + index) % 2;
      expect(ciphers[sender]!.sending.encrypt(bytes(payload))).toEqual(bytes(ciphertext));
      expect(ciphers[1 - sender]!.receiving.decrypt(bytes(ciphertext))).toEqual(bytes(payload));
    });
  });
}
