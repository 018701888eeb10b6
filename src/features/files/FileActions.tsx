import { ExternalLink } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui';
import { exportFile, type OpenFile } from './openFile';

/** The row under a file's preview. */
export function FileActions({ file, children }: { file: OpenFile; children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap justify-center gap-3 border-t border-hairline px-[18px] py-3">
      <Button
        variant="secondary"
        icon={ExternalLink}
        label={t('files.openIn')}
        onPress={() => exportFile(file)}
      />
      {children}
    </View>
  );
}
