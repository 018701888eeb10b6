import { router } from 'expo-router';
import { Languages, Palette, RefreshCw, SunMoon, Trash2 } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Screen, SectionHeading, Sheet, Sheetlet } from '@/components/ui';
import { LANGUAGES } from '@/i18n/languages';
import { BackupSettings } from '../backup/BackupSettings';
import { LockSettings } from '../lock/LockSettings';
import { PurchaseOffer } from '../purchase/PurchaseOffer';
import { choose } from './choose';
import { FollowSwitch } from './FollowSwitch';
import { LanguagePicker } from './LanguagePicker';
import { StorageSummary } from './StorageSummary';
import { ThemePicker } from './ThemePicker';
import { TypefacePicker } from './TypefacePicker';
import { useChoices } from './useChoices';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { language, themeId, typeface, followsSystem, followsTheme } = useChoices();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);

  return (
    <Screen scroll back title={t('common.settings')}>
      <PurchaseOffer />
      <Sheetlet className="p-2.5">
        <ListRow
          icon={Languages}
          label={t('settings.language')}
          detail={LANGUAGES[language].name}
          onPress={() => setIsChoosingLanguage(true)}
        />
        <LockSettings />
        <ListRow icon={RefreshCw} label={t('settings.sync')} onPress={() => router.push('/sync')} />
        <ListRow icon={Trash2} label={t('common.trash')} onPress={() => router.push('/trash')} />
      </Sheetlet>

      <SectionHeading>{t('settings.theme')}</SectionHeading>
      <ThemePicker />
      <FollowSwitch
        icon={SunMoon}
        label={t('settings.followSystem')}
        isOn={followsSystem}
        onPress={() => choose({ theme: followsSystem ? themeId : null })}
      />

      <SectionHeading>{t('settings.typeface')}</SectionHeading>
      <TypefacePicker />
      <FollowSwitch
        icon={Palette}
        label={t('settings.followTheme')}
        isOn={followsTheme}
        onPress={() => choose({ typeface: followsTheme ? typeface : null })}
      />

      <SectionHeading>{t('settings.storage')}</SectionHeading>
      <Sheetlet className="p-2.5">
        <BackupSettings />
      </Sheetlet>
      <StorageSummary />

      <Sheet
        open={isChoosingLanguage}
        title={t('settings.language')}
        onClose={() => setIsChoosingLanguage(false)}
      >
        <LanguagePicker />
      </Sheet>
    </Screen>
  );
}
