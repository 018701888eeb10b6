import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { arrowKeyProps, Label, Touchable } from '@/components/ui';
import { WeighInList } from './WeighInList';

const TABS = ['sessions', 'weighIns'] as const;

export function WorkoutTabs({
  folderId,
  children,
}: {
  folderId: string | null;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const [current, setCurrent] = useState<(typeof TABS)[number]>('sessions');
  return (
    <View className="flex-1">
      <View
        role="tablist"
        className="mx-[18px] mb-2 flex-row border-b border-hairline"
        {...arrowKeyProps('tab')}
      >
        {TABS.map((tab) => (
          <Touchable
            key={tab}
            role="tab"
            label={t(`workouts.${tab}`)}
            selected={tab === current}
            onPress={() => setCurrent(tab)}
            className="min-h-11 max-w-48 flex-1 items-center justify-center"
          >
            <Label variant="button" tone={tab === current ? 'text' : 'soft'}>
              {t(`workouts.${tab}`)}
            </Label>
            {tab === current && (
              <View className="absolute inset-x-0 bottom-0 h-[3px] rounded-chip bg-accent" />
            )}
          </Touchable>
        ))}
      </View>
      {current === 'sessions' ? children : <WeighInList folderId={folderId} />}
    </View>
  );
}
