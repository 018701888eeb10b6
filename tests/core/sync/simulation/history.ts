import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { blobsOf } from '@/core/records/rows';
import { isProtected } from '@/core/records/versions';
import { metaValue } from '@/core/storage/meta';
import { Peers } from '@/core/sync/peers';
import { Fleet, type Member } from '../../../support/sync/fleet';
import { textIn } from '../../../support/sync/steps';
import { Chance } from './chance';
import { Ledger, type Seen } from './ledger';
import { act, password, pickHabits } from './user';

const STEPS = 30;
const MAX_ROUNDS = 6;

/** Three devices live through one seeded history. Throws, with the history, when a promise of sync is broken. */
export async function runHistory(seed: number) {
  const chance = new Chance(seed);
  const fleet = new Fleet(chance.crypto());
  const ledger = new Ledger();
  const log: string[] = [];
  let cuts = 0;
  try {
    const members = await assemble(fleet, ledger, chance);
    const habits = pickHabits(chance);
    const perform = async (member: Member, title: string, choices: string[]) => {
      const before = ledger.look(member);
      log.push(`${member.name}: ${await act(member, [...before.values()], chance, title, choices)}`);
      ledger.note(before, ledger.look(member));
    };
    const folders = habits.includes('nest') ? 3 : Number(habits.includes('move'));
    for (let index = 0; index <= folders; index++) {
      await perform(members[1]!, `s${index}`, [index < folders ? 'folder' : 'write']);
    }
    for (const other of [members[0]!, members[2]!]) await fleet.sync(members[1]!, other);

    for (let step = 0; step < STEPS; step++) {
      const member = chance.pick(members)!;
      if (chance.below(10) < 7) {
        await perform(member, `e${step}`, habits);
        continue;
      }
      const other = chance.pick(members.filter((each) => each !== member))!;
      if (chance.below(3) === 0) fleet.network.cutAfter(chance.below(9_000));
      const { failure, sent, received } = await fleet.sync(member, other);
      fleet.network.mend();
      log.push(
        `${member.name} syncs with ${other.name}: ${sent} sent, ${received} received ${failure?.code ?? ''}`,
      );
      assert(!failure || ['sync.dropped', 'sync.unknownKey'].includes(failure.code), JSON.stringify(failure));
      if (failure) cuts++;
      for (const each of [member, other]) await assertSound(each, ledger);
      // Encrypting what arrived is sometimes still pending at the next step.
      if (chance.below(2) === 0) await fleet.scheduler.advance(300);
    }

    await converge(fleet);
    const [first, ...others] = await Promise.all(members.map((member) => assertAtRest(member, ledger)));
    for (const other of others) assert.deepEqual(summary(other), summary(first!));
    ledger.assertOutcome(first!);
    const records = [...first!.values()];
    return {
      cuts,
      copies: records.filter(({ copyOf }) => copyOf).length,
      locked: records.filter(isProtected).length,
    };
  } catch (error) {
    throw new Error(`History ${seed}: ${(error as Error).message}\n${log.join('\n')}`, { cause: error });
  } finally {
    await fleet.close();
  }
}

/** Each has a vault of its own and a clock that is days off. Pairing has its own tests, so keys are just entered. */
async function assemble(fleet: Fleet, ledger: Ledger, chance: Chance) {
  for (const name of ['a', 'b', 'c']) {
    const { workspace, device, clock } = await fleet.add(name);
    clock.time += chance.below(5) * 86_400_000;
    await workspace.lock.setPassword(password);
    const { vault, privateKey } = await device.password.ownKey(password);
    ledger.keys.set(vault.id, privateKey);
  }
  for (const member of fleet.members) {
    for (const { name, ports } of fleet.members.filter((each) => each !== member)) {
      const id = metaValue(ports.database, 'sync-public-key', '').get();
      new Peers(member.ports.database).save({ id, name, host: name, port: 0, pairedAt: 0, lastSyncAt: null });
    }
  }
  return fleet.members;
}

async function converge(fleet: Fleet) {
  const [a, b, c] = fleet.members as [Member, Member, Member];
  for (let round = 0, quiet = 0; quiet < 2; round++) {
    assert(round < 2 * MAX_ROUNDS, 'the devices never came to rest');
    const { sent, received, failure } = await fleet.sync(b, round % 2 ? a : c);
    assert.equal(failure, null);
    quiet = sent + received === 0 ? quiet + 1 : 0;
  }
}

async function assertSound(member: Member, ledger: Ledger) {
  const seen = ledger.look(member);
  ledger.assertSecretsKept(seen);
  for (const record of seen.values()) {
    const parent = seen.get(record.parentId ?? '');
    assert(!parent || !isProtected(parent) || isProtected(record), 'unprotected in a protected folder');
    let depth = 0;
    for (let above = parent; above; above = seen.get(above.parentId ?? ''))
      assert(++depth < seen.size, 'a cycle');
    for (const name of blobsOf(record.content)) {
      const reader = await member.device.blobs.open(name);
      const hash = createHash('sha256').update(await reader.read(0, reader.size));
      assert(name.startsWith(hash.digest('hex')), 'a blob does not match its name');
    }
  }
  return seen;
}

async function assertAtRest(member: Member, ledger: Ledger) {
  await member.device.settler.settle();
  const seen = await assertSound(member, ledger);
  for (const record of seen.values()) {
    if (record.content) assert.equal(record.content.form, isProtected(record) ? 'sealed' : 'plain');
    if (record.plain && record.kind === 'note')
      assert.equal(textIn(JSON.parse(record.plain.payload)), record.plain.title);
  }
  const named = new Set([...seen.values()].flatMap(({ content }) => blobsOf(content)));
  assert.deepEqual(new Set(await member.ports.files.list('blobs')), named);
  assert.deepEqual(await member.ports.files.list('uploads'), []);
  return seen;
}

/** Ciphertext differs between devices; all else must not. */
function summary(seen: Map<string, Seen>) {
  return new Map(
    [...seen].map(([id, { content: _content, plain, ...meta }]) => [
      id,
      {
        ...meta,
        title: plain?.title,
        payload: plain?.payload,
        media: plain?.attachments.map(({ sha256 }) => sha256),
      },
    ]),
  );
}
