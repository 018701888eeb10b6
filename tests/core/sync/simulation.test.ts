import { expect, test } from 'vitest';
import { runHistory } from './simulation/history';

const COUNT = Number(process.env.SYNC_HISTORIES ?? 300);
const FIRST_SEED = Number(process.env.SYNC_SEED ?? 1);

test(
  `three devices converge and lose nothing, over ${COUNT} histories with cut links`,
  async () => {
    const outcomes = [];
    for (let seed = FIRST_SEED; seed < FIRST_SEED + COUNT; seed++) outcomes.push(await runHistory(seed));

    // A simulation that stopped reaching the hard cases would pass for ever.
    for (const feature of ['cuts', 'copies', 'locked'] as const) {
      expect(outcomes.filter((outcome) => outcome[feature] > 0).length, feature).toBeGreaterThanOrEqual(
        Math.floor(COUNT / 5),
      );
    }
  },
  60_000 + COUNT * 3_000,
);
