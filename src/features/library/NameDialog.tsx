import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/ui';
import { MAX_FOLDER_NAME_LENGTH, MAX_TITLE_LENGTH } from '@/core/library/types';
import { FormDialog } from './FormDialog';

interface NameDialogProps {
  title: string;
  submitLabel: string;
  /** A folder must have a name; an item's title may be empty. */
  isFolder: boolean;
  initial?: string;
  onSubmit(name: string): Promise<boolean>;
  onClose(): void;
}

export function NameDialog({ isFolder, initial = '', onSubmit, ...dialog }: NameDialogProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(initial);
  const [submitted, setSubmitted] = useState(false);
  const name = text.trim();
  const max = isFolder ? MAX_FOLDER_NAME_LENGTH : MAX_TITLE_LENGTH;
  const tooLong = name.length > max;
  const missing = isFolder && !name;

  async function save(): Promise<boolean> {
    setSubmitted(true);
    return !tooLong && !missing && (name === initial || (await onSubmit(name)));
  }

  return (
    <FormDialog {...dialog} changed={text !== initial} onSubmit={save}>
      {(submit) => (
        <Field
          autoFocus
          selectTextOnFocus
          label={t(isFolder ? 'library.folderName' : 'common.title')}
          value={text}
          error={
            tooLong ? t('library.tooLong', { max }) : missing && submitted ? t('library.nameRequired') : null
          }
          returnKeyType="done"
          blurOnSubmit={false}
          onChangeText={setText}
          onSubmitEditing={submit}
        />
      )}
    </FormDialog>
  );
}
