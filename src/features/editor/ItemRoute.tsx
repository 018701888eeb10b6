import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { goBack, Notice, Screen, Backdrop } from '@/components/ui';
import { errorMessage } from '@/components/ui/feedback';
import { AppError } from '@/core/errors';
import { definitionOf, type Kind } from '@/core/kinds';
import { workspace } from '@/device/connection';
import { AREA_UI } from '../areas/registry';
import type { KindUi } from '../areas/types';
import { GrantGate } from '../lock/GrantGate';
import { createAutosave, openAutosaves, type Autosave } from './autosave';

/** `in` is set for a new item: its folder's id, or `root`. */
type Params = { kind: Kind; id: string; in?: string };

function folderOf(place: Params['in']): string | null {
  return place && place !== 'root' ? place : null;
}

function uiOf(kind: Kind): KindUi<Kind> | undefined {
  const definition = definitionOf(kind);
  return definition && (AREA_UI[definition.area].kinds[kind] as KindUi<Kind> | undefined);
}

async function open({ kind, id, in: place }: Params): Promise<Autosave> {
  const ui = uiOf(kind);
  if (!ui?.Editor) throw new AppError('core.gone');
  const unsaved = openAutosaves.get(id);
  if (unsaved) return unsaved;
  if (place && ui.blank && !(await workspace.library.entry(id))) {
    return createAutosave({ id, kind, folderId: folderOf(place), blank: ui.blank() });
  }
  return createAutosave({ item: await workspace.items.get(id, kind) });
}

function OpenItem({ autosave }: { autosave: Autosave }): ReactNode {
  const editor = useStore(autosave.store);
  useEffect(() => autosave.show(), [autosave]);
  const [{ Editor }] = useState(() => uiOf(editor.kind) as Required<KindUi<Kind>>);
  return <Editor editor={editor} />;
}

function LoadedItem({ kind, id, in: place }: Params): ReactNode {
  const [result, setResult] = useState<{ autosave: Autosave } | { error: unknown }>();
  useEffect(() => {
    open({ kind, id, in: place }).then(
      (autosave) => setResult({ autosave }),
      (error: unknown) => setResult({ error }),
    );
  }, [kind, id, place]);

  if (!result) return <Backdrop />;
  if ('autosave' in result) return <OpenItem autosave={result.autosave} />;
  return (
    <Screen back scroll>
      <Notice tone="danger" message={errorMessage(result.error)} />
    </Screen>
  );
}

/** Unlocks, loads and autosaves an item of any kind, around that kind's editor. */
export function ItemRoute(): ReactNode {
  const params = useLocalSearchParams<Params>();
  return (
    <GrantGate
      key={params.id}
      id={params.id}
      newIn={folderOf(params.in) ?? undefined}
      onDismiss={goBack}
      cover={<Backdrop />}
    >
      <LoadedItem {...params} />
    </GrantGate>
  );
}
