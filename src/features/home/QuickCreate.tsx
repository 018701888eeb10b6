import { Plus } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Glyph, Label, Sheet, Sheetlet, Touchable } from '@/components/ui';
import type { Area } from '@/core/kinds/areas';
import { useThemeTokens } from '@/theme';
import { AREA_ICONS } from '@/components/ui/themed/areaIcons';
import { AREA_UI } from '../areas/registry';
import { CreateButton } from '../library/CreateButton';
import { MAIN_AREAS } from '../navigation/places';

function Choice({ area, onChosen }: { area: Area; onChosen(): void }): ReactNode {
  const { areas } = useThemeTokens();
  const [action] = AREA_UI[area].useCreateActions(null);
  if (!action) return null;
  return (
    <Sheetlet seed={area} area={area}>
      <Touchable
        label={action.label}
        onPress={() => {
          onChosen();
          action.run();
        }}
        className="min-h-16 flex-row items-center gap-4 rounded-card px-5 py-3"
      >
        <Glyph icon={AREA_ICONS[area]} size={26} color={areas[area].tint} />
        <Label variant="title" className="shrink">
          {action.label}
        </Label>
      </Touchable>
    </Sheetlet>
  );
}

export function QuickCreate(): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <CreateButton actions={[{ label: t('library.create'), icon: Plus, run: () => setOpen(true) }]} />
      <Sheet open={open} title={t('library.create')} onClose={close}>
        <View className="gap-3 pb-2">
          {MAIN_AREAS.map((area) => (
            <Choice key={area} area={area} onChosen={close} />
          ))}
        </View>
      </Sheet>
    </>
  );
}
