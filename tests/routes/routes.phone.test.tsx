// Every route, drawn as on a phone, over the real core and the phone's own ports.
import { eventually, find, press, show } from './phone';
import { screen } from '@testing-library/react-native';
import { AREAS } from '@/core/kinds/areas';
import { bytesSource, uploadAttachment } from '@/core/media/upload';
import { workspace } from '@/device/connection';
import { AREA_UI } from '@/features/areas/registry';
import { i18n } from '@/i18n';
import { phrases, seedRecording } from '../support/audio';

async function importedFile(kind: string) {
  const [extension, mime] = {
    image: ['png', 'image/png'],
    video: ['mp4', 'video/mp4'],
    file: ['pdf', 'application/pdf'],
  }[kind]!;
  const { id, size } = await uploadAttachment(workspace.media, bytesSource(new Uint8Array(8)), {
    extension: extension!,
  });
  const picture = { width: 4, height: 3, thumbnailId: id, renditionId: null };
  const video = kind === 'video' ? { codec: null, durationMs: 1000 } : null;
  return { attachmentId: id, extension, mime, size, picture, video, albumIds: [], receipt: null };
}

// React reports a wrong prop or a missing key only in the log. Answers from the core arrive outside `act`.
const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
afterEach(() => {
  const errors = logged.mock.calls.splice(0).filter(([message]) => !String(message).includes('act(...)'));
  expect(errors).toEqual([]);
});

it('starts with the first-launch steps', async () => {
  show('/');
  await find('button', 'Continue');
});

describe('after the first launch', () => {
  beforeAll(() => workspace.settings.update({ firstLaunchDone: true }));

  it('draws Home', async () => {
    show('/');
    await find('button', 'Notes, 0 items');
  });

  it.each(AREAS)('draws the empty %s library', async (area) => {
    show(`/library/${area}`);
    await eventually(() => screen.getByText('Nothing here yet'));
  });

  it.each([
    ['/trash', 'Trash'],
    ['/settings', 'Settings'],
    ['/sync', 'Sync'],
  ])('draws %s', async (route, title) => {
    show(route);
    await find('heading', title);
  });

  const editors = Object.entries(AREA_UI).flatMap(([area, { kinds }]) =>
    Object.entries(kinds).flatMap(([kind, ui]) => (ui.Editor ? [{ area, kind, blank: ui.blank }] : [])),
  );

  it.each(editors)(
    'opens a $kind from its card, and from a link at launch',
    async ({ area, kind, blank }) => {
      const title = `My ${kind}`;
      if (kind === 'recording') await seedRecording(workspace, title, phrases(1, 8000), { sampleRate: 8000 });
      else
        await workspace.items.create({
          kind,
          folderId: null,
          title,
          payload: blank?.() ?? (await importedFile(kind)),
        } as never);
      show(`/library/${area}`);
      await press(title);
      await eventually(() => screen.getByDisplayValue(title));

      const [{ id }] = await workspace.library.recent(1);
      screen.unmount();
      show(`/item/${kind}/${id}`);
      await eventually(() => screen.getByDisplayValue(title));
    },
  );

  it('says that a missing item is gone', async () => {
    show(`/item/note/${await workspace.items.newId()}`);
    await eventually(() => screen.getByText(i18n.t('core.errors.gone')));
  });

  it('refuses to record without the microphone, and offers the settings', async () => {
    show('/library/recordings');
    await press('New recording');
    await find('button', 'Open settings');
  });
});
