import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TYPEFACE_IDS, TYPEFACES } from '@/theme/typefaces/catalogue';
import { choose } from './choose';
import { LetteredOption } from './LetteredOption';
import { RadioGrid } from './RadioGrid';
import { useChoices } from './useChoices';
import { useRoom } from './useRoom';

const COLUMNS = { tight: 1, narrow: 2, wide: 3 };

export function TypefacePicker(): ReactNode {
  const { t } = useTranslation();
  const chosen = useChoices().typeface;
  return (
    <RadioGrid label={t('settings.typeface')} columns={COLUMNS[useRoom()]} gap={8}>
      {TYPEFACE_IDS.map((typeface) => (
        <LetteredOption
          key={typeface}
          name={TYPEFACES[typeface].name}
          typeface={typeface}
          selected={typeface === chosen}
          onPress={() => choose({ typeface })}
        />
      ))}
    </RadioGrid>
  );
}
