import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_CODES, LANGUAGES } from '@/i18n/languages';
import { choose } from './choose';
import { LetteredOption } from './LetteredOption';
import { RadioGrid } from './RadioGrid';
import { useChoices } from './useChoices';
import { useRoom } from './useRoom';

const COLUMNS = { tight: 1, narrow: 2, wide: 3 };

export function LanguagePicker(): ReactNode {
  const { t } = useTranslation();
  const chosen = useChoices().language;
  return (
    <RadioGrid label={t('settings.language')} columns={COLUMNS[useRoom()]} gap={8}>
      {LANGUAGE_CODES.map((language) => (
        <LetteredOption
          key={language}
          name={LANGUAGES[language].name}
          script={LANGUAGES[language].script}
          selected={language === chosen}
          onPress={() => choose({ language })}
        />
      ))}
    </RadioGrid>
  );
}
