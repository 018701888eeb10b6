import { router } from 'expo-router';
import { Settings, Trash2 } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { IconButton, Screen, useIsWide, useTextScale } from '@/components/ui';
import { useFormat } from '@/i18n/useFormat';
import { RAIL_WIDTH } from '../navigation/SideRail';
import { useBackAction } from '../navigation/useBackAction';
import { SearchField } from '../search/SearchField';
import { SearchResults } from '../search/SearchResults';
import { AreaGrid } from './AreaGrid';
import { QuickCreate } from './QuickCreate';
import { RecentItems } from './RecentItems';

function partOfDay(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const isWide = useIsWide();
  const width = (useWindowDimensions().width - (isWide ? RAIL_WIDTH : 0)) / useTextScale();
  const [search, setSearch] = useState('');
  useBackAction(search ? () => setSearch('') : undefined);
  const now = new Date();

  return (
    <Screen
      caption={now.toLocaleDateString(locale, { weekday: 'long', day: 'numeric', month: 'long' })}
      title={t(`library.${partOfDay(now.getHours())}`)}
      actions={
        !isWide && (
          <View className="flex-row">
            <IconButton icon={Trash2} label={t('common.trash')} onPress={() => router.push('/trash')} />
            <IconButton
              icon={Settings}
              label={t('common.settings')}
              onPress={() => router.push('/settings')}
            />
          </View>
        )
      }
    >
      <SearchField className="mx-[18px] mb-1.5" value={search} onChange={setSearch} />
      {search.trim() ? (
        <SearchResults text={search} />
      ) : (
        <>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="px-3 pb-28">
            <AreaGrid width={width} />
            <RecentItems width={width} />
          </ScrollView>
          <QuickCreate />
        </>
      )}
    </Screen>
  );
}
