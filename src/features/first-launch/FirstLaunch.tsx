import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button, Label, LockDrawing, Screen, ScreenHeader } from '@/components/ui';
import { useFormat } from '@/i18n/useFormat';
import { LockSetupStep } from '../lock/LockSetupStep';
import { choose } from '../settings/choose';
import { LanguagePicker } from '../settings/LanguagePicker';
import { ThemePicker } from '../settings/ThemePicker';

const PICKER_STEPS = [
  { title: 'settings.welcome', hint: 'settings.promise', Picker: LanguagePicker },
  { title: 'settings.theme', hint: 'settings.themeHint', Picker: ThemePicker },
] as const;

function finish(): void {
  choose({ firstLaunchDone: true });
}

/** Language, theme, then the optional lock. Each choice is saved as it is made, so Skip keeps it. */
export function FirstLaunch(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [index, setIndex] = useState(0);
  const step = PICKER_STEPS[index];

  return (
    <Screen>
      <View className="w-full max-w-3xl flex-1 justify-center self-center">
        <ScrollView key={index} keyboardShouldPersistTaps="handled" className="grow-0">
          <ScreenHeader
            title={t(step?.title ?? 'lock.appLock')}
            caption={t('settings.step', {
              step: format.number(index + 1),
              total: format.number(PICKER_STEPS.length + 1),
            })}
            back={index > 0 && (() => setIndex(index - 1))}
          />
          <View className="gap-4 px-[18px] pb-4">
            {step ? (
              <>
                <Label tone="soft" className="px-1.5">
                  {t(step.hint)}
                </Label>
                <step.Picker />
              </>
            ) : (
              <View className="w-full max-w-sm gap-3 self-center">
                <View className="items-center">
                  <LockDrawing scale={0.8} />
                </View>
                <LockSetupStep onDone={finish} />
              </View>
            )}
          </View>
        </ScrollView>
        <View className="flex-row flex-wrap justify-end gap-3 px-[18px] py-3">
          <Button variant="quiet" label={t('common.skip')} onPress={finish} />
          {step && (
            <Button
              className="max-w-48 grow"
              label={t('common.continue')}
              onPress={() => setIndex(index + 1)}
            />
          )}
        </View>
      </View>
    </Screen>
  );
}
