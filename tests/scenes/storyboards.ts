import { blankPanel, type Panel } from '@/core/storyboards/schema';
import { press } from '../e2e/support/canvas';
import type { Tour } from '../gallery/tour';
import { harbour } from '../support/drawings';
import { stagedImage } from './support/pictures';

export const tour: Tour = {
  options: { path: null },
  async play(app, show) {
    const { page, workspace } = app;
    const shots: Partial<Panel>[] = [
      {
        picture: await stagedImage(app, 'dawn'),
        caption: 'Open on the harbour at dawn. Gulls, no music yet.',
        durationSec: 6,
      },
      {
        picture: { type: 'drawing', drawing: harbour(1280, 720) },
        caption: 'The boat slips out',
        shot: 'full',
        durationSec: 4.5,
      },
      { caption: 'Her hands on the wet rope', shot: 'extremeCloseUp' },
      { picture: await stagedImage(app, 'dusk'), shot: 'pointOfView', durationSec: 12 },
    ];
    const panels = shots.map((shot, at) => ({ ...blankPanel(`${at}`), ...shot }));
    await workspace.items.create({
      kind: 'storyboard',
      folderId: null,
      title: 'Music video',
      payload: { panels },
    });
    await app.open('/library/storyboards');
    const card = page.getByRole('button', { name: 'Music video' });
    await page.getByRole('article').locator('img').waitFor();
    await show('library');
    await card.click();
    await page.getByTestId('panel').last().locator('img').waitFor();
    await show('editor');
    await press(page, 'Panel 2');
    await page.getByRole('textbox', { name: 'Caption' }).hover();
    await show('panel');
  },
};
