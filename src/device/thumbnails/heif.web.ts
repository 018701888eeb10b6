/** Chromium has no HEIC decoder, so libheif is fetched from the app's own files on first need. */
export async function decodeHeif(bytes: Uint8Array): Promise<ImageData> {
  const { default: libheif } = await import('libheif-js/wasm-bundle');
  const decoder = new libheif.HeifDecoder();
  const images = decoder.decode(bytes);
  try {
    const image = images.find((each) => each.is_primary()) ?? images[0];
    if (!image) throw new Error('The file holds no image');
    const pixels = await new Promise<ImageData | null>((resolve) =>
      image.display(new ImageData(image.get_width(), image.get_height()), resolve),
    );
    if (!pixels) throw new Error('The image is damaged');
    return pixels;
  } finally {
    images.forEach((image) => image.free());
    libheif.heif_context_free(decoder.decoder);
  }
}
