import { Settings } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Dialog, Label } from '@/components/ui';
import { reportError } from '@/components/ui/feedback';
import { openSystemSettings } from '@/device/systemSettings';
import { useFormat } from '@/i18n/useFormat';
import { useRefusedPermission, type PermissionKind } from './explainPermission';

const BROWSER_STEPS = ['site', 'allow', 'system'] as const;

function close(): void {
  useRefusedPermission.setState(null);
}

function BrowserSteps(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View role="list" className="gap-3">
      {BROWSER_STEPS.map((step, index) => (
        <View key={step} role="listitem" className="flex-row items-baseline gap-3">
          <Label variant="title" tone="accent" className="min-w-4">
            {format.number(index + 1)}
          </Label>
          <Label className="flex-1">{t(`permissions.steps.${step}`)}</Label>
        </View>
      ))}
    </View>
  );
}

function Explanation({ kind }: { kind: PermissionKind }): ReactNode {
  const { t } = useTranslation();
  const [showsSteps, setShowsSteps] = useState(false);

  function openSettings(): void {
    openSystemSettings().then((opened) => (opened ? close() : setShowsSteps(true)), reportError);
  }

  return (
    <Dialog
      open
      title={t(`permissions.titles.${kind}`)}
      onClose={close}
      actions={
        <>
          <Button variant="quiet" label={t('common.close')} onPress={close} />
          {!showsSteps && (
            <Button icon={Settings} label={t('permissions.openSettings')} onPress={openSettings} />
          )}
        </>
      }
    >
      <Label>{t(`permissions.usage.${kind}`)}</Label>
      <View aria-live="polite">
        {showsSteps ? <BrowserSteps /> : <Label tone="soft">{t('permissions.allow')}</Label>}
      </View>
    </Dialog>
  );
}

/** Draws `explainPermission`. */
export function PermissionHost(): ReactNode {
  const kind = useRefusedPermission();
  return kind && <Explanation key={kind} kind={kind} />;
}
