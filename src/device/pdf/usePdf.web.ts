import type { PDFDocumentLoadingTask, PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useState } from 'react';
import type { PdfProps } from './index';

async function load(url: string, password: string): Promise<PDFDocumentLoadingTask> {
  const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
  pdfjs.GlobalWorkerOptions.workerSrc = '/pdfjs/pdf.worker.min.mjs';
  return pdfjs.getDocument({
    url,
    password,
    cMapUrl: '/pdfjs/cmaps/',
    standardFontDataUrl: '/pdfjs/standard_fonts/',
    wasmUrl: '/pdfjs/wasm/',
    iccUrl: '/pdfjs/iccs/',
    isEvalSupported: false,
    // Only the ranges that the pages on screen need.
    disableAutoFetch: true,
    disableStream: true,
  });
}

/** The open document, with the first page's height over its width. pdf.js runs none of a PDF's script. */
export function usePdf({ url, password, onProblem }: PdfProps) {
  const [opened, setOpened] = useState<{ pdf: PDFDocumentProxy; tallness: number } | null>(null);
  const report = useEffectEvent(onProblem);

  useEffect(() => {
    let wanted = true;
    const loading = load(url, password);
    loading
      .then(async (task) => {
        const pdf = await task.promise;
        const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
        if (wanted) setOpened({ pdf, tallness: height / width });
      })
      .catch((error: Error) => wanted && report(error.name === 'PasswordException' ? 'password' : 'damaged'));
    return () => {
      wanted = false;
      setOpened(null);
      void loading.then((task) => task.destroy());
    };
  }, [url, password]);

  return opened;
}
