import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../primitives/Button';
import { Dialog } from '../sheets/Dialog';
import { useHasLayers } from '../sheets/layers';
import { Label } from '../themed';
import { useFeedback } from './store';
import { Toast } from './Toast';

/** Draws `confirm`, and `toast` too unless a sheet or dialog is open to draw it above itself. */
export function FeedbackHost(): ReactNode {
  const { t } = useTranslation();
  const question = useFeedback((state) => state.question);
  const covered = useHasLayers();
  return (
    <>
      {!covered && <Toast edge="bottom" />}
      {question && (
        <Dialog
          open
          title={question.title}
          onClose={() => question.answer(false)}
          actions={
            <>
              <Button variant="quiet" label={t('common.cancel')} onPress={() => question.answer(false)} />
              <Button
                variant={question.danger ? 'danger' : 'primary'}
                label={question.confirmLabel}
                onPress={() => question.answer(true)}
              />
            </>
          }
        >
          {question.message ? <Label variant="body">{question.message}</Label> : null}
        </Dialog>
      )}
    </>
  );
}
