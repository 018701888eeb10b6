import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { scheduler } from '@/platform/phone/scheduler';
import type { PickedFile, Refusal, VisualKind } from './pickers.types';
import { inFront } from './systemScreens';

export type { PickedFile, Refusal, VisualKind };

export const hasCamera: boolean = true;

/** Both pickers hand over a copy in the app's cache. */
function fromCopy(uri: string, name?: string | null): PickedFile {
  const file = new File(uri);
  return {
    name: name || file.name,
    size: file.size,
    uri,
    async read(offset, length) {
      // Files are read and written synchronously, so a long import would show no progress and take no Cancel.
      await scheduler.breathe();
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    discard() {
      if (file.exists) file.delete();
    },
  };
}

/** Any other quality, representation or preset makes the picker hand over a re-encoded file. */
function untouched(kind: VisualKind): ImagePicker.ImagePickerOptions {
  return {
    mediaTypes: kind === 'image' ? 'images' : 'videos',
    quality: 1,
    preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
    videoExportPreset: ImagePicker.VideoExportPreset.Passthrough,
    shouldDownloadFromNetwork: true,
  };
}

function filesOf({ assets }: ImagePicker.ImagePickerResult): PickedFile[] {
  return (assets ?? []).map((asset) => fromCopy(asset.uri, asset.fileName));
}

/** Empty when the user picks nothing. */
export async function pickFiles(options: { mime?: string; multiple?: boolean } = {}): Promise<PickedFile[]> {
  const { assets } = await inFront(getDocumentAsync({ type: options.mime, multiple: options.multiple }));
  return (assets ?? []).map((asset) => fromCopy(asset.uri, asset.name));
}

export async function pickFromPhotos(kind: VisualKind, multiple: boolean): Promise<PickedFile[] | Refusal> {
  // Android's picker needs no permission, and before version 13 this would ask for all storage.
  if (Platform.OS === 'ios' && !(await ImagePicker.requestMediaLibraryPermissionsAsync()).granted)
    return 'photos';
  return filesOf(
    await inFront(
      ImagePicker.launchImageLibraryAsync({ ...untouched(kind), allowsMultipleSelection: multiple }),
    ),
  );
}

export async function pickFromCamera(kind: VisualKind): Promise<PickedFile[] | Refusal> {
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'camera';
  return filesOf(await inFront(ImagePicker.launchCameraAsync(untouched(kind))));
}

/** Reports files that are dragged onto a desktop window, until stopped. Phones have no such gesture. */
export function watchDrops(_handlers: {
  onHover?(hovering: boolean): void;
  onDrop(files: PickedFile[]): void;
}): () => void {
  return () => undefined;
}
