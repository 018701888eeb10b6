import type * as Phone from './pickers';
import type { PickedFile } from './pickers.types';

export const hasCamera: typeof Phone.hasCamera = false;

/** Some systems know no type for these, and would hide them behind `image/*` or `video/*` alone. */
const ACCEPTED = { image: 'image/*,.heic,.heif', video: 'video/*,.mov,.mkv' };

function fromFile(file: File): PickedFile {
  const uri = URL.createObjectURL(file);
  return {
    name: file.name,
    size: file.size,
    uri,
    read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    discard: () => URL.revokeObjectURL(uri),
  };
}

export const pickFiles: typeof Phone.pickFiles = ({ mime = '', multiple = false } = {}) =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: mime,
      multiple,
      hidden: true,
    });
    const finish = (): void => {
      resolve(Array.from(input.files ?? [], fromFile));
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    document.body.append(input);
    input.click();
  });

export const pickFromPhotos: typeof Phone.pickFromPhotos = (kind, multiple) =>
  pickFiles({ mime: ACCEPTED[kind], multiple });

export const pickFromCamera: typeof Phone.pickFromCamera = async () => 'camera';

export const watchDrops: typeof Phone.watchDrops = ({ onHover, onDrop }) => {
  const stopped = new AbortController();
  const listen = (type: 'dragover' | 'dragleave' | 'drop', run: (event: DragEvent) => void): void =>
    window.addEventListener(
      type,
      (event) => {
        if (!event.dataTransfer?.types.includes('Files')) return;
        event.preventDefault();
        run(event);
      },
      { signal: stopped.signal },
    );

  listen('dragover', () => onHover?.(true));
  // Moving between two elements also fires this; only leaving the window names no next element.
  listen('dragleave', (event) => onHover?.(event.relatedTarget !== null));
  listen('drop', (event) => {
    onHover?.(false);
    onDrop(Array.from(event.dataTransfer?.files ?? [], fromFile));
  });
  return () => stopped.abort();
};
