import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { workspace } from '@/device/connection';
import { pickFromCamera, pickFromPhotos, type PickedFile } from '@/device/pickers';
import { shareUrl } from '@/device/share';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@/device/connection', () => ({ workspace: { media: { release: jest.fn() } } }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

function written(folder: Directory, name: string) {
  const file = new File(folder, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array([1, 2, 3, 4]));
  return file;
}

afterEach(() => jest.useRealTimers());

function permit(granted: boolean) {
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted } as never);
  jest.mocked(ImagePicker.requestMediaLibraryPermissionsAsync).mockResolvedValue({ granted } as never);
}

it('reads a picked photo in pieces, and deletes the picker’s copy', async () => {
  const copy = written(Paths.cache, 'picked.heic');
  permit(true);
  const assets = [{ uri: copy.uri, fileName: 'IMG 1.HEIC' }];
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ assets } as never);

  const [photo] = (await pickFromPhotos('image', true)) as PickedFile[];
  expect(photo).toMatchObject({ name: 'IMG 1.HEIC', size: 4 });
  expect([...(await photo.read(1, 2))]).toEqual([2, 3]);
  photo.discard();
  expect(copy.exists).toBe(false);
});

it('names the permission that was refused; Android’s photo picker needs none', async () => {
  permit(false);
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFromCamera('image')).toBe('camera');
  expect(await pickFromPhotos('video', false)).toEqual(Platform.OS === 'ios' ? 'photos' : []);
});

it.each([
  ['a stored file, which stays', Paths.document, true],
  ['a decrypted copy, which is moved', Paths.cache, false],
])('shares %s, under a safe name', async (_, folder, stays) => {
  const source = written(folder, 'blob.pdf');
  jest.useFakeTimers();
  let shared;
  jest.mocked(shareAsync).mockImplementation(async (uri) => {
    shared = { uri, bytes: [...new File(uri).bytesSync()] };
  });

  await shareUrl(source.uri, { name: '../lease.pdf', mime: 'application/pdf' });
  expect(shared).toEqual({ uri: expect.stringMatching(/\/Shared\/-lease\.pdf$/), bytes: [1, 2, 3, 4] });
  expect(source.exists).toBe(stays);
  expect(new File(shared.uri).exists).toBe(Platform.OS === 'android');
  jest.runAllTimers();
  expect(new File(shared.uri).exists).toBe(false);
  expect(workspace.media.release).toHaveBeenLastCalledWith(source.uri);
});
