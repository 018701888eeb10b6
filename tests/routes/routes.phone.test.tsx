// Every route, drawn as on a phone, over the real core and the phone's own ports.
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { importFile } from '@/core/files/import';
import { AREAS } from '@/core/kinds/areas';
import { bytesSource } from '@/core/media/upload';
import { workspace } from '@/device/connection';
import { AREA_UI } from '@/features/areas/registry';
import { i18n } from '@/i18n';

const PATIENCE = { timeout: 60_000 };
const find = (role: string, name: string | RegExp) => screen.findAllByRole(role, { name }, PATIENCE);

function show(initialUrl: string) {
  renderRouter('./app', { initialUrl });
  // The router's helper fakes them, but the core and its queries wait on real ones.
  jest.useRealTimers();
}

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
    await screen.findByText('Nothing here yet', {}, PATIENCE);
  });

  it.each([
    ['/trash', 'Trash'],
    ['/settings', 'Settings'],
    ['/sync', 'Sync'],
  ])('draws %s', async (route, title) => {
    show(route);
    await find('header', title);
  });

  const blanks = Object.entries(AREA_UI).flatMap(([area, { kinds }]) =>
    Object.entries(kinds).flatMap(([kind, ui]) => (ui.blank && ui.Editor ? [{ area, kind, blank: ui.blank }] : [])),
  );

  it.each(blanks)('opens a $kind from its card', async ({ area, kind, blank }) => {
    await workspace.items.create({ kind, folderId: null, title: `My ${kind}`, payload: blank() } as never);
    show(`/library/${area}`);
    fireEvent.press((await find('button', `My ${kind}`))[0]!);
    await screen.findByDisplayValue(`My ${kind}`, {}, PATIENCE);
  });
});
