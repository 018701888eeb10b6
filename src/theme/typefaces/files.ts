import type { TypefaceId } from './catalogue';

/** Single files, since a package's index would bundle every weight that it has. */
export const FONT_FILES: Record<TypefaceId, { regular: number; bold: number; italic?: number }> = {
  kalam: {
    regular: require('@expo-google-fonts/kalam/400Regular/Kalam_400Regular.ttf'),
    bold: require('@expo-google-fonts/kalam/700Bold/Kalam_700Bold.ttf'),
  },
  caveat: {
    regular: require('@expo-google-fonts/caveat/400Regular/Caveat_400Regular.ttf'),
    bold: require('@expo-google-fonts/caveat/700Bold/Caveat_700Bold.ttf'),
  },
  shantellSans: {
    regular: require('@expo-google-fonts/shantell-sans/400Regular/ShantellSans_400Regular.ttf'),
    bold: require('@expo-google-fonts/shantell-sans/700Bold/ShantellSans_700Bold.ttf'),
    italic: require('@expo-google-fonts/shantell-sans/400Regular_Italic/ShantellSans_400Regular_Italic.ttf'),
  },
  geist: {
    regular: require('@expo-google-fonts/geist/400Regular/Geist_400Regular.ttf'),
    bold: require('@expo-google-fonts/geist/700Bold/Geist_700Bold.ttf'),
    italic: require('@expo-google-fonts/geist/400Regular_Italic/Geist_400Regular_Italic.ttf'),
  },
  nunito: {
    regular: require('@expo-google-fonts/nunito/400Regular/Nunito_400Regular.ttf'),
    bold: require('@expo-google-fonts/nunito/700Bold/Nunito_700Bold.ttf'),
    italic: require('@expo-google-fonts/nunito/400Regular_Italic/Nunito_400Regular_Italic.ttf'),
  },
  quicksand: {
    regular: require('@expo-google-fonts/quicksand/500Medium/Quicksand_500Medium.ttf'),
    bold: require('@expo-google-fonts/quicksand/700Bold/Quicksand_700Bold.ttf'),
  },
  bricolageGrotesque: {
    regular: require('@expo-google-fonts/bricolage-grotesque/400Regular/BricolageGrotesque_400Regular.ttf'),
    bold: require('@expo-google-fonts/bricolage-grotesque/700Bold/BricolageGrotesque_700Bold.ttf'),
  },
  spaceGrotesk: {
    regular: require('@expo-google-fonts/space-grotesk/400Regular/SpaceGrotesk_400Regular.ttf'),
    bold: require('@expo-google-fonts/space-grotesk/700Bold/SpaceGrotesk_700Bold.ttf'),
  },
  rubik: {
    regular: require('@expo-google-fonts/rubik/400Regular/Rubik_400Regular.ttf'),
    bold: require('@expo-google-fonts/rubik/700Bold/Rubik_700Bold.ttf'),
    italic: require('@expo-google-fonts/rubik/400Regular_Italic/Rubik_400Regular_Italic.ttf'),
  },
  lexend: {
    regular: require('@expo-google-fonts/lexend/400Regular/Lexend_400Regular.ttf'),
    bold: require('@expo-google-fonts/lexend/700Bold/Lexend_700Bold.ttf'),
  },
  atkinsonHyperlegible: {
    regular: require('@expo-google-fonts/atkinson-hyperlegible/400Regular/AtkinsonHyperlegible_400Regular.ttf'),
    bold: require('@expo-google-fonts/atkinson-hyperlegible/700Bold/AtkinsonHyperlegible_700Bold.ttf'),
    italic: require('@expo-google-fonts/atkinson-hyperlegible/400Regular_Italic/AtkinsonHyperlegible_400Regular_Italic.ttf'),
  },
  lora: {
    regular: require('@expo-google-fonts/lora/400Regular/Lora_400Regular.ttf'),
    bold: require('@expo-google-fonts/lora/700Bold/Lora_700Bold.ttf'),
    italic: require('@expo-google-fonts/lora/400Regular_Italic/Lora_400Regular_Italic.ttf'),
  },
  fraunces: {
    regular: require('@expo-google-fonts/fraunces/400Regular/Fraunces_400Regular.ttf'),
    bold: require('@expo-google-fonts/fraunces/700Bold/Fraunces_700Bold.ttf'),
    italic: require('@expo-google-fonts/fraunces/400Regular_Italic/Fraunces_400Regular_Italic.ttf'),
  },
  playfairDisplay: {
    regular: require('@expo-google-fonts/playfair-display/400Regular/PlayfairDisplay_400Regular.ttf'),
    bold: require('@expo-google-fonts/playfair-display/700Bold/PlayfairDisplay_700Bold.ttf'),
    italic: require('@expo-google-fonts/playfair-display/400Regular_Italic/PlayfairDisplay_400Regular_Italic.ttf'),
  },
  newsreader: {
    regular: require('@expo-google-fonts/newsreader/400Regular/Newsreader_400Regular.ttf'),
    bold: require('@expo-google-fonts/newsreader/700Bold/Newsreader_700Bold.ttf'),
    italic: require('@expo-google-fonts/newsreader/400Regular_Italic/Newsreader_400Regular_Italic.ttf'),
  },
  ibmPlexMono: {
    regular: require('@expo-google-fonts/ibm-plex-mono/400Regular/IBMPlexMono_400Regular.ttf'),
    bold: require('@expo-google-fonts/ibm-plex-mono/700Bold/IBMPlexMono_700Bold.ttf'),
    italic: require('@expo-google-fonts/ibm-plex-mono/400Regular_Italic/IBMPlexMono_400Regular_Italic.ttf'),
  },
  courierPrime: {
    regular: require('@expo-google-fonts/courier-prime/400Regular/CourierPrime_400Regular.ttf'),
    bold: require('@expo-google-fonts/courier-prime/700Bold/CourierPrime_700Bold.ttf'),
    italic: require('@expo-google-fonts/courier-prime/400Regular_Italic/CourierPrime_400Regular_Italic.ttf'),
  },
};
