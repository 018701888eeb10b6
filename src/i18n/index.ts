import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { LANGUAGES, type Language } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** For code outside components; components use `useTranslation`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en } },
  lng: 'en',
  fallbackLng: 'en',
  load: 'currentOnly',
  initAsync: false,
  returnEmptyString: false,
  // Strings are only ever drawn as text.
  interpolation: { escapeValue: false },
  react: { useSuspense: false },
});

export async function loadLanguage(language: Language): Promise<void> {
  const { load } = LANGUAGES[language];
  if (!load || i18n.hasResourceBundle(language, 'translation')) return;
  i18n.addResourceBundle(language, 'translation', (await load()).default);
}
