import { useEffect, useMemo, useState } from 'react';
import { reportError } from '@/components/ui/feedback';
import { assetBase64 } from '@/device/assetBytes';
import { useLook } from '@/theme/look';
import type { TypefaceId } from '@/theme/typefaces/catalogue';
import { FONT_FILES } from '@/theme/typefaces/files';
import { faceFor, metricsOf, TEXT_VARIANTS } from '@/theme/typefaces/lettering';
import { prefixed, themeVariables } from '@/theme/variables';

const DESCRIPTORS = { regular: '', bold: 'font-weight:700;', italic: 'font-style:italic;' };

async function fontRules(faces: TypefaceId[]): Promise<string> {
  const rules = faces.flatMap((face) =>
    Object.entries(FONT_FILES[face]).map(async ([cut, file]) => {
      const source = `url(data:font/ttf;base64,${await assetBase64(file)})`;
      return `@font-face{font-family:${face};${DESCRIPTORS[cut as keyof typeof DESCRIPTORS]}src:${source}}`;
    }),
  );
  return (await Promise.all(rules)).join('');
}

/** The theme and the typeface as two stylesheets, for a page that can reach none of our files. */
export function useWebViewLook(): { themeCss: string; fontCss: string | undefined } {
  const { theme, lettering } = useLook();
  const { typeface, script, textScale } = lettering;
  const faces = useMemo(
    () => [...new Set([typeface, faceFor(typeface, script) ?? typeface])],
    [typeface, script],
  );

  const [fontCss, setFontCss] = useState<string>();
  useEffect(() => {
    let isCurrent = true;
    fontRules(faces).then((rules) => isCurrent && setFontCss(rules), reportError);
    return () => {
      isCurrent = false;
    };
  }, [faces]);

  const themeCss = useMemo(() => {
    const { scale, leading } = metricsOf(typeface);
    const variables = {
      ...themeVariables(theme, 'px'),
      ...prefixed('note', theme.content.note),
      ...prefixed('ink', theme.content.canvas.inks),
      '--canvas-paper': theme.content.canvas.paper,
      '--border-width': `${theme.borderWidth}px`,
      '--font-family': `${faces.join(',')},system-ui,sans-serif`,
      '--font-size': `${(TEXT_VARIANTS.body.size + 1) * scale * textScale}px`,
      '--line-height': leading + 0.12,
      'color-scheme': theme.scheme,
    };
    return `:root{${Object.entries(variables)
      .map(([name, value]) => `${name}:${value}`)
      .join(';')}}`;
  }, [theme, typeface, faces, textScale]);

  return { themeCss, fontCss };
}
