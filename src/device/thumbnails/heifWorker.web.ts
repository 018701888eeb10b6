import libheif from 'libheif-js/wasm-bundle';

// Each worker decodes one file and is ended, which frees all that libheif took.
self.onmessage = ({ data }: MessageEvent<Uint8Array>) => {
  const images = new libheif.HeifDecoder().decode(data);
  const image = images.find((each) => each.is_primary()) ?? images[0];
  if (!image) throw new Error('The file holds no image');
  image.display(new ImageData(image.get_width(), image.get_height()), (pixels) => {
    if (!pixels) throw new Error('The image is damaged');
    self.postMessage(pixels, { transfer: [pixels.data.buffer] });
  });
};

// libheif decodes in an async function, and only a thrown error reaches the window.
self.onunhandledrejection = (event) => {
  event.preventDefault();
  throw event.reason;
};
