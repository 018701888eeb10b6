import { isLoaded, loadAsync } from 'expo-font';
import { useEffect, useReducer } from 'react';
import type { TypefaceId } from './catalogue';
import { FONT_FILES } from './files';
import { fontName, type Weight } from './lettering';

const WEIGHTS: Weight[] = ['regular', 'bold'];

function isFaceLoaded(face: TypefaceId): boolean {
  return WEIGHTS.every((weight) => isLoaded(fontName(face, weight)));
}

/** Never fails: where a file cannot be read, text is drawn in the system's face. */
export async function loadFaces(faces: TypefaceId[]): Promise<void> {
  await Promise.allSettled(
    faces.flatMap((face) =>
      WEIGHTS.map((weight) => loadAsync(fontName(face, weight), FONT_FILES[face][weight])),
    ),
  );
}

/** Gives `face` back once it can be drawn, and the system's face until then. */
export function useLoadedFace(face: TypefaceId | null): TypefaceId | null {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const isReady = face === null || isFaceLoaded(face);
  useEffect(() => {
    if (face && !isReady) void loadFaces([face]).then(redraw);
  }, [face, isReady]);
  return isReady ? face : null;
}
