import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Dialog, Label, ProgressBar } from '@/components/ui';
import { errorMessage } from '@/components/ui/feedback';
import { watchDrops } from '@/device/pickers';
import { useFormat } from '@/i18n/useFormat';
import { cancelImports, dismissFailures, useImports } from './importQueue';

/** An import's progress, on whatever screen the user is, and then the files that did not arrive. */
export function ImportStatus(): ReactNode {
  const { t } = useTranslation();
  const { number } = useFormat();
  const { bottom } = useSafeAreaInsets();
  const { total, finished, share, failures } = useImports();
  // A browser would leave the app to show a file that is dropped where nothing imports it.
  useEffect(() => watchDrops({ onDrop: (files) => files.forEach((file) => file.discard()) }), []);

  if (total > 0) {
    const current = number(Math.min(finished + 1, total));
    return (
      <View
        role="region"
        aria-label={t('common.import')}
        className="border-t border-hairline bg-sheet px-[18px]"
        style={{ paddingBottom: bottom }}
      >
        <View className="w-full max-w-xl flex-row items-center gap-3 self-center py-2">
          <View className="flex-1">
            <ProgressBar
              label={t('files.importing', { current, total: number(total) })}
              value={(finished + share) / total}
            />
          </View>
          <Button variant="quiet" label={t('common.cancel')} onPress={cancelImports} />
        </View>
      </View>
    );
  }
  return (
    <Dialog open={failures.length > 0} title={t('files.notImported')} onClose={dismissFailures}>
      {failures.map(({ name, error }, index) => (
        <View key={index}>
          <Label userText>{name}</Label>
          <Label variant="small" tone="soft">
            {errorMessage(error)}
          </Label>
        </View>
      ))}
    </Dialog>
  );
}
