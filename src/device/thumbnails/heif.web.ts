/** Chromium has no HEIC decoder. libheif takes a second or more for a photo, so it runs beside the window. */
export function decodeHeif(bytes: Uint8Array): Promise<ImageData> {
  const worker = new Worker(new URL('./heifWorker.web', window.location.href));
  return new Promise<ImageData>((resolve, reject) => {
    worker.onmessage = ({ data }: MessageEvent<ImageData>) => resolve(data);
    worker.onerror = (event) => {
      event.preventDefault();
      reject(new Error(event.message));
    };
    worker.postMessage(bytes);
  }).finally(() => worker.terminate());
}
