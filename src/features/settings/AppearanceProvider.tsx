import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { memo, startTransition, useEffect, useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { Platform, useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useShallow } from 'zustand/react/shallow';
import { useTextStyle } from '@/components/ui/themed';
import { dressWindow, setWindowLanguage, textScale } from '@/device/appearance';
import { i18n, loadLanguage } from '@/i18n';
import { isRightToLeft, LANGUAGES } from '@/i18n/languages';
import { DEFAULT_SETTINGS, followSettings, useDeviceSettings } from '@/stores/settings';
import { stilled } from '@/theme/defineTheme';
import { LookContext, useLook, type Look } from '@/theme/look';
import { paperTheme } from '@/theme/paper';
import { THEMES } from '@/theme/themes';
import { loadFaces } from '@/theme/typefaces/fonts';
import { interfaceFaces } from '@/theme/typefaces/lettering';
import { themeVariables } from '@/theme/variables';
import { ChoicesContext, choicesFrom, type Choices } from './useChoices';
import { useReducedMotion } from './useReducedMotion';

void preventAutoHideAsync();

/** The choices whose fonts and strings have arrived, so that a switch happens in one frame. */
function useReadyChoices(): Choices | null {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const choices = useDeviceSettings(
    useShallow((settings) => settings && choicesFrom(settings, systemScheme)),
  );
  const [ready, setReady] = useState<Choices | null>(null);

  // Where the workspace cannot be read the app still has to be drawn, for its screens to say why.
  useEffect(
    () =>
      followSettings(() =>
        useDeviceSettings.setState((known) => known ?? { ...DEFAULT_SETTINGS, firstLaunchDone: true }),
      ),
    [],
  );

  useEffect(() => {
    if (!choices) return;
    let isCurrent = true;
    const { typeface, language } = choices;
    const faces = interfaceFaces({ typeface, script: LANGUAGES[language].script });
    void Promise.allSettled([loadFaces(faces), loadLanguage(language)]).then(() => {
      if (!isCurrent) return;
      // Every screen is drawn again, which a transition does in slices. New strings cannot wait for one.
      if (i18n.language === language) return startTransition(() => setReady(choices));
      void i18n.changeLanguage(language);
      setReady(choices);
    });
    return () => {
      isCurrent = false;
    };
  }, [choices]);

  return ready;
}

function Surface({ children }: { children: ReactNode }): ReactNode {
  const { theme, isRtl } = useLook();
  const { fontFamily } = useTextStyle('body');
  const paper = useMemo(() => paperTheme(theme, fontFamily), [theme, fontFamily]);
  const direction = isRtl ? 'rtl' : 'ltr';
  const root =
    Platform.OS === 'web'
      ? { dir: direction }
      : { style: [vars(themeVariables(theme, 'number')), { direction } as const] };
  return (
    <View className="flex-1" {...root}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <PaperProvider theme={paper}>{children}</PaperProvider>
    </View>
  );
}

const ChosenLook = memo(function ChosenLook({
  choices,
  children,
}: {
  choices: Choices;
  children: ReactNode;
}): ReactNode {
  const { themeId, typeface, language, followsSystem } = choices;
  const isStill = useReducedMotion();
  const [scale] = useState(textScale);
  const look = useMemo<Look>(
    () => ({
      theme: isStill ? stilled(THEMES[themeId]) : THEMES[themeId],
      lettering: { typeface, script: LANGUAGES[language].script, textScale: scale },
      isRtl: isRightToLeft(language),
    }),
    [themeId, typeface, language, isStill, scale],
  );

  useLayoutEffect(() => dressWindow(look.theme, followsSystem), [look.theme, followsSystem]);
  useLayoutEffect(() => setWindowLanguage(language, look.isRtl), [language, look.isRtl]);
  useEffect(() => hide(), []);

  return (
    <ChoicesContext value={choices}>
      <LookContext value={look}>
        <Surface>{children}</Surface>
      </LookContext>
    </ChoicesContext>
  );
});

/** Draws nothing until the user's theme, typeface and language are at hand, and never remounts its children. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const choices = useReadyChoices();
  return choices && <ChosenLook choices={choices}>{children}</ChosenLook>;
}
