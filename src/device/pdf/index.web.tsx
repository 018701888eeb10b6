import type { PDFDocumentProxy, RenderTask } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useThemeTokens } from '@/theme';
import type * as Phone from './index';
import { usePdf } from './usePdf.web';

const WIDEST_PAGE = 900;
const GUTTER = 18;

interface CanvasPageProps extends Pick<Phone.PdfProps, 'onProblem'> {
  pdf: PDFDocumentProxy;
  page: number;
  width: number;
  /** Holds the page's place until it is drawn. */
  height: number;
}

function CanvasPage({ pdf, page, width, height, onProblem }: CanvasPageProps): ReactNode {
  const holder = useRef<HTMLDivElement>(null);
  const [drawn, setDrawn] = useState(false);
  const report = useEffectEvent(onProblem);

  useEffect(() => {
    let wanted = true;
    let rendering: RenderTask | undefined;
    async function draw(): Promise<void> {
      const source = await pdf.getPage(page + 1);
      if (!wanted) return;
      const scale = (width * window.devicePixelRatio) / source.getViewport({ scale: 1 }).width;
      const viewport = source.getViewport({ scale });
      const canvas = document.createElement('canvas');
      Object.assign(canvas, { width: viewport.width, height: viewport.height, dir: 'ltr' });
      Object.assign(canvas.style, { display: 'block', width: '100%' });
      rendering = source.render({ canvas, viewport });
      const [{ items }] = await Promise.all([source.getTextContent(), rendering.promise]);
      // A screen reader is given what a canvas holds.
      canvas.textContent = items.map((item) => ('str' in item ? item.str : '')).join(' ');
      if (!wanted) return;
      holder.current?.replaceChildren(canvas);
      setDrawn(true);
    }
    draw().catch(() => wanted && report('damaged'));
    return () => {
      wanted = false;
      rendering?.cancel();
    };
  }, [pdf, page, width]);

  return <div ref={holder} style={{ width, height: drawn ? undefined : height }} />;
}

export const PdfDocument: typeof Phone.PdfDocument = (props) => {
  const opened = usePdf(props);
  const { colors } = useThemeTokens();
  const [room, setRoom] = useState(0);
  const width = Math.min(WIDEST_PAGE, room - 2 * GUTTER);

  return (
    <View style={{ flex: 1 }} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
      {opened && width > 0 && (
        <FlatList
          tabIndex={0}
          data={Array.from({ length: opened.pdf.numPages }, (_, page) => page)}
          keyExtractor={String}
          initialNumToRender={2}
          windowSize={5}
          contentContainerStyle={{ alignItems: 'center', paddingBottom: GUTTER }}
          renderItem={({ item: page }) => (
            <View style={{ marginTop: 12, boxShadow: `0 0 0 1px ${colors.outline}` }}>
              <CanvasPage
                pdf={opened.pdf}
                page={page}
                width={width}
                height={width * opened.tallness}
                onProblem={props.onProblem}
              />
            </View>
          )}
        />
      )}
    </View>
  );
};

export const PdfPage: typeof Phone.PdfPage = ({ page, size, ...props }) => {
  const opened = usePdf(props);
  return (
    opened && <CanvasPage key={page} pdf={opened.pdf} page={page} {...size} onProblem={props.onProblem} />
  );
};
