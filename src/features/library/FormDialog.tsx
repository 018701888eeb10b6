import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, Notice } from '@/components/ui';
import { confirm, errorMessage } from '@/components/ui/feedback';

interface FormDialogProps {
  title: string;
  submitLabel: string;
  /** Then Escape, or a press outside, asks before it closes. */
  changed: boolean;
  /** True closes the dialog. A failure is shown in it, and what was typed stays. */
  onSubmit(): Promise<boolean>;
  onClose(): void;
  children(submit: () => void): ReactNode;
}

export function FormDialog({
  title,
  submitLabel,
  changed,
  onSubmit,
  onClose,
  children,
}: FormDialogProps): ReactNode {
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  async function submit(): Promise<void> {
    if (busy) return;
    setBusy(true);
    try {
      if (await onSubmit()) onClose();
    } catch (error) {
      setFailure(errorMessage(error));
    }
    setBusy(false);
  }

  async function dismiss(): Promise<void> {
    if (
      !changed ||
      (await confirm({ title: t('library.discardTitle'), confirmLabel: t('library.discard'), danger: true }))
    )
      onClose();
  }

  return (
    <Dialog
      open
      title={title}
      onClose={dismiss}
      actions={
        <>
          <Button variant="quiet" label={t('common.cancel')} onPress={onClose} />
          <Button label={submitLabel} busy={busy} onPress={submit} />
        </>
      }
    >
      {children(submit)}
      {failure && <Notice tone="danger" message={failure} />}
    </Dialog>
  );
}
