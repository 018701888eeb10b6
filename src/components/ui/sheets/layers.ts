import { useEffect, useId } from 'react';
import { create } from 'zustand';

const useLayers = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Registers an open sheet, dialog or menu; true while no later one covers it. */
export function useIsTopLayer(): boolean {
  const id = useId();
  useEffect(() => {
    useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return useLayers(({ ids }) => !ids.includes(id) || ids.at(-1) === id);
}

export function useHasLayers(): boolean {
  return useLayers(({ ids }) => ids.length > 0);
}
