import { getLocales } from 'expo-localization';

/** The device's language tags, most wanted first, without extensions or variants that `Intl` would refuse. */
export function deviceLanguages(): string[] {
  return getLocales().flatMap(
    ({ languageTag }) => /^[a-z]{2,3}(-[A-Z][a-z]{3})?(-[A-Z]{2}|-\d{3})?/.exec(languageTag)?.[0] ?? [],
  );
}
