import { addChord } from '@/core/music/harmony';
import { blankSequence } from '@/core/music/sequence';
import { button } from '../e2e/support/audio';
import type { Tour } from '../gallery/tour';
import { withHits } from '../support/audio';

const GROOVE = {
  kick: [0, 6, 8, 11],
  snare: [4, 12],
  clap: [12],
  closedHat: [0, 2, 4, 6, 8, 10, 12],
  openHat: [14],
};

export const tour: Tour = {
  options: { path: null },
  async play(app, show) {
    const { page, workspace } = app;
    const inMinor = { ...blankSequence(), bpm: 92, key: { tonic: 'G', mode: 'minor' } };
    const payload = withHits(Array.from({ length: 4 }).reduce(addChord, inMinor), GROOVE);
    await workspace.items.create({ kind: 'sequence', folderId: null, title: 'Night bus', payload });
    await app.open('/library/music');
    await page.getByText('Night bus').waitFor();
    await show('music-library');
    await page.getByText('Night bus').click();
    await button(page, 'Play').click();
    await show('sequencer');
    await button(page, 'Stop').click();
    await button(page, /^Chord 2/).click();
    await show('sequencer-chord');
    await button(page, 'Done').click();
    await button(page, /^Key/).click();
    await show('sequencer-key');
  },
};
