import { useMemo } from 'react';
import { Platform, type TextStyle } from 'react-native';
import { useLook } from '../look';
import { useLoadedFace } from './fonts';
import { faceFor, fontName, metricsOf, TEXT_VARIANTS, type Face, type TextVariant } from './lettering';
import { scriptOf, type Script } from './scripts';

export interface FontStyle extends Pick<TextStyle, 'letterSpacing' | 'textTransform'> {
  fontFamily?: string;
  fontWeight?: '400' | '700';
  fontSize: number;
  lineHeight: number;
}

/** Spacing the letters of these would break their joins, and they have no capitals. */
const UNCASED: Script[] = ['arabic', 'hebrew', 'devanagari', 'cjk'];

function fontStyle(face: Face, variant: TextVariant, script: Script, textScale: number): FontStyle {
  const { size, weight, maxGrowth } = TEXT_VARIANTS[variant];
  const { scale, leading } = metricsOf(face);
  const fontSize = Math.round(size * scale * Math.min(textScale, maxGrowth) * 2) / 2;
  const fallback = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';
  return {
    ...(face
      ? { fontFamily: fontName(face, weight) + fallback }
      : { fontWeight: weight === 'bold' ? '700' : '400' }),
    fontSize,
    lineHeight: Math.round(fontSize * (size > 20 ? leading * 0.92 : leading)),
    ...(variant === 'caption' &&
      !UNCASED.includes(script) && { letterSpacing: 0.8, textTransform: 'uppercase' }),
  };
}

/** A variant's font, and the nudge that centres its letters beside an icon. */
export function useLetters(variant: TextVariant, userText?: string): { font: FontStyle; nudge?: TextStyle } {
  const { lettering } = useLook();
  const script = userText ? scriptOf(userText) : lettering.script;
  const face = useLoadedFace(faceFor(lettering.typeface, script, variant));
  return useMemo(() => {
    const font = fontStyle(face, variant, script, lettering.textScale);
    const translateY = Math.round(font.fontSize * (metricsOf(face).lift ?? 0));
    return { font, nudge: translateY ? { transform: [{ translateY }] } : undefined };
  }, [face, variant, script, lettering.textScale]);
}

/** The font of a variant, without colour. Pass `userText` to get a face that has all of its letters. */
export function useTextStyle(variant: TextVariant, userText?: string): FontStyle {
  return useLetters(variant, userText).font;
}
