import { useTranslation } from 'react-i18next';
import { deviceLanguages } from './deviceLanguages';
import { createFormat, type Format } from './format';
import { formatLocale, isRightToLeft, matchLanguage } from './languages';

type LocalFormat = Format & { isRtl: boolean };

// Intl's formatters are slow to make, and every card in a list asks for them.
const formats = new Map<string, LocalFormat>();

export function formatFor(language: string): LocalFormat {
  const format = formats.get(language) ?? {
    ...createFormat(formatLocale(language, deviceLanguages())),
    isRtl: isRightToLeft(matchLanguage([language])),
  };
  formats.set(language, format);
  return format;
}

export function useFormat(): LocalFormat {
  return formatFor(useTranslation().i18n.language);
}
