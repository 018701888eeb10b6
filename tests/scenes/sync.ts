import fs from 'node:fs';
import path from 'node:path';
import { startDesktop } from '../e2e/support/desktop';
import { button } from '../e2e/support/library';
import type { Tour } from '../gallery/tour';
import { addNote } from '../support/library';
import { editNote, pair } from '../support/sync/steps';

export const tour: Tour = {
  options: { path: '/sync' },
  async play({ page, workspace, dataDir }, show) {
    await button(page, 'Pair new').click();
    await page.getByText(/^\d{6}$/).waitFor();
    await show('sync-pair');
    await button(page, 'Cancel').click();

    const otherDir = fs.mkdtempSync(path.join(dataDir, 'other-'));
    const other = await startDesktop(otherDir, { clockOffsetMs: 0, freeBytes: null }, console.error);
    try {
      await pair(other.workspace, workspace);
      const { id } = await addNote(workspace, 'Harbour song', 'Lights on the water');
      await workspace.sync.run();
      await editNote(workspace, id, 'Lanterns on the water');
      await editNote(other.workspace, id, 'Lights across the water');
      for (const title of ['Gig bag', 'Set list']) await addNote(other.workspace, title);
      await button(page, 'Sync now').click();
      await button(page, 'Harbour song (conflict)').waitFor();
      await show('sync-summary');
    } finally {
      await other.kill();
    }

    await button(page, 'Sync now').click();
    await page.getByRole('textbox', { name: 'Address' }).waitFor();
    await show('sync-not-found');
  },
};
