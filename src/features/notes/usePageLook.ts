import { fromByteArray } from 'base64-js';
import { useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useTextScale } from '@/components/ui';
import { reportError } from '@/components/ui/feedback';
import type { NoteNode } from '@/core/notes/document';
import { readAsset } from '@/device/assets';
import type { Theme } from '@/theme';
import { useLook } from '@/theme/look';
import type { TypefaceId } from '@/theme/typefaces/catalogue';
import { FONT_FILES } from '@/theme/typefaces/files';
import { metricsOf } from '@/theme/typefaces/lettering';
import { noteFaces } from './noteFaces';
import type { PageLink } from './pageLink';
import type { FontFile } from './protocol';

/** A page of writing is set a little larger and looser than the interface. */
const FONT_SIZE = 17;
const EXTRA_LEADING = 0.1;

const DESCRIPTORS = { regular: {}, bold: { weight: 'bold' }, italic: { style: 'italic' } } as const;

/** The browser slants a face that has no italic. */
function readFace(face: TypefaceId, family: FontFile['family']): Promise<FontFile[]> {
  // The face is scaled, not the page, so that letters left to the system keep their size.
  const sizeAdjust = `${Math.round(100 * metricsOf(face).scale)}%`;
  return Promise.all(
    Object.entries(FONT_FILES[face]).map(async ([cut, file]) => ({
      family,
      descriptors: { ...DESCRIPTORS[cut as keyof typeof DESCRIPTORS], sizeAdjust },
      base64: fromByteArray(await readAsset(file as number)),
    })),
  );
}

function themeVariables({ scheme, colors, content, radii }: Theme): Record<string, string> {
  return {
    ...content.note,
    scheme,
    text: colors.text,
    soft: colors.textSoft,
    caret: colors.caret,
    selection: colors.textSelection,
    accent: colors.accent,
    'on-accent': colors.onAccent,
    focus: colors.focus,
    hairline: colors.hairline,
    scrollbar: colors.scrollbar,
    played: content.waveform.played,
    unplayed: content.waveform.unplayed,
    radius: `${radii.control}px`,
  };
}

/** Keeps the page in the app's theme, typeface and language, without reloading it. */
export function usePageLook(link: PageLink, starts: number, doc: NoteNode): void {
  const { t, i18n } = useTranslation();
  const { theme, lettering, isRtl } = useLook();
  const { ltr, rtl } = noteFaces(doc, lettering);
  const textScale = useTextScale();

  useLayoutEffect(() => {
    if (starts === 0) return;
    const { scale, leading } = metricsOf(ltr);
    const variables = {
      ...themeVariables(theme),
      'font-size': `${FONT_SIZE * textScale}px`,
      leading: String((leading + EXTRA_LEADING) * scale),
      placeholder: JSON.stringify(t('notes.placeholder')),
    };
    const labels = {
      note: t('notes.note'),
      checklist: t('notes.checklist'),
      voiceMemo: t('notes.voiceMemo'),
      handwriting: t('notes.handwriting'),
      image: t('notes.image'),
      play: t('common.play'),
      pause: t('common.pause'),
      remove: t('common.remove'),
    };
    const direction = isRtl ? 'rtl' : 'ltr';
    link.send({
      type: 'look',
      look: { variables, labels, direction, language: i18n.language, palette: theme.content.canvas },
    });
  }, [link, starts, theme, ltr, textScale, isRtl, t, i18n.language]);

  useEffect(() => {
    if (starts === 0) return;
    let isWanted = true;
    Promise.all([readFace(ltr, 'note'), rtl === ltr ? [] : readFace(rtl, 'note-rtl')]).then(
      (faces) => isWanted && link.send({ type: 'fonts', files: faces.flat() }),
      reportError,
    );
    return () => {
      isWanted = false;
    };
  }, [link, starts, ltr, rtl]);
}
