import 'intl-pluralrules';
import { createInstance, type FormatterModule } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { LANGUAGES, type Language } from './languages';
import { formatFor } from './useFormat';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Writes every number in the language's own digits. Counts, and values marked `number`, are also grouped. */
const numbers: FormatterModule = {
  type: 'formatter',
  init() {},
  add() {},
  addCached() {},
  format(value, format, language, options) {
    if (typeof value !== 'number') return value;
    const isGrouped = format === 'number' || options?.interpolationkey === 'count';
    return formatFor(language ?? 'en').number(value, isGrouped ? undefined : { useGrouping: false });
  },
};

/** For code outside components; components use `useTranslation`. */
export const i18n = createInstance();

void i18n
  .use(numbers)
  .use(initReactI18next)
  .init({
    resources: { en: { translation: en } },
    lng: 'en',
    fallbackLng: 'en',
    load: 'currentOnly',
    initAsync: false,
    returnEmptyString: false,
    // Strings are only ever drawn as text.
    interpolation: { escapeValue: false, alwaysFormat: true },
    react: { useSuspense: false },
  });

export async function loadLanguage(language: Language): Promise<void> {
  const { load } = LANGUAGES[language];
  if (!load || i18n.hasResourceBundle(language, 'translation')) return;
  i18n.addResourceBundle(language, 'translation', (await load()).default);
}
