import { usePathname } from 'expo-router';
import { House } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Glyph, Label, Touchable } from '@/components/ui';
import { AREA_ICONS } from '@/components/ui/themed/areaIcons';
import { libraryPath, MAIN_AREAS, switchPlace } from './places';

export function BottomBar(): ReactNode {
  const { t } = useTranslation();
  const current = usePathname();

  const places = [
    { path: '/', label: t('common.home'), icon: House },
    ...MAIN_AREAS.map((area) => ({
      path: libraryPath(area),
      label: t(`common.areas.${area}`),
      icon: AREA_ICONS[area],
    })),
  ];
  return (
    <View
      role="navigation"
      aria-label={t('library.navigation')}
      className="border-t border-hairline bg-navigation px-2"
    >
      <SafeAreaView edges={['bottom']} style={{ flexDirection: 'row', justifyContent: 'center' }}>
        {places.map(({ path, label, icon }) => {
          const here = path === current;
          return (
            <Touchable
              key={path}
              role="link"
              label={label}
              selected={here}
              onPress={() => switchPlace(current, path)}
              className="max-w-36 flex-1 items-center gap-0.5 pb-2"
            >
              <View className={`mb-1.5 h-[3px] w-8 rounded-chip ${here ? 'bg-accent' : ''}`} />
              <Glyph icon={icon} size={22} tone={here ? 'accent' : 'soft'} />
              <Label variant="tab" tone={here ? 'text' : 'soft'} numberOfLines={1}>
                {label}
              </Label>
            </Touchable>
          );
        })}
      </SafeAreaView>
    </View>
  );
}
