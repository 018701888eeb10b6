interface LanguageInfo<Script = string> {
  /** In the language itself. */
  name: string;
  script: Script;
  /** English is always loaded, as the fallback. */
  load?(): Promise<{ default: object }>;
}

const languages = {
  en: { name: 'English', script: 'latin' },
  es: { name: 'Español', script: 'latin', load: () => import('./locales/es.json') },
  fr: { name: 'Français', script: 'latin', load: () => import('./locales/fr.json') },
  de: { name: 'Deutsch', script: 'latin', load: () => import('./locales/de.json') },
  it: { name: 'Italiano', script: 'latin', load: () => import('./locales/it.json') },
  'pt-BR': { name: 'Português (Brasil)', script: 'latin', load: () => import('./locales/pt-BR.json') },
  nl: { name: 'Nederlands', script: 'latin', load: () => import('./locales/nl.json') },
  sv: { name: 'Svenska', script: 'latin', load: () => import('./locales/sv.json') },
  pl: { name: 'Polski', script: 'latin', load: () => import('./locales/pl.json') },
  tr: { name: 'Türkçe', script: 'turkish', load: () => import('./locales/tr.json') },
  ru: { name: 'Русский', script: 'cyrillic', load: () => import('./locales/ru.json') },
  uk: { name: 'Українська', script: 'cyrillic', load: () => import('./locales/uk.json') },
  ar: { name: 'العربية', script: 'arabic', load: () => import('./locales/ar.json') },
  he: { name: 'עברית', script: 'hebrew', load: () => import('./locales/he.json') },
  fa: { name: 'فارسی', script: 'arabic', load: () => import('./locales/fa.json') },
  hi: { name: 'हिन्दी', script: 'devanagari', load: () => import('./locales/hi.json') },
  id: { name: 'Bahasa Indonesia', script: 'latin', load: () => import('./locales/id.json') },
  vi: { name: 'Tiếng Việt', script: 'vietnamese', load: () => import('./locales/vi.json') },
  ja: { name: '日本語', script: 'cjk', load: () => import('./locales/ja.json') },
  ko: { name: '한국어', script: 'cjk', load: () => import('./locales/ko.json') },
  'zh-Hans': { name: '简体中文', script: 'cjk', load: () => import('./locales/zh-Hans.json') },
} as const satisfies Record<string, LanguageInfo>;

export type Language = keyof typeof languages;
export const LANGUAGES: Record<Language, LanguageInfo<(typeof languages)[Language]['script']>> = languages;
export const LANGUAGE_CODES = Object.keys(languages) as Language[];

export function isRightToLeft(language: Language): boolean {
  const { script } = LANGUAGES[language];
  return script === 'arabic' || script === 'hebrew';
}

/** Android still reports Hebrew and Indonesian under their withdrawn codes. */
const RENAMED: Record<string, string> = { iw: 'he', in: 'id' };

function primarySubtag(tag: string): string {
  const subtag = tag.replace(/-.*/, '');
  return RENAMED[subtag] ?? subtag;
}

/** The first of `wanted` that the app speaks. */
export function matchLanguage(wanted: string[]): Language {
  for (const tag of wanted) {
    const match = LANGUAGE_CODES.find((code) => primarySubtag(code) === primarySubtag(tag));
    if (match) return match;
  }
  return 'en';
}

/** Keeps the device's regional habits (en-GB, de-CH) where it speaks the chosen language. */
export function formatLocale(language: string, deviceTags: string[]): string {
  return deviceTags.find((tag) => primarySubtag(tag) === primarySubtag(language)) ?? language;
}
